import type { Posting } from '@cordon/contract/jobs/posting';
import type { Instant } from '@cordon/contract/time';
import type { JobRow, RoleRow } from './tables';

import { snapToGrid } from '@cordon/contract/geo';
import zoneAt from '@photostructure/tz-lookup';

import { invalidField } from '../Refusal';

/** What people accept. These stop changing once someone has. */
type Terms = Pick<
  JobRow,
  | 'address'
  | 'city'
  | 'endAt'
  | 'gridLat'
  | 'gridLng'
  | 'jurisdiction'
  | 'lat'
  | 'lng'
  | 'postRadiusM'
  | 'rateCents'
  | 'reach'
  | 'standbyCents'
  | 'startAt'
  | 'timeZone'
  | 'type'
  | 'welfareCheckMinutes'
>;

type RoleTerms = Omit<RoleRow, 'backupLimit' | 'id' | 'jobId' | 'lostSeats'>;

export function termsOf(posting: Posting): Terms {
  const { address, city, endAt, geo, rateCents, reach, startAt, type } = posting;
  const grid = snapToGrid(geo);
  return {
    ...geo,
    address,
    city,
    endAt,
    gridLat: grid.lat,
    gridLng: grid.lng,
    jurisdiction: posting.jurisdiction ?? null,
    postRadiusM: posting.postRadiusM ?? null,
    rateCents,
    reach,
    standbyCents: posting.standbyCents ?? 0,
    startAt,
    timeZone: timeZoneOf(posting),
    type,
    welfareCheckMinutes: posting.welfareCheckMinutes ?? null,
  };
}

export function timeZoneOf({ geo, timeZone }: Pick<Posting, 'geo' | 'timeZone'>): string {
  return timeZone ?? zoneAt(geo.lat, geo.lng);
}

export function roleTermsOf({
  rateCents,
  roles,
}: Pick<Posting, 'rateCents' | 'roles'>): RoleTerms[] {
  return roles.map(({ count, detailType, name, requiredTypes, skills, ...role }, position) => ({
    count,
    detailType,
    name,
    position,
    rateCents: role.rateCents ?? rateCents,
    requiredTypes,
    skills,
  }));
}

export function requireNotOver({ endAt, status }: Posting, now: Instant): void {
  if (status === 'open' && endAt <= now) {
    throw invalidField('endAt', 'This job would already be over. Choose a later end.');
  }
}
