import { elapsed, MINUTE, SECOND } from '@cordon/contract/time';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { handset } from '../../../test/app/handset';

const { phone, server } = handset();

async function onPost(command = 'activeJob', terms = {}) {
  const team = await server.ask(command, terms);
  const alerts = async () => (await server.as(team.owner).get(`/jobs/${team.job.id}/live`)).alerts;
  await phone.enterField(team.primary);
  return { ...team, alerts };
}

const queued = () => phone.runtime.store.getState().outbox.items;

test('a hold let go at 1.9 s, or interrupted by a call, sends nothing', async () => {
  const { alerts } = await onPost();

  await phone.hold(1900);
  jest.advanceTimersByTime(3 * SECOND);
  fireEvent(screen.getByRole('button', { name: /^Duress/ }), 'pressIn');
  jest.advanceTimersByTime(SECOND);
  act(() => AppState.addEventListener.mock.lastCall[1]('inactive'));
  jest.advanceTimersByTime(3 * SECOND);

  expect(queued()).toEqual([]);
  expect(await alerts()).toEqual([]);
});

test('the alert goes at once when location never answers, and gains a fix that comes later', async () => {
  const answers = [];
  phone.device.location.follow.mockImplementation(() => () => undefined);
  phone.device.location.read.mockImplementation(
    () => new Promise((resolve) => answers.push(resolve)),
  );
  const { alerts } = await onPost();

  await phone.hold();
  expect(queued()).toMatchObject([{ kind: 'alert' }]);
  await screen.findByText('Alert delivered');
  expect(await alerts()).toMatchObject([{ lat: null }]);

  answers.forEach((answer) =>
    answer({ accuracyM: 5, lat: 34.1, lng: -118.2, takenAt: Date.now() }),
  );
  await waitFor(async () => expect(await alerts()).toMatchObject([{ lat: 34.1 }]));
});

test('raised offline, it outlives the app and arrives once, with the time it was raised', async () => {
  const { alerts } = await onPost();
  phone.radio.become('down');
  await phone.hold();
  const [{ at }] = queued();
  phone.kill();

  await phone.advance(10 * MINUTE);
  await phone.launch();
  await screen.findByText('Alert not sent yet');
  phone.radio.become('clear');
  await phone.advance(10 * SECOND);

  await screen.findByText('Alert delivered');
  const [alert, ...others] = await alerts();
  expect([alert.at, others]).toEqual([at, []]);
  expect(elapsed(at, alert.receivedAt)).toBeGreaterThan(9 * MINUTE);
});

test('the alert goes although the network flag says offline', async () => {
  const { alerts } = await onPost();
  phone.device.reportNetwork(false);

  await phone.hold();

  await screen.findByText('Alert delivered');
  expect(await alerts()).toHaveLength(1);
});

test('an earlier item refused for good shows as failed, and the alert still goes', async () => {
  const { alerts, primary } = await onPost('staffedJob', { startAt: await server.ask('now') });
  phone.radio.become('down');
  await phone.tap('Check in');
  await screen.findByText(/^Check-in saved on this phone/);
  await phone.hold();

  await server.as(primary).patch(`/assignments/${primary.place.id}`, { action: 'withdraw' });
  phone.radio.become('clear');
  await phone.advance(10 * SECOND);

  await screen.findByText('Check-in failed');
  await screen.findByText('Alert delivered');
  expect(await alerts()).toHaveLength(1);
});

test('after a 401 the alert is kept, never sent as the next person, and goes when its author returns', async () => {
  const { alerts, backup, primary } = await onPost();
  phone.radio.become('down');
  await phone.hold();
  await server.as({ token: await phone.device.keychain.read() }).post('/auth/sign-out');
  phone.radio.become('clear');
  await phone.advance(10 * SECOND);

  await phone.signIn(backup);
  await phone.advance(10 * SECOND);
  expect(screen.queryByText(/^Alert/)).toBeNull();
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  await phone.runtime.session.end();
  expect(await alerts()).toEqual([]);

  await phone.signIn(primary);
  await screen.findByText('Alert delivered');
  expect(await alerts()).toMatchObject([{ memberId: primary.id }]);
});

test('sent again after a lost answer, there is one alert, one message and one audit event', async () => {
  const { alerts, job, owner } = await onPost();
  const messages = async () => (await server.as(owner).get(`/chats/${job.id}/messages`)).items;
  await phone.tap(/^Team chat/);
  fireEvent.changeText(await screen.findByLabelText('Message'), 'North door, now');
  phone.radio.become('loses_answers');

  await phone.tap('Send');
  await phone.hold();
  await waitFor(async () => {
    phone.runtime.outbox.flush();
    expect([...(await alerts()), ...(await messages())]).toHaveLength(2);
  });
  expect(queued()).toHaveLength(2);
  phone.radio.become('clear');
  await phone.advance(10 * SECOND);

  await waitFor(() => expect(queued()).toEqual([]));
  const { items: trail } = await server.as(owner).get(`/audit/${job.id}`);
  expect(trail.filter(({ type }) => type.startsWith('alert.'))).toHaveLength(1);
  expect([...(await alerts()), ...(await messages())]).toHaveLength(2);
});

test('when the dialer cannot be opened, the number shows as text', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  await onPost();

  await phone.tap('Call 911');

  expect(await screen.findByText('The dialer did not open. Dial 911.')).toBeOnTheScreen();
});

test('a screen reader’s double tap raises the alert', async () => {
  const { alerts } = await onPost();

  fireEvent(screen.getByRole('button', { name: /^Duress/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });

  await screen.findByText('Alert delivered');
  expect(await alerts()).toHaveLength(1);
});

test('a screen that crashes is reported, and leaves the duress button working', async () => {
  const { job, owner, primary } = await server.ask('activeJob');
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  phone.device.maps.MapView.mockImplementation(() => {
    throw new Error('No map');
  });
  await phone.signIn(primary);
  await phone.tap('Open field mode');
  await screen.findByText('Something went wrong');

  await phone.hold();

  await screen.findByText('Alert delivered');
  expect((await server.as(owner).get(`/jobs/${job.id}/live`)).alerts).toHaveLength(1);
  expect(phone.device.crashes.report).toHaveBeenCalled();
  logged.mockRestore();
});

test('an open sheet carries the duress button', async () => {
  const { alerts } = await onPost();
  await phone.tap('Check out');
  const sheet = within(await screen.findByLabelText('Leave early?'));

  fireEvent(sheet.getByRole('button', { name: /^Duress/ }), 'accessibilityAction');

  await waitFor(async () => expect(await alerts()).toHaveLength(1));
});

test('a new alert is not shown as acknowledged because an earlier one was', async () => {
  const { alerts, owner } = await onPost();
  await phone.hold();
  await screen.findByText('Alert delivered');
  await server.as(owner).patch(`/duress/${(await alerts())[0].id}`, { action: 'acknowledge' });
  await screen.findByText(/^Acknowledged by/);

  await phone.advance(MINUTE);
  await phone.hold();

  expect(await screen.findByText('Alert delivered')).toBeOnTheScreen();
});
