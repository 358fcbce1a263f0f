import { EventEmitter, once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback TCP proxy to the address that `target` gives, which a test can cut. */
export async function startProxy(target) {
  const links = new Set();
  const traffic = new EventEmitter();
  let chunks = 0;
  let fault;

  function harm(link) {
    link.isDead = true;
    if (fault === 'reset') {
      link.near.resetAndDestroy();
      link.far?.destroy();
    }
  }

  function forward(link, from, to) {
    from.on('data', (chunk) => {
      if (!link.isDead) {
        if (to.writable && !to.write(chunk)) {
          from.pause();
          to.once('drain', () => from.resume());
        }
        traffic.emit(String((chunks += 1)));
      }
    });
    from.on('error', () => undefined).on('close', () => link.isDead || to.end().resume());
  }

  const server = createServer({ noDelay: true }, (near) => {
    const link = { far: fault ? undefined : connect({ ...target(), noDelay: true }), near };
    links.add(link);
    forward(link, near, link.far);
    if (fault) {
      harm(link);
    } else {
      forward(link, link.far, near);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    close() {
      links.forEach(({ far, near }) => [far, near].forEach((socket) => socket?.destroy()));
      server.close();
    },
    /** How many connections have been tried. */
    connections: () => links.size,
    /**
     * A `reset` closes every connection, and each new one. A `stall` swallows whatever is sent
     * and tells neither end, and a connection that it has touched never works again.
     */
    cut(how) {
      fault = how;
      [...links].filter(({ near }) => !near.destroyed).forEach(harm);
    },
    mend: () => void (fault = undefined),
    /** Resolves once this many more packets have passed, which is mid-conversation. */
    passing: (count) => once(traffic, String(chunks + count)),
    port: server.address().port,
    /** Resets new connections, and lets the open ones end by themselves. */
    refuse: () => void (fault = 'reset'),
  };
}
