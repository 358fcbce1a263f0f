import { clientOf } from '../support/client';
import { activeJob, hire, posting, staffedJob } from '../support/jobs';
import { openCordon } from '../support/openCordon';
import { contractor } from '../support/people';

// The real server for the app's Jest tests, in a process that Jest's transforms do not reach.
const commands = {
  activeJob,
  advance: (cordon, milliseconds) => cordon.advance(milliseconds),
  nextCode: ({ mail }, email) => mail.nextCode(email),
  now: ({ clock }) => clock.now(),
  pings: ({ db }, jobId) =>
    db.selectFrom('pings').selectAll().where('jobId', '=', jobId).orderBy('at').execute(),
  /** A second confirmed shift for a guard, from when their first ends. */
  async nextShift(cordon, { job, owner, primary }) {
    const [firm, guard] = [owner, primary].map(({ id, token }) => ({
      id,
      ...clientOf(cordon.url, token),
    }));
    const next = await firm.post('/jobs', posting(cordon, { startAt: job.endAt }));
    await hire(firm, next.roles[0].id, guard);
    await hire(firm, next.roles[0].id, await contractor(cordon, { home: null }), 1);
    await firm.post('/payments/fund', { jobId: next.id });
    return next;
  },
  staffedJob,
  url: ({ url }) => url,
};

const opening = openCordon({ ticking: true });
process.on('message', async ({ argument, command, id }) =>
  process.send({ id, result: await commands[command](await opening, argument) }),
);
process.on('disconnect', async () => (await opening).stop());
