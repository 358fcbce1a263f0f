import type { Colleague, GivenJobs } from '@cordon/contract/organizations/calls';
import type { Selectable } from 'kysely';
import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';
import type { Database } from '../database/tables';
import type { OrganizationTables } from './tables';

import { sql } from 'kysely';

import { lockMember, organizationOf, updateMember } from '../accounts/members';
import { roomsOfMember } from '../live/roomsOf';
import { notify } from '../notifications/notify';
import { found, Refusal } from '../Refusal';

type OrganizationRow = Selectable<OrganizationTables['organizations']>;

export function readOrganization(db: Database, id: string): Promise<OrganizationRow> {
  return db.selectFrom('organizations').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export async function organizationOwnedBy(
  db: Database,
  member: MemberRow,
): Promise<OrganizationRow> {
  const organization = await readOrganization(db, organizationOf(member));
  if (organization.ownerId !== member.id) {
    throw new Refusal('forbidden', 'Only the organization’s owner can do this.');
  }
  return organization;
}

export async function foundOrganization(
  change: Change,
  owner: MemberRow,
  name: string,
): Promise<MemberRow> {
  const { id: orgId } = await change.db
    .insertInto('organizations')
    .values({ name, ownerId: owner.id })
    .returning('id')
    .executeTakeFirstOrThrow();
  return updateMember(
    change,
    owner,
    { orgId },
    { summary: `Founded ${name}`, type: 'member.affiliated' },
  );
}

export async function colleaguesIn(db: Database, orgId: string): Promise<Colleague[]> {
  const members = await db
    .selectFrom('members')
    .select(['id', 'name', 'role', 'status', 'seesAllJobs'])
    .select(
      sql<string[]>`array(select job_id from viewer_jobs where member_id = members.id)`.as('named'),
    )
    .where('orgId', '=', orgId)
    .orderBy('role')
    .orderBy('createdAt')
    .execute();
  return members.map((member) => ({
    ...member,
    jobIds: member.seesAllJobs ? 'all' : member.named,
  }));
}

/** Refuses a list that names another firm's job. */
export async function ownJobIds(db: Database, orgId: string, jobIds: string[]): Promise<string[]> {
  const own = await db
    .selectFrom('jobs')
    .select('id')
    .where('orgId', '=', orgId)
    .where(sql<boolean>`id = any(${jobIds})`)
    .execute();
  return found(own.length === new Set(jobIds).size && own.map(({ id }) => id));
}

export async function giveJobs(
  change: Change,
  owner: MemberRow,
  viewerId: string,
  jobs: GivenJobs,
): Promise<void> {
  const viewer = await lockColleague(change, owner, viewerId);
  await setViewerJobs(change, found(viewer.role === 'viewer' && viewer), jobs);
}

export async function setViewerJobs(
  change: Change,
  viewer: MemberRow,
  jobs: GivenJobs,
): Promise<MemberRow> {
  const { db } = change;
  const before = await roomsOfMember(db, viewer);
  const named = jobs === 'all' ? [] : await ownJobIds(db, organizationOf(viewer), jobs);
  await db.deleteFrom('viewerJobs').where('memberId', '=', viewer.id).execute();
  if (named.length > 0) {
    await db
      .insertInto('viewerJobs')
      .values(named.map((jobId) => ({ jobId, memberId: viewer.id })))
      .execute();
  }
  const updated = await updateMember(
    change,
    viewer,
    { seesAllJobs: jobs === 'all' },
    { payload: { jobs }, summary: 'Deployments given', type: 'member.access_changed' },
  );
  const after = await roomsOfMember(db, updated);
  change.afterCommit((live) => live.reseat(viewer.id, before, after));
  return updated;
}

/** They were approved as part of this firm, so without it they wait for review again. */
export async function removeColleague(change: Change, owner: MemberRow, id: string): Promise<void> {
  const member = await lockColleague(change, owner, id);
  if (id === owner.id) {
    throw new Refusal('forbidden', 'The owner cannot be removed.');
  }
  const before = await roomsOfMember(change.db, member);
  change.afterCommit((live) => live.reseat(id, before, []));
  await change.db.deleteFrom('viewerJobs').where('memberId', '=', id).execute();
  // Their old notices name the firm's jobs and people.
  await change.db.deleteFrom('notifications').where('memberId', '=', id).execute();
  await updateMember(
    change,
    member,
    {
      approvedAt: null,
      orgId: null,
      seesAllJobs: false,
      status: member.status === 'active' ? 'pending_review' : member.status,
    },
    { summary: 'Removed from their organization', type: 'member.removed' },
  );
  await notify(change, [id], {
    body: `${owner.name} removed you. You can join another organization by invitation.`,
    email: true,
    kind: 'removed',
    subject: { type: 'account' },
    title: 'You no longer belong to your organization',
  });
}

/** The longest-standing operator takes over from an owner who leaves. With none, nobody can join. */
export async function passOwnershipOn({ db }: Change, { id, orgId }: MemberRow): Promise<void> {
  const heir = await db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', orgId)
    .where('role', '=', 'operator')
    .where('id', '<>', id)
    .orderBy(sql`array_position(array['active', 'pending_review'], status)`)
    .orderBy('createdAt')
    .executeTakeFirst();
  await (heir
    ? db.updateTable('organizations').set({ ownerId: heir.id }).where('ownerId', '=', id).execute()
    : db.deleteFrom('invitations').where('orgId', '=', orgId).execute());
}

async function lockColleague(change: Change, owner: MemberRow, id: string): Promise<MemberRow> {
  const organization = await organizationOwnedBy(change.db, owner);
  const member = await lockMember(change, id);
  return found(member.orgId === organization.id && member);
}
