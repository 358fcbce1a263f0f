import type { Concern } from '@cordon/contract/jobs/calls';
import type { Instant } from '@cordon/contract/time';
import type { Database } from '../database/tables';
import type { Team } from '../staffing/team';

import { concernKind } from '@cordon/contract/jobs/calls';
import { LIVE_STATUSES } from '@cordon/contract/jobs/job';
import {
  holdsPlace,
  holdsSeat,
  PLACE_STATUSES,
  standsBy,
} from '@cordon/contract/staffing/assignment';

import { licenseWarnings } from '../field/licenseWarnings';
import { assignmentsIn, teamsOf } from '../staffing/team';
import { coverageGaps } from './lifecycle';

type Finding = [kind: Concern['kind'], about: string];

export async function listConcerns(db: Database, orgId: string, now: Instant): Promise<Concern[]> {
  const alerts = await db
    .selectFrom('alerts')
    .select(['jobId', 'jobTitle', 'memberName as about'])
    .where('orgId', '=', orgId)
    .where('status', '<>', 'resolved')
    .execute();
  const jobs = await db
    .selectFrom('jobs')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('status', 'in', LIVE_STATUSES)
    // A job that nobody has accepted yet has nothing to report.
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('assignments')
          .select('jobId')
          .whereRef('jobId', '=', 'jobs.id')
          .where('acceptedAt', 'is not', null),
      ),
    )
    .orderBy('startAt')
    .execute();
  const teams = await teamsOf(db, jobs, PLACE_STATUSES);
  const expiring = await licenseWarnings(
    db,
    teams.flatMap(({ assignments }) => assignments),
    now,
  );
  const warned = new Set(expiring.map(({ memberId }) => memberId));

  const concerns: Concern[] = [
    ...alerts.map((alert) => ({ ...alert, kind: 'alert' as const })),
    ...teams.flatMap((team) =>
      findingsIn(team, warned, now).map(([kind, about]) => ({
        about,
        jobId: team.job.id,
        jobTitle: team.job.title,
        kind,
      })),
    ),
  ];
  const severity = ({ kind }: Concern): number => concernKind.options.indexOf(kind);
  return concerns.sort((a, b) => severity(a) - severity(b));
}

function findingsIn(team: Team, warned: Set<string>, now: Instant): Finding[] {
  const { confirmedAt, endAt, startAt } = team.job;
  if (endAt <= now) {
    return confirmedAt ? [['complete', '']] : [];
  }
  const findings: Finding[] = [];
  for (const role of team.roles) {
    if (role.lostSeats.length > 0) {
      findings.push(['gap', role.name]);
    } else if (confirmedAt && !assignmentsIn(team, role.id).some(standsBy)) {
      findings.push(['no_backup', role.name]);
    }
  }
  for (const place of team.assignments.filter(holdsPlace)) {
    if (confirmedAt && startAt <= now && holdsSeat(place) && place.checkedInAt === null) {
      findings.push(['late', place.memberName]);
    }
    if (warned.has(place.memberId)) {
      findings.push(['license', place.memberName]);
    }
  }
  if (!confirmedAt && coverageGaps(team).length === 0) {
    findings.push(['confirm', '']);
  }
  return findings;
}
