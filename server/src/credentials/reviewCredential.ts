import type { Change } from '../database/change';
import type { LockedCredential } from './changeCredential';
import type { CredentialRow } from './tables';

import { credentialName, lapseOf } from '@cordon/contract/credentials/expiry';
import { formatCalendarDate } from '@cordon/contract/wording';

import { notify } from '../notifications/notify';
import { changeCredential } from './changeCredential';

/** With `expiresAt`, corrects the date too. A date that has passed makes it `expired`. */
export async function verifyCredential(
  change: Change,
  locked: LockedCredential,
  expiresAt = locked.credential.expiresAt,
): Promise<CredentialRow> {
  const { credential: before, holder } = locked;
  const redated = expiresAt !== before.expiresAt;
  const lapsesAt = redated ? lapseOf(expiresAt, holder.timeZone) : before.lapsesAt;
  const status = lapsesAt > change.now ? 'verified' : 'expired';
  if (status === before.status && !redated) {
    return before;
  }
  const event = status === before.status ? 'corrected' : status;
  const credential = await changeCredential(
    change,
    locked,
    {
      ...reviewed(change),
      expiresAt,
      lapsesAt,
      rejectionReason: null,
      status,
      warned: before.warned && !redated,
    },
    event,
  );
  await tellHolder(
    change,
    credential,
    event,
    `Its last valid day is ${formatCalendarDate(expiresAt)}.`,
  );
  return credential;
}

export async function rejectCredential(
  change: Change,
  locked: LockedCredential,
  reason: string,
): Promise<CredentialRow> {
  const credential = await changeCredential(
    change,
    locked,
    { ...reviewed(change), rejectionReason: reason, status: 'rejected' },
    'rejected',
  );
  await tellHolder(change, credential, 'rejected', reason);
  return credential;
}

export function tellHolder(
  change: Change,
  credential: CredentialRow,
  event: string,
  body: string,
): Promise<void> {
  return notify(change, [credential.memberId], {
    body,
    email: true,
    kind: `credential_${event}`,
    subject: { type: 'credentials' },
    title: `${credentialName(credential)} credential ${event}`,
  });
}

function reviewed({ actor, now }: Change): Partial<CredentialRow> {
  return { reviewedAt: now, reviewerName: actor.name };
}
