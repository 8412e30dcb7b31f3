import { join } from 'node:path';
import envPaths from 'env-paths';
import * as z from 'zod';
import { readEnvText, settingsInEnvironment, settingsInFile, type Environment } from './envFile';
import { OperatorError } from './errors';

function wholeNumber(min: number, max: number) {
  const problem = `must be a whole number from ${min} to ${max}`;
  // Digits only, since "20.000" would otherwise be read as 20.
  return z
    .string()
    .regex(/^\d+$/, `${problem}, in digits only`)
    .transform(Number)
    .pipe(z.number().min(min, problem).max(max, problem));
}

const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address', abort: true })
  .refine((url) => !new URL(url).username && !new URL(url).password, 'must not hold a user name or password');

const bearerToken = z.string().regex(/^[\x21-\x7e]+$/, 'must be printable ASCII with no spaces');
const minutesProblem = 'must be a number of minutes above 0, at most 10080';

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')],
  'must list IP addresses, CIDR ranges or "loopback", with commas between',
);

// Apple's push service refuses a contact at localhost.
const contactAddress = z
  .string()
  .regex(
    /^(mailto:[^\s@]+@|https:\/\/)[^\s@/.]+\.\S+$/,
    'must be a mailto: or https:// address with a domain name',
  )
  .refine((address) => URL.canParse(address), 'must be a valid address');

const hostAndPort = z
  .string()
  .regex(/^([\w.-]+|\[[\da-f:]+\]):\d{1,5}$/, 'must list host:port, with commas between');

const settingsSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber(0, 65535).default(8080),
    DATABASE_URL: z
      .string()
      .refine((path) => !/^([a-z]{2,}:|:memory:)/i.test(path), 'must be the path of a SQLite file')
      .refine((path) => !/^[~$%]/.test(path), 'must be written out: ~ and variables are not expanded')
      .default(join(envPaths('flight-price-tracker', { suffix: '' }).data, 'fares.db')),
    FARE_PROVIDER_URL: webAddress.optional(),
    FARE_PROVIDER_TOKEN: bearerToken.optional(),
    FARE_PROVIDER_MAX_PAIRS: wholeNumber(1, 100).optional(),
    FARE_PROVIDER_MAX_DAYS: wholeNumber(1, 61).optional(),
    FARE_PROVIDER_CALLS_PER_DAY: wholeNumber(1, 1_000_000_000).optional(),
    FARE_PROVIDER_CONCURRENCY: wholeNumber(1, 1000).default(10),
    FARE_PROVIDER_TIMEOUT_MS: wholeNumber(1, 600_000).default(20_000),
    SAMPLE_FARE_DELAY_MS: wholeNumber(0, 600_000).default(0),
    PUSH_WEBHOOK_URL: webAddress.optional(),
    PUSH_WEBHOOK_TOKEN: bearerToken.optional(),
    WEB_PUSH_CONTACT: contactAddress.optional(),
    WEB_PUSH_TRUSTED_HOSTS: z
      .string()
      .transform((list) => list.toLowerCase().split(/\s*,\s*/))
      .pipe(z.array(hostAndPort))
      .default([]),
    CHECK_INTERVAL_MINUTES: z.coerce
      .number(minutesProblem)
      .positive(minutesProblem)
      .max(10_080, minutesProblem)
      .default(120),
    RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(300),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(/\s*,\s*/))
      .pipe(z.array(proxyAddress))
      .optional(),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(
        z.enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug'),
      )
      .default('info'),
  })
  .readonly();

export type Settings = z.output<typeof settingsSchema>;

export function parseSettings(environment: Environment): Settings {
  const given = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new OperatorError(
    result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join(' '),
  );
}

export const SETTING_NAMES: readonly string[] = Object.keys(settingsSchema.unwrap().shape);

/** The environment over the `.env` file. A line of the file that has no effect is pointed out. */
export function loadSettings(
  envText = readEnvText(),
  environment: Environment = process.env,
  warn: (line: string) => void = console.error,
): Settings {
  return parseSettings({
    ...settingsInFile(envText, SETTING_NAMES, warn),
    ...settingsInEnvironment(environment),
  });
}
