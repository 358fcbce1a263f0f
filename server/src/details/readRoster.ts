import type { Roster, RosterShift } from '@cordon/contract/details/calls';
import type { Assignment } from '@cordon/contract/staffing/assignment';
import type { MemberRow } from '../accounts/tables';
import type { Database } from '../database/tables';
import type { Team } from '../staffing/team';

import { fundingCost } from '@cordon/contract/payments/quote';
import { holdsSeat } from '@cordon/contract/staffing/assignment';
import { backupsInOrder, coverageGap } from '@cordon/contract/staffing/coverage';

import { organizationOf } from '../accounts/members';
import { found } from '../Refusal';
import { assignmentsIn, teamsOf } from '../staffing/team';

export async function readRoster(db: Database, operator: MemberRow, id: string): Promise<Roster> {
  const own = db
    .selectFrom('details')
    .select('title')
    .where((where) => where.and({ id, orgId: organizationOf(operator) }));
  const { title } = found(await own.executeTakeFirst());
  const jobs = await db
    .selectFrom('jobs')
    .selectAll()
    .where('detailId', '=', id)
    .orderBy('startAt')
    .orderBy('id')
    .execute();
  return { id, shifts: (await teamsOf(db, jobs)).map(shiftOf), title };
}

function shiftOf(team: Team): RosterShift {
  const { assignments, job, roles } = team;
  const names = (people: Assignment[]): string[] => people.map(({ memberName }) => memberName);
  return {
    ...job,
    costCents: fundingCost(job, roles, assignments),
    roles: roles.map((role) => {
      const inRole = assignmentsIn(team, role.id);
      return {
        ...role,
        backups: names(backupsInOrder(inRole)),
        holders: names(
          inRole.filter((person) => (job.finishedAt ? person.checkedInAt : holdsSeat(person))),
        ),
        offers: inRole.filter(({ status }) => status === 'offered').length,
        shortfall: job.finishedAt ? null : coverageGap(role, inRole),
      };
    }),
  };
}
