import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** The air between a phone and the server: `clear`, `down`, `silent`, or `loses_answers`. */
export async function openRadio(serverUrl) {
  const links = new Set();
  let condition = 'clear';
  const relay = createServer((phone) => {
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    const cut = () => [phone, server].forEach((end) => end.destroy());
    links.add(cut);
    [phone, server].forEach((end) => end.on('error', cut).on('close', cut));
    phone.on('data', (bytes) =>
      condition === 'down' ? cut() : condition !== 'silent' && server.write(bytes),
    );
    server.on('data', (bytes) => (condition === 'clear' ? phone.write(bytes) : cut()));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function become(next) {
    condition = next;
    links.forEach((cut) => cut());
  }
  return {
    become,
    close() {
      become('down');
      relay.close();
    },
    url: `http://127.0.0.1:${relay.address().port}`,
  };
}
