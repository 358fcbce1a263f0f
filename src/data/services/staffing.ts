import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { Answer, MemberPick } from '@cordon/contract/staffing/calls';
import type { Http } from '../http';

import * as calls from '@cordon/contract/staffing/calls';

export function pickMember(http: Http, body: MemberPick): Promise<Assignment> {
  return http.call(calls.pickMember, { body });
}

export function answerAssignment(
  http: Http,
  { id, ...body }: { id: string } & Answer,
): Promise<Assignment> {
  return http.call(calls.answerAssignment, { body, params: { id } });
}

export function release(
  http: Http,
  { id, ...body }: { id: string; reason: string },
): Promise<Assignment> {
  return http.call(calls.releaseAssignment, { body, params: { id } });
}

export function confirmReady(http: Http, id: string): Promise<Assignment> {
  return http.call(calls.confirmReady, { params: { id } });
}

export function orderBackups(
  http: Http,
  { id, ...body }: { assignmentIds: string[]; id: string },
): Promise<unknown> {
  return http.call(calls.orderBackups, { body, params: { id } });
}

export function findCover(http: Http, id: string): Promise<{ offered: number }> {
  return http.call(calls.findCover, { params: { id } });
}
