import type { Onboarding } from '@cordon/contract/accounts/calls';
import type { Change } from '../database/change';
import type { Session } from './sessions';
import type { MemberRow } from './tables';

import { skillKey } from '@cordon/contract/fields';

import { takeInvitation } from '../organizations/invitations';
import { foundOrganization } from '../organizations/membership';
import { found, invalidField, Refusal } from '../Refusal';
import { storedHome } from './members';

export async function createMember(
  change: Change,
  { accountId, email }: Pick<Session, 'accountId' | 'email'>,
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
        ...storedHome(onboarding.homeGeo),
        hourlyRate: onboarding.hourlyRate,
        skillKeys: onboarding.skills.map(skillKey),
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

  if (onboarding.role === 'contractor') {
    return member;
  }
  if (onboarding.role === 'operator' && !onboarding.invitationId) {
    return foundOrganization(change, member, found(onboarding.organizationName));
  }
  const invited = await takeInvitation(change, member, email, found(onboarding.invitationId));
  if (invited.role !== role) {
    throw invalidField('role', `This invitation is to join as ${invited.role}.`);
  }
  return invited;
}
