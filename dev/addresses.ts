import { isIPv6 } from 'node:net';

const port = Number(process.env.PORT || 4000);

export const LOOPBACK = '127.0.0.1';
export const apiHost = process.env.HOST || LOOPBACK;
export const ports = { api: port, app: port + 2, panel: port + 1 };

export function addressOf(part: keyof typeof ports): string {
  // An API that is bound to one address does not answer on loopback.
  const host = part === 'api' && !['0.0.0.0', '::'].includes(apiHost) ? apiHost : LOOPBACK;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${ports[part]}`;
}
