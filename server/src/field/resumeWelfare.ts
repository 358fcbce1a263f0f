import type { Database } from '../database/tables';

import { moveAssignment } from '../staffing/moveAssignment';
import { assignmentOf } from '../staffing/team';
import { teamSweep } from '../staffing/teamSweep';
import { nextWelfareCheck } from './welfare';

/** Once a missed check's alert is resolved the timer runs again, even if the guard never tapped. */
export const resumeWelfare = teamSweep({
  name: 'resume-welfare',
  due: ({ db }) => unwatchedGuards(db),
  async settle(change, team) {
    const guards = await unwatchedGuards(change.db, team.job.id);
    for (const place of guards.map(({ id }) => assignmentOf(team, id))) {
      const next = nextWelfareCheck(team.job, change.now, change.now);
      await moveAssignment(change, team, place, next, {
        summary: `Welfare checks resumed for ${place.memberName}`,
        type: 'field.welfare_resumed',
      });
    }
    return guards.length > 0;
  },
});

function unwatchedGuards(db: Database, jobId?: string): Promise<{ id: string; jobId: string }[]> {
  return db
    .selectFrom('assignments')
    .select(['id', 'jobId'])
    .where((where) => where.and({ jobId, status: 'on_duty', welfare: 'missed' }))
    .where(({ exists, not, selectFrom }) =>
      not(
        exists(
          selectFrom('alerts')
            .select('alerts.id')
            .whereRef('alerts.memberId', '=', 'assignments.memberId')
            .whereRef('alerts.jobId', '=', 'assignments.jobId')
            .where('alerts.status', '<>', 'resolved'),
        ),
      ),
    )
    .execute();
}
