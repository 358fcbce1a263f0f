import { auditEventSchema } from '@cordon/contract/audit/event';
import { counted } from '@cordon/contract/wording';
import { z } from 'zod';

import { checkChain } from './checkChain';

// Strict, since a field that was added to an event is covered by no hash.
const exportSchema = z.object({
  jobId: z.string(),
  eventCount: z.number(),
  lastHash: z.string(),
  events: z.array(auditEventSchema.strict()).min(1),
});

/** Returns a sentence for a sound JSON export, and throws one for any other. */
export function checkExport(file: unknown, keptHash?: string): string {
  const { data, error } = exportSchema.safeParse(file);
  if (error) {
    throw new Error(`This is not a Cordon export: see "${error.issues[0]?.path.join('.')}".`);
  }
  const { eventCount, events, jobId, lastHash } = data;
  const chain = checkChain(jobId);
  events.forEach(chain.take);
  const damage = chain.damage({ hash: lastHash, seq: eventCount });
  if (damage) {
    throw new Error(damage);
  }
  const intact = `Intact: ${counted(eventCount, 'event')}, ending in ${lastHash}.`;
  if (keptHash === undefined) {
    return intact;
  }
  const kept = events.find(({ hash }) => hash === keptHash.replaceAll(/\s/g, '').toLowerCase());
  if (!kept) {
    throw new Error(
      'No event has the hash that you kept: this record is another, or was rewritten.',
    );
  }
  return `${intact} The hash that you kept vouches for events 1 to ${kept.seq}.`;
}
