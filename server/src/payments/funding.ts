import type { Purchase } from './Purchase';
import type { LedgerLine } from './tables';

import { shiftPay } from '@cordon/contract/money';
import { fundingCost, standbyCost } from '@cordon/contract/payments/quote';
import { backupsInOrder } from '@cordon/contract/staffing/coverage';

import { confirmJob, coverageGaps } from '../jobs/lifecycle';
import { Refusal } from '../Refusal';
import { assignmentsIn } from '../staffing/team';
import { addLines } from './ledger';

export const funding: Purchase = {
  async deliver(change, team) {
    const { job } = team;
    const lines: LedgerLine[] = [];
    for (const { count, id: roleId, rateCents } of team.roles) {
      const inRole = assignmentsIn(team, roleId);
      for (let seat = 1; seat <= count; seat += 1) {
        lines.push({
          amountCents: shiftPay(rateCents, job),
          kind: 'seat',
          rateCents,
          roleId,
          seat,
        });
      }
      if (job.standbyCents > 0) {
        lines.push({ amountCents: standbyCost(job, inRole), kind: 'reserve', roleId });
        await change.db
          .updateTable('roles')
          .set({ backupLimit: backupsInOrder(inRole).length })
          .where('id', '=', roleId)
          .execute();
      }
    }
    await addLines(change, job, lines);
    await confirmJob(change, team);
  },

  price(team, now) {
    const { assignments, job, roles } = team;
    if (job.status !== 'open' || job.endAt <= now) {
      return new Refusal('wrong_job_state', 'Only an open job can be confirmed.');
    }
    const gaps = coverageGaps(team);
    return gaps.length > 0
      ? new Refusal('coverage_gap', `${gaps.join('. ')}.`)
      : fundingCost(job, roles, assignments);
  },
};
