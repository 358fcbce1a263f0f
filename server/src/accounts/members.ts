import type { Member } from '@cordon/contract/accounts/member';
import type { Geo } from '@cordon/contract/geo';
import type { AuditEntry } from '../audit/sealEvent';
import type { Change } from '../database/change';
import type { MemberRow } from './tables';

import { skillKey } from '@cordon/contract/fields';

import { rooms } from '../live/rooms';
import { found, Refusal } from '../Refusal';

const HOME_PIN_DECIMALS = 2;

/** The lock order everywhere: the member being changed, then jobs in id order. */
export async function lockMember({ db }: Change, id: string): Promise<MemberRow> {
  return found(
    await db
      .selectFrom('members')
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
}

/** For the caller: a suspension may have landed while their call waited for the lock. */
export async function lockUnsuspendedMember(change: Change, id: string): Promise<MemberRow> {
  const member = await lockMember(change, id);
  if (member.status === 'suspended') {
    throw new Refusal('suspended');
  }
  return member;
}

export async function lockActiveMember(change: Change, id: string): Promise<void> {
  if ((await lockUnsuspendedMember(change, id)).status !== 'active') {
    throw new Refusal('pending_review');
  }
}

export function homeOf({ homeLat, homeLng }: MemberRow): Geo | null {
  return homeLat === null || homeLng === null ? null : { lat: homeLat, lng: homeLng };
}

/** The home pin's columns. It is rounded first, so that not even the database knows the house. */
export function storedHome(pin: Geo | null = null): Pick<MemberRow, 'homeLat' | 'homeLng'> {
  const blur = (degrees: number): number => Number(degrees.toFixed(HOME_PIN_DECIMALS));
  return { homeLat: pin && blur(pin.lat), homeLng: pin && blur(pin.lng) };
}

/** The only way that a member's row changes by someone's decision. The member must be locked. */
export async function updateMember(
  change: Change,
  member: MemberRow,
  values: Partial<MemberRow>,
  entry: AuditEntry,
): Promise<MemberRow> {
  change.auditMember(member.id, entry);
  announceAccountChange(change, member.id);
  return change.db
    .updateTable('members')
    .set({ ...values, revision: member.revision + 1, skillKeys: values.skills?.map(skillKey) })
    .where('id', '=', member.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function organizationOf({ orgId }: MemberRow): string {
  if (orgId === null) {
    throw new Refusal('forbidden', 'You no longer belong to an organization.');
  }
  return orgId;
}

export function presentMember(member: MemberRow): Member {
  return { ...member, authId: found(member.authId), homeGeo: homeOf(member) };
}

/** Has the member's open apps read their own account again. */
export function announceAccountChange(change: Change, memberId: string): void {
  change.emit([rooms.member(memberId)], 'me:changed', { memberId });
}
