import type { AuditEvent } from '@cordon/contract/audit/event';
import type { JobRow } from '../jobs/tables';
import type { Trail } from './readTrail';

import { formatInZone } from '@cordon/contract/wording';
import { stringify } from 'csv-stringify/sync';

const FOR_SPREADSHEETS = {
  escape_formulas: true,
  quoted_string: true,
  record_delimiter: 'windows',
} as const;

export async function* csvOf(trail: Trail, { timeZone }: JobRow): AsyncGenerator<string> {
  const columns: Record<string, (event: AuditEvent) => number | string> = {
    Number: ({ seq }) => seq,
    [`Time (${timeZone})`]: ({ at }) => formatInZone(at, timeZone, 'yyyy-LL-dd HH:mm:ss'),
    Event: ({ summary }) => summary,
    Detail: ({ detail }) => detail,
    Actor: ({ actorName }) => actorName,
    Type: ({ type }) => type,
    'Instant (UTC)': ({ at }) => at,
    'Actor id': ({ actorId }) => actorId ?? '',
    'Event id': ({ id }) => id,
    Payload: ({ payload }) => JSON.stringify(payload),
    Hash: ({ hash }) => hash,
  };
  const cells = Object.values(columns);
  // Without the byte order mark, Excel reads UTF-8 as the computer's own encoding.
  yield stringify([Object.keys(columns)], { ...FOR_SPREADSHEETS, bom: true });
  for await (const events of trail.batches()) {
    yield stringify(
      events.map((event) => cells.map((cell) => cell(event))),
      FOR_SPREADSHEETS,
    );
  }
}

/** It states nothing that the offline check does not cover. */
export async function* jsonOf({ batches, head }: Trail, job: JobRow): AsyncGenerator<string> {
  yield `{"jobId":"${job.id}","eventCount":${head.seq},"lastHash":"${head.hash}","events":[`;
  let written = 0;
  for await (const events of batches()) {
    yield events.map((event) => `${written++ ? ',' : ''}\n${JSON.stringify(event)}`).join('');
  }
  yield '\n]}\n';
}
