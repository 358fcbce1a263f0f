import type { Instant } from '@cordon/contract/time';
import type { Change } from '../database/change';
import type { Database } from '../database/tables';
import type { CodeAudience } from './tables';

import { randomInt } from 'node:crypto';
import { CODE_DIGITS } from '@cordon/contract/accounts/calls';
import { MINUTE, plus } from '@cordon/contract/time';
import { sql } from 'kysely';

import { defineTask } from '../background/task';
import { Refusal } from '../Refusal';
import { hashSecret } from './sessions';

const CODE_LIFE = 10 * MINUTE;
const CODE_TRIES = 5;
const LIMIT_WINDOW = 15 * MINUTE;
const CODES_FOR_AN_EMAIL = 5;
const CODES_FOR_A_NETWORK_ADDRESS = 300;
// Someone is waiting for this mail, so it passes the notices in the queue.
const CODE_PRIORITY = -1;

interface Claim {
  audience: CodeAudience;
  email: string;
}

/** The code is drawn as it is mailed, so that it never rests readable in the queue. */
export const mailCode = defineTask(
  'mail-code',
  async ({ clock, db, mailer }, { id }: { id: number }) => {
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    const request = await db
      .updateTable('signInCodes')
      .set({ codeHash: hashSecret(code) })
      .where('id', '=', id)
      .where('requestedAt', '>', plus(clock.now(), -CODE_LIFE))
      // Decided here, so that the console answers a stranger just as it does a reviewer.
      .where((where) =>
        where('audience', '=', 'member').or(
          'email',
          'in',
          db.selectFrom('reviewers').select('email'),
        ),
      )
      .returning('email')
      .executeTakeFirst();
    if (request) {
      await mailer.send({
        subject: 'Your Cordon sign-in code',
        text: `Your code is ${code}.\n\nIt works once, for ${CODE_LIFE / MINUTE} minutes. If you did not ask for it, ignore this mail.`,
        to: request.email,
      });
    }
  },
);

export async function issueCode(
  change: Change,
  { audience, email }: Claim,
  networkAddress: string,
): Promise<void> {
  const { db, now } = change;
  await sql`select pg_advisory_xact_lock(1, hashtext(${email})),
    pg_advisory_xact_lock(2, hashtext(${networkAddress}))`.execute(db);
  const recent = await db
    .selectFrom('signInCodes')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('email', '=', email).as('forEmail'),
      fn.countAll<number>().filterWhere('networkAddress', '=', networkAddress).as('forNetwork'),
    ])
    .where((where) => where.or({ email, networkAddress }))
    .where('requestedAt', '>', plus(now, -LIMIT_WINDOW))
    .executeTakeFirstOrThrow();
  if (recent.forEmail >= CODES_FOR_AN_EMAIL) {
    throw tooManyCodes(`An email address gets ${CODES_FOR_AN_EMAIL}`);
  }
  if (recent.forNetwork >= CODES_FOR_A_NETWORK_ADDRESS) {
    throw tooManyCodes(`A network gets ${CODES_FOR_A_NETWORK_ADDRESS}`);
  }
  const request = await db
    .insertInto('signInCodes')
    .values({ audience, email, networkAddress, requestedAt: now, triesLeft: CODE_TRIES })
    .returning('id')
    .executeTakeFirstOrThrow();
  change.queue(mailCode.with(request, CODE_PRIORITY));
}

/** Call it outside a change: a rollback would give the failed try back. */
export async function spendCode(
  db: Database,
  { audience, email }: Claim,
  code: string,
  now: Instant,
): Promise<void> {
  const matches = sql<boolean | null>`code_hash = ${hashSecret(code)}`;
  const newest = db
    .selectFrom('signInCodes')
    .select(({ fn }) => fn.max('id').as('id'))
    .where((where) => where.and({ audience, email }));
  const attempt = await db
    .updateTable('signInCodes')
    .set({ triesLeft: sql`case when ${matches} then 0 else tries_left - 1 end` })
    .where('id', '=', newest)
    .where('triesLeft', '>', 0)
    .where('requestedAt', '>', plus(now, -CODE_LIFE))
    .returning(matches.as('matches'))
    .executeTakeFirst();
  if (!attempt?.matches) {
    throw new Refusal('wrong_code');
  }
}

function tooManyCodes(allowance: string): Refusal {
  return new Refusal(
    'too_many_codes',
    `${allowance} codes in ${LIMIT_WINDOW / MINUTE} minutes. Use the newest one, or try again later.`,
  );
}
