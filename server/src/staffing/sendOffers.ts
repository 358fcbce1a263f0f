import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';
import type { RoleRow } from '../jobs/tables';
import type { Team } from './team';

import { notify } from '../notifications/notify';
import { found } from '../Refusal';
import { moveAssignment, recordAssignment } from './moveAssignment';
import { offerNotice } from './notices';

export type Candidate = Pick<MemberRow, 'id' | 'name'>;
type OfferTerms = Pick<Assignment, 'kind' | 'offerExpiresAt' | 'rank' | 'source'>;

const CLOSINGS = {
  job_cancelled: 'closed with the job',
  job_completed: 'closed with the job',
  released: 'taken back',
  replaced: 'replaced',
  terms_changed: 'closed as the terms changed',
  timed_out: 'expired',
};

export async function sendOffers(
  change: Change,
  team: Team,
  role: RoleRow,
  candidates: Candidate[],
  terms: OfferTerms,
): Promise<Assignment[]> {
  if (candidates.length === 0) {
    return [];
  }
  const { detailId, endAt, id: jobId, startAt } = team.job;
  const names = new Map(candidates.map(({ id, name }) => [id, name]));
  const alreadyTold = detailId
    ? await holdersOfSiblingOffers(change, detailId, [...names.keys()], terms.source)
    : [];
  const shared = { ...terms, createdAt: change.now, endAt, jobId, roleId: role.id, startAt };
  const rows = await change.db
    .insertInto('assignments')
    .values(candidates.map(({ id }) => ({ ...shared, memberId: id, status: 'offered' as const })))
    .returningAll()
    .execute();

  const offers = rows.map((row) => ({ ...row, memberName: found(names.get(row.memberId)) }));
  team.assignments.push(...offers);
  for (const offer of offers) {
    recordAssignment(change, team, offer, {
      detail: terms.source,
      summary: `Offer sent to ${offer.memberName}`,
    });
  }
  const untold = [...names.keys()].filter((id) => !alreadyTold.includes(id));
  await notify(change, untold, offerNotice(team.job, role, terms.kind, terms.offerExpiresAt));
  return offers;
}

/** A detail's offers share one card, so sixty shifts make one notice and not sixty. */
async function holdersOfSiblingOffers(
  { db }: Change,
  detailId: string,
  memberIds: string[],
  source: Assignment['source'],
): Promise<string[]> {
  const holders = await db
    .selectFrom('assignments')
    .innerJoin('jobs', 'jobs.id', 'assignments.jobId')
    .select('memberId')
    .distinct()
    .where((where) => where.and({ 'assignments.status': 'offered', detailId, source }))
    .where('memberId', 'in', memberIds)
    .execute();
  return holders.map(({ memberId }) => memberId);
}

/** Ends an offer that was never answered. */
export function closeOffer(
  change: Change,
  team: Team,
  offer: Assignment,
  reason: keyof typeof CLOSINGS,
): Promise<Assignment> {
  return moveAssignment(
    change,
    team,
    offer,
    { endedAt: change.now, endReason: reason, status: 'expired' },
    { summary: `Offer to ${offer.memberName} ${CLOSINGS[reason]}` },
  );
}
