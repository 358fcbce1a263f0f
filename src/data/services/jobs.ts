import type { Geo } from '@cordon/contract/geo';
import type { Concern, Stage } from '@cordon/contract/jobs/calls';
import type { Job } from '@cordon/contract/jobs/job';
import type { Posting } from '@cordon/contract/jobs/posting';
import type { Page } from '@cordon/contract/paging';
import type { Http } from '../http';

import * as calls from '@cordon/contract/jobs/calls';

export function fetchJob(http: Http, id: string): Promise<Job> {
  return http.call(calls.getJob, { params: { id } });
}

export function postJob(http: Http, body: Posting): Promise<Job> {
  return http.call(calls.postJob, { body });
}

export function editJob(http: Http, id: string, body: Posting): Promise<Job> {
  return http.call(calls.editJob, { body, params: { id } });
}

export function fetchDeployments(
  http: Http,
  query: { cursor?: string; stage?: Stage },
): Promise<Page<Job>> {
  return http.call(calls.listDeployments, { query });
}

export function fetchConcerns(http: Http): Promise<{ concerns: Concern[] }> {
  return http.call(calls.listConcerns, {});
}

export function findTimeZone(http: Http, query: Geo): Promise<{ timeZone: string }> {
  return http.call(calls.findTimeZone, { query });
}

export function fetchTimeZones(http: Http): Promise<{ names: string[] }> {
  return http.call(calls.listTimeZones, {});
}
