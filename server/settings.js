import { existsSync } from 'node:fs';
import { z } from 'zod';

export class SettingsError extends Error {}

const required = (example) => z.string({ error: `is missing. Example: ${example}` });
const wholeNumber = (least, most) => {
  const error = `must be a whole number from ${least} to ${most}.`;
  return z.coerce.number({ error }).int({ error }).min(least, { error }).max(most, { error });
};

const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

// Fastify takes no hop count, and would read "1" as the address 0.0.0.1.
const trustedProxies = z.union([
  z.stringbool({ truthy: ['true'], falsy: ['false'] }),
  z.string().refine((list) => list.split(',').every((one) => proxy.safeParse(one.trim()).success), {
    error:
      'must be true, false or the proxies’ addresses, not a hop count. Example: loopback,10.0.0.0/8',
  }),
]);

const databaseSettings = z.object({
  DATABASE_URL: required('postgres://transom:secret@localhost/transom'),
});

const serverSettings = databaseSettings.extend({
  SMTP_URL: required('smtps://user:secret@mail.example.org').regex(/^smtps?:\/\//, {
    error: 'must start with smtp:// or smtps://.',
  }),
  MAIL_FROM: required('Transom <transom@example.org>'),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(3000),
  PUSH_GATEWAY_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http(s) address.' })
    .optional(),
  PUSH_GATEWAY_TOKEN: z.string().optional(),
  APP_ID: z.string().default('org.transom.app'),
  TRUST_PROXY: trustedProxies.optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1e9).default(1200),
});

function read(schema, variables) {
  const given = Object.entries(variables).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new SettingsError(error.issues.map(({ path, message }) => `${path} ${message}`).join('\n'));
}

export const readDatabaseSettings = (variables) => read(databaseSettings, variables);
export const readServerSettings = (variables) => read(serverSettings, variables);

/** The process's variables, with those it lacks filled from a `.env` in the working folder. */
export function loadVariables() {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}
