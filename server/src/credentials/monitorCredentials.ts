import type { Sweep } from '../background/sweep';
import type { Change } from '../database/change';
import type { LockedCredential } from './changeCredential';

import {
  credentialName,
  expiringCredentials,
  EXPIRY_WARNING,
} from '@cordon/contract/credentials/expiry';
import { MINUTE, plus } from '@cordon/contract/time';
import { formatCalendarDate } from '@cordon/contract/wording';

import { settleEach } from '../background/settleEach';
import { notifyOperators } from '../notifications/notify';
import { changeCredential, lockCredential } from './changeCredential';
import { credentialsOf } from './credentialsOf';
import { tellHolder } from './reviewCredential';

/**
 * The nightly check. Each credential falls due at a midnight of its holder's, and it is always
 * midnight somewhere, so this looks every minute. A night that was missed is simply still due.
 */
export const monitorCredentials: Sweep = {
  every: MINUTE,
  name: 'monitor-credentials',
  async run(context) {
    const now = context.clock.now();
    const due = await context.db
      .selectFrom('credentials')
      .select('id')
      .where('status', '=', 'verified')
      .where((where) =>
        where.or([
          where('warned', '=', true).and('lapsesAt', '<=', now),
          where('warned', '=', false).and('lapsesAt', '<=', plus(now, EXPIRY_WARNING)),
        ]),
      )
      .execute();
    return settleEach(context, due, check);
  },
};

async function check(change: Change, id: string): Promise<boolean> {
  const locked = await lockCredential(change, id);
  const { credential } = locked;
  const lapsed = credential.lapsesAt <= change.now;
  const due =
    lapsed || (!credential.warned && credential.lapsesAt <= plus(change.now, EXPIRY_WARNING));
  if (credential.status !== 'verified' || !due) {
    return false;
  }
  const held = await credentialsOf(change.db, credential.memberId);
  const unrenewed = expiringCredentials(held, change.now).some((other) => other.id === id);
  await (lapsed
    ? changeCredential(change, locked, { status: 'expired' }, 'expired')
    : changeCredential(change, locked, { warned: true }, 'expiring'));
  if (unrenewed) {
    await warn(change, locked, lapsed);
  }
  return true;
}

async function warn(
  change: Change,
  { credential, held, holder }: LockedCredential,
  lapsed: boolean,
): Promise<void> {
  const when = `${lapsed ? 'expired' : 'expires'} on ${formatCalendarDate(credential.expiresAt)}`;
  await tellHolder(
    change,
    credential,
    lapsed ? 'expired' : 'expiring',
    `It ${when}. Add the renewed one to go on qualifying.`,
  );
  const jobOfFirm = new Map(held.map(({ team }) => [team.job.orgId, team.job]));
  for (const [orgId, job] of lapsed ? [] : jobOfFirm) {
    await notifyOperators(change, orgId, {
      body: `Their ${credentialName(credential)} credential ${when}. They hold a place on ${job.title}.`,
      email: true,
      kind: 'credential_expiring',
      subject: { id: job.id, type: 'deployment' },
      title: `${holder.name}’s credential expires soon`,
    });
  }
}
