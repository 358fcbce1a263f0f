import type { ExportFormat, TrailFilter } from '@cordon/contract/audit/calls';
import type { OnPost } from '@cordon/contract/audit/coverage';
import type { AuditEvent } from '@cordon/contract/audit/event';
import type { Findings } from '@cordon/contract/audit/findings';
import type { Page } from '@cordon/contract/paging';
import type { Instant } from '@cordon/contract/time';
import type { Http } from '../http';
import type { Request } from '../request';

import * as calls from '@cordon/contract/audit/calls';

import { requestOf } from '../request';

export function fetchEvents(
  http: Http,
  jobId: string,
  query: { cursor?: string; topic?: TrailFilter },
): Promise<Page<AuditEvent>> {
  return http.call(calls.listEvents, { params: { jobId }, query });
}

export function fetchFindings(http: Http, jobId: string): Promise<Findings> {
  return http.call(calls.getFindings, { params: { jobId } });
}

export function fetchOnPost(http: Http, jobId: string, at?: Instant): Promise<OnPost> {
  return http.call(calls.getOnPost, { params: { jobId }, query: { at } });
}

export function exportRequest(jobId: string, format: ExportFormat): Request {
  return requestOf(calls.exportTrail, { params: { jobId }, query: { format } });
}
