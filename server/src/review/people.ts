import type { Page } from '@cordon/contract/paging';
import type { RawBuilder, SelectQueryBuilder } from 'kysely';
import type { MemberRow } from '../accounts/tables';
import type { Database, Tables } from '../database/tables';
import type { Visit } from './visit';

import { PLACE_STATUSES } from '@cordon/contract/staffing/assignment';
import { sql } from 'kysely';

import { pageByTime } from '../database/paging';
import { found } from '../Refusal';
import { PAGE_SIZE } from './links';

/** A member as reviewers see them. `email` is null once the account is deleted. */
export type Person = { email: null | string; organizationName: null | string } & MemberRow;

function people(db: Database): SelectQueryBuilder<Tables, 'members', Person> {
  return db
    .selectFrom('members')
    .selectAll()
    .select(({ selectFrom }) => [
      selectFrom('accounts').select('email').whereRef('id', '=', 'members.authId').as('email'),
      selectFrom('organizations')
        .select('name')
        .whereRef('id', '=', 'members.orgId')
        .as('organizationName'),
    ]);
}

export async function readPerson(db: Database, id: string): Promise<Person> {
  return found(await people(db).where('id', '=', id).executeTakeFirst());
}

export function listPeople({ db, filters }: Visit): Promise<Page<Person>> {
  const { cursor, role, search, status } = filters;
  const matching = people(db)
    .where('authId', 'is not', null)
    .where((where) => where.and({ role, status }))
    .where(memberMatches(search));
  return pageByTime(
    matching,
    { by: ['createdAt', 'id'], newestFirst: true },
    { cursor, limit: PAGE_SIZE },
  );
}

/** By part of a name, address or firm, whatever its case and accents, or by a license number. */
export function memberMatches(search: string | undefined): RawBuilder<boolean> {
  const isIn = (column: string): RawBuilder<boolean> =>
    sql`strpos(lower(unaccent(${sql.ref(column)})), (select lower(unaccent(${search})))) > 0`;
  return search
    ? sql`(${isIn('members.name')}
        or members.auth_id in (select id from accounts where ${isIn('email')})
        or members.org_id in (select id from organizations where ${isIn('name')})
        or members.id in (
          select member_id from credentials where number_key(number) = number_key(${search})
        ))`
    : sql`true`;
}

/** How many seats and backup places a decision against this member could cost them. */
export async function countPlaces(db: Database, memberId: string): Promise<number> {
  const places = await db
    .selectFrom('assignments')
    .select('id')
    .where('memberId', '=', memberId)
    .where('status', 'in', PLACE_STATUSES)
    .execute();
  return places.length;
}
