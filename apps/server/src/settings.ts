import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { InputError } from './cli/input-error';
import { SERVER_DIRECTORY } from './paths';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 10;

const SECRET_MESSAGE = `expected ${MIN_SECRET_LENGTH} or more random characters: openssl rand -hex 32`;
const secret = z
  .string(SECRET_MESSAGE)
  .refine(
    (text) =>
      text.length >= MIN_SECRET_LENGTH && new Set(text).size >= MIN_DISTINCT_SECRET_CHARACTERS,
    SECRET_MESSAGE,
  );

function createListSchema(item: z.ZodType<string, string>) {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));
}

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

function hasValidEscapes(url: string): boolean {
  try {
    return Boolean(decodeURIComponent(url));
  } catch {
    return false;
  }
}

const ipRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function isProxyRange(text: string): boolean {
  return ipRange.safeParse(text).success && !text.endsWith('/0');
}

export function hasWebBuild(directory: string): boolean {
  return existsSync(path.join(directory, 'index.html'));
}

const TIME_ZONE_MESSAGE = 'expected an IANA time zone such as America/Sao_Paulo';
const CURRENCY_MESSAGE = 'expected an ISO 4217 code such as BRL';
const httpUrl = z.url({ protocol: /^https?$/, error: 'expected an http or https URL' });
const httpOrigin = httpUrl.transform((url) => new URL(url).origin);

const serverSettings = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'expected postgres://user:password@host:5432/database',
  }),
  SESSION_SECRET: secret,
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: 'expected smtp://user:password@host:587' })
    .refine(hasValidEscapes, 'expected a percent-encoded user and password; write % as %25'),
  MAIL_FROM: z.string('expected the sender address').includes('@', 'expected an email address'),
  PAYMENT_PROVIDER_MODULE: z.string('expected the path of a module; see docs/payments.md'),
  TIME_ZONE: z.string(TIME_ZONE_MESSAGE).refine(isTimeZone, TIME_ZONE_MESSAGE),
  CURRENCY: z
    .string(CURRENCY_MESSAGE)
    .toUpperCase()
    .refine((code) => Intl.supportedValuesOf('currency').includes(code), CURRENCY_MESSAGE),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: createListSchema(
    z
      .string()
      .refine(isProxyRange, 'expected IP addresses or CIDR ranges, and not the whole internet'),
  ).default(['127.0.0.1', '::1']),
  MAP_STYLE_URL: httpUrl.default('https://tiles.openfreemap.org/styles/liberty'),
  WEB_DIRECTORY: z
    .string()
    .refine(hasWebBuild, 'expected a web build with an index.html; run npm run build')
    .default(path.join(SERVER_DIRECTORY, '../mobile/dist/web')),
  WEB_SCRIPT_ORIGINS: createListSchema(httpOrigin).default([]),
  CORS_ORIGINS: createListSchema(httpOrigin).default([]),
  METRICS_TOKEN: secret.optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(200).default(10),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type Settings = z.infer<typeof serverSettings>;

// Whoever holds SESSION_SECRET can sign tokens, so the monitoring system must not.
const safeServerSettings = serverSettings.refine(
  (settings) => settings.METRICS_TOKEN !== settings.SESSION_SECRET,
  { path: ['METRICS_TOKEN'], error: 'expected a value other than SESSION_SECRET' },
);

const databaseSettings = serverSettings
  .pick({ DATABASE_URL: true, TIME_ZONE: true, CURRENCY: true })
  .partial({ TIME_ZONE: true, CURRENCY: true });

type Environment = Record<string, string | undefined>;

/** Throws an InputError that names every missing or invalid variable, and no value. */
function parseEnvironment<Parsed>(schema: z.ZodType<Parsed>, environment: Environment): Parsed {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path: [key], message }) => {
    const name = String(key);
    return `${name} is ${values[name] === undefined ? 'missing' : 'invalid'}: ${message}`;
  });
  throw new InputError([...new Set(problems)].join('\n'));
}

export function readSettings(environment: Environment): Settings {
  return parseEnvironment(safeServerSettings, environment);
}

export function readDatabaseSettings(environment: Environment) {
  return parseEnvironment(databaseSettings, environment);
}
