import type { Page } from '@cordon/contract/paging';
import type { RawBuilder, SelectQueryBuilder } from 'kysely';
import type { Tables } from '../database/tables';
import type { Tray } from './links';
import type { Visit } from './visit';
import type { WaitingItem } from './waitingItems';

import { MINUTE, plus } from '@cordon/contract/time';
import { sql } from 'kysely';

import { pageByTime } from '../database/paging';
import { found } from '../Refusal';
import { link, PAGE_SIZE } from './links';
import { memberMatches } from './people';
import { waitingItems } from './waitingItems';

const LEFT_TO_ITS_OPENER = 5 * MINUTE;

export type QueueItem = { memberName: string; openedBy: null | string } & WaitingItem;
export type Queue = { counts: { count: number; tray: Tray }[] } & Page<QueueItem>;

type Items = SelectQueryBuilder<{ item: WaitingItem } & Tables, 'item' | 'members', object>;

export async function readQueue(visit: Visit): Promise<Queue> {
  const items = inChosenTray(visit)
    .selectAll('item')
    .select(['members.name as memberName', colleagueOnIt(visit).as('openedBy')]);
  const paging = { cursor: visit.filters.cursor, limit: PAGE_SIZE };
  return {
    ...(await pageByTime(items, { by: ['item.since', 'item.id'] }, paging)),
    counts: await inAnyTray(visit)
      .select(({ fn }) => ['tray', fn.countAll<number>().as('count')])
      .groupBy('tray')
      .execute(),
  };
}

/**
 * The oldest item past the last one skipped that no colleague has open. After a credential,
 * its holder's other credentials come first, and then their application.
 */
export async function linkToNext(visit: Visit, decidedId: null | string = null): Promise<string> {
  const { filters, now } = visit;
  const skipped = filters.skipped ?? null;
  const sameHolder = sql`item.member_id in (select member_id from credentials where id = ${decidedId})`;
  const pastSkipped = sql`(item.since, item.id) > all (
    select since, id from ${waitingItems(now)} as passed where id = ${skipped})`;
  const next = await inChosenTray(visit)
    .select(['item.id', 'item.kind'])
    .where('item.id', 'is distinct from', skipped)
    .where(sql<boolean>`(${sameHolder} or ${pastSkipped})`)
    .where(colleagueOnIt(visit), 'is', null)
    .orderBy(sql`case when ${sameHolder} then item.kind <> 'credentials' end`)
    .orderBy('item.since')
    .orderBy('item.id')
    .limit(1)
    .executeTakeFirst();
  return link(next ? `/${next.kind}/${next.id}` : '', { ...filters, cursor: undefined });
}

export async function noteOpened({ db, now, reviewer }: Visit, caseId: string): Promise<void> {
  await db
    .updateTable('reviewers')
    .set({ openCaseId: caseId, openedAt: now })
    .where('id', '=', found(reviewer).id)
    .execute();
}

function colleagueOnIt({ now, reviewer }: Visit): RawBuilder<null | string> {
  return sql`(
    select min(name) from reviewers
    where open_case_id = item.id and id <> ${found(reviewer).id}
      and opened_at > ${plus(now, -LEFT_TO_ITS_OPENER)})`;
}

function inAnyTray({ db, filters: { license, search }, now }: Visit): Items {
  return db
    .selectFrom(waitingItems(now).as('item'))
    .innerJoin('members', 'members.id', 'item.memberId')
    .where((where) => where.and({ license }))
    .where(memberMatches(search));
}

function inChosenTray(visit: Visit): Items {
  const { tray } = visit.filters;
  return inAnyTray(visit).where('tray', tray ? '=' : '<>', tray ?? 'unready');
}
