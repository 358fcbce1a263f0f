import type { Incident } from '@cordon/contract/incidents/calls';
import type { Page } from '@cordon/contract/paging';
import type { Http } from '../http';

import * as calls from '@cordon/contract/incidents/calls';

export function fetchIncidents(http: Http, id: string, cursor?: string): Promise<Page<Incident>> {
  return http.call(calls.listIncidents, { params: { id }, query: { cursor } });
}

export function fetchIncident(http: Http, id: string): Promise<Incident> {
  return http.call(calls.getIncident, { params: { id } });
}
