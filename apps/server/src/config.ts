import { existsSync } from 'node:fs';
import path from 'node:path';

import type { MapTiles } from '@engine-telemetry/core/api/pageData';
import { compile as compileProxyList } from '@fastify/proxy-addr';
import * as v from 'valibot';

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;

/** src/ and dist/ are at the same depth, so this holds for the source and for the build. */
const DEFAULT_WEB_DIRECTORY = path.join(__dirname, '../../web/dist');

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  /** The origin at which users reach the server. Share links and e-mails are built from it. */
  publicUrl: string;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string | null;
  logLevel: (typeof LOG_LEVELS)[number];
  webDirectory: string;
  mapTiles: MapTiles | null;
}

export interface SmtpConfig {
  smtpUrl: string;
  mailFrom: string;
}

type Environment = Record<string, string | undefined>;

export class ConfigError extends Error {
  override name = 'ConfigError';
}

function createUrlSchema(protocols: string[]): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(
      (input) => URL.canParse(input) && protocols.some((protocol) => input.startsWith(`${protocol}://`)),
      `must be a URL that starts with ${protocols.map((protocol) => `${protocol}://`).join(' or ')}`,
    ),
  );
}

function createIntegerSchema(min: number, max: number): v.GenericSchema<string, number> {
  const message = `must be an integer from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

/** Uses Fastify's own parser, whose error would not name the variable. */
function isProxyList(input: string): boolean {
  try {
    compileProxyList(input.split(/\s*,\s*/));
    return true;
  } catch {
    return false;
  }
}

const httpUrlSchema = createUrlSchema(['https', 'http']);

const serverEntries = {
  DATABASE_URL: createUrlSchema(['postgres', 'postgresql']),
  DATABASE_POOL_SIZE: v.optional(createIntegerSchema(1, 1_000), '10'),
  HOST: v.optional(v.string(), 'localhost'),
  PORT: v.optional(createIntegerSchema(0, 65_535), '3000'),
  PUBLIC_URL: v.pipe(
    httpUrlSchema,
    v.transform((input) => new URL(input)),
    v.check(
      (url) => url.href === `${url.origin}/`,
      'must be an origin without a path, such as https://example.com',
    ),
    v.transform((url) => url.origin),
  ),
  TRUSTED_PROXIES: v.optional(
    v.pipe(v.string(), v.check(isProxyList, 'must list IP addresses, CIDR ranges or "loopback"')),
  ),
  LOG_LEVEL: v.optional(v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`), 'info'),
  WEB_DIRECTORY: v.optional(v.string(), DEFAULT_WEB_DIRECTORY),
  MAP_TILE_URL: v.optional(
    v.pipe(
      httpUrlSchema,
      v.check(
        (input) => ['{z}', '{x}', '{y}'].every((placeholder) => input.includes(placeholder)),
        'must contain {z}, {x} and {y}',
      ),
    ),
  ),
  MAP_TILE_ATTRIBUTION: v.optional(v.string(), '© OpenStreetMap contributors'),
};

/** The dev server sends no mail, and starts while the web dashboard is still being built. */
const productionEntries = {
  ...serverEntries,
  WEB_DIRECTORY: v.pipe(
    serverEntries.WEB_DIRECTORY,
    v.check(
      (directory) => existsSync(path.join(directory, 'index.html')),
      'must contain the web dashboard that "npm run build" writes',
    ),
  ),
  SMTP_URL: v.pipe(
    createUrlSchema(['smtps', 'smtp']),
    v.check((input) => new URL(input).hostname !== '', 'must contain a host name'),
  ),
  MAIL_FROM: v.pipe(v.string(), v.regex(/\S@\S/, 'must contain an e-mail address')),
};

/** Throws one error that names every invalid variable. It quotes no value, because URLs hold passwords. */
function parseEnvironment<TEntries extends v.ObjectEntries>(
  entries: TEntries,
  environment: Environment,
): v.InferOutput<v.ObjectSchema<TEntries, string>> {
  const nonEmptyVariables = Object.entries(environment)
    .map(([name, value = '']) => [name, value.trim()] as const)
    .filter(([, value]) => value !== '');
  const result = v.safeParse(v.object(entries, 'is not set'), Object.fromEntries(nonEmptyVariables), {
    abortPipeEarly: true,
  });
  if (result.success) return result.output;
  const problems = result.issues.map((issue) => `  ${v.getDotPath(issue)} ${issue.message}`);
  throw new ConfigError(['Invalid configuration:', ...problems].join('\n'));
}

export function readConfig(environment: Environment): Config {
  const variables = parseEnvironment(serverEntries, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL,
    trustedProxies: variables.TRUSTED_PROXIES ?? null,
    logLevel: variables.LOG_LEVEL,
    webDirectory: path.resolve(variables.WEB_DIRECTORY),
    mapTiles:
      variables.MAP_TILE_URL === undefined
        ? null
        : { url: variables.MAP_TILE_URL, attribution: variables.MAP_TILE_ATTRIBUTION },
  };
}

export function readProductionConfig(environment: Environment): Config & SmtpConfig {
  const variables = parseEnvironment(productionEntries, environment);
  return { ...readConfig(environment), smtpUrl: variables.SMTP_URL, mailFrom: variables.MAIL_FROM };
}
