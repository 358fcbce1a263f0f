import type { ServerEvents } from '@cordon/contract/events';
import type { Instant } from '@cordon/contract/time';
import type { Actor, AuditEntry, SealedEvent } from '../audit/sealEvent';
import type { QueuedTask } from '../background/task';
import type { Context } from '../context';
import type { Live } from '../live/openLive';
import type { JobKey } from '../live/rooms';
import type { Database } from './tables';

import { sealEvent } from '../audit/sealEvent';
import { queueTasks } from '../background/task';
import { audiences } from '../live/rooms';

/** One transaction: lock, decide, write, audit, and queue what follows. */
export interface Change {
  actor: Actor;
  /** Runs once the change is committed, in the order asked. */
  afterCommit(effect: (live: Live) => void): void;
  /** Adds to the job's trail, and tells those who watch the job that it changed. */
  audit(job: JobKey, entry: AuditEntry): void;
  /** Adds to the member's own trail. */
  auditMember(memberId: string, entry: AuditEntry): void;
  db: Database;
  emit<Name extends keyof ServerEvents>(
    rooms: string[],
    name: Name,
    payload: ServerEvents[Name],
  ): void;
  now: Instant;
  pushes: boolean;
  /** Work that can fail outside. It runs, with retries, if and only if the change commits. */
  queue(task: QueuedTask): void;
}

// PostgreSQL takes at most 65,535 parameters in one statement.
const EVENTS_IN_A_STATEMENT = 1000;

export const SERVER: Actor = { id: null, name: 'Cordon' };

export async function runChange<Result>(
  context: Pick<Context, 'clock' | 'db' | 'live' | 'push'>,
  actor: Actor,
  work: (change: Change) => Promise<Result>,
): Promise<Result> {
  const events: SealedEvent[] = [];
  const tasks: QueuedTask[] = [];
  const effects: ((live: Live) => void)[] = [];
  const changedJobs = new Map<string, JobKey>();

  const result = await context.db.transaction().execute(async (db) => {
    const now = context.clock.now();
    const outcome = await work({
      actor,
      afterCommit: (effect) => effects.push(effect),
      audit(job, entry) {
        events.push(sealEvent(job.id, actor, now, entry));
        changedJobs.set(job.id, job);
      },
      auditMember: (memberId, entry) => events.push(sealEvent(memberId, actor, now, entry)),
      db,
      emit: (rooms, name, payload) => effects.push((live) => live.emit(rooms, name, payload)),
      now,
      pushes: context.push !== undefined,
      queue: (task) => tasks.push(task),
    });
    await queueTasks(db, tasks);
    // Last, and in one order: a trail's head is then locked briefly, and never in a cycle.
    events.sort((a, b) => a.trailId.localeCompare(b.trailId));
    while (events.length > 0) {
      await db.insertInto('auditEvents').values(events.splice(0, EVENTS_IN_A_STATEMENT)).execute();
    }
    return outcome;
  });

  for (const effect of effects) {
    effect(context.live);
  }
  for (const job of changedJobs.values()) {
    context.live.emit(audiences.insiders(job), 'job:changed', { jobId: job.id });
  }
  return result;
}
