import type { FastifyInstance } from 'fastify';
import type { Context } from './context';
import type { Parts } from './parts';

import { SECOND } from '@cordon/contract/time';

import { runSweeps } from './background/runSweeps';
import { runTasks } from './background/runTasks';
import { migrate } from './database/migrate';
import { features } from './features';
import { createHttp } from './http/createHttp';
import { admitSockets } from './live/admitSockets';
import { openLive } from './live/openLive';
import { connectWithDeadlines } from './upkeep/connectWithDeadlines';
import { createMetrics } from './upkeep/metrics';
import { outliveOutages } from './upkeep/outliveOutages';
import { watchUptime } from './upkeep/watchUptime';

const CONNECTIONS = 12;
const ALERT_CONNECTIONS = 3;
const LAST_CALLS_WITHIN = 20 * SECOND;
// When every phone returns at once, the usual 511 overflow, and one dropped may be an alert.
const WAITING_CONNECTIONS = 4096;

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
  const stopOutliving = outliveOutages(parts.log);
  const alertLane = connectWithDeadlines(parts, ALERT_CONNECTIONS);
  const context: Context = {
    ...parts,
    ...connectWithDeadlines(parts, CONNECTIONS),
    alertLane,
    live: openLive(http.server, parts),
    metrics,
    uptime: watchUptime(alertLane.pool, parts),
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
      const address = await http.listen({ backlog: WAITING_CONNECTIONS, host, port });
      sweeps.start();
      return address;
    },
    async stop() {
      await Promise.all([finishCalls(http), context.live.io.close(), sweeps.stop(), tasks.stop()]);
      context.uptime.stop();
      context.live.leaveRelay();
      await Promise.all([context.pool.end(), alertLane.pool.end()]);
      stopOutliving();
    },
    sweep: sweeps.catchUp,
  };
}

async function finishCalls(http: FastifyInstance): Promise<void> {
  // Node closes only the connections that are idle now, and would keep the rest alive once answered.
  const closeAnswered = setInterval(() => http.server.closeIdleConnections(), SECOND / 10);
  const giveUp = setTimeout(() => http.server.closeAllConnections(), LAST_CALLS_WITHIN);
  await http.close();
  clearInterval(closeAnswered);
  clearTimeout(giveUp);
}
