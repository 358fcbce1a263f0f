import type { Member } from '@cordon/contract/accounts/member';
import type { Geo } from '@cordon/contract/geo';
import type { Change } from '../database/change';
import type { MemberRow } from './tables';

import { rooms } from '../live/rooms';
import { found, Refusal } from '../Refusal';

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

export function homeOf({ homeLat, homeLng }: MemberRow): Geo | null {
  return homeLat === null || homeLng === null ? null : { lat: homeLat, lng: homeLng };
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
