import { DAY, earliest, HOUR, MINUTE, plus, SECOND } from '@cordon/contract/time';
import { expect, test, vi } from 'vitest';

import { connectPayments, coveredJob, hire } from '../../../test/support/jobs';
import { fund, total } from '../../../test/support/money';
import { randomWalk } from '../../../test/support/randomWalk';
import { sharedCordon } from '../../../test/support/startCordon';
import { answer, decisionsOn, eventsOf, outcomeOf } from '../../../test/support/steps';

const cordon = sharedCordon();
const BEHAVIORS = ['pays', 'pays', 'declines', 'loses_answer'];
const seen = new Set();

async function begin(oneOf) {
  const startAt = plus(cordon.clock.now(), oneOf([0, 0, 0, 0, 2, 25]) * HOUR);
  const team = await coveredJob(cordon, {
    backups: 2,
    endAt: plus(startAt, oneOf([187, 481, 719]) * MINUTE),
    rateCents: oneOf([1, 3001, 9500]),
    seats: oneOf([1, 2]),
    standbyCents: oneOf([0, 2501]),
    startAt,
  });
  const world = {
    ...team,
    path: `/jobs/${team.job.id}`,
    people: [...team.primaries, ...team.backups],
  };
  await outcomeOf(moves.fund(world, oneOf));
  return world;
}

const placeOf = async (person, path) => (await person.get(path)).ownAssignment;
const differencesIn = ({ payments }) => payments.filter(({ kind }) => kind === 'difference');

async function correct({ job, owner, path }, oneOf) {
  const { shares } = await owner.get(`${path}/settlement`);
  const { assignmentId, from, to } = oneOf(shares.filter((share) => share.from));
  return owner.put(`/assignments/${assignmentId}/times`, {
    from: oneOf([job.startAt, earliest(plus(from, 31 * MINUTE), to)]),
    reason: 'The gate log says so.',
    to,
  });
}

const moves = {
  checkIn: ({ path, people }) =>
    Promise.all(people.map((person) => outcomeOf(person.post(`${path}/check-in`)))),
  checkOut: ({ path, people }, oneOf) => oneOf(people).post(`${path}/check-out`),
  correct,
  async dispute({ owner, path, people }, oneOf) {
    const difference = oneOf(differencesIn(await owner.get(`${path}/receipt`)));
    const person = people.find(({ name }) => name === difference.memberName);
    await person.patch(`/payments/${difference.id}`, {
      action: oneOf(['agree', 'object']),
      reason: 'No.',
    });
    await decisionsOn(cordon).award(difference, Math.floor(difference.amountCents / oneOf([1, 3])));
  },
  async extend({ owner, path }, oneOf) {
    await connectPayments(cordon, owner, oneOf(BEHAVIORS));
    const endAt = plus((await owner.get(path)).endAt, oneOf([SECOND, 7 * MINUTE, 2 * HOUR]));
    await untilKnown(() => owner.post(`${path}/extension`, { endAt }));
  },
  async finish({ owner, path }, oneOf) {
    const { status } = await owner.get(path);
    const { refund } = cordon.processor;
    const spy = vi.spyOn(cordon.processor, 'refund');
    spy.mockImplementationOnce(
      oneOf([
        refund,
        (...request) => refund(...request).then(() => Promise.reject(new Error('Timed out.'))),
        () => Promise.reject(new Error('Unreachable.')),
      ]),
    );
    await owner
      .post(`${path}/${status === 'active' ? 'complete' : 'cancel'}`)
      .then(cordon.drain)
      .finally(() => spy.mockRestore());
  },
  async fund(world, oneOf) {
    await connectPayments(cordon, world.owner, oneOf(BEHAVIORS));
    await untilKnown(() => fund(world));
    await moves.checkIn(world);
  },
  payoutAccount: ({ people }, oneOf) => connectPayments(cordon, oneOf(people), oneOf(BEHAVIORS)),
  rehire: ({ owner, people, roleId }, oneOf) => hire(owner, roleId, oneOf(people), oneOf([0, 1])),
  timePasses: (_world, oneOf) => cordon.advance(oneOf([47 * MINUTE + SECOND, 3 * HOUR, 5 * HOUR])),
  async withdraw({ path, people }, oneOf) {
    const person = oneOf(people);
    await answer(person, 'withdraw', await placeOf(person, path));
  },
};

async function untilKnown(charge) {
  const outcome = await outcomeOf(charge());
  seen.add(outcome);
  if (outcome === 'try_again') {
    await Promise.all([charge(), charge()]);
  }
}

/** Resolves to the lines that are not yet settled. */
async function check({ job, owner, path }) {
  await cordon.drain();
  const { payments } = await owner.get(`${path}/receipt`);
  const [charges, transfers, refunds] = ['charges', 'transfers', 'refunds'].map((book) =>
    cordon.processor.state[book].filter(({ jobId }) => jobId === job.id),
  );
  expect(total(payments), 'held + paid + refunded').toBe(total(charges));

  let matched = 0;
  for (const { amountCents, id, kind, processorRef, settledAt, status } of payments) {
    const moved = (kind === 'refund' ? refunds : transfers).filter(({ key }) => key.startsWith(id));
    // A line whose answer was lost has moved, and is still shown as held until it is looked up.
    const expected = settledAt
      ? [{ amountCents, ref: processorRef }]
      : moved.slice(0, 1).map(() => ({ amountCents }));
    expect(moved).toMatchObject(expected);
    matched += moved.length;
    seen.add(`${kind} ${status}`);
  }
  expect(matched, 'movements in the ledger').toBe(transfers.length + refunds.length);
  return payments.filter(({ settledAt }) => !settledAt);
}

async function end(world) {
  for (const person of world.people) {
    await connectPayments(cordon, person);
  }
  for (const wait of [4 * DAY, 3 * DAY]) {
    await cordon.advance(wait);
    await check(world);
  }
  expect(await check(world), 'still held').toEqual([]);
  (await eventsOf(world)).forEach(({ type }) => seen.add(type));
}

test(
  'charged = held + paid + refunded, as the processor also has it',
  { timeout: 180_000 },
  async () => {
    await randomWalk({ begin, check, end, moves, numRuns: 8, seed: 7, steps: 25 });

    const mustHappen = [
      'try_again',
      'payment.charge_failed',
      'payment.failed',
      'payment.settled',
      'assignment.activated_backup',
      'job.cancelled',
      'job.extended',
      'pay paid',
      'minimum paid',
      'standby paid',
      'difference held',
      'refund held',
    ];
    expect(mustHappen.filter((happening) => !seen.has(happening))).toEqual([]);
    expect(seen).not.toContain('internal');
  },
);
