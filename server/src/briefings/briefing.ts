import type { Briefing, BriefingEdit } from '@cordon/contract/briefings/calls';
import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';
import type { Database } from '../database/tables';
import type { Team } from '../staffing/team';

import { isOnTeam } from '@cordon/contract/staffing/assignment';
import { sql } from 'kysely';

import { sightOf } from '../jobs/sightOf';
import { notify } from '../notifications/notify';
import { found, Refusal } from '../Refusal';

const UNWRITTEN = {
  contacts: '',
  dress: '',
  orders: '',
  readBy: [] as string[],
  updatedAt: null,
  version: 0,
};

export async function readBriefing(db: Database, member: MemberRow, team: Team): Promise<Briefing> {
  found(found(await sightOf(db, member, team)) !== 'marketplace');
  const briefing =
    (await db
      .selectFrom('briefings')
      .selectAll()
      .where('jobId', '=', team.job.id)
      .executeTakeFirst()) ?? UNWRITTEN;
  return {
    ...briefing,
    readers: team.assignments
      .filter((place) => isOnTeam(place, team.job))
      .map(({ memberId, memberName }) => ({
        hasRead: briefing.readBy.includes(memberId),
        memberId,
        name: memberName,
      })),
  };
}

export async function writeBriefing(
  change: Change,
  operator: MemberRow,
  team: Team,
  edit: BriefingEdit,
): Promise<void> {
  const { job } = team;
  const current = await readBriefing(change.db, operator, team);
  if (job.finishedAt !== null) {
    throw new Refusal('wrong_job_state', 'This job is over.');
  }
  if (
    edit.orders === current.orders &&
    edit.contacts === current.contacts &&
    edit.dress === current.dress
  ) {
    return;
  }
  if (edit.version !== current.version) {
    throw new Refusal(
      'briefing_changed',
      'A colleague changed the briefing meanwhile. Saving again replaces their version.',
    );
  }

  const next = { ...edit, readBy: [], updatedAt: change.now, version: current.version + 1 };
  await change.db
    .insertInto('briefings')
    .values({ ...next, jobId: job.id })
    .onConflict((conflict) => conflict.column('jobId').doUpdateSet(next))
    .execute();
  change.audit(job, {
    payload: { version: next.version },
    summary: `Briefing version ${next.version} issued`,
    type: 'briefing.issued',
  });
  await notify(
    change,
    current.readers.map(({ memberId }) => memberId),
    {
      body: 'Read it before you go on post.',
      kind: 'briefing',
      subject: { id: job.id, type: 'briefing' },
      title: `${current.version > 0 ? 'Briefing updated' : 'Briefing'}: ${job.title}`,
    },
  );
}

export async function markBriefingRead(
  change: Change,
  member: MemberRow,
  team: Team,
  version: number,
): Promise<void> {
  const current = await readBriefing(change.db, member, team);
  if (version === 0 || version !== current.version) {
    throw new Refusal('briefing_changed');
  }
  if (current.readers.some(({ hasRead, memberId }) => memberId === member.id && !hasRead)) {
    await change.db
      .updateTable('briefings')
      .set({ readBy: sql`read_by || ${member.id}::uuid` })
      .where('jobId', '=', team.job.id)
      .execute();
    change.audit(team.job, {
      detail: `Version ${version}`,
      payload: { memberId: member.id, version },
      summary: `${member.name} read the briefing`,
      type: 'briefing.read',
    });
  }
}
