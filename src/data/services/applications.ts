import type { Applicant, OwnApplication } from '@cordon/contract/marketplace/applications';
import type { Page } from '@cordon/contract/paging';
import type { Http } from '../http';

import * as calls from '@cordon/contract/marketplace/applications';

export function apply(http: Http, { id, ...body }: { id: string; note: string }): Promise<unknown> {
  return http.call(calls.apply, { body, params: { id } });
}

export function fetchApplicants(http: Http, id: string, cursor?: string): Promise<Page<Applicant>> {
  return http.call(calls.listApplicants, { params: { id }, query: { cursor } });
}

export function fetchOwnApplications(http: Http, cursor?: string): Promise<Page<OwnApplication>> {
  return http.call(calls.listOwnApplications, { query: { cursor } });
}

export function judgeApplication(
  http: Http,
  { id, ...body }: { id: string; status: 'rejected' | 'shortlisted' },
): Promise<unknown> {
  return http.call(calls.judgeApplication, { body, params: { id } });
}

export function withdrawApplication(http: Http, id: string): Promise<unknown> {
  return http.call(calls.withdrawApplication, { params: { id } });
}
