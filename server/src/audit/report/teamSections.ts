import type { Section } from '../../pdf/table';
import type { Place } from '../replay';
import type { Report } from './gatherReport';

import { checkInNames } from '@cordon/contract/audit/coverage';
import { licenseNames } from '@cordon/contract/credentials/licenses';
import { positionName } from '@cordon/contract/staffing/assignment';
import { elapsed } from '@cordon/contract/time';
import { formatCalendarDate, formatDuration, formatInZone } from '@cordon/contract/wording';

import { dutyOf } from '../coverage';

export function team(report: Report): Section {
  const { places, roles, when } = report;
  return {
    columns: { Name: 5, Role: 5, 'On post from': 5, Until: 6 },
    empty: 'Nobody accepted a place.',
    rows: roles.flatMap((role) =>
      places
        .filter(({ roleId }) => roleId === role.id)
        .map((place) => [
          place.memberName,
          [role.name, positionName(place)],
          place.checkedInAt && place.checkInMethod
            ? [when(place.checkedInAt), checkInNames[place.checkInMethod]]
            : ['Not on post', place.seat === null ? 'Not activated' : 'No check-in'],
          departureOf(place, report),
        ]),
    ),
    title: 'Team',
  };
}

function departureOf(place: Place, { now, when }: Report): string[] {
  const [duty] = dutyOf(place);
  const loss = place.tenures.at(-1)?.loss;
  if (!duty) {
    return ['–', loss ?? ''];
  }
  return duty.to > now
    ? ['Still on duty']
    : [when(duty.to), loss ?? (place.checkedOutAt ? 'Checked out' : 'No check-out')];
}

export function licenses({ job, places }: Report): Section {
  return {
    columns: { Holder: 5, License: 5, 'Issued by': 5, 'Valid through': 3.6, 'Verified by': 4 },
    empty: 'No license was recorded.',
    rows: places.flatMap(({ memberName, proofs }) => {
      // A license that was corrected and relied on again shows as it stood each time.
      const versions = proofs.flatMap((proof) =>
        proof.licenses.map((license) => [license.id + license.expiresAt, license] as const),
      );
      return [...new Map(versions).values()].map((license) => [
        memberName,
        [licenseNames[license.type], `No. ${license.number}`],
        [license.authority, license.jurisdiction ?? ''],
        formatCalendarDate(license.expiresAt),
        [
          license.reviewerName ?? '',
          license.reviewedAt ? formatInZone(license.reviewedAt, job.timeZone, 'LLL d, yyyy') : '',
        ],
      ]);
    }),
    title: 'Licenses, as they stood when checked',
  };
}

export function substitutions({ seats, when }: Report): Section {
  return {
    columns: { Seat: 4, Lost: 6, 'Taken by': 5, 'On post from': 4 },
    empty: 'Nobody lost a seat.',
    rows: seats.flatMap(({ name, tenures }) =>
      tenures.flatMap(({ loss, to }, index) => {
        const next = tenures[index + 1];
        const arrival = next?.place.checkedInAt;
        const row = [
          name,
          [when(to), loss ?? ''],
          next
            ? [next.place.memberName, `${positionName(next.place)} · ${when(next.from)}`]
            : 'Nobody',
          arrival
            ? [
                when(arrival),
                arrival > to ? `${formatDuration(elapsed(to, arrival))} after the loss` : '',
              ]
            : '–',
        ];
        return loss ? [row] : [];
      }),
    ),
    title: 'Substitutions',
  };
}
