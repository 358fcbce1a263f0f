import { expect } from 'vitest';

import { eventually } from './eventually';

const SHIFT_TRAIL = [
  'job.created',
  'assignment.offered',
  'assignment.accepted',
  'assignment.offered',
  'assignment.accepted',
  'payment.charge_held',
  'job.staffed',
  'job.active',
  'assignment.on_duty',
  'alert.raised',
  'incident.reported',
  'field.welfare_ok',
  'payment.charge_held',
  'job.extended',
  'assignment.extension_agreed',
  'job.completed',
  'payment.paid',
];

function expectAlertsHeard({ console, shifts }) {
  return eventually(() =>
    expect(new Set(console.heard('duress:new').map(({ id }) => id))).toEqual(
      new Set(shifts.map(({ id }) => id)),
    ),
  );
}

export function expectAlertsPushed({ pushes }, { shifts }) {
  expect(pushes.map(({ message }) => message.title)).toEqual(
    expect.arrayContaining(alertTitles(shifts)),
  );
}

function alertTitles(shifts) {
  return shifts.map(({ guard }) => `Duress: ${guard.name}`);
}

/** Finishes the traffic. All that was answered with success must then be there exactly once. */
export async function expectNothingLost(cluster, traffic) {
  const { owner, shifts } = traffic;
  await traffic.finish();
  await expectAlertsHeard(traffic);
  await eventually(async () => {
    expect((await cluster.ageTasks()).rowCount).toBe(0);
    // Mail and pushes go at least once: a sender that is cut off cannot know that one arrived.
    expectAlertsPushed(cluster, traffic);
    expect(cluster.mail.inbox(owner.email).map(({ subject }) => subject)).toEqual(
      expect.arrayContaining(alertTitles(shifts)),
    );
  });
  expect(await cluster.rows('select from jobs where org_id = $1', owner.orgId)).toHaveLength(
    shifts.length,
  );
  for (const shift of shifts) {
    await expectShiftKept(cluster, cluster.servers.at(-1).as(owner), shift);
  }
}

export async function expectShiftKept({ processor, rows }, owner, { id, jobId, pings }) {
  expect((await owner.get(`/chats/${jobId}/messages`)).items).toMatchObject([{ id }]);
  expect((await owner.get(`/jobs/${jobId}/incidents`)).items).toMatchObject([{ id }]);
  expect((await owner.get(`/jobs/${jobId}/live`)).alerts).toMatchObject([{ id, status: 'open' }]);

  const stored = await rows('select accuracy_m from pings where job_id = $1 order by 1', jobId);
  expect(stored.map((ping) => ping.accuracy_m).filter((sent) => pings.includes(sent))).toEqual(
    pings,
  );

  const { items: trail } = await owner.get(`/audit/${jobId}?limit=200`);
  expect(trail.map(({ type }) => type).filter((type) => SHIFT_TRAIL.includes(type))).toEqual(
    SHIFT_TRAIL,
  );

  // Eight hours and one more at $30, completed early, which pays four.
  const moved = (book) =>
    processor.state[book]
      .filter((entry) => entry.jobId === jobId)
      .map((entry) => entry.amountCents);
  expect(moved('charges')).toEqual([24_000, 3000]);
  expect(moved('transfers')).toEqual([12_000]);
  expect(moved('refunds').reduce((total, cents) => total + cents)).toBe(15_000);
}
