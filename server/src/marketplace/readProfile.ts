import type { Profile } from '@cordon/contract/marketplace/profile';
import type { MemberRow } from '../accounts/tables';
import type { Database } from '../database/tables';

import { PLACE_STATUSES } from '@cordon/contract/staffing/assignment';

import { credentialsOf } from '../credentials/credentialsOf';
import { found } from '../Refusal';

export async function readProfile(
  db: Database,
  reader: MemberRow,
  memberId: string,
): Promise<Profile> {
  const onReadersJob = db
    .selectFrom('assignments')
    .innerJoin('jobs', 'jobs.id', 'assignments.jobId')
    .select('jobId')
    .where('memberId', '=', memberId)
    .where('assignments.status', 'in', PLACE_STATUSES)
    .where('jobs.orgId', '=', reader.orgId);
  const onReadersList = db
    .selectFrom('trustedContractors as list')
    .select('memberId')
    .where('memberId', '=', memberId)
    .where('list.orgId', '=', reader.orgId);
  const member = found(
    await db
      .selectFrom('members')
      .leftJoin('organizations', 'organizations.id', 'members.orgId')
      .selectAll('members')
      .select(({ exists }) => [
        'organizations.name as organizationName',
        exists(onReadersJob).as('hired'),
        exists(onReadersList).as('trusted'),
      ])
      .where('members.id', '=', memberId)
      .where('approvedAt', 'is not', null)
      .where('authId', 'is not', null)
      .executeTakeFirst(),
  );

  const showNumbers = member.hired || memberId === reader.id;
  const credentials = await credentialsOf(db, memberId);
  return {
    ...member,
    credentials: credentials.map((credential) => ({
      ...credential,
      number: showNumbers ? credential.number : undefined,
    })),
    trusted: Boolean(member.trusted),
    verified: member.status === 'active',
  };
}
