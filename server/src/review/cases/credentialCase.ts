import type { CredentialRow } from '../../credentials/tables';
import type { Person } from '../people';
import type { Case } from '../serveCase';
import type { Duplicate } from './duplicatesOf';

import { credentialName } from '@cordon/contract/credentials/expiry';
import { calendarDate, reason } from '@cordon/contract/fields';
import { formatCalendarDate } from '@cordon/contract/wording';
import { z } from 'zod';

import { lockCredential } from '../../credentials/changeCredential';
import { rejectCredential, verifyCredential } from '../../credentials/reviewCredential';
import { found } from '../../Refusal';
import { countPlaces, readPerson } from '../people';
import { duplicatesOf } from './duplicatesOf';
import { requireRevision, withRevision } from './revision';

export interface CredentialFile {
  credential: CredentialRow;
  duplicates: Duplicate[];
  holder: Person;
  places: number;
  revision: number;
}

const form = z.discriminatedUnion('decision', [
  withRevision.extend({ decision: z.literal('verify'), expiresAt: calendarDate }),
  withRevision.extend({ decision: z.literal('reject'), reason }),
]);

export const credentialCase: Case<CredentialFile, z.output<typeof form>> = {
  kind: 'credentials',
  form,
  photoOf: ({ credential }) => credential.photoId,

  async read({ db }, id) {
    const credential = found(
      await db.selectFrom('credentials').selectAll().where('id', '=', id).executeTakeFirst(),
    );
    const holder = await readPerson(db, credential.memberId);
    return {
      credential,
      duplicates: await duplicatesOf(db, [credential]),
      holder,
      places: await countPlaces(db, holder.id),
      revision: jointRevision({ credential, holder }),
    };
  },

  async decide(change, id, chosen) {
    const locked = await lockCredential(change, id);
    requireRevision(chosen, jointRevision(locked));
    const decided = await (chosen.decision === 'verify'
      ? verifyCredential(change, locked, chosen.expiresAt)
      : rejectCredential(change, locked, chosen.reason));
    return {
      done: `${locked.holder.name}’s credential is ${decided.status}: ${credentialName(decided)}, to ${formatCalendarDate(decided.expiresAt)}.`,
      stay: locked.credential.status !== 'submitted',
    };
  },
};

/** Verifying vouches for the name beside the photo, so a change of name counts as a change. */
function jointRevision(rows: Record<'credential' | 'holder', { revision: number }>): number {
  return rows.credential.revision + rows.holder.revision;
}
