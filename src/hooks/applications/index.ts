import type { Role } from '@cordon/contract/jobs/job';
import type { Applicant, OwnApplication } from '@cordon/contract/marketplace/applications';
import type { PagedRead } from '../useRead';
import type { WriteOf } from '../useWrite';

import { keys } from '@/data/keys';
import * as service from '@/data/services/applications';

import { usePagedRead } from '../useRead';
import { useJobWrite } from '../useWrite';

export function useApply(jobId: string): WriteOf<typeof service.apply> {
  return useJobWrite(jobId, service.apply, { done: 'Application sent.', inlineErrors: true });
}

export function useApplicants({ id, jobId }: Role): PagedRead<Applicant> {
  return usePagedRead(keys.job(jobId, 'applicants', id), (http, cursor) =>
    service.fetchApplicants(http, id, cursor),
  );
}

export function useOwnApplications(): PagedRead<OwnApplication> {
  return usePagedRead(keys.work('applications'), service.fetchOwnApplications);
}

export function useJudgeApplication(jobId: string): WriteOf<typeof service.judgeApplication> {
  return useJobWrite(jobId, service.judgeApplication);
}

export function useWithdrawApplication(jobId: string): WriteOf<typeof service.withdrawApplication> {
  return useJobWrite(jobId, service.withdrawApplication, { done: 'Application withdrawn.' });
}
