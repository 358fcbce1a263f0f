import type { AuditEvent } from '@cordon/contract/audit/event';
import type { Findings } from '@cordon/contract/audit/findings';
import type { Instant } from '@cordon/contract/time';
import type { Team } from '../../staffing/team';
import type { Seat } from '../coverage';
import type { Trail } from '../readTrail';
import type { Place } from '../replay';

import { formatInZone } from '@cordon/contract/wording';

import { seatsOf } from '../coverage';
import { examineTrail } from '../findings';

// About 80 pages. The other sections still count every event.
const MAX_PRINTED_EVENTS = 2000;
const ITEMIZED =
  /^(alert\.|briefing\.|assignment\.(ready|extension)|job\.(extended|ready)|payment\.(owed|times))/;

export interface Report extends Pick<Team, 'job' | 'roles'> {
  /** The events of a type that the report's sections list one by one. */
  eventsOf(type: string): AuditEvent[];
  findings: Findings;
  log: AuditEvent[];
  now: Instant;
  places: Place[];
  seats: Seat[];
  /** How often each member answered a welfare check. */
  welfareAnswers: Map<unknown, number>;
  /** "Mar 1, 9:00 AM" at the site. It names the zone wherever the clocks differ from the start's. */
  when(at: Instant, precision?: 'h:mm' | 'h:mm:ss'): string;
}

export async function gatherReport(trail: Trail, team: Team, now: Instant): Promise<Report> {
  const { job, roles } = team;
  const itemized = new Map<string, AuditEvent[]>();
  const log: AuditEvent[] = [];
  const welfareAnswers = new Map<unknown, number>();
  const eventsOf = (type: string): AuditEvent[] => itemized.get(type) ?? [];

  const { findings, replay } = await examineTrail(trail, team, (event) => {
    const { actorId, type } = event;
    if (log.length < MAX_PRINTED_EVENTS) {
      log.push(event);
    }
    if (type === 'field.welfare_ok') {
      welfareAnswers.set(actorId, (welfareAnswers.get(actorId) ?? 0) + 1);
    } else if (ITEMIZED.test(type)) {
      itemized.set(type, eventsOf(type));
      eventsOf(type).push(event);
    }
  });

  const offsetAt = (at: Instant): string => formatInZone(at, job.timeZone, 'ZZ');
  return {
    eventsOf,
    findings,
    job,
    log,
    now,
    places: [...replay.places.values()],
    roles,
    seats: seatsOf(team, replay, now),
    welfareAnswers,
    when(at, precision = 'h:mm') {
      const zone = offsetAt(at) === offsetAt(job.startAt) ? '' : ' ZZZZ';
      return formatInZone(at, job.timeZone, `LLL d, ${precision} a${zone}`);
    },
  };
}
