import { sendNextWave } from './matchOffers';
import { closeOffer } from './sendOffers';
import { teamSweep } from './teamSweep';

export const expireOffers = teamSweep({
  name: 'expire-offers',
  due: ({ db }, now) =>
    db
      .selectFrom('assignments')
      .select('jobId')
      .distinct()
      .where('status', '=', 'offered')
      .where('offerExpiresAt', '<=', now)
      .execute(),
  async settle(change, team) {
    const lapsed = team.assignments.filter(
      ({ offerExpiresAt, status }) => status === 'offered' && offerExpiresAt <= change.now,
    );
    for (const offer of lapsed) {
      await closeOffer(change, team, offer, 'timed_out');
    }
    for (const role of team.roles) {
      if (lapsed.some(({ roleId, source }) => roleId === role.id && source === 'matched')) {
        await sendNextWave(change, team, role);
      }
    }
    return lapsed.length > 0;
  },
});
