import { spawn } from 'node:child_process';
import { SECOND } from '@cordon/contract/time';
import { createServer, mergeConfig } from 'vite';

import { addressOf, LOOPBACK, ports } from './addresses';
import { viteConfig } from './browser/viteConfig';
import { checkPorts } from './server/checkPorts';
import { ensureDatabase } from './server/ensureDatabase';

const problem = (await checkPorts()) ?? (await ensureDatabase());
if (problem) {
  console.error(problem);
  process.exit(1);
}

const app = await createServer(
  mergeConfig(viteConfig('development'), {
    plugins: [
      {
        name: 'server-address',
        transformIndexHtml: () => [
          { children: `cordonServerUrl = '${addressOf('api')}';`, tag: 'script' },
        ],
      },
    ],
    server: {
      host: LOOPBACK,
      port: ports.app,
      strictPort: true,
      warmup: { clientFiles: ['./main.tsx'] },
    },
  }),
);
await app.listen();

// A process of its own, so that a change to the server restarts it and leaves the app as it is.
const server = spawn(
  'tsx',
  ['watch', '--clear-screen=false', '--tsconfig=dev/tsconfig.json', 'dev/server/main.ts'],
  {
    stdio: ['ignore', 'inherit', 'inherit'],
  },
);
server.on('exit', () => void app.close().finally(() => process.exit()));
process.on('exit', () => server.kill('SIGTERM'));
// Vite's own handler would exit before the server has stopped.
process.listeners('SIGTERM').forEach((listener) => process.off('SIGTERM', listener));
// Ctrl-C reaches the watcher too, which takes a second signal as an order to kill at once.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => setTimeout(() => server.kill('SIGTERM'), SECOND));
}
