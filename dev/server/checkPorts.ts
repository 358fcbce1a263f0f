import { once } from 'node:events';
import { createServer } from 'node:net';

import { apiHost, LOOPBACK, ports } from '../addresses';

/** Resolves to why the API, the panel or the app could not listen, with its cure. */
export async function checkPorts(): Promise<string | undefined> {
  for (const port of Object.values(ports)) {
    const host = port === ports.api ? apiHost : LOOPBACK;
    try {
      const probe = createServer((socket) => socket.destroy()).listen(port, host);
      await once(probe, 'listening');
      await once(probe.close(), 'close');
    } catch (error) {
      const { code } = error as NodeJS.ErrnoException;
      return code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop what uses it, or set PORT to the first of three free ports.`
        : `Nothing can listen on ${host}:${port} (${code}): set HOST to an address of this machine, and PORT to a free port.`;
    }
  }
}
