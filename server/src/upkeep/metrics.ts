import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';

import { once } from 'node:events';
import { createServer } from 'node:http';
import { collectDefaultMetrics, Histogram, Registry } from 'prom-client';

export interface Metrics {
  duressDelivery: Histogram;
  registry: Registry;
  requests: Histogram<'route' | 'status'>;
  sweepLateness: Histogram<'sweep'>;
}

/** On a port of its own, so that publishing the API never publishes these. */
export async function serveMetrics(
  { log, metrics: { registry } }: { log: Logger; metrics: Metrics },
  host: string,
  port: number,
): Promise<void> {
  collectDefaultMetrics({ register: registry });
  const server = createServer(async (_request, response) =>
    response.setHeader('content-type', registry.contentType).end(await registry.metrics()),
  );
  await once(server.listen(port, host), 'listening');
  log.info(`Metrics at http://${host}:${(server.address() as AddressInfo).port}/metrics`);
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  return {
    duressDelivery: new Histogram({
      buckets: [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.5, 1, 5],
      help: 'From an alert’s arrival until it is stored and on this server’s sockets',
      name: 'cordon_duress_delivery_seconds',
      registers,
    }),
    registry,
    requests: new Histogram({
      help: 'Time to answer a call',
      labelNames: ['route', 'status'],
      name: 'cordon_request_seconds',
      registers,
    }),
    sweepLateness: new Histogram({
      buckets: [0.01, 0.1, 0.5, 1, 2, 5, 15, 60, 300],
      help: 'How much longer than its interval a sweep took to finish another pass',
      labelNames: ['sweep'],
      name: 'cordon_sweep_lateness_seconds',
      registers,
    }),
  };
}
