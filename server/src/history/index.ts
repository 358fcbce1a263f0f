import type { Feature } from '../feature';

import * as calls from '@cordon/contract/history/calls';

import { sendFile } from '../audit/sendFile';
import { action, route } from '../http/route';
import { printRecord } from './printRecord';
import { listHistory, readHistoryTotals } from './readHistory';
import { rateDeployment, tallyRecord } from './records';

export const history: Feature = {
  routes: [
    route(calls.listHistory, ({ db, member, query }) => listHistory(db, member, query)),
    route(calls.getHistoryTotals, ({ db, member }) => readHistoryTotals(db, member)),
    route(calls.exportHistory, async ({ db, member, now, reply }) =>
      sendFile(reply, 'cordon-record', 'pdf', await printRecord(db, member, now)),
    ),
    action(calls.rateDeployment, (change, { body, member, params }) =>
      rateDeployment(change, member, params.id, body.rating),
    ),
  ],
  tasks: [tallyRecord],
};
