import type { Invitation, Invitee } from '@cordon/contract/organizations/calls';
import type { Instant } from '@cordon/contract/time';
import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';
import type { Database } from '../database/tables';

import { DAY, plus } from '@cordon/contract/time';

import { announceAccountChange, updateMember } from '../accounts/members';
import { sendMail } from '../notifications/deliveries';
import { notify } from '../notifications/notify';
import { found, Refusal } from '../Refusal';
import { organizationOwnedBy, ownJobIds, readOrganization, setViewerJobs } from './membership';

const INVITATION_LIFE = 7 * DAY;

export function openInvitations(
  db: Database,
  filter: { email: string } | { orgId: string },
  now: Instant,
): Promise<Invitation[]> {
  return db
    .selectFrom('invitations')
    .innerJoin('organizations', 'organizations.id', 'invitations.orgId')
    .selectAll('invitations')
    .select('organizations.name as organizationName')
    .where((where) => where.and({ ...filter, usedAt: null }))
    .where('expiresAt', '>', now)
    .orderBy('expiresAt')
    .execute();
}

export async function invite(
  change: Change,
  owner: MemberRow,
  { email, jobIds, role }: Invitee,
): Promise<Invitation> {
  const { db, now } = change;
  const { id: orgId, name } = await organizationOwnedBy(db, owner);
  const existing = await db
    .selectFrom('members')
    .innerJoin('accounts', 'accounts.id', 'members.authId')
    .select(['members.id', 'orgId'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (existing?.orgId === orgId) {
    throw new Refusal('already_member');
  }

  // Inviting again replaces the earlier terms.
  await db
    .deleteFrom('invitations')
    .where((where) => where.and({ email, orgId, usedAt: null }))
    .execute();
  const invitation = await db
    .insertInto('invitations')
    .values({
      email,
      expiresAt: plus(now, INVITATION_LIFE),
      jobIds: jobIds === 'all' ? null : await ownJobIds(db, orgId, jobIds),
      orgId,
      role,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  change.queue(
    sendMail.with({
      subject: `${name} invites you to Cordon`,
      text: `${owner.name} invites you to join ${name} as ${role}.\n\nSign in to the Cordon app with this address within ${INVITATION_LIFE / DAY} days to take the invitation.`,
      to: email,
    }),
  );
  if (existing) {
    announceAccountChange(change, existing.id);
  }
  return { ...invitation, organizationName: name };
}

export async function revokeInvitation(
  { db }: Change,
  owner: MemberRow,
  id: string,
): Promise<void> {
  const { id: orgId } = await organizationOwnedBy(db, owner);
  found(
    await db
      .deleteFrom('invitations')
      .where((where) => where.and({ id, orgId }))
      .returning('id')
      .executeTakeFirst(),
  );
}

/** The member must be locked. */
export async function takeInvitation(
  change: Change,
  member: MemberRow,
  email: string,
  id: string,
): Promise<MemberRow> {
  const { db, now } = change;
  const { expiresAt, jobIds, orgId, role, usedAt } = found(
    await db
      .selectFrom('invitations')
      .selectAll()
      .where((where) => where.and({ email, id }))
      .forUpdate()
      .executeTakeFirst(),
  );
  if (usedAt !== null || expiresAt <= now) {
    throw new Refusal('invitation_spent');
  }
  if (member.role === 'contractor' || member.orgId !== null) {
    throw new Refusal('already_onboarded', 'This account already has a role in Cordon.');
  }
  await db.updateTable('invitations').set({ usedAt: now }).where('id', '=', id).execute();

  const { name, ownerId } = await readOrganization(db, orgId);
  const joined = await updateMember(
    change,
    member,
    { orgId, role },
    { summary: `Joined ${name} as ${role}`, type: 'member.affiliated' },
  );
  await notify(change, [ownerId], {
    body: 'They get access once a reviewer has approved them.',
    kind: 'invitation_taken',
    subject: { type: 'organization' },
    title: `${member.name} took your invitation`,
  });
  return role === 'viewer' ? setViewerJobs(change, joined, jobIds ?? 'all') : joined;
}
