import type { MemberRow } from '../accounts/tables';
import type { Change } from '../database/change';

import { lockMember, organizationOf } from '../accounts/members';
import { found } from '../Refusal';

export async function trustContractor(
  change: Change,
  operator: MemberRow,
  memberId: string,
  trusted: boolean,
): Promise<void> {
  const { db } = change;
  const entry = { memberId, orgId: organizationOf(operator) };
  found((await lockMember(change, memberId)).role === 'contractor');
  const write = trusted
    ? db
        .insertInto('trustedContractors')
        .values(entry)
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
    : db
        .deleteFrom('trustedContractors')
        .where((where) => where.and(entry))
        .returningAll();
  if (await write.executeTakeFirst()) {
    change.auditMember(memberId, {
      payload: { ...entry, trusted },
      summary: `${trusted ? 'Put on' : 'Taken off'} a firm’s trusted list`,
      type: 'member.trust_changed',
    });
  }
}
