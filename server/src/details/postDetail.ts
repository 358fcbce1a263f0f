import type { DetailPosting } from '@cordon/contract/details/calls';
import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';

import { rolesInSlot } from '@cordon/contract/details/calls';
import { planShifts } from '@cordon/contract/details/pattern';
import { postingSchema } from '@cordon/contract/jobs/posting';

import { organizationOf } from '../accounts/members';
import { validate } from '../http/validate';
import { postJob } from '../jobs/postJob';
import { timeZoneOf } from '../jobs/terms';
import { invalidField } from '../Refusal';

/** Resolves to the detail's id. Each shift is an ordinary job, under all the same rules. */
export async function postDetail(
  change: Change,
  operator: MemberRow,
  { pattern, requestId, roles, ...terms }: DetailPosting,
): Promise<string> {
  const { db } = change;
  const orgId = organizationOf(operator);
  const detail = await db
    .insertInto('details')
    .values({ orgId, requestId, title: terms.title })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!detail) {
    const earlier = db
      .selectFrom('details')
      .select('id')
      .where((where) => where.and({ orgId, requestId }));
    return (await earlier.executeTakeFirstOrThrow()).id;
  }

  const timeZone = timeZoneOf(terms);
  for (const { slot, ...times } of planShifts(pattern, timeZone)) {
    const needed = rolesInSlot(roles, slot);
    if (needed.length === 0) {
      throw invalidField('roles', `Shift ${slot + 1} of the day has no role.`);
    }
    if (times.endAt <= change.now) {
      throw invalidField('pattern.firstDay', 'The first shift would already be over.');
    }
    const posting = validate(postingSchema, {
      ...terms,
      ...times,
      roles: needed,
      status: 'open',
      timeZone,
    });
    await postJob(change, operator, posting, detail.id);
  }
  return detail.id;
}
