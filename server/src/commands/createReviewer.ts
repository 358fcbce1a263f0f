import { identity } from '@cordon/contract/accounts/calls';
import { email } from '@cordon/contract/fields';

import { connect } from '../database/connect';
import { migrate } from '../database/migrate';
import { createLog } from '../log';
import { createReviewer, removeReviewer } from '../review/reviewers';
import { settingsSchema } from '../settings';

const USAGE = `Add a reviewer:  npm run reviewer -- <email> <name>
Remove one:      npm run reviewer -- --remove <email>`;

async function run(words: string[]): Promise<string> {
  const [first, ...rest] = words.filter((word) => word !== '--remove');
  const removing = words.includes('--remove');
  const address = email.safeParse(first).data;
  const name = identity.shape.name.safeParse(rest.join(' ')).data;
  // A mistyped option must not become a name, and so leave in someone who was to be removed.
  if (!address || (removing ? rest.length > 0 : !name || rest.some((word) => word[0] === '-'))) {
    throw new Error(USAGE);
  }
  const databaseUrl = settingsSchema.shape.DATABASE_URL.safeParse(process.env.DATABASE_URL).data;
  if (!databaseUrl) {
    throw new Error('Set DATABASE_URL to PostgreSQL’s address. See .env.example.');
  }

  const parts = { databaseUrl, log: createLog('warn') };
  await migrate(parts);
  const { db } = connect(parts, 1);
  const reviewer = await (
    name ? createReviewer(db, { email: address, name }) : removeReviewer(db, address)
  ).finally(() => db.destroy());
  if (!reviewer) {
    throw new Error(`No reviewer has the address ${address}.`);
  }
  return `${reviewer.name} can ${removing ? 'no longer' : 'now'} sign in at /review as ${address}.`;
}

try {
  process.stdout.write(`${await run(process.argv.slice(2))}\n`);
} catch (error) {
  process.stderr.write(`${(error as Error).message || 'PostgreSQL cannot be reached.'}\n`);
  process.exitCode = 1;
}
