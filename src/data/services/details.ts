import type {
  DetailFunding,
  DetailPosting,
  Outcomes,
  Roster,
  ShiftsAnswer,
  ShiftsOffer,
} from '@cordon/contract/details/calls';
import type { Http } from '../http';

import * as calls from '@cordon/contract/details/calls';

export function postDetail(http: Http, body: DetailPosting): Promise<Roster> {
  return http.call(calls.postDetail, { body });
}

export function fetchRoster(http: Http, id: string): Promise<Roster> {
  return http.call(calls.getRoster, { params: { id } });
}

export function offerShifts(http: Http, body: ShiftsOffer): Promise<Outcomes> {
  return http.call(calls.offerShifts, { body });
}

export function answerShifts(http: Http, body: ShiftsAnswer): Promise<Outcomes> {
  return http.call(calls.answerShifts, { body });
}

export function fundShifts(
  http: Http,
  { id, ...body }: { id: string; jobIds: string[] },
): Promise<DetailFunding> {
  return http.call(calls.fundDetail, { body, params: { id } });
}
