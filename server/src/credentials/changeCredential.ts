import type { MemberRow } from '../accounts/tables';
import type { AuditEntry } from '../audit/sealEvent';
import type { Change } from '../database/change';
import type { HeldPlace } from '../staffing/recheckPlaces';
import type { CredentialRow } from './tables';

import { credentialName } from '@cordon/contract/credentials/expiry';
import { formatCalendarDate } from '@cordon/contract/wording';

import { announceAccountChange, lockMember } from '../accounts/members';
import { found } from '../Refusal';
import { lockPlacesOf, recheckPlaces } from '../staffing/recheckPlaces';
import { judgePlace } from '../staffing/vet';
import { credentialsOf } from './credentialsOf';

type CredentialEvent = 'corrected' | 'expiring' | CredentialRow['status'];

export interface LockedCredential {
  credential: CredentialRow;
  held: HeldPlace[];
  holder: MemberRow;
}

/** Locks the holder, and then every job on which they hold a place. */
export async function lockCredential(change: Change, id: string): Promise<LockedCredential> {
  const read = change.db.selectFrom('credentials').selectAll().where('id', '=', id);
  const holder = await lockMember(change, found(await read.executeTakeFirst()).memberId);
  return {
    credential: found(await read.executeTakeFirst()),
    held: await lockPlacesOf(change, holder.id),
    holder,
  };
}

/** The only way that a credential changes, so its holder's places are always judged again. */
export async function changeCredential(
  change: Change,
  locked: LockedCredential,
  values: Partial<CredentialRow>,
  event: CredentialEvent,
): Promise<CredentialRow> {
  const credential = await change.db
    .updateTable('credentials')
    .set({ ...values, revision: locked.credential.revision + 1 })
    .where('id', '=', locked.credential.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordCredential(change, { ...locked, credential }, event);
  await recheckPlaces(change, locked.holder, locked.held);
  return credential;
}

export async function recordCredential(
  change: Change,
  { credential, held, holder }: LockedCredential,
  event: CredentialEvent,
): Promise<void> {
  const { expiresAt, id, jurisdiction, lapsesAt, memberId, rejectionReason, status, type } =
    credential;
  const entry: AuditEntry = {
    detail: `${credentialName(credential)} · expiry ${formatCalendarDate(expiresAt)}`,
    payload: { credentialId: id, expiresAt, jurisdiction, lapsesAt, memberId, status, type },
    summary: `${holder.name}’s credential ${event}`,
    type: `credential.${event}`,
  };
  // The reviewer's reason is for the holder, and stays off the trails that firms read.
  change.auditMember(holder.id, {
    ...entry,
    detail: [entry.detail, rejectionReason].filter(Boolean).join(' · '),
  });
  const licenses = await credentialsOf(change.db, holder.id);
  for (const { place, team } of held) {
    // Which licenses satisfy the role from here on: a renewal may stand in for this one.
    const { credentials } = judgePlace(licenses, team, place);
    change.audit(team.job, { ...entry, payload: { ...entry.payload, credentials } });
  }
  announceAccountChange(change, holder.id);
}
