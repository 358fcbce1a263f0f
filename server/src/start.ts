import type { FastifyInstance } from 'fastify';
import type { Context } from './context';
import type { Parts } from './parts';

import { runSweeps } from './background/runSweeps';
import { runTasks } from './background/runTasks';
import { connect } from './database/connect';
import { migrate } from './database/migrate';
import { features } from './features';
import { createHttp } from './http/createHttp';
import { admitSockets } from './live/admitSockets';
import { openLive } from './live/openLive';
import { createMetrics } from './upkeep/metrics';

const CONNECTIONS = 12;
const ALERT_CONNECTIONS = 3;

export interface Server {
  context: Context;
  http: FastifyInstance;
  /** Starts taking calls and acting on deadlines. Resolves to the server's address. */
  listen(host: string, port: number): Promise<string>;
  /** Finishes what has begun, then lets go of everything. */
  stop(): Promise<void>;
  /** Acts on all that is due, without waiting for the next second. */
  sweep(): Promise<void>;
}

export async function assembleServer(parts: Parts): Promise<Server> {
  await migrate(parts);
  const metrics = createMetrics();
  const http = await createHttp(parts, metrics);
  const context: Context = {
    ...parts,
    ...connect(parts, CONNECTIONS),
    alertLane: connect(parts, ALERT_CONNECTIONS),
    live: openLive(http.server, parts),
    metrics,
    uptime: { since: parts.clock.now() },
  };

  admitSockets(context);
  for (const { pages, routes = [] } of features) {
    for (const route of routes) {
      route.mount(http, context);
    }
    if (pages) {
      await http.register((scope) => pages(scope, context));
    }
  }
  const sweeps = runSweeps(
    context,
    features.flatMap((feature) => feature.sweeps ?? []),
  );
  const tasks = await runTasks(
    context,
    features.flatMap((feature) => feature.tasks ?? []),
  );

  return {
    context,
    http,
    async listen(host, port) {
      const address = await http.listen({ host, port });
      sweeps.start();
      return address;
    },
    async stop() {
      await Promise.all([http.close(), context.live.close(), sweeps.stop()]);
      await tasks.stop();
      await Promise.all([context.pool.end(), context.alertLane.pool.end()]);
    },
    sweep: sweeps.catchUp,
  };
}
