import { fork } from 'node:child_process';
import { once } from 'node:events';

import { clientOf } from '../support/client';

/** One server for a test file. `ask` runs one of the commands in `serve.ts` there. */
export function forkServer() {
  const answers = [];
  let child;
  const server = {
    as: ({ token }) => clientOf(server.url, token),
    ask: (command, argument?) =>
      new Promise((resolve) => child.send({ argument, command, id: answers.push(resolve) - 1 })),
    url: '',
  };

  beforeAll(async () => {
    child = fork('test/app/serve.ts', {
      execArgv: ['--import=tsx'],
      env: { ...process.env, TSX_TSCONFIG_PATH: 'dev/tsconfig.json' },
    });
    child.on('message', ({ id, result }) => answers[id](result));
    server.url = await server.ask('url');
  });
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return server;
}
