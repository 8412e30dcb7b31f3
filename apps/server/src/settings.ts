import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import envPaths from 'env-paths';
import * as z from 'zod';
import { messageOf, OperatorError } from './errors';

function wholeNumber(min: number, max: number) {
  const problem = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(problem).int(problem).min(min, problem).max(max, problem);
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

const settingsSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: wholeNumber(0, 65535).default(8080),
    DATABASE_URL: z
      .string()
      .refine((path) => !/^([a-z]{2,}:|:memory:)/i.test(path), 'must be the path of a SQLite file')
      .default(join(envPaths('flight-price-tracker', { suffix: '' }).data, 'fares.db')),
    FARE_PROVIDER_URL: webAddress.optional(),
    FARE_PROVIDER_TOKEN: bearerToken.optional(),
    FARE_PROVIDER_CONCURRENCY: wholeNumber(1, 1000).default(10),
    FARE_PROVIDER_TIMEOUT_MS: wholeNumber(1, 600_000).default(20_000),
    PUSH_WEBHOOK_URL: webAddress.optional(),
    PUSH_WEBHOOK_TOKEN: bearerToken.optional(),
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
      .enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug')
      .default('info'),
  })
  .readonly();

export type Settings = z.output<typeof settingsSchema>;
type Environment = Record<string, string | undefined>;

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

function readEnvFile(): Environment {
  if (!existsSync('.env')) return {};
  try {
    return parseEnv(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync('.env'))) as Environment;
  } catch (error) {
    throw new OperatorError(`Cannot read .env, which must be UTF-8 text: ${messageOf(error)}`);
  }
}

export const loadSettings = (): Settings => parseSettings({ ...readEnvFile(), ...process.env });
