import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

import { sharedCordon } from '../../../test/support/startCordon';

const cordon = sharedCordon();

const command = (...words) =>
  promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/src/commands/createReviewer.ts', ...words],
    { env: { ...process.env, DATABASE_URL: cordon.context.databaseUrl } },
  );
const reviewers = () => cordon.db.selectFrom('reviewers').select(['email', 'name']).execute();

test('there is no reviewer until the command adds one, and it removes them again', async () => {
  expect(await reviewers()).toEqual([]);

  await command('Zoe@Example.TEST', 'Zoë', 'O’Neill');
  await expect(command('zoe@example.test', '--delete')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('--remove <email>'),
  });
  expect(await reviewers()).toEqual([{ email: 'zoe@example.test', name: 'Zoë O’Neill' }]);

  await command('--remove', 'zoe@example.test');
  expect(await reviewers()).toEqual([]);
});
