import type { Instant } from '@cordon/contract/time';
import type { Database } from '../../database/tables';
import type { JobRow } from '../../jobs/tables';
import type { Paper } from '../../pdf/Paper';
import type { Team } from '../../staffing/team';
import type { Trail } from '../readTrail';
import type { Report } from './gatherReport';

import { verdictOf } from '@cordon/contract/audit/findings';
import { jobStatusNames } from '@cordon/contract/jobs/names';
import { formatCents } from '@cordon/contract/money';
import { formatDistance, formatInZone, formatNumber } from '@cordon/contract/wording';

import { readOrganization } from '../../organizations/membership';
import { callout, figures, heading, paragraph } from '../../pdf/blocks';
import { printPdf } from '../../pdf/printPdf';
import { facts, table } from '../../pdf/table';
import { coverageSection, coveredShare } from './coverageSection';
import * as field from './fieldSections';
import { gatherReport } from './gatherReport';
import * as people from './teamSections';

const REACHES: Record<JobRow['reach'], null | string> = {
  everyone: null,
  trusted_first: 'The firm’s trusted contractors first',
  trusted_only: 'Only the firm’s trusted contractors',
};

export async function printReport(
  db: Database,
  trail: Trail,
  team: Team,
  now: Instant,
): Promise<Buffer> {
  const { job } = team;
  const firm = await readOrganization(db, job.orgId);
  const masthead = {
    footer: `Last hash ${trail.head.hash}`,
    kind: 'Deployment report',
    now,
    subtitle: `${firm.name} · ${formatInZone(job.startAt, job.timeZone, 'cccc, LLLL d, yyyy')}`,
    title: job.title,
  };
  return printPdf(masthead, async (paper) => {
    const report = await gatherReport(trail, team, now);
    const substitutions = people.substitutions(report);
    const alerts = field.alerts(report);
    figures(paper, {
      'Seat time covered': coveredShare(report),
      'People on post': formatNumber(report.findings.wentOnPost),
      'Seats lost': formatNumber(substitutions.rows.length),
      Alerts: formatNumber(alerts.rows.length),
    });
    callout(paper, verdictOf(report.findings));
    await printTerms(paper, db, report);
    await coverageSection(paper, report);
    await table(paper, people.team(report));
    await table(paper, people.licenses(report));
    await table(paper, substitutions);
    await table(paper, alerts);
    await table(paper, await field.incidents(db, report));
    await table(paper, field.checks(report));
    await table(paper, field.extensions(report));
    await table(paper, field.standbyPay(report));
    await table(
      paper,
      field.eventList(
        'Paid times corrected by the firm',
        report,
        report.eventsOf('payment.times_corrected'),
      ),
    );
    await printTrail(paper, report);
  });
}

async function printTerms(paper: Paper, db: Database, { job, now }: Report): Promise<void> {
  const inFull = (at: Instant): string =>
    formatInZone(at, job.timeZone, 'LLL d, yyyy, h:mm a ZZZZ');
  heading(paper, 'Deployment');
  await facts(paper, {
    Site: `${job.address}, ${job.city}`,
    Schedule: `${inFull(job.startAt)} to ${inFull(job.endAt)}`,
    Status: jobStatusNames[job.status] + (job.finishedAt ? ` on ${inFull(job.finishedAt)}` : ''),
    'Part of': await placeInDetail(db, job),
    'Licensed in': job.jurisdiction,
    'Offered to': REACHES[job.reach],
    'Standby pay': job.standbyCents > 0 && `${formatCents(job.standbyCents)} for each backup`,
    'Welfare checks':
      job.welfareCheckMinutes !== null && `Every ${job.welfareCheckMinutes} minutes`,
    Post: job.postRadiusM !== null && `Within ${formatDistance(job.postRadiusM)} of the site`,
    'Report issued': inFull(now),
    Reference: job.id,
  });
}

async function placeInDetail(db: Database, job: JobRow): Promise<string | undefined> {
  const shifts = await db
    .selectFrom('jobs')
    .innerJoin('details', 'details.id', 'jobs.detailId')
    .select(['jobs.id', 'details.title'])
    .where('detailId', '=', job.detailId)
    .orderBy('startAt')
    .execute();
  const position = shifts.findIndex(({ id }) => id === job.id) + 1;
  return shifts[0] && `${shifts[0].title}, shift ${position} of ${shifts.length}`;
}

async function printTrail(paper: Paper, report: Report): Promise<void> {
  const { eventCount, lastHash, timeZone } = report.findings;
  await table(paper, field.eventList('Audit trail', report, report.log));
  if (report.log.length < eventCount) {
    paragraph(
      paper,
      `These are the first ${formatNumber(report.log.length)} of ${formatNumber(eventCount)} events. The CSV and JSON exports list them all.`,
      'strong',
    );
  }
  heading(paper, 'How to check this record');
  paragraph(
    paper,
    `Each event carries a SHA-256 hash of its content and of the event before it. The last hash, of event ${formatNumber(eventCount)}, is:`,
  );
  paragraph(paper, lastHash, 'strong');
  paragraph(
    paper,
    `Keep this report. Any later JSON export of this deployment must pass Cordon’s offline check and contain this hash. If it does not, the record was changed. Times are those at the site (${timeZone}).`,
  );
}
