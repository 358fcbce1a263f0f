import type { TrailFilter } from '@cordon/contract/audit/calls';
import type { AuditEvent, AuditTopic } from '@cordon/contract/audit/event';
import type { Page, PageQuery } from '@cordon/contract/paging';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../database/tables';

import { sql } from 'kysely';
import pLimit from 'p-limit';
import { z } from 'zod';

import { readCursor, toPage } from '../database/paging';

const TOPICS: Record<TrailFilter, AuditTopic[]> = {
  alerts: ['alert'],
  credentials: ['credential'],
  field: ['briefing', 'field', 'incident'],
  money: ['payment'],
  team: ['application', 'assignment', 'role'],
};

// Alerts share the event loop. However many trails are being read, one turn of it handles at
// most two small batches.
const EVENTS_IN_A_BATCH = 50;
const inTurn = pLimit(2);

export type Head = Pick<AuditEvent, 'hash' | 'seq'>;

/** A trail up to the event that was its last when it was opened. */
export interface Trail {
  batches(): AsyncGenerator<AuditEvent[]>;
  head: Head;
}

export async function listEvents(
  db: Database,
  jobId: string,
  { cursor, limit, topic }: { topic?: TrailFilter } & PageQuery,
): Promise<Page<AuditEvent>> {
  const rest = eventsAfter(db, jobId, readCursor(z.int32(), cursor) ?? 0);
  const wanted = topic ? rest.where(sql`split_part(type, '.', 1)`, 'in', TOPICS[topic]) : rest;
  return toPage(await wanted.limit(limit + 1).execute(), limit, ({ seq }) => seq);
}

/** Holds no connection between batches, so a slow download costs the others nothing. */
export async function openTrail(db: Database, jobId: string): Promise<Trail> {
  const head = await db
    .selectFrom('auditHeads')
    .select(['hash', 'seq'])
    .where('trailId', '=', jobId)
    .executeTakeFirstOrThrow();
  return {
    async *batches() {
      for (let after = 0; after < head.seq; after += EVENTS_IN_A_BATCH) {
        const last = Math.min(after + EVENTS_IN_A_BATCH, head.seq);
        yield await inTurn(() => eventsAfter(db, jobId, after).where('seq', '<=', last).execute());
      }
    },
    head,
  };
}

function eventsAfter(
  db: Database,
  jobId: string,
  seq: number,
): SelectQueryBuilder<Tables, 'auditEvents', AuditEvent> {
  return db
    .selectFrom('auditEvents')
    .select(['seq', 'at', 'actorName', 'type', 'summary', 'detail', 'payload'])
    .select(['id', 'trailId as jobId', 'actorId', 'hash'])
    .where('trailId', '=', jobId)
    .where('seq', '>', seq)
    .orderBy('seq');
}
