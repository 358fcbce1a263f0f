import type { Instant } from '@cordon/contract/time';
import type { Purchase } from './Purchase';

import { MAX_JOB_LENGTH } from '@cordon/contract/jobs/posting';
import { shiftPay } from '@cordon/contract/money';
import { extensionCost } from '@cordon/contract/payments/quote';
import { elapsed } from '@cordon/contract/time';

import { invalidField, Refusal } from '../Refusal';
import { moveEnd } from '../staffing/laterEnd';

export function extensionTo(endAt: Instant): Purchase {
  return {
    async deliver(change, team) {
      await moveEnd(change, team, endAt);
      for (const { id: roleId, rateCents } of team.roles) {
        await change.db
          .updateTable('payments')
          .set({ amountCents: shiftPay(rateCents, team.job) })
          .where((where) => where.and({ kind: 'seat', roleId }))
          .execute();
      }
    },

    price({ job, roles }, now) {
      if (job.status !== 'active') {
        return new Refusal('wrong_job_state', 'Only a job that is under way can be extended.');
      }
      if (endAt <= job.endAt || endAt <= now) {
        return invalidField(
          'endAt',
          'The new end must be after the present one, and in the future.',
        );
      }
      return elapsed(job.startAt, endAt) > MAX_JOB_LENGTH
        ? invalidField('endAt', 'A job lasts at most 31 days.')
        : extensionCost(job, roles, endAt);
    },
  };
}
