import type { Onboarding } from '@cordon/contract/accounts/calls';
import type { Change } from '../database/change';
import type { MemberRow } from './tables';

import { Refusal } from '../Refusal';

const HOME_PIN_DECIMALS = 2;

export async function createMember(
  change: Change,
  accountId: string,
  onboarding: Onboarding,
): Promise<MemberRow> {
  const { name, region, role, timeZone } = onboarding;
  const member = await change.db
    .insertInto('members')
    .values({
      authId: accountId,
      createdAt: change.now,
      name,
      region,
      role,
      status: 'pending_review',
      timeZone,
      ...(onboarding.role === 'contractor' && {
        homeLat: blur(onboarding.homeGeo?.lat),
        homeLng: blur(onboarding.homeGeo?.lng),
        hourlyRate: onboarding.hourlyRate,
        skills: onboarding.skills,
      }),
    })
    .onConflict((conflict) => conflict.column('authId').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!member) {
    throw new Refusal('already_onboarded');
  }
  change.auditMember(member.id, { summary: `${name} applied to join`, type: 'member.joined' });
  return onboarding.role === 'operator'
    ? foundOrganization(change, member, onboarding.organizationName)
    : member;
}

async function foundOrganization(
  { db }: Change,
  owner: MemberRow,
  name: string,
): Promise<MemberRow> {
  const { id: orgId } = await db
    .insertInto('organizations')
    .values({ name, ownerId: owner.id })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db.updateTable('members').set({ orgId }).where('id', '=', owner.id).execute();
  return { ...owner, orgId };
}

function blur(degrees: number | undefined): null | number {
  return degrees === undefined ? null : Number(degrees.toFixed(HOME_PIN_DECIMALS));
}
