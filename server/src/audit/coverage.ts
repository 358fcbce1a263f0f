import type { OnPost, Presence, SeatHolder, Stretch } from '@cordon/contract/audit/coverage';
import type { Instant } from '@cordon/contract/time';
import type { JobRow } from '../jobs/tables';
import type { Team } from '../staffing/team';
import type { Place, Replay, Span, Tenure } from './replay';

import { earliest, latest, plus } from '@cordon/contract/time';

export interface Seat {
  name: string;
  roleId: string;
  seat: number;
  stretches: ({ place?: Place } & Stretch)[];
  tenures: Tenure[];
}

/** Every seat of the job, with its shift cut into stretches in which nothing changed. */
export function seatsOf({ job, roles }: Team, replay: Replay, now: Instant): Seat[] {
  const shift = shiftSoFar(job, now);
  return roles.flatMap(({ count, id: roleId, name }) =>
    Array.from({ length: count }, (_, index) => {
      const seat = index + 1;
      const tenures = replay.tenures.filter(
        ({ place }) => place.roleId === roleId && place.seat === seat,
      );
      return {
        name: count > 1 ? `${name} · seat ${seat}` : name,
        roleId,
        seat,
        stretches: stretchesOf(tenures, shift),
        tenures,
      };
    }),
  );
}

export function whoWasOnPost(team: Team, replay: Replay, now: Instant, asked?: Instant): OnPost {
  const { endAt, finishedAt, startAt, timeZone } = team.job;
  const at = earliest(now, asked ?? plus(earliest(endAt, finishedAt), -1));
  const seats = seatsOf(team, replay, now).map((seat) => {
    const place = holderAt(seat.tenures, at);
    return {
      ...seat,
      holder: place ? asItStood(place, at) : null,
      presence: presenceOf(place, at),
    };
  });
  return { at, endAt, seats, startAt, timeZone };
}

/** From check-in to check-out. Without one, to the agreed end or the loss of the seat. */
export function dutyOf({ agreedEnd, checkedInAt, checkedOutAt, tenures }: Place): Span[] {
  const to = checkedOutAt ?? earliest(agreedEnd, tenures.at(-1)?.to ?? null);
  return checkedInAt ? [{ from: checkedInAt, to: latest(checkedInAt, to) }] : [];
}

function shiftSoFar({ endAt, finishedAt, startAt }: JobRow, now: Instant): Span {
  return { from: startAt, to: latest(startAt, earliest(endAt, finishedAt, now)) };
}

function covers(spans: Span[], at: Instant): boolean {
  return spans.some(({ from, to }) => from <= at && at < to);
}

// Someone whose check-in arrived after they were called absent was on post all the same.
function holderAt(tenures: Tenure[], at: Instant): Place | undefined {
  const places = tenures.map(({ place }) => place);
  return (
    places.find((place) => covers(place.tenures, at)) ??
    places.find((place) => covers(dutyOf(place), at))
  );
}

function presenceOf(place: Place | undefined, at: Instant): Presence {
  if (!place) {
    return 'empty';
  }
  const duty = dutyOf(place);
  if (covers(duty, at)) {
    return covers(place.away, at) ? 'away' : 'on_post';
  }
  return at < (duty[0]?.to ?? place.agreedEnd) ? 'awaited' : 'finished';
}

function asItStood(place: Place, at: Instant): SeatHolder {
  const licenses = place.proofs.findLast(({ from }) => from <= at)?.licenses ?? [];
  const arrived = place.checkedInAt !== null && place.checkedInAt <= at;
  return { ...place, ...(!arrived && { checkedInAt: null, checkInMethod: null }), licenses };
}

function stretchesOf(tenures: Tenure[], shift: Span): Seat['stretches'] {
  const spans = tenures.flatMap((tenure) => [
    tenure,
    ...dutyOf(tenure.place),
    ...tenure.place.away,
  ]);
  const cuts = [shift, ...spans].flatMap(({ from, to }) => [from, to]);
  const stretches: Seat['stretches'] = [];
  for (const from of cuts.filter((at) => covers([shift], at)).sort()) {
    const place = holderAt(tenures, from);
    const presence = presenceOf(place, from);
    const last = stretches.at(-1);
    if (last?.presence !== presence || last.place !== place) {
      Object.assign(last ?? {}, { to: from });
      stretches.push({ from, place, presence, to: shift.to });
    }
  }
  return stretches;
}
