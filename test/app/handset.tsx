import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { startRuntime } from '@/runtime';

import { forkServer } from './forkServer';
import { openRadio } from './radio';
import { testDevice } from './testDevice';

/** The whole app on a stand-in phone, against a real server. Each test gets a new phone. */
export function handset() {
  const server = forkServer();
  const phone = {
    /** Moves the phone's timers and the server's clock together. */
    async advance(milliseconds) {
      await server.ask('advance', milliseconds);
      jest.advanceTimersByTime(milliseconds);
    },
    device: undefined,
    async enterField(person) {
      await phone.signIn(person);
      await phone.tap('Open field mode');
      await screen.findByText('Leave field mode');
    },
    async hold(milliseconds = 2000) {
      const button = await screen.findByRole('button', { name: /^Duress\. Hold/ });
      fireEvent(button, 'pressIn');
      jest.advanceTimersByTime(milliseconds);
      fireEvent(button, 'pressOut');
    },
    /** As the system does: nothing runs on, and only what was saved remains. */
    kill() {
      cleanup();
      phone.runtime.stop();
      phone.runtime.queries.clear();
    },
    async launch() {
      phone.runtime = await startRuntime(phone.device);
      render(<App runtime={phone.runtime} />);
    },
    radio: undefined,
    runtime: undefined,
    async signIn({ email }) {
      const code = server.ask('nextCode', email);
      await server.ask('url');
      fireEvent.changeText(await screen.findByLabelText('Email'), email);
      await phone.tap('Send code');
      fireEvent.changeText(await screen.findByLabelText('Sign-in code'), await code);
      await screen.findByRole('tab', { name: 'Profile' });
    },
    tap: async (name) => fireEvent.press(await screen.findByRole('button', { name })),
  };

  beforeEach(async () => {
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
    phone.radio = await openRadio(server.url);
    phone.device = testDevice(phone.radio.url);
    await phone.launch();
  });
  afterEach(() => {
    phone.kill();
    phone.radio.close();
    jest.clearAllTimers();
    jest.useRealTimers();
  });
  return { phone, server };
}
