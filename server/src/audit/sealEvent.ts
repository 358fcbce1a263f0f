import type { AuditEvent, AuditType } from '@cordon/contract/audit/event';
import type { Instant } from '@cordon/contract/time';

import { hash, randomUUID } from 'node:crypto';
import { stringify } from 'safe-stable-stringify';

export interface Actor {
  id: null | string;
  name: string;
}

/** The wording is stored and hashed with the facts, so what a reader is shown is what is proven. */
export interface AuditEntry {
  /** The second line, such as "Door · Backup 1". */
  detail?: string;
  payload?: Record<string, unknown>;
  /** The first line, such as "Lena Sato activated". */
  summary: string;
  type: AuditType;
}

/** Ready to insert. The database numbers it, and turns `hash` from a digest into a chain link. */
export type SealedEvent = Omit<AuditEvent, 'jobId' | 'seq'> & { trailId: string };

export function sealEvent(
  trailId: string,
  actor: Actor,
  at: Instant,
  { detail = '', payload = {}, summary, type }: AuditEntry,
): SealedEvent {
  const content = {
    actorId: actor.id,
    actorName: actor.name,
    detail,
    id: randomUUID(),
    payload,
    summary,
    trailId,
    type,
  };
  return { ...content, at, hash: digestOf(content) };
}

export function digestOf(content: Omit<SealedEvent, 'at' | 'hash'>): string {
  return hash('sha256', stringify(content));
}
