import { isIP } from 'node:net';

import { z } from 'zod';

import { isConnectionString } from './database/connection-config';
import type { OpenMeteoOptions } from './provider/open-meteo';
import { CUSTOMER_ORIGINS, FREE_ORIGINS } from './provider/open-meteo-endpoints';

/** Fastify's names for the ranges that cannot be reached from the internet. */
const PRIVATE_RANGES = ['loopback', 'linklocal', 'uniquelocal'];
const LOG_LEVELS = ['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'] as const;
const FREE_HOSTNAMES = Object.values(FREE_ORIGINS).map((origin) => new URL(origin).hostname);

/** One message for every failure of a schema. Zod's own can quote the value. */
function withMessage(message: string): { errorMap: z.ZodErrorMap } {
  return { errorMap: () => ({ message }) };
}

const portSchema = z.coerce.number(withMessage('must be a port number')).int().min(0).max(65_535);

const originSchema = z
  .string()
  .refine(
    (text) => /^https?:\/\//i.test(text) && URL.canParse(text),
    'must be an http or https origin',
  )
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`, 'must be an origin, with no path or query')
  .refine(
    (url) => !FREE_HOSTNAMES.includes(url.hostname),
    'is a free Open-Meteo host, which a paid app may not use',
  )
  .transform((url) => url.origin);

function isAddressOrRange(text: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const maxPrefixLength = isIP(address) === 4 ? 32 : 128;
  return isIP(address) !== 0 && Number(prefixLength) <= maxPrefixLength;
}

const proxySchema = z
  .string()
  .refine(
    (text) => PRIVATE_RANGES.includes(text) || isAddressOrRange(text),
    `must be "none" or a list of addresses, CIDR ranges, ${PRIVATE_RANGES.join(', ')}`,
  );

const environmentSchema = z.object({
  DATABASE_URL: z
    .string(
      withMessage('must be set to an address such as postgresql://user:password@host/database'),
    )
    .refine(isConnectionString, 'must be a valid postgresql:// URL, with its password URL-encoded'),
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(8787),
  METRICS_PORT: portSchema.optional(),
  OPEN_METEO_API_KEY: z
    .string()
    .regex(/^[!-~]+$/, 'must be ASCII, with no spaces')
    .optional(),
  OPEN_METEO_MARINE_URL: originSchema.optional(),
  OPEN_METEO_FORECAST_URL: originSchema.optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce
    .number(withMessage('must be a positive integer'))
    .int()
    .positive()
    .safe()
    .default(120),
  TRUSTED_PROXIES: z
    .string()
    .transform((text) => (text === 'none' ? [] : text.split(/\s*,\s*/)))
    .pipe(z.array(proxySchema))
    .default(PRIVATE_RANGES.join()),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, withMessage(`must be one of ${LOG_LEVELS.join(', ')}`))
    .default('info'),
});
type Environment = z.infer<typeof environmentSchema>;

export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  metricsPort: number | undefined;
  openMeteo: OpenMeteoOptions;
  rateLimitPerMinute: number;
  trustedProxies: string[];
  logLevel: string;
}

/** Names each invalid variable, but never its value, which may be a secret. */
export class SettingsError extends Error {}

export function parseSettings(variables: Record<string, string | undefined>): Settings {
  const environment = parseEnvironment(variables);
  if (environment.METRICS_PORT && environment.METRICS_PORT === environment.PORT) {
    throw new SettingsError('METRICS_PORT must differ from PORT');
  }
  return {
    databaseUrl: environment.DATABASE_URL,
    host: environment.HOST,
    port: environment.PORT,
    metricsPort: environment.METRICS_PORT,
    openMeteo: getOpenMeteoOptions(environment),
    rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
    trustedProxies: environment.TRUSTED_PROXIES,
    logLevel: environment.LOG_LEVEL,
  };
}

function parseEnvironment(variables: Record<string, string | undefined>): Environment {
  // Deployment templates pass an unset variable as "", and secret files end in a newline.
  const entries = Object.entries(variables).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const result = environmentSchema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new SettingsError([...new Set(problems)].join('\n'));
}

function getOpenMeteoOptions(environment: Environment): OpenMeteoOptions {
  const {
    OPEN_METEO_API_KEY: apiKey,
    OPEN_METEO_MARINE_URL: marine = CUSTOMER_ORIGINS.marine,
    OPEN_METEO_FORECAST_URL: atmosphere = CUSTOMER_ORIGINS.atmosphere,
  } = environment;
  if (
    !apiKey &&
    (marine === CUSTOMER_ORIGINS.marine || atmosphere === CUSTOMER_ORIGINS.atmosphere)
  ) {
    throw new SettingsError(
      'Set OPEN_METEO_API_KEY, or set OPEN_METEO_MARINE_URL and OPEN_METEO_FORECAST_URL to your ' +
        "own instance. Open-Meteo's free hosts are for non-commercial use only.",
    );
  }
  return { apiKey, origins: { marine, atmosphere } };
}
