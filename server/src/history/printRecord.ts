import type { Instant } from '@cordon/contract/time';
import type { MemberRow } from '../accounts/tables';
import type { Database } from '../database/tables';

import { credentialName } from '@cordon/contract/credentials/expiry';
import { TOP_RATING } from '@cordon/contract/history/calls';
import { MINUTE } from '@cordon/contract/time';
import {
  formatCalendarDate,
  formatDuration,
  formatInZone,
  formatNumber,
} from '@cordon/contract/wording';

import { credentialsOf } from '../credentials/credentialsOf';
import { figures, heading, paragraph } from '../pdf/blocks';
import { printPdf } from '../pdf/printPdf';
import { table } from '../pdf/table';
import { readHistoryTotals, recordsOf } from './readHistory';

const worked = (minutes: number): string =>
  minutes > 0 ? formatDuration(minutes * MINUTE) : '0 h';
const rated = (rating: null | number): string =>
  rating ? `${rating} of ${TOP_RATING}` : 'Not rated';

/** It is made to be handed on, so it names each job's city and never its site. */
export function printRecord(db: Database, member: MemberRow, now: Instant): Promise<Buffer> {
  const dayOf = (at: Instant, zone = member.timeZone): string =>
    formatInZone(at, zone, 'LLL d, yyyy');
  const masthead = {
    footer: `From Cordon’s records on ${dayOf(now)}`,
    kind: 'Professional record',
    now,
    subtitle: `Verified contractor · ${member.region} · Member since ${dayOf(member.createdAt)}`,
    title: member.name,
  };
  return printPdf(masthead, async (paper) => {
    const totals = await readHistoryTotals(db, member);
    const credentials = await credentialsOf(db, member.id);
    const records = await recordsOf(db, member)
      .orderBy('deploymentRecords.startAt', 'desc')
      .execute();
    figures(paper, {
      Deployments: formatNumber(totals.deployments),
      'Time worked': worked(totals.minutes),
      'Average rating': rated(totals.rating),
    });
    if (member.skills.length > 0) {
      heading(paper, 'Skills, as stated by the contractor');
      paragraph(paper, member.skills.join(' · '));
    }
    await table(paper, {
      columns: { Credential: 6, 'Issued by': 6, 'Valid through': 3.5, Verified: 3 },
      empty: 'None is valid today.',
      rows: credentials
        .filter(({ lapsesAt, status }) => status === 'verified' && lapsesAt > now)
        .map((credential) => [
          [credentialName(credential), `No. ${credential.number}`],
          [credential.authority, credential.jurisdiction ?? ''],
          formatCalendarDate(credential.expiresAt),
          credential.reviewedAt ? dayOf(credential.reviewedAt) : '',
        ]),
      title: 'Verified credentials',
    });
    await table(paper, {
      columns: { Date: 3, Deployment: 7, Role: 4, Worked: 3, Rating: 2.2 },
      empty: 'No deployment has been completed yet.',
      rows: records.map((record) => () => [
        dayOf(record.startAt, record.timeZone),
        [record.jobTitle, `${record.organizationName} · ${record.city}`],
        record.roleName,
        worked(record.minutes),
        rated(record.rating),
      ]),
      title: 'Deployments',
    });
  });
}
