import type { Feature } from '../feature';

import * as calls from '@cordon/contract/duress/calls';

import { action, bearerToken, onAlertLane, route, selfAdmittingRoute } from '../http/route';
import { found } from '../Refusal';
import { alertsFor } from './alerts';
import { announceAlerts } from './announceAlerts';
import { echoUnheardAlerts } from './echoUnheardAlerts';
import { raiseDuress } from './raiseDuress';
import { confirmReceipt, markFalseAlarm, respondToAlert } from './respond';

export const duress: Feature = {
  routes: [
    onAlertLane(
      selfAdmittingRoute(calls.raiseDuress, async (request, context) => {
        const delivered = context.metrics.duressDelivery.startTimer();
        const alert = await raiseDuress(context, bearerToken(request), request.body);
        delivered();
        return alert;
      }),
    ),
    onAlertLane(
      action(calls.respondToAlert, (change, { body, member, params }) =>
        respondToAlert(change, member, params.id, body),
      ),
    ),
    // Every phone makes these calls at once, so they stay off the lane that must be kept clear.
    route(calls.listAlerts, async ({ db, session: { member } }) => ({
      alerts: member ? await alertsFor(db, member).execute() : [],
    })),
    action(calls.markFalseAlarm, (change, { params, session }) =>
      markFalseAlarm(change, found(session.member), params.id),
    ),
    action(calls.confirmReceipt, (change, { member, params }) =>
      confirmReceipt(change, member, params.id),
    ),
  ],
  sweeps: [announceAlerts, echoUnheardAlerts],
};
