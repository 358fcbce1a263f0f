import type { Posting } from '@cordon/contract/jobs/posting';
import type { Change } from '../database/change';
import type { Team } from '../staffing/team';

import { isDeepStrictEqual } from 'node:util';
import { formatShift } from '@cordon/contract/wording';

import { notify } from '../notifications/notify';
import { Refusal } from '../Refusal';
import { closeOffersForNewTerms, renewOffers } from '../staffing/renewOffers';
import { placeHolders, readTeam } from '../staffing/team';
import { offerEveryRole, publishJob } from './lifecycle';
import { requireNotOver, roleTermsOf, termsOf } from './terms';
import { firstWarningFor } from './warnUnconfirmed';

export async function editJob(change: Change, before: Team, posting: Posting): Promise<Team> {
  const { job } = before;
  const { description, title } = posting;
  if (job.finishedAt !== null) {
    throw new Refusal('wrong_job_state', 'This job is over, and can no longer be edited.');
  }
  if (job.status !== 'draft' && posting.status === 'draft') {
    throw new Refusal('wrong_job_state', 'A published job cannot become a draft again.');
  }

  const newTerms = changesTerms(before, posting);
  const closedOffers = newTerms ? await closeOffersForNewTerms(change, before) : [];
  if (newTerms) {
    await replaceTerms(change, before, posting);
  }
  if (newTerms || differs(job, { description, title })) {
    await change.db
      .updateTable('jobs')
      .set({ description, title })
      .where('id', '=', job.id)
      .execute();
    change.audit(job, {
      detail: `${title} · ${formatShift(termsOf(posting))}`,
      payload: { endAt: posting.endAt, startAt: posting.startAt },
      summary: newTerms ? 'Job terms changed' : 'Job description changed',
      type: 'job.edited',
    });
    await notify(change, placeHolders(before), {
      body: 'Its title or description changed. The time, site and pay are the same.',
      kind: 'job_edited',
      subject: { id: job.id, type: 'job' },
      title: `Updated: ${title}`,
    });
  }

  const team = await readTeam(change.db, job.id);
  if (job.status === 'draft' && posting.status === 'open') {
    requireNotOver(posting, change.now);
    await publishJob(change, team);
  } else if (job.status === 'open' && newTerms) {
    const picks = closedOffers.filter(({ source }) => source === 'picked');
    await renewOffers(change, team, picks);
    await offerEveryRole(change, team);
  }
  return team;
}

function differs<Row extends object>(row: Row | undefined, values: Partial<Row>): boolean {
  return !isDeepStrictEqual({ ...row }, { ...row, ...values });
}

function changesTerms({ job, roles }: Team, posting: Posting): boolean {
  return (
    differs(job, termsOf(posting)) ||
    roles.length !== posting.roles.length ||
    roleTermsOf(posting).some((role, index) => differs(roles[index], role))
  );
}

async function replaceTerms(change: Change, team: Team, posting: Posting): Promise<void> {
  const { db } = change;
  const jobId = team.job.id;
  if (team.assignments.some(({ acceptedAt }) => acceptedAt !== null)) {
    throw new Refusal('terms_locked');
  }
  requireNotOver(posting, change.now);

  await db
    .updateTable('assignments')
    .set({ superseded: true })
    .where('jobId', '=', jobId)
    .execute();
  await db
    .updateTable('jobs')
    .set({ ...termsOf(posting), unconfirmedWarningAt: firstWarningFor(posting) })
    .where('id', '=', jobId)
    .execute();

  // A role that keeps its name keeps its applications.
  const dropped = new Set(team.roles);
  for (const role of roleTermsOf(posting)) {
    const kept = [...dropped].find(({ name }) => name === role.name);
    if (kept) {
      dropped.delete(kept);
      await db.updateTable('roles').set(role).where('id', '=', kept.id).execute();
    } else {
      await db
        .insertInto('roles')
        .values({ ...role, jobId })
        .execute();
    }
  }
  for (const { id } of dropped) {
    await db.deleteFrom('roles').where('id', '=', id).execute();
  }
}
