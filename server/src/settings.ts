import { resolve } from 'node:path';
import * as z from 'zod/mini';

export type Environment = Record<string, string | undefined>;

/** Something that whoever runs the server must mend. It is shown without a stack trace. */
export class SetupError extends Error {
  override name = 'SetupError';
}

/** Validates a part of the set-up, naming everything that is wrong with it at once. */
export function checkSetup<T>(subject: string, schema: z.ZodMiniType<T>, value: unknown): T {
  const result = schema.safeParse(value, { reportInput: true, error: z.locales.en().localeError });
  if (result.success) return result.data;
  const faults = result.error.issues.map(
    ({ path, input, message, code }) =>
      `  ${path.join('.')}: ${input === undefined && code !== 'custom' ? 'is not set' : message}`,
  );
  throw new SetupError([`Mend ${subject}:`, ...faults].join('\n'));
}

/** Reads settings from the environment, where an empty value is the same as none. */
export function readEnvironment<T>(schema: z.ZodMiniType<T>, environment: Environment): T {
  return checkSetup(
    'these settings',
    schema,
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
}

const isLoopback = (url: URL): boolean => ['localhost', '127.0.0.1', '[::1]'].includes(url.hostname);

/** An address that secrets may travel to. */
export const secureUrl = z
  .url({ protocol: /^https?$/, abort: true, error: 'must be an address such as https://app.example.edu' })
  .check(
    z.refine(
      (value) => new URL(value).protocol === 'https:' || isLoopback(new URL(value)),
      'must use https:// anywhere but on localhost',
    ),
  );

const portNumber = z.pipe(z.coerce.number('must be a port number'), z.int().check(z.gte(0), z.lte(65_535)));

/** A comma-separated setting. */
export function createListSetting(defaultValue: string): z.ZodMiniType<string[]> {
  return z.pipe(
    z._default(z.string(), defaultValue),
    z.transform((list) =>
      list
        .split(',')
        .map((item) => item.trim())
        .filter(Boolean),
    ),
  );
}

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal(['loopback', 'uniquelocal'])],
  'must list addresses or ranges, such as 10.0.0.0/8',
);

/** What the commands need as well as the server. */
export const storageSettings = z.object({
  DATABASE_URL: z
    .string()
    .check(z.regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user@host/campus')),
  CAMPUS_DIR: z.string().check(z.overwrite((path) => resolve(path))),
});

export const serverSettings = z.extend(storageSettings, {
  PUBLIC_URL: z.pipe(
    secureUrl.check(z.refine((value) => new URL(value).pathname === '/', 'must have no path after the host')),
    z.transform((value) => new URL(value).origin),
  ),
  SECRET_KEY: z
    .string()
    .check(
      z.refine(
        (key) => key.length >= 32 && new Set(key).size >= 10,
        'is too weak. Make one with: openssl rand -base64 32',
      ),
    ),
  PORT: z._default(portNumber, 3000),
  HOST: z._default(z.string(), '0.0.0.0'),
  /** The proxies whose X-Forwarded-For header is trusted. */
  TRUST_PROXY: z.pipe(createListSetting('loopback'), z.array(proxyAddress)),
  METRICS_PORT: z.optional(portNumber),
  METRICS_HOST: z._default(z.string(), '127.0.0.1'),
  /** Private-network hosts that feeds may be fetched from. */
  FEED_ALLOWED_HOSTS: createListSetting(''),
  LOG_LEVEL: z._default(z.enum(['debug', 'info', 'warn', 'error', 'silent']), 'info'),
});
export type Settings = z.infer<typeof serverSettings>;
