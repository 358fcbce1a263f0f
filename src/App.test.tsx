import { SECOND } from '@cordon/contract/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { handset } from '../test/app/handset';

const { phone, server } = handset();

async function signedIn() {
  const team = await server.ask('staffedJob');
  await phone.signIn(team.primary);
  await waitFor(() => expect(phone.device.disk.get('persist:app')).toContain(team.primary.id));
  return team;
}

test('a keychain read that fails once at launch signs nobody out', async () => {
  await signedIn();
  phone.kill();
  phone.device.disk.delete('cache');
  phone.device.keychain.read.mockRejectedValueOnce(new Error('The keystore is locked'));

  await phone.launch();

  expect(await screen.findByText('Gala arrival detail')).toBeOnTheScreen();
  await waitFor(() => expect(phone.runtime.socket.connected).toBe(true));
});

test('a token left from an earlier install is dropped, and none is ever in plain storage', async () => {
  await signedIn();
  expect([...phone.device.disk.values()].join()).not.toContain(await phone.device.keychain.read());
  phone.kill();
  phone.device.disk.clear();

  await phone.launch();

  expect(await screen.findByText('Send code')).toBeOnTheScreen();
  expect(await phone.device.keychain.read()).toBeNull();
});

test('a slow call shows that it is loading, stops at 15 seconds and offers a retry', async () => {
  await signedIn();
  phone.radio.become('silent');
  await server.ask('now');

  fireEvent.press(screen.getByRole('tab', { name: 'Jobs' }));
  await screen.findByLabelText('Loading');
  await phone.advance(15 * SECOND);

  await screen.findByText('Cordon took too long to answer. Try again.');
  phone.radio.become('clear');
  await server.ask('now');
  await phone.tap('Try again');
  expect(await screen.findByText('No hot jobs right now')).toBeOnTheScreen();
});

test('a tapped push opens its subject', async () => {
  const { job } = await signedIn();

  phone.device.push.emitOffer(job.id);

  expect(await screen.findByText('No offers yet')).toBeOnTheScreen();
});

test('a disk read that fails once at launch erases nothing', async () => {
  await signedIn();
  phone.kill();
  const { getItem } = phone.device.storage;
  const failing = new Set(phone.device.disk.keys());
  phone.device.storage.getItem = (key) =>
    failing.delete(key) ? Promise.reject(new Error('The database is locked')) : getItem(key);

  await phone.launch();

  expect(await screen.findByText('Gala arrival detail')).toBeOnTheScreen();
});

test('signing out does not wait for a server that is silent', async () => {
  await signedIn();
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  await phone.tap('Sign out');
  phone.runtime.http.call = () => new Promise(() => undefined);

  await phone.tap('Yes, sign out');

  expect(await screen.findByText('Send code')).toBeOnTheScreen();
});
