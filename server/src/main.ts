import { toInstant } from '@cordon/contract/time';
import { z } from 'zod';

import { createLog } from './log';
import { smtpMailer } from './notifications/smtpMailer';
import { settingsSchema } from './settings';
import { assembleServer } from './start';
import { serveMetrics } from './upkeep/metrics';

const { data: settings, error } = settingsSchema.safeParse(process.env);
if (error) {
  process.stderr.write(`Cordon cannot start. See .env.example.\n${z.prettifyError(error)}\n`);
  process.exit(1);
}

const server = await assembleServer({
  clock: { now: () => toInstant(Date.now()) },
  databaseUrl: settings.DATABASE_URL,
  log: createLog(settings.LOG_LEVEL),
  mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  redisUrl: settings.REDIS_URL,
  trustedProxies: settings.TRUSTED_PROXIES,
});
await server.listen(settings.HOST, settings.PORT);

if (settings.METRICS_PORT) {
  serveMetrics(server.context.metrics, settings.METRICS_HOST, settings.METRICS_PORT);
}

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.stop());
}
