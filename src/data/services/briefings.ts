import type { Briefing, BriefingEdit } from '@cordon/contract/briefings/calls';
import type { Http } from '../http';

import * as calls from '@cordon/contract/briefings/calls';

export function fetchBriefing(http: Http, id: string): Promise<Briefing> {
  return http.call(calls.getBriefing, { params: { id } });
}

export function writeBriefing(http: Http, id: string, body: BriefingEdit): Promise<unknown> {
  return http.call(calls.writeBriefing, { body, params: { id } });
}

export function markBriefingRead(http: Http, id: string, version: number): Promise<unknown> {
  return http.call(calls.markBriefingRead, { body: { version }, params: { id } });
}
