import type { DeploymentRecord, HistoryTotals } from '@cordon/contract/history/calls';
import type { Page } from '@cordon/contract/paging';
import type { Http } from '../http';

import * as calls from '@cordon/contract/history/calls';

export function fetchHistory(
  http: Http,
  query: { cursor?: string; jobId?: string },
): Promise<Page<DeploymentRecord>> {
  return http.call(calls.listHistory, { query });
}

export function fetchHistoryTotals(http: Http): Promise<HistoryTotals> {
  return http.call(calls.getHistoryTotals, {});
}

export function rate(
  http: Http,
  { id, ...body }: { id: string; rating: number },
): Promise<unknown> {
  return http.call(calls.rateDeployment, { body, params: { id } });
}
