import { elapsed, MINUTE, SECOND } from '@cordon/contract/time';
import { act, screen, waitFor } from '@testing-library/react-native';

import * as positions from '@/hooks/field';
import { fieldModeLeft } from '@/store/fieldMode';

import { handset } from '../../../test/app/handset';

const { phone, server } = handset();

async function sharing() {
  const team = await server.ask('activeJob');
  await phone.enterField(team.primary);
  await screen.findByText(/^Sharing location · sent/);
  return { ...team, pings: () => server.ask('pings', team.job.id) };
}

test('a guard who stands still for 5 minutes sends a fresh fix every 30 seconds', async () => {
  const { pings } = await sharing();
  // The server's clock jumps a moment before the phone's, and an answer in between would skew it.
  jest.spyOn(phone.runtime.clock, 'observe').mockImplementation(() => undefined);

  for (let sent = 2; sent <= 11; sent += 1) {
    await phone.advance(30 * SECOND);
    await waitFor(async () => expect((await pings()).length).toBeGreaterThanOrEqual(sent));
  }

  const times = (await pings()).map(({ at }) => at);
  const intervals = Math.round(elapsed(times[0], times.at(-1)) / (30 * SECOND));
  expect(Math.abs(new Set(times).size - 1 - intervals)).toBeLessThanOrEqual(1);
  expect(phone.device.background.keepRunning).toHaveBeenLastCalledWith(
    expect.objectContaining({ usesLocation: true }),
  );
});

test.each([
  ['field mode is left', () => phone.runtime.store.dispatch(fieldModeLeft())],
  ['the job ends', ({ job, owner }) => server.as(owner).post(`/jobs/${job.id}/complete`)],
])('once %s, no more location is read or sent', async (_, end) => {
  const team = await sharing();

  await end(team);
  await waitFor(() => expect(phone.device.followers.size).toBe(0));
  const sent = await team.pings();
  phone.device.location.read.mockClear();
  await phone.advance(5 * MINUTE);

  expect(await team.pings()).toEqual(sent);
  expect(phone.device.location.read).not.toHaveBeenCalled();
});

test('a queued alert keeps the background service going after field mode is left', async () => {
  await sharing();
  const { keepRunning, stop } = phone.device.background;
  phone.radio.become('down');
  await phone.hold();

  phone.runtime.store.dispatch(fieldModeLeft());
  expect(keepRunning).toHaveBeenLastCalledWith(expect.objectContaining({ usesLocation: false }));
  expect(stop).not.toHaveBeenCalled();

  phone.radio.become('clear');
  await phone.advance(10 * SECOND);
  await waitFor(() => expect(stop).toHaveBeenCalled());
});

test('a ping redraws only its own marker and row', async () => {
  const { job, owner, primaries } = await server.ask('activeJob', { seats: 3 });
  const at = await server.ask('now');
  for (const guard of primaries) {
    await server.as(guard).post('/pings', { ...job.geo, accuracyM: 5, at, jobId: job.id });
  }
  await phone.signIn(owner);
  phone.device.push.emitDuress(job.id);
  await screen.findByLabelText('Sam Reyes');

  // Every marker and row calls this as it renders.
  const rendered = jest.spyOn(positions, 'usePosition');
  const ping = { ...job.geo, accuracyM: 9, at, jobId: job.id, memberId: primaries[1].id };
  act(() => {
    phone.runtime.socket.listeners('ping').forEach((listener) => listener(ping));
    jest.advanceTimersByTime(0);
  });

  expect(rendered.mock.calls).toEqual([
    [job.id, ping.memberId],
    [job.id, ping.memberId],
  ]);
});
