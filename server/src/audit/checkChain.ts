import type { AuditEvent } from '@cordon/contract/audit/event';
import type { Head } from './readTrail';

import { hash } from 'node:crypto';

import { digestOf } from './sealEvent';

interface ChainCheck {
  /** What is wrong, once every event was taken. Null if nothing is. */
  damage(head: Head): null | string;
  take(event: AuditEvent): void;
}

/** Works out each link again, as the database's `audit_link` did when the event was written. */
export function checkChain(trailId: string): ChainCheck {
  let last: Head = { hash: '', seq: 0 };
  let damage: string | undefined;
  return {
    damage: (head) =>
      damage ??
      (last.hash === head.hash && last.seq === head.seq
        ? null
        : `The record stops at event ${last.seq}, which is not its stated end.`),
    take({ at, hash: stated, jobId, seq, ...content }) {
      const digest = digestOf({ ...content, trailId: jobId });
      if (seq !== last.seq + 1) {
        damage ??= `Event ${last.seq + 1} is missing or out of order.`;
      } else if (
        jobId !== trailId ||
        stated !== hash('sha256', [last.hash, seq, at, digest].join('|'))
      ) {
        damage ??= `Event ${seq} does not match its hash.`;
      }
      last = { hash: stated, seq };
    },
  };
}
