import { z } from 'zod';

const port = z.coerce.number('Use a port number, up to 65535.').int().min(0).max(65_535);

export const settingsSchema = z.object({
  DATABASE_URL: z.string('Set it to PostgreSQL’s address.').regex(/^postgres(ql)?:\/\//, {
    error: 'Use an address such as postgres://user:password@host/cordon.',
  }),
  SMTP_URL: z.url({
    error: 'Use an address such as smtps://user:password@host:465.',
    protocol: /^smtps?$/,
  }),
  MAIL_FROM: z.string('Set it to the address that mail comes from.').includes('@'),
  REDIS_URL: z
    .url({ error: 'Use an address such as redis://host:6379.', protocol: /^rediss?$/ })
    .optional(),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: port.default(4000),
  METRICS_HOST: z.string().min(1).default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  TRUSTED_PROXIES: z.coerce
    .number('Use the number of proxies in front, such as 1.')
    .int()
    .min(0)
    .default(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'Use debug, info, warn, error or silent.')
    .default('info'),
});

export function readSettings(environment: NodeJS.ProcessEnv): z.output<typeof settingsSchema> {
  // A setting left blank is not set: `PORT=` must not read as port 0.
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(({ message, path }) => `  ${path.join('')}: ${message}`);
    throw new Error(['check these settings against .env.example.', ...faults].join('\n'));
  }
  return data;
}
