import type { Instant } from '@cordon/contract/time';
import type { Pool } from 'pg';
import type { Change } from '../database/change';
import type { MemberRow } from './tables';

import { hash, randomBytes } from 'node:crypto';
import { DAY, elapsed, MINUTE, plus } from '@cordon/contract/time';

import { readShared } from '../database/shareReads';
import { rooms } from '../live/rooms';

const TOKEN_IDLE_LIFE = 30 * DAY;
// Renewing on every call would turn each read into a write.
const RENEW_AT_MOST_EVERY = 5 * MINUTE;

export interface Session {
  accountId: string;
  email: string;
  member: MemberRow | null;
  tokenHash: Buffer;
}

type SessionRow = Pick<Session, 'accountId' | 'email'> & { expiresAt: Instant } & (
    { id: null } | MemberRow
  );

const FIND_SESSION = `
  select s.account_id "accountId", s.expires_at "expiresAt", a.email,
    m.id, m.auth_id "authId", m.role, m.org_id "orgId", m.sees_all_jobs "seesAllJobs", m.name,
    m.region, m.time_zone "timeZone", m.status, m.skills, m.hourly_rate "hourlyRate",
    m.home_lat "homeLat", m.home_lng "homeLng", m.review_note "reviewNote",
    m.revision, m.completed_deployments "completedDeployments", m.rating,
    m.approved_at "approvedAt", m.created_at "createdAt"
  from sessions s
  join accounts a on a.id = s.account_id
  left join members m on m.auth_id = s.account_id
  where s.token_hash = $1 and s.expires_at > $2`;

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashSecret(secret: string): Buffer {
  return hash('sha256', secret, 'buffer');
}

/** Never cached, so a sign-out or a suspension holds from the next call on every server. */
export async function findSession(
  pool: Pool,
  token: string,
  now: Instant,
): Promise<Session | undefined> {
  const tokenHash = hashSecret(token);
  const { rows } = await readShared<SessionRow>(pool, FIND_SESSION, [tokenHash, now]);
  if (!rows[0]) {
    return undefined;
  }
  const { accountId, email, expiresAt, ...member } = rows[0];
  if (elapsed(now, expiresAt) < TOKEN_IDLE_LIFE - RENEW_AT_MOST_EVERY) {
    await pool.query('update sessions set expires_at = $2 where token_hash = $1', [
      tokenHash,
      plus(now, TOKEN_IDLE_LIFE),
    ]);
  }
  return { accountId, email, member: member.id === null ? null : member, tokenHash };
}

/** Resolves to the new token. The account is made at its first sign-in. */
export async function openSession({ db, now }: Change, email: string): Promise<string> {
  const account = await db
    .insertInto('accounts')
    .values({ email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      accountId: account.id,
      expiresAt: plus(now, TOKEN_IDLE_LIFE),
      tokenHash: hashSecret(token),
    })
    .execute();
  return token;
}

export async function closeSession(change: Change, { tokenHash }: Session): Promise<void> {
  await change.db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  change.afterCommit((live) => live.disconnect(rooms.session(tokenHash)));
}
