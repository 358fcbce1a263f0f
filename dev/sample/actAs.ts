import type { Call, CallInput, CallOutput } from '@cordon/contract/call';
import type { Sandbox } from '../server/Sandbox';

import { pathOf } from '@cordon/contract/call';

import { openSession } from '../../server/src/accounts/sessions';
import { runChange, SERVER } from '../../server/src/database/change';
import { emailOf } from './cast';

export type Caller = <Declared extends Call>(
  call: Declared,
  input: CallInput<Declared>,
  photo?: Buffer,
) => Promise<CallOutput<Declared>>;

type Fields = Record<string, string>;

/** Makes the API's own calls as a sample person, so that sample data obeys every rule. */
export async function actAs({ server }: Sandbox, name: string): Promise<Caller> {
  const token = await runChange(server.context, SERVER, (change) =>
    openSession(change, emailOf(name)),
  );
  return async (call, input, photo) => {
    const { body, params, query } = input as Partial<Record<'body' | 'params' | 'query', Fields>>;
    const response = await server.http.inject({
      headers: { authorization: `Bearer ${token}` },
      method: call.method,
      payload:
        call.upload && photo
          ? formOf({ ...body, [call.upload]: new Blob([new Uint8Array(photo)]) })
          : body,
      query,
      url: pathOf(call, params),
    });
    if (response.statusCode !== 200) {
      throw new Error(`${name}: ${call.method} ${call.path} was refused: ${response.body}`);
    }
    return response.json();
  };
}

function formOf(parts: Record<string, Blob | string>): FormData {
  const form = new FormData();
  Object.entries(parts).forEach(([name, value]) => form.append(name, value));
  return form;
}
