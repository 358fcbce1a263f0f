import type { Stage } from '@cordon/contract/jobs/calls';
import type { Job, JobStatus } from '@cordon/contract/jobs/job';
import type { Page, PageQuery } from '@cordon/contract/paging';
import type { MemberRow } from '../accounts/tables';
import type { Database } from '../database/tables';

import { pageByTime } from '../database/paging';
import { teamsOf } from '../staffing/team';
import { presentJobs } from './presentJob';
import { overseenBy } from './sightOf';

const STATUSES: Record<Stage, JobStatus[]> = {
  confirmed: ['staffed', 'active'],
  draft: ['draft'],
  hiring: ['open'],
  past: ['completed', 'cancelled'],
};

export async function listDeployments(
  db: Database,
  member: MemberRow,
  { stage, ...paging }: { stage?: Stage } & PageQuery,
): Promise<Page<Job>> {
  const overseen = db.selectFrom('jobs').selectAll().where(overseenBy(member));
  const { items, nextCursor } = await pageByTime(
    stage ? overseen.where('status', 'in', STATUSES[stage]) : overseen,
    { by: ['startAt', 'id'], newestFirst: !stage || stage === 'past' },
    paging,
  );
  return {
    items: await presentJobs(db, member, await teamsOf(db, items), 'organization'),
    nextCursor,
  };
}
