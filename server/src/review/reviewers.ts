import type { Instant } from '@cordon/contract/time';
import type { Database } from '../database/tables';
import type { Reviewer } from './tables';

import { HOUR, plus } from '@cordon/contract/time';

import { hashSecret, newToken } from '../accounts/sessions';
import { Refusal } from '../Refusal';

const SIGN_IN_LIFE = 12 * HOUR;

/** For an address that is already a reviewer's, this sets the name. */
export function createReviewer(
  db: Database,
  { email, name }: Pick<Reviewer, 'email' | 'name'>,
): Promise<Reviewer> {
  return db
    .insertInto('reviewers')
    .values({ email, name })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ name }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Signs them out everywhere. Their past decisions keep their name. */
export function removeReviewer(db: Database, email: string): Promise<Reviewer | undefined> {
  return db.deleteFrom('reviewers').where('email', '=', email).returningAll().executeTakeFirst();
}

/** Resolves to the token for their cookie. */
export async function openReviewerSession(
  db: Database,
  email: string,
  now: Instant,
): Promise<string> {
  const reviewer = await db
    .selectFrom('reviewers')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (!reviewer) {
    throw new Refusal('wrong_code');
  }
  const token = newToken();
  await db.deleteFrom('reviewerSessions').where('expiresAt', '<=', now).execute();
  await db
    .insertInto('reviewerSessions')
    .values({
      expiresAt: plus(now, SIGN_IN_LIFE),
      reviewerId: reviewer.id,
      tokenHash: hashSecret(token),
    })
    .execute();
  return token;
}

export function findReviewer(
  db: Database,
  token: string,
  now: Instant,
): Promise<Reviewer | undefined> {
  return db
    .selectFrom('reviewerSessions')
    .innerJoin('reviewers', 'reviewers.id', 'reviewerId')
    .selectAll('reviewers')
    .where('tokenHash', '=', hashSecret(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function closeReviewerSession(db: Database, token: string): Promise<void> {
  await db.deleteFrom('reviewerSessions').where('tokenHash', '=', hashSecret(token)).execute();
}
