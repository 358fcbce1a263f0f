import type { Feature } from '../feature';
import type { Route } from '../http/route';

import * as calls from '@cordon/contract/payments/calls';

import { action, route } from '../http/route';
import { presentJob } from '../jobs/presentJob';
import { endUnextendedShifts } from '../staffing/endShifts';
import { answerLaterEnd } from '../staffing/stayOn';
import { lockOwnTeam, readOwnTeam } from '../staffing/team';
import { chargeFor } from './charges';
import { correctTimes } from './correctTimes';
import { finishJob, finishOverdueJobs } from './finishJob';
import { answerLoweredHours, settleUnopposed } from './loweredHours';
import { checkPaymentAccount, openSetupPage } from './paymentAccount';
import { retryPayments, sendPayment } from './sendPayment';
import { followUpCharge } from './settleCharge';
import { planSettlement } from './settlement';
import { listPayments, readReceipt, readTotals } from './statements';

export const payments: Feature = {
  routes: [
    route(calls.fundJob, ({ body, context, member }) => chargeFor(context, member, body.jobId)),
    route(calls.extendJob, ({ body, context, member, params }) =>
      chargeFor(context, member, params.id, body.endAt),
    ),
    action(calls.answerExtension, (change, { body, member, params }) =>
      answerLaterEnd(change, member.id, params.id, body),
    ),
    route(calls.getPaymentAccount, ({ context, member }) => checkPaymentAccount(context, member)),
    route(calls.openSetupPage, ({ context, member }) => openSetupPage(context, member)),
    route(calls.listPayments, ({ db, member, query }) => listPayments(db, member, query)),
    route(calls.getTotals, ({ db, member, now }) => readTotals(db, member, now)),
    route(calls.getReceipt, ({ db, member, params }) => readReceipt(db, member, params.id)),
    route(calls.previewSettlement, async ({ db, member, now, params }) =>
      planSettlement(db, await readOwnTeam(db, member, params.id), now),
    ),
    action(calls.correctTimes, (change, { body, member, params }) =>
      correctTimes(change, member, params.id, body),
    ),
    action(calls.answerLoweredHours, (change, { body, params }) =>
      answerLoweredHours(change, params.id, body),
    ),
    finishing(calls.completeJob, 'completed'),
    finishing(calls.cancelJob, 'cancelled'),
  ],
  sweeps: [endUnextendedShifts, finishOverdueJobs, settleUnopposed, retryPayments],
  tasks: [followUpCharge, sendPayment],
};

function finishing(
  call: typeof calls.cancelJob | typeof calls.completeJob,
  ending: 'cancelled' | 'completed',
): Route {
  return action(call, async (change, { member, params }) => {
    const team = await lockOwnTeam(change, member, params.id);
    return presentJob(change.db, member, await finishJob(change, team, ending));
  });
}
