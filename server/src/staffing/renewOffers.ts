import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Change } from '../database/change';
import type { Team } from './team';

import { offerExpiry, URGENT_OFFER_WINDOW } from './rules';
import { closeOffer, sendOffers } from './sendOffers';
import { obstacleTo } from './vet';

/** Resolves to the offers that were still open. */
export async function closeOffersForNewTerms(change: Change, team: Team): Promise<Assignment[]> {
  const offers = team.assignments.filter(({ status }) => status === 'offered');
  for (const offer of offers) {
    await closeOffer(change, team, offer, 'terms_changed');
  }
  return offers;
}

/** Makes each offer again on the team's present terms, where its member can still take it. */
export async function renewOffers(change: Change, team: Team, closed: Assignment[]): Promise<void> {
  const { job } = team;
  const window = job.status === 'active' ? URGENT_OFFER_WINDOW : undefined;
  const offerExpiresAt = offerExpiry(job, change.now, window);
  for (const offer of closed) {
    const { kind, memberId: id, memberName: name, rank, roleId, source } = offer;
    const role = team.roles.find((kept) => kept.id === roleId);
    if (role && !(await obstacleTo(change.db, team, offer))) {
      await sendOffers(change, team, role, [{ id, name }], { kind, offerExpiresAt, rank, source });
    }
  }
}
