import { MINUTE, plus, SECOND } from '@cordon/contract/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { handset } from '../../../test/app/handset';

const { phone, server } = handset();

const jobInField = () => phone.runtime.store.getState().fieldMode.jobId;

test('a notification about the next shift leaves the duress button with this one', async () => {
  const team = await server.ask('activeJob', { endAt: plus(await server.ask('now'), 30 * MINUTE) });
  const next = await server.ask('nextShift', team);
  await phone.enterField(team.primary);

  phone.device.push.emitDuress(next.id);

  await screen.findByText('Field mode is on for another job');
  expect(jobInField()).toBe(team.job.id);
  await phone.tap('Switch to this job');
  expect(jobInField()).toBe(next.id);
});

test('a notification days before the shift starts no location', async () => {
  const { job, primary } = await server.ask('staffedJob');
  await phone.signIn(primary);

  phone.device.push.emitDuress(job.id);

  await screen.findByText('Field mode is not open for you');
  expect(phone.device.location.follow).not.toHaveBeenCalled();
});

test('a check-out made offline shows as unsent, and field mode stays closed', async () => {
  await phone.enterField((await server.ask('activeJob')).primary);
  phone.radio.become('down');

  await phone.tap('Check out');
  await phone.tap('Check out now');

  await screen.findByText('My work');
  expect(screen.getByText(/^Check-out saved on this phone/)).toBeOnTheScreen();
  expect(screen.queryByText('Open field mode')).toBeNull();
  expect(phone.device.background.stop).not.toHaveBeenCalled();
});

test('with the seat gone, Today still has a refused message and the way out of field mode', async () => {
  const { owner, primary } = await server.ask('activeJob');
  await phone.enterField(primary);
  await phone.tap(/^Team chat/);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Gate 4 is unlocked');
  phone.radio.become('down');
  await phone.tap('Send');
  await phone.tap('Back');
  await phone.tap('Back');

  await server.as(owner).post(`/assignments/${primary.place.id}/release`, { reason: 'Sent home' });
  phone.radio.become('clear');
  await phone.advance(10 * SECOND);

  await screen.findByText('Message failed');
  expect(screen.getByText('Gate 4 is unlocked')).toBeOnTheScreen();
  await phone.tap('Leave field mode');
  expect(jobInField()).toBeNull();
});

test('whoever went on without location can turn it on later', async () => {
  phone.device.permissions.check = async () => 'askable';
  phone.device.permissions.request = async () => 'granted';
  await phone.signIn((await server.ask('activeJob')).primary);
  await phone.tap('Open field mode');
  await phone.tap('Go on without location');

  await phone.tap('Turn on location');

  await waitFor(() => expect(phone.device.followers.size).toBe(1));
});

test('a report leaves no draft once it is emptied or filed', async () => {
  const drafts = () => Object.values(phone.runtime.store.getState().drafts).filter(Boolean);
  await phone.enterField((await server.ask('activeJob')).primary);
  await phone.tap('Incident reports');
  await phone.tap('Write a report');
  const text = await screen.findByLabelText('What happened');

  fireEvent.changeText(text, 'Gate');
  await waitFor(() => expect(drafts()).toHaveLength(1));
  fireEvent.changeText(text, '');
  await waitFor(() => expect(drafts()).toEqual([]));

  fireEvent.changeText(text, 'Gate 4 was unlocked');
  fireEvent.press(screen.getByRole('radio', { name: 'Other' }));
  await phone.tap('File the report');
  await waitFor(() => expect(screen.queryByText('File the report')).toBeNull());
  expect(drafts()).toEqual([]);
});
