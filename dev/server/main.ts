import { addressOf, apiHost, ports } from '../addresses';
import { startPanel } from '../panel/startPanel';
import { devDatabase, urlOf } from './databases';

console.log('Starting the server. A first start also makes the sample data.');

const panel = await startPanel(
  { databaseUrl: urlOf(devDatabase), host: apiHost, pagesUrl: addressOf('panel'), port: ports.api },
  ports.panel,
);

console.log(`
  Cordon is running. Start at the dev panel.

  Dev panel        ${addressOf('panel')}
  App              ${addressOf('app')}
  Review console   ${addressOf('api')}/review
  API              ${addressOf('api')}
`);

// Ctrl-C can arrive twice, from the terminal and from the watcher.
await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
await panel.stop();
process.exit();
