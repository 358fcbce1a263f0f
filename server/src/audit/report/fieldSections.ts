import type { AuditEvent } from '@cordon/contract/audit/event';
import type { Database } from '../../database/tables';
import type { Section } from '../../pdf/table';
import type { Place } from '../replay';
import type { Report } from './gatherReport';

import { incidentNames } from '@cordon/contract/incidents/calls';
import { elapsed } from '@cordon/contract/time';
import { counted, formatDuration, formatNumber } from '@cordon/contract/wording';

export function alerts({ eventsOf, when }: Report): Section {
  return {
    columns: { Alert: 5, Received: 4.2, Acknowledged: 4, Resolved: 6 },
    empty: 'No alert was raised.',
    rows: eventsOf('alert.raised').map(({ at, detail, payload, summary }) => {
      const [acknowledged, resolved, falseAlarm] = ['acknowledged', 'resolved', 'false_alarm'].map(
        (step) =>
          eventsOf(`alert.${step}`).find((event) => event.payload.alertId === payload.alertId),
      );
      const response = (event: AuditEvent | undefined): string[] =>
        event
          ? [
              `After ${formatDuration(elapsed(at, event.at))}`,
              event.actorName,
              String(event.payload.note ?? ''),
            ]
          : ['Not yet'];
      return [
        [summary, detail, falseAlarm?.summary ?? ''],
        when(at, 'h:mm:ss'),
        acknowledged ? response(acknowledged) : response(resolved).slice(0, 2),
        response(resolved),
      ];
    }),
    title: 'Alerts and response times',
  };
}

/** A column for each of these that the job used. */
export function checks({ eventsOf, job, places, welfareAnswers, when }: Report): Section {
  const own = (type: string, { memberId }: Place): AuditEvent[] =>
    eventsOf(type).filter(({ payload }) => payload.memberId === memberId);
  const versions = eventsOf('briefing.issued').length;
  const used: Record<string, (place: Place) => string | string[]> = {};
  if (eventsOf('job.ready_check').length > 0) {
    used['Ready check'] = (place) => {
      const [ready] = own('assignment.ready', place);
      return ready ? ['Ready', when(ready.at)] : 'Not confirmed';
    };
  }
  if (versions > 0) {
    used.Briefing = (place) => {
      const read = own('briefing.read', place).at(-1);
      return read
        ? [`Read version ${read.payload.version} of ${versions}`, when(read.at)]
        : 'Not read';
    };
  }
  if (job.welfareCheckMinutes) {
    used['Welfare checks'] = (place) => {
      const missed = own('alert.raised', place).filter(
        ({ payload }) => payload.kind === 'missed_check',
      );
      const answered = formatNumber(welfareAnswers.get(place.memberId) ?? 0);
      return place.checkedInAt ? [`${answered} answered`, `${missed.length} missed`] : '–';
    };
  }
  if (job.postRadiusM) {
    used['Left post'] = ({ away, checkedInAt }) =>
      checkedInAt ? counted(away.length, 'time') : '–';
  }
  const cells = Object.values(used);
  return {
    columns: Object.fromEntries(['Name', ...Object.keys(used)].map((title) => [title, 1])),
    rows:
      cells.length > 0
        ? places.map((place) => [place.memberName, ...cells.map((cell) => cell(place))])
        : [],
    title: 'Readiness and welfare',
  };
}

export async function incidents(db: Database, { job, when }: Report): Promise<Section> {
  const entries = await db
    .selectFrom('incidents')
    .selectAll()
    .where('jobId', '=', job.id)
    .orderBy('serial')
    .execute();
  const threaded = entries
    .filter(({ amendsId }) => amendsId === null)
    .flatMap((first) => [first, ...entries.filter(({ amendsId }) => amendsId === first.id)]);
  return {
    columns: { Incident: 5, 'Reported by': 4.2, Report: 10 },
    rows: threaded.map(
      ({ amendsId, at, authorName, kind, photoCount, place, receivedAt, text }) => [
        [incidentNames[kind] + (amendsId ? ', amended' : ''), when(at), place],
        [authorName, when(receivedAt)],
        [text, photoCount > 0 ? `With ${counted(photoCount, 'photo')}, kept in Cordon` : ''],
      ],
    ),
    title: 'Incident reports',
  };
}

export function extensions(report: Report): Section {
  const answers = ['agreed', 'declined', 'unable'].map(
    (answer) => `assignment.extension_${answer}`,
  );
  const events = ['job.extended', ...answers].flatMap(report.eventsOf);
  return eventList(
    'Extensions',
    report,
    events.sort((a, b) => a.seq - b.seq),
  );
}

export function standbyPay(report: Report): Section {
  const owed = report.eventsOf('payment.owed').filter(({ payload }) => payload.kind === 'standby');
  return eventList('Standby pay', report, owed);
}

export function eventList(title: string, { when }: Report, events: AuditEvent[]): Section {
  return {
    columns: { 'No.': 1.2, Time: 4.4, Event: 10, 'Caused by': 3.6 },
    rows: events.map(({ actorName, at, detail, seq, summary }) => () => [
      String(seq),
      when(at, 'h:mm:ss'),
      [summary, detail],
      actorName,
    ]),
    title,
  };
}
