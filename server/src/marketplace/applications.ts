import type { Applicant, Application } from '@cordon/contract/marketplace/applications';
import type { Page, PageQuery } from '@cordon/contract/paging';
import type { Instant } from '@cordon/contract/time';
import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';
import type { Database } from '../database/tables';
import type { Team } from '../staffing/team';

import { sql } from 'kysely';

import { pageByTime } from '../database/paging';
import { sightOf } from '../jobs/sightOf';
import { notify, notifyOperators } from '../notifications/notify';
import { found, Refusal } from '../Refusal';
import {
  jobIdOf,
  lockOwnTeam,
  lockTeam,
  placeHolders,
  readOwnTeam,
  roleOf,
} from '../staffing/team';
import { requireEligible } from '../staffing/vet';
import { searchDirectory } from './directory';

export async function apply(
  change: Change,
  member: MemberRow,
  roleId: string,
  note: string,
): Promise<Application> {
  const { db, now } = change;
  const team = await lockTeam(change, await jobIdOf(db, 'roles', roleId));
  const { job } = team;
  const role = roleOf(team, roleId);
  found(await sightOf(db, member, team));
  if (job.status !== 'open' || job.endAt <= now) {
    throw new Refusal('wrong_job_state', 'This job is no longer taking applications.');
  }
  if (placeHolders(team).includes(member.id)) {
    throw new Refusal('already_placed');
  }
  await requireEligible(db, member.id, job, role);

  const application = await db
    .insertInto('applications')
    .values({ createdAt: now, jobId: job.id, memberId: member.id, note, roleId, status: 'pending' })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!application) {
    throw new Refusal('already_applied');
  }
  record(change, team, application, 'received', `${member.name} applied`);
  await notifyOperators(change, job.orgId, {
    body: `${role.name} on ${job.title}.`,
    kind: 'application',
    subject: { id: job.id, type: 'team' },
    title: `${member.name} applied`,
  });
  return application;
}

export async function judgeApplication(
  change: Change,
  operator: MemberRow,
  id: string,
  status: 'rejected' | 'shortlisted',
): Promise<Application> {
  const { db } = change;
  const team = await lockOwnTeam(change, operator, await jobIdOf(db, 'applications', id));
  const before = found(
    await db
      .selectFrom('applications')
      .innerJoin('members', 'members.id', 'applications.memberId')
      .selectAll('applications')
      .select('members.name')
      .where('applications.id', '=', id)
      .executeTakeFirst(),
  );
  if (before.status !== status) {
    await db.updateTable('applications').set({ status }).where('id', '=', id).execute();
    record(change, team, before, status, `${before.name}’s application ${status}`);
    await notify(change, [before.memberId], {
      body: `${roleOf(team, before.roleId).name} on ${team.job.title}.`,
      kind: 'application',
      subject: { id: team.job.id, type: 'job' },
      title: status === 'rejected' ? 'Your application was not chosen' : 'You are shortlisted',
    });
  }
  return { ...before, status };
}

export async function withdrawApplication(
  change: Change,
  member: MemberRow,
  id: string,
): Promise<void> {
  const team = await lockTeam(change, await jobIdOf(change.db, 'applications', id));
  const application = await change.db
    .deleteFrom('applications')
    .where((where) => where.and({ id, memberId: member.id }))
    // A rejection stands, or withdrawing would be a way to apply again.
    .where('status', '<>', 'rejected')
    .returningAll()
    .executeTakeFirst();
  record(
    change,
    team,
    found(application),
    'withdrawn',
    `${member.name} withdrew their application`,
  );
}

export async function listApplicants(
  db: Database,
  operator: MemberRow,
  roleId: string,
  paging: PageQuery,
  now: Instant,
): Promise<Page<Applicant>> {
  await readOwnTeam(db, operator, await jobIdOf(db, 'roles', roleId));
  const all = db.selectFrom('applications').selectAll().where('roleId', '=', roleId);
  const { items, nextCursor } = await pageByTime(all, { by: ['createdAt', 'id'] }, paging);
  const applied = sql<boolean>`id = any(${items.map(({ memberId }) => memberId)})`;
  const entries = await searchDirectory(db, operator, { limit: paging.limit }, now, [applied]);
  const profiles = new Map(entries.items.map((entry) => [entry.id, entry]));
  return {
    // Someone suspended since applying is in the directory no more, and drops out here too.
    items: items.flatMap((application) => {
      const profile = profiles.get(application.memberId);
      return profile ? { ...application, profile } : [];
    }),
    nextCursor,
  };
}

function record(
  change: Change,
  team: Team,
  { id, memberId, roleId }: Application,
  event: string,
  summary: string,
): void {
  change.audit(team.job, {
    detail: roleOf(team, roleId).name,
    payload: { applicationId: id, memberId, roleId },
    summary,
    type: `application.${event}`,
  });
}
