import type { Change } from '../database/change';
import type { Database } from '../database/tables';
import type { Session } from './sessions';
import type { MemberRow } from './tables';

import { PLACE_STATUSES } from '@cordon/contract/staffing/assignment';
import { sql } from 'kysely';

import { rooms } from '../live/rooms';
import { passOwnershipOn } from '../organizations/membership';
import { Refusal } from '../Refusal';
import { lockMember, storedHome, updateMember } from './members';

export async function obstaclesToDeletion(
  db: Database,
  member: MemberRow | null,
): Promise<string[]> {
  if (!member) {
    return [];
  }
  const own = db
    .selectFrom('assignments')
    .select('assignments.id')
    .where('memberId', '=', member.id);
  const ownedFirms = db.selectFrom('organizations').select('id').where('ownerId', '=', member.id);
  const checks = {
    'You hold a seat or a backup place. Withdraw from it first.': own.where(
      'status',
      'in',
      PLACE_STATUSES,
    ),
    'You are still owed pay.': own
      .innerJoin('payments', 'payments.assignmentId', 'assignments.id')
      .where('settledAt', 'is', null),
    'A job that you worked on has not been settled yet.': own
      .innerJoin('jobs', 'jobs.id', 'assignments.jobId')
      .where('checkedInAt', 'is not', null)
      .where('jobs.status', '=', 'active'),
    'An alert of yours is not resolved yet.': db
      .selectFrom('alerts')
      .select('id')
      .where('memberId', '=', member.id)
      .where('status', '<>', 'resolved'),
    'You have an unfinished job or draft. Complete or cancel it first.': db
      .selectFrom('jobs')
      .select('id')
      .where('orgId', '=', member.orgId)
      .where('finishedAt', 'is', null)
      .where((where) => where('createdBy', '=', member.id).or('orgId', 'in', ownedFirms)),
  };
  const answers = Object.values(checks).map((query) => sql`exists ${query}`);
  const { stands } = await db
    .selectNoFrom(sql<boolean[]>`array[${sql.join(answers)}]`.as('stands'))
    .executeTakeFirstOrThrow();
  return Object.keys(checks).filter((_, index) => stands[index]);
}

export async function deleteAccount(change: Change, session: Session): Promise<void> {
  const { db } = change;
  if (session.member) {
    const member = await lockMember(change, session.member.id);
    const obstacles = await obstaclesToDeletion(db, member);
    if (obstacles.length > 0) {
      throw new Refusal('cannot_delete', obstacles.join(' '));
    }
    await eraseMember(change, member);
  }
  await db.deleteFrom('signInCodes').where('email', '=', session.email).execute();
  await db.deleteFrom('invitations').where('email', '=', session.email).execute();
  await db.deleteFrom('accounts').where('id', '=', session.accountId).execute();
}

/** The row stays, emptied, since payment records point at it. */
async function eraseMember(change: Change, member: MemberRow): Promise<void> {
  const { db } = change;
  const { id } = member;
  const personal = [
    'applications',
    'credentials',
    'notifications',
    'pings',
    'trustedContractors',
    'viewerJobs',
  ] as const;
  for (const table of personal) {
    await db.deleteFrom(table).where('memberId', '=', id).execute();
  }
  await db
    .deleteFrom('photos')
    .where('ownerId', '=', id)
    .where(({ exists, not, selectFrom }) =>
      not(
        exists(
          selectFrom('incidentPhotos').select('photoId').whereRef('photoId', '=', 'photos.id'),
        ),
      ),
    )
    .execute();
  await db
    .updateTable('alerts')
    .set({ lastPing: null, lat: null, lng: null })
    .where('memberId', '=', id)
    .execute();
  await db
    .updateTable('messages')
    .set({ location: null })
    .where('authorId', '=', id)
    .where('location', 'is not', null)
    .execute();
  await db
    .updateTable('incidents')
    .set({ geo: null })
    .where('authorId', '=', id)
    .where('geo', 'is not', null)
    .execute();

  await passOwnershipOn(change, member);
  change.afterCommit((live) => live.disconnect(rooms.member(id)));
  await updateMember(
    change,
    member,
    {
      ...storedHome(),
      name: 'Former member',
      orgId: null,
      region: '',
      reviewNote: null,
      skills: [],
      status: 'suspended',
    },
    { summary: 'Account deleted', type: 'member.deleted' },
  );
}
