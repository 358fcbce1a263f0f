const port = Number(process.env.PORT ?? 4000);

export const LOOPBACK = '127.0.0.1';
export const ports = { api: port, app: port + 2, panel: port + 1 };

export function addressOf(part: keyof typeof ports): string {
  return `http://${LOOPBACK}:${ports[part]}`;
}
