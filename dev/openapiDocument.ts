import type { Access, Call } from '@cordon/contract/call';

import { memberRole, memberSchema } from '@cordon/contract/accounts/member';
import { auditEventSchema } from '@cordon/contract/audit/event';
import { chatSchema, messageSchema } from '@cordon/contract/chat/chat';
import { credentialSchema } from '@cordon/contract/credentials/credential';
import { getRoster } from '@cordon/contract/details/calls';
import { alertSchema } from '@cordon/contract/duress/alert';
import { checkIn } from '@cordon/contract/field/calls';
import { positionSchema } from '@cordon/contract/field/position';
import { geo, id, instant } from '@cordon/contract/fields';
import { getIncident } from '@cordon/contract/incidents/calls';
import { jobSchema } from '@cordon/contract/jobs/job';
import { postedRole, postingSchema } from '@cordon/contract/jobs/posting';
import { directoryEntrySchema } from '@cordon/contract/marketplace/profile';
import { chargeResultSchema, paymentSchema } from '@cordon/contract/payments/payment';
import { refusalSchema } from '@cordon/contract/refusals';
import { assignmentSchema } from '@cordon/contract/staffing/assignment';
import { eligibilitySchema } from '@cordon/contract/staffing/eligibility';
import { z } from 'zod';

import { version } from '../package.json';
import { features } from '../server/src/features';

type Schema = z.core.JSONSchema.JSONSchema;
type Side = 'input' | 'output';

const SHARED: Record<Side, Record<string, z.ZodType>> = {
  input: {
    Geo: geo,
    Id: id,
    Instant: instant,
    PostedRole: postedRole,
    Posting: postingSchema,
    Tap: checkIn.body,
  },
  output: {
    Assignment: assignmentSchema,
    AuditEvent: auditEventSchema,
    ChargeResult: chargeResultSchema,
    Chat: chatSchema,
    Credential: credentialSchema,
    DirectoryEntry: directoryEntrySchema,
    DuressAlert: alertSchema,
    Eligibility: eligibilitySchema,
    Incident: getIncident.response,
    Job: jobSchema,
    Member: memberSchema,
    Message: messageSchema,
    Payment: paymentSchema,
    Position: positionSchema,
    Refusal: refusalSchema,
    Roster: getRoster.response,
  },
};

const CALLERS: Record<Access & string, string> = {
  account: 'Anyone signed in and not suspended.',
  anyone: 'No sign-in.',
  member: 'Any member who is active or pending review.',
  session: 'Anyone signed in, even if suspended.',
};

const named = (['input', 'output'] as const).flatMap((side) =>
  Object.entries(SHARED[side]).map(([name, schema]) => [name, convert(schema, side)] as const),
);
const names = new Map(named.map(([name, schema]) => [JSON.stringify(schema), name]));

/** The text of docs/openapi.json. */
export function openapiDocument(): string {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const { call } of features.flatMap(({ routes = [] }) => routes)) {
    (paths[call.path.replaceAll(/:(\w+)/g, '{$1}')] ??= {})[call.method.toLowerCase()] =
      withReferences(operationOf(call));
  }
  const refusal = { description: 'Refused', content: json(convert(refusalSchema, 'output')) };
  const document = {
    openapi: '3.1.0',
    info: { title: 'Cordon', version },
    security: [{ token: [] }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: { Refusal: withReferences(refusal) },
      schemas: Object.fromEntries(named.map(([name, schema]) => [name, withReferences(schema)])),
    },
  };
  return `${layOut(document, '')}\n`;
}

function operationOf(call: Call): object {
  const { access = memberRole.options, body, params, query, response, summary, upload } = call;
  const parameters = [...parametersOf('path', params), ...parametersOf('query', query)];
  return {
    summary,
    description: typeof access === 'string' ? CALLERS[access] : `An active ${access.join(' or ')}.`,
    security: access === 'anyone' ? [] : undefined,
    parameters: parameters.length > 0 ? parameters : undefined,
    requestBody: body && { required: true, content: contentOf(convert(body, 'input'), upload) },
    responses: {
      200: response
        ? { description: 'Done', content: json(convert(response, 'output')) }
        : { description: 'A file', content: { '*/*': {} } },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

function parametersOf(where: string, fields?: z.ZodType): object[] {
  const { properties = {}, required = [] }: Schema = fields ? convert(fields, 'input') : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: where,
    required: required.includes(name),
    schema,
  }));
}

function contentOf(schema: Schema, upload?: string): object {
  if (!upload) {
    return json(schema);
  }
  const properties = { ...schema.properties, [upload]: { type: 'string', format: 'binary' } };
  const required = [...(schema.required ?? []), upload];
  return { 'multipart/form-data': { schema: { ...schema, properties, required } } };
}

function json(schema: Schema): object {
  return { 'application/json': { schema } };
}

function convert(schema: z.ZodType, io: Side): Schema {
  const converted = z.toJSONSchema(schema, {
    io,
    override({ jsonSchema, zodSchema }) {
      // A number in a query is read from text first, and its bounds are on the far side of that.
      if (zodSchema instanceof z.ZodPipe && zodSchema.out instanceof z.ZodNumber) {
        Object.assign(jsonSchema, { anyOf: undefined }, convert(zodSchema.out, io));
      }
      // Answers may gain fields, and a format says what its long pattern does.
      jsonSchema.additionalProperties ||= undefined;
      jsonSchema.pattern = jsonSchema.format ? undefined : jsonSchema.pattern;
    },
  });
  return { ...converted, $schema: undefined };
}

function withReferences(whole: object): unknown {
  const text = JSON.stringify(whole, (_, part: unknown) => {
    const name = part !== whole && names.get(JSON.stringify(part));
    return name ? { $ref: `#/components/schemas/${name}` } : part;
  });
  return JSON.parse(text);
}

/** A line for each operation and schema, which keeps the file short and its diffs local. */
function layOut(value: unknown, indent: string): string {
  if (indent.length >= 6 || typeof value !== 'object' || Array.isArray(value)) {
    return JSON.stringify(value);
  }
  const inner = `${indent}  `;
  const lines = Object.entries(value ?? {}).map(
    ([key, part]) => `${inner}"${key}": ${layOut(part, inner)}`,
  );
  return `{\n${lines.join(',\n')}\n${indent}}`;
}
