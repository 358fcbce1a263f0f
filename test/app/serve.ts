import { activeJob, staffedJob } from '../support/jobs';
import { openCordon } from '../support/openCordon';

// The real server for the app's Jest tests, in a process that Jest's transforms do not reach.
const commands = {
  activeJob,
  advance: (cordon, milliseconds) => cordon.advance(milliseconds),
  nextCode: ({ mail }, email) => mail.nextCode(email),
  now: ({ clock }) => clock.now(),
  pings: ({ db }, jobId) =>
    db.selectFrom('pings').selectAll().where('jobId', '=', jobId).orderBy('at').execute(),
  staffedJob,
  url: ({ url }) => url,
};

const opening = openCordon({ ticking: true });
process.on('message', async ({ argument, command, id }) =>
  process.send({ id, result: await commands[command](await opening, argument) }),
);
process.on('disconnect', async () => (await opening).stop());
