import { addressOf, LOOPBACK, ports } from '../addresses';
import { createPanel } from '../panel/createPanel';
import { createDatabase, devDatabase, dropDatabase, urlOf } from './databases';
import { startSandbox } from './startSandbox';

const place = {
  databaseUrl: urlOf(devDatabase),
  host: process.env.HOST ?? LOOPBACK,
  pagesUrl: addressOf('panel'),
  port: ports.api,
};

let sandbox = startSandbox(place);
await sandbox;

const panel = await createPanel({
  current: () => sandbox,
  async reset() {
    sandbox = sandbox.then(async (old) => {
      await old.stop();
      await dropDatabase(devDatabase);
      await createDatabase(devDatabase);
      return startSandbox(place);
    });
    await sandbox;
  },
});
await panel.listen({ host: LOOPBACK, port: ports.panel });

console.log(`
  Cordon is running. Start at the dev panel.

  Dev panel        ${addressOf('panel')}
  App              ${addressOf('app')}
  Review console   ${addressOf('api')}/review
  API              ${addressOf('api')}
`);

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(
    signal,
    () =>
      void Promise.allSettled([panel.close(), sandbox.then(({ stop }) => stop())]).then(() =>
        process.exit(),
      ),
  );
}
