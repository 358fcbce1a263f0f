import type { DetailFunding, Outcomes, ShiftsOffer } from '@cordon/contract/details/calls';
import type { MemberRow } from '../accounts/tables';
import type { Context } from '../context';
import type { Change } from '../database/change';

import { nextBackupRank } from '@cordon/contract/staffing/coverage';

import { runChange } from '../database/change';
import { chargeFor } from '../payments/charges';
import { found, Refusal } from '../Refusal';
import { pickMember } from '../staffing/pickMember';
import { readRoster } from './readRoster';

/** One change for each shift, so that a seat lost on one does not cost the others. */
export async function forEachShift(
  context: Context,
  member: MemberRow,
  ids: string[],
  work: (change: Change, id: string) => Promise<unknown>,
): Promise<Outcomes> {
  const refusals = new Map<string, Refusal>();
  const distinct = new Set(ids);
  for (const id of distinct) {
    await runChange(context, member, (change) => work(change, id)).catch((error: unknown) => {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      refusals.set(id, error);
    });
  }
  const [first] = refusals.values();
  if (refusals.size === distinct.size) {
    throw found(first);
  }
  return {
    done: distinct.size - refusals.size,
    refused: [...refusals].map(([id, { body }]) => ({ ...body, id })),
  };
}

export function offerShifts(
  context: Context,
  operator: MemberRow,
  { kind, memberId, roleIds }: ShiftsOffer,
): Promise<Outcomes> {
  return forEachShift(context, operator, roleIds, async (change, roleId) => {
    const inRole = await change.db
      .selectFrom('assignments')
      .select(['kind', 'rank', 'status'])
      .where('roleId', '=', roleId)
      .execute();
    await pickMember(change, operator, {
      kind,
      memberId,
      rank: kind === 'primary' ? 0 : nextBackupRank(inRole),
      roleId,
    });
  });
}

export async function fundShifts(
  context: Context,
  operator: MemberRow,
  detailId: string,
  jobIds: string[],
): Promise<DetailFunding> {
  const { shifts } = await readRoster(context.db, operator, detailId);
  const chosen = shifts.filter(({ id }) => jobIds.includes(id));
  found(chosen.length === new Set(jobIds).size);
  const total = { amountCents: 0, confirmed: 0 };
  for (const { id } of chosen) {
    const { amountCents, message, status } = await chargeFor(context, operator, id).catch(
      (error: unknown) => {
        // A bare refusal would hide that the shifts before this one were charged.
        if (total.confirmed > 0 && error instanceof Refusal && error.status === 409) {
          return { amountCents: 0, message: error.message, status: 'failed' } as const;
        }
        throw error;
      },
    );
    if (status === 'failed') {
      return { ...total, message, status };
    }
    total.amountCents += amountCents;
    total.confirmed += 1;
  }
  return { ...total, status: 'held' };
}
