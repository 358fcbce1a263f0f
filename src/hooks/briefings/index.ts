import type { Briefing, BriefingEdit } from '@cordon/contract/briefings/calls';
import type { Read } from '../useRead';
import type { Write } from '../useWrite';

import { keys } from '@/data/keys';
import * as service from '@/data/services/briefings';

import { useRead } from '../useRead';
import { useJobWrite } from '../useWrite';

export function useBriefing(jobId: string): Read<Briefing> {
  return useRead(keys.job(jobId, 'briefing'), (http) => service.fetchBriefing(http, jobId), {
    offline: true,
  });
}

export function useWriteBriefing(jobId: string): Write<unknown, BriefingEdit> {
  return useJobWrite(jobId, (http, edit) => service.writeBriefing(http, jobId, edit), {
    done: 'The team has been told.',
    inlineErrors: true,
  });
}

export function useMarkBriefingRead(jobId: string): Write<unknown, number> {
  return useJobWrite(jobId, (http, version) => service.markBriefingRead(http, jobId, version));
}
