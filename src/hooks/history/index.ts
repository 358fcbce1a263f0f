import type { DeploymentRecord, HistoryTotals } from '@cordon/contract/history/calls';
import type { PagedRead, Read } from '../useRead';
import type { WriteOf } from '../useWrite';

import { keys } from '@/data/keys';
import * as service from '@/data/services/history';

import { usePagedRead, useRead } from '../useRead';
import { useJobWrite } from '../useWrite';

export function useHistory(jobId?: string): PagedRead<DeploymentRecord> {
  return usePagedRead(
    keys.work('history', jobId),
    (http, cursor) => service.fetchHistory(http, { cursor, jobId }),
    { offline: true },
  );
}

export function useHistoryTotals(): Read<HistoryTotals> {
  return useRead(keys.work('history-totals'), service.fetchHistoryTotals, { offline: true });
}

export function useRate(jobId: string): WriteOf<typeof service.rate> {
  return useJobWrite(jobId, service.rate);
}
