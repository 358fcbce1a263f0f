import type { MemberRow } from '../accounts/tables';
import type { Database } from '../database/tables';
import type { Feature } from '../feature';
import type { Team } from '../staffing/team';
import type { Trail } from './readTrail';

import * as calls from '@cordon/contract/audit/calls';

import { route } from '../http/route';
import { overseenJob } from '../jobs/sightOf';
import { found } from '../Refusal';
import { teamOf } from '../staffing/team';
import { whoWasOnPost } from './coverage';
import { csvOf, jsonOf } from './exportTrail';
import { examineTrail } from './findings';
import { listEvents, openTrail } from './readTrail';
import { replayTrail } from './replay';
import { printReport } from './report/printReport';
import { sendFile } from './sendFile';

export const audit: Feature = {
  routes: [
    route(calls.listEvents, async ({ db, member, params, query }) =>
      listEvents(db, found(await overseenJob(db, member, params.jobId)).id, query),
    ),
    route(calls.getFindings, async ({ db, member, params }) => {
      const { team, trail } = await openRecord(db, member, params.jobId);
      return (await examineTrail(trail, team)).findings;
    }),
    route(calls.getOnPost, async ({ db, member, now, params, query }) => {
      const { team, trail } = await openRecord(db, member, params.jobId);
      return whoWasOnPost(team, await replayTrail(trail), now, query.at);
    }),
    route(calls.exportTrail, async ({ db, member, now, params, query: { format }, reply }) => {
      const { team, trail } = await openRecord(db, member, params.jobId);
      const content =
        format === 'pdf'
          ? await printReport(db, trail, team, now)
          : { csv: csvOf, json: jsonOf }[format](trail, team.job);
      return sendFile(reply, `cordon-audit-${team.job.id}`, format, content);
    }),
  ],
};

async function openRecord(
  db: Database,
  member: MemberRow,
  jobId: string,
): Promise<{ team: Team; trail: Trail }> {
  const job = found(await overseenJob(db, member, jobId));
  return { team: await teamOf(db, job), trail: await openTrail(db, jobId) };
}
