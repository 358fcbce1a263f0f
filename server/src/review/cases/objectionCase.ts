import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { JobRow, RoleRow } from '../../jobs/tables';
import type { CorrectionRow, PaymentRow } from '../../payments/tables';
import type { Case } from '../serveCase';

import { reason, typedDollars } from '@cordon/contract/fields';
import { formatCents } from '@cordon/contract/money';
import { z } from 'zod';

import { readOrganization } from '../../organizations/membership';
import { lockDifference, settleDifference } from '../../payments/loweredHours';
import { found } from '../../Refusal';
import { assignmentOf, readTeam, roleOf } from '../../staffing/team';

export interface ObjectionFile {
  correction: CorrectionRow | undefined;
  firmName: string;
  job: JobRow;
  payment: PaymentRow;
  place: Assignment;
  role: RoleRow;
}

const form = z.object({ awardedCents: typedDollars(z.int()), reason });

export const objectionCase: Case<ObjectionFile, z.output<typeof form>> = {
  kind: 'objections',
  form,

  async read({ db }, id) {
    const payment = found(
      await db
        .selectFrom('payments')
        .selectAll()
        .where((where) => where.and({ dispute: 'objected', id }))
        .executeTakeFirst(),
    );
    const team = await readTeam(db, payment.jobId);
    const place = assignmentOf(team, found(payment.assignmentId));
    return {
      correction: await db
        .selectFrom('timeCorrections')
        .selectAll()
        .where('assignmentId', '=', place.id)
        .executeTakeFirst(),
      firmName: (await readOrganization(db, payment.orgId)).name,
      job: team.job,
      payment,
      place,
      role: roleOf(team, place.roleId),
    };
  },

  async decide(change, id, chosen) {
    const difference = await lockDifference(change, id);
    const { amountCents, assignmentId, dispute } = difference.payment;
    found(dispute === 'objected');
    await settleDifference(change, difference, chosen.awardedCents, chosen.reason);
    const { memberName } = assignmentOf(difference.team, found(assignmentId));
    return {
      done: `${memberName} gets ${formatCents(chosen.awardedCents)} of the ${formatCents(amountCents)} held.`,
    };
  },
};
