import { DAY, HOUR, MINUTE, plus } from '@cordon/contract/time';
import { fromWallClock, toWallClock } from '@cordon/contract/wallClock';
import { expect, test } from 'vitest';

import { connectPayments, hire, posting, role } from '../../../test/support/jobs';
import { contractor, operator } from '../../../test/support/people';
import { randomWalk } from '../../../test/support/randomWalk';
import { sharedCordon } from '../../../test/support/startCordon';
import { answer, decisionsOn, outcomeOf, pick, release } from '../../../test/support/steps';

const cordon = sharedCordon();
const ZONE = 'America/Los_Angeles';
const FOREVER = '2031';
const seen = new Set();

// The model: each person's `licensedUntil` and `suspended`, and these readings of the rules.
const isPlace = ({ status }) => ['accepted', 'activated_backup', 'on_duty'].includes(status);
const isOffer = ({ status }) => status === 'offered';
const waits = ({ kind, status }) => kind === 'backup' && status === 'accepted';
const isSeated = (place) => isPlace(place) && !waits(place);
const holderOf = ({ people }, { memberId }) => people.find(({ id }) => id === memberId);
const inRole = ({ assignments }, id) => assignments.filter(({ roleId }) => roleId === id);

function mayHold(world, place) {
  const { licensedUntil, suspended } = holderOf(world, place);
  return !suspended && licensedUntil > place.endAt;
}

function clashesWith({ assignments }, { endAt, id, memberId, startAt }) {
  return assignments
    .filter((other) => isPlace(other) && other.memberId === memberId && other.id !== id)
    .filter((other) => other.startAt < endAt && startAt < other.endAt);
}

/** Six people at 07:00. Two shifts run back to back until midnight, and a hot job overlaps both. */
async function begin(oneOf) {
  const day = toWallClock(plus(cordon.clock.now(), DAY), ZONE).slice(0, 10);
  const at = (time) => fromWallClock(`${day}T${time}`, ZONE);
  await cordon.moveTo(at('07:00'));
  const owner = await operator(cordon);
  await connectPayments(cordon, owner);
  const people = [];
  while (people.length < 6) {
    people.push({ ...(await contractor(cordon)), licensedUntil: FOREVER, suspended: false });
    await owner.put(`/organization/trusted/${people.at(-1).id}`, { trusted: true });
  }

  const terms = posting(cordon, { reach: 'trusted_only', startAt: at('12:00') });
  const hot = await owner.post('/jobs', { ...terms, roles: [role({ count: 2 })], type: 'hot' });
  const times = [
    { end: '16:00', start: '08:00' },
    { end: '00:00', start: '16:00' },
  ];
  const pattern = { firstDay: day, lastDay: day, shifts: times };
  const detail = await owner.post('/details', { ...terms, pattern });
  const shiftIds = detail.shifts.map(({ id }) => id);
  const roleIds = detail.shifts.map(({ roles }) => roles[0].id);
  for (const rank of [0, 1, 2]) {
    await hire(owner, roleIds[0], people[rank], rank);
    await hire(owner, roleIds[1], people[rank + 2], rank);
  }
  await owner.post(`/details/${detail.id}/fund`, { jobIds: shiftIds.slice(0, oneOf([1, 2])) });
  if (oneOf([true, true, false])) {
    await people[0].post(`/jobs/${shiftIds[0]}/check-in`);
  }
  return {
    day,
    jobIds: [hot.id, ...shiftIds],
    midnight: detail.shifts[1].endAt,
    owner,
    people,
    roleIds,
  };
}

async function accept(world, offer, as) {
  const others = inRole(world, offer.roleId);
  const { count } = world.roles.find(({ id }) => id === offer.roleId);
  const hasRoom =
    (as ?? offer.kind) === 'backup'
      ? others.filter(waits).length < 3
      : others.filter((other) => isSeated(other) || other.endReason === 'checked_out').length <
        count;
  const allowed = hasRoom && mayHold(world, offer) && clashesWith(world, offer).length === 0;

  const outcome = await outcomeOf(answer(holderOf(world, offer), 'accept', offer, as));

  seen.add(outcome);
  const refusals = [
    'suspended',
    'not_eligible',
    'overlap',
    'already_placed',
    'seat_taken',
    'backups_full',
  ];
  expect(allowed ? ['ok'] : refusals).toContain(outcome);
}

async function decide(person, decision, effect, ...details) {
  await decisionsOn(cordon)[decision](person, ...details);
  Object.assign(person, effect);
}

/** A move by the member of one of the assignments that `fits`. */
const byHolder = (fits, move) => (world, oneOf) => {
  const assignment = oneOf(world.assignments.filter(fits));
  return move(holderOf(world, assignment), assignment, world, oneOf);
};

const moves = {
  accept: (world, oneOf) => accept(world, oneOf(world.assignments.filter(isOffer))),
  acceptAsBackup: (world, oneOf) =>
    accept(world, oneOf(world.assignments.filter(isOffer)), 'backup'),
  answerExtension: byHolder(
    (place) => isPlace(place) && place.extension,
    (person, { id, jobId }, { jobs }, oneOf) =>
      person.post(`/assignments/${id}/extension`, {
        agree: oneOf([true, true, false]),
        endAt: jobs.find((job) => job.id === jobId).endAt,
      }),
  ),
  answerShifts: byHolder(isOffer, (person, _offer, { assignments }, oneOf) =>
    person.patch('/shift-offers', {
      action: oneOf(['accept', 'accept', 'decline']),
      assignmentIds: assignments
        .filter((own) => isOffer(own) && own.memberId === person.id)
        .map(({ id }) => id),
    }),
  ),
  checkIn: byHolder(
    (place) => isSeated(place) || place.endReason === 'no_show',
    (person, { jobId }) => person.post(`/jobs/${jobId}/check-in`),
  ),
  checkOut: byHolder(
    ({ status }) => status === 'on_duty',
    (person, { jobId }) => person.post(`/jobs/${jobId}/check-out`),
  ),
  extend({ jobs, owner }, oneOf) {
    const { endAt, id } = oneOf(jobs.filter(({ status }) => status === 'active'));
    return owner.post(`/jobs/${id}/extension`, { endAt: plus(endAt, oneOf([1, 4, 9]) * HOUR) });
  },
  findCover: ({ owner, roles }, oneOf) => owner.post(`/roles/${oneOf(roles).id}/cover`),
  fund: ({ jobIds, owner }, oneOf) => owner.post('/payments/fund', { jobId: oneOf(jobIds) }),
  hoursPass: (_world, oneOf) => cordon.advance(oneOf([2, 3, 6]) * HOUR),
  minutesPass: (_world, oneOf) => cordon.advance(oneOf([15, 60, 105]) * MINUTE),
  offerShifts: ({ owner, people, roleIds }, oneOf) =>
    owner.post('/shift-offers', {
      kind: oneOf(['primary', 'backup']),
      memberId: oneOf(people).id,
      roleIds,
    }),
  pick: ({ owner, people, roles }, oneOf) =>
    pick(owner, oneOf(roles).id, oneOf(people), oneOf([0, 1, 2, 3])),
  release: ({ assignments, owner }, oneOf) => release(owner, oneOf(assignments)),
  reviewLicense: ({ day, midnight, people }, oneOf) =>
    decide(
      oneOf(people),
      ...oneOf([
        ['reject', { licensedUntil: '' }],
        ['verify', { licensedUntil: midnight }, day],
        ['verify', { licensedUntil: FOREVER }, '2030-12-31'],
      ]),
    ),
  reviewMember({ people }, oneOf) {
    const person = oneOf(people);
    return decide(person, person.suspended ? 'reinstate' : 'suspend', {
      suspended: !person.suspended,
    });
  },
  withdraw: byHolder(isPlace, (person, place) => answer(person, 'withdraw', place)),
};

async function check(world) {
  // With nothing left due, no sweep can run between the reads below.
  await cordon.advance(0);
  const before = { ...world };
  const read = (table, column, order, ids = world.jobIds) =>
    cordon.db.selectFrom(table).selectAll().where(column, 'in', ids).orderBy(order).execute();
  const memberIds = world.people.map(({ id }) => id);
  [world.assignments, world.jobs, world.roles, world.credentials, world.events] = await Promise.all(
    [
      read('assignments', 'jobId', 'serial'),
      read('jobs', 'id', 'startAt'),
      read('roles', 'jobId', 'position'),
      read('credentials', 'memberId', 'id', memberIds),
      read('auditEvents', 'trailId', 'seq', [...world.jobIds, ...memberIds]),
    ],
  );
  // Ids are random, so the seed repeats a walk only if choices are made in an order without them.
  const placeOf = ({ jobId, memberId }) =>
    world.jobIds.indexOf(jobId) * 10 + memberIds.indexOf(memberId);
  [world.assignments, world.roles].forEach((rows) => rows.sort((a, b) => placeOf(a) - placeOf(b)));

  const now = cordon.clock.now();
  const places = world.assignments.filter(isPlace);
  expect(
    places.filter((place) => place.endAt > now && !mayHold(world, place)),
    'ineligible',
  ).toEqual([]);
  expect(
    places.flatMap((place) => clashesWith(world, place)),
    'double-booked',
  ).toEqual([]);
  world.roles.forEach((row) => checkRole(world, row, now));
  checkTrail(world, before);
}

function checkRole(world, { count, id, jobId, lostSeats }, now) {
  const { confirmedAt, endAt } = world.jobs.find((job) => job.id === jobId);
  const all = inRole(world, id);
  expect(all.filter(isSeated).length, 'seats').toBeLessThanOrEqual(count);
  expect(all.filter(waits).length, 'backups').toBeLessThanOrEqual(3);

  const filled = all.filter((place) => isSeated(place) || place.endReason === 'checked_out');
  if (confirmedAt && endAt > now) {
    expect(lostSeats, 'flagged seats').toHaveLength(count - filled.length);
  }
  const waiting = all.filter((place) => waits(place) && place.endAt > now);
  expect(lostSeats.length > 0 ? waiting : [], 'waiting beside a lost seat').toEqual([]);
}

function checkTrail(world, before) {
  const known = new Set(before.events?.map(({ id }) => id));
  const fresh = world.events.filter(({ id }) => !known.has(id));
  fresh.forEach(({ payload, type }) => seen.add(type).add(payload.reason));

  const audited = {
    assignments: [
      ['status', 'kind', 'rank', 'seat'],
      (row, { payload }) => payload.assignmentId === row.id && payload.memberId,
    ],
    credentials: [['status', 'expiresAt'], (row, { payload }) => payload.credentialId === row.id],
    jobs: [['status'], (row, { payload, trailId }) => trailId === row.id && payload.from],
  };
  for (const [table, [fields, concerns]] of Object.entries(audited)) {
    const stateOf = (row) => fields.map((field) => row?.[field]).join();
    for (const row of before[table] ? world[table] : []) {
      const told = fresh.findLast((event) => concerns(row, event))?.payload;
      const earlier = before[table].find(({ id }) => id === row.id);
      expect(stateOf(told ?? earlier), `the trail of ${table}`).toBe(stateOf(row));
    }
  }
}

test('no sequence of staffing moves breaks a rule', { timeout: 180_000 }, async () => {
  await randomWalk({ begin, check, moves, numRuns: 6, seed: 2027, steps: 50 });

  const mustHappen = [
    'ok',
    'overlap',
    'seat_taken',
    'not_eligible',
    'withdrew',
    'ineligible',
    'suspended',
    'no_show',
    'left_early',
    'shift_ended',
    'assignment.activated_backup',
    'assignment.extension_agreed',
    'role.gap',
    'role.covered',
  ];
  expect(mustHappen.filter((happening) => !seen.has(happening))).toEqual([]);
});
