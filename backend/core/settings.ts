import { join, resolve } from 'node:path';
import * as z from 'zod';
import { OperatorError } from './errors.ts';

export const IN_MEMORY_DATABASE = 'memory:';

export const embeddedDatabaseFolder = (dataDir: string): string => join(dataDir, 'database');

const port = z
  .string()
  .refine((value) => /^\d+$/.test(value) && Number(value) <= 65_535, 'must be a number up to 65535')
  .transform(Number);
const onOrOff = z.stringbool({ error: 'must be on or off' });
const commaSeparated = z.string().transform((value) => value.split(',').map((item) => item.trim()));
const webUrl = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });
const origin = webUrl.pipe(
  z
    .string()
    .refine((value) => new URL(value).pathname === '/', 'must have no path')
    .transform((value) => new URL(value).origin),
);
const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must list IP addresses or CIDR ranges',
});

const environment = z.object({
  NODE_ENV: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  PUBLIC_URL: origin.optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .refine(
      (value) => value === IN_MEMORY_DATABASE || /^postgres(ql)?:\/\//.test(value),
      'must start with postgres://',
    )
    .optional(),
  DATABASE_POOL_SIZE: z.coerce.number('must be a number').int().min(2).max(200).default(10),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: z.string().includes('@', { error: 'must hold an e-mail address' }).optional(),
  S3_URL: webUrl.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  CORS_ORIGINS: commaSeparated.pipe(z.array(origin)).default([]),
  TRUSTED_PROXIES: commaSeparated.pipe(z.array(addressOrRange)).default([]),
  READS_PER_MINUTE: z.coerce.number('must be a number').int().min(0).optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
  LOCAL_BILLING: onOrOff.optional(),
  NEWS_GATHERING: onOrOff.optional(),
  NEWS_SOURCES_FILE: z.string().optional(),
  CALENDAR_SOURCES_FILE: z.string().optional(),
  EXPO_PUBLIC_SENTRY_DSN: webUrl.optional(),
});

export interface BucketSettings {
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Settings {
  mode: 'local' | 'production';
  host: string;
  port: number;
  /** Unset in local mode, where links use the address that the request came to. */
  publicUrl?: string;
  dataDir: string;
  databaseUrl?: string;
  databasePoolSize: number;
  smtpUrl?: string;
  mailFrom: string;
  bucket?: BucketSettings;
  corsOrigins: string[];
  trustedProxies: string[];
  /** For each account. Zero means no limit. */
  readsPerMinute: number;
  metrics?: { host: string; port: number };
  logLevel: string;
  localBilling: boolean;
  newsGathering: boolean;
  newsSourcesFile?: string;
  calendarSourcesFile?: string;
  /** The one outside origin that the web app may contact. */
  sentryOrigin?: string;
}

function bucketSettings(env: z.output<typeof environment>): BucketSettings | undefined {
  const { S3_URL: url, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = env;
  if (!url) return undefined;
  if (!accessKeyId || !secretAccessKey) {
    throw new OperatorError('S3_URL needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
  }
  return { url: url.replace(/\/$/, ''), region: env.S3_REGION, accessKeyId, secretAccessKey };
}

export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  // Compose and systemd pass an unset variable as an empty one.
  const given = Object.entries(variables).filter(([, value]) => value !== '');
  const parsed = environment.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const problems = parsed.error.issues.map(
      ({ path, message }) => `${String(path[0])}: ${message}`,
    );
    throw new OperatorError(`Bad setting. ${problems.join('; ')}.`);
  }
  const env = parsed.data;
  const isLocal = env.NODE_ENV !== 'production';
  const mailDomain = env.PUBLIC_URL ? new URL(env.PUBLIC_URL).hostname : 'buurtbaken.localhost';
  return {
    mode: isLocal ? 'local' : 'production',
    host: env.HOST,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `Buurtbaken <no-reply@${mailDomain}>`,
    bucket: bucketSettings(env),
    corsOrigins: env.CORS_ORIGINS,
    trustedProxies: env.TRUSTED_PROXIES,
    readsPerMinute: env.READS_PER_MINUTE ?? (isLocal ? 0 : 1200),
    metrics:
      env.METRICS_PORT === undefined
        ? undefined
        : { host: env.METRICS_HOST, port: env.METRICS_PORT },
    logLevel: env.LOG_LEVEL ?? (isLocal ? 'warn' : 'info'),
    localBilling: env.LOCAL_BILLING ?? isLocal,
    newsGathering: env.NEWS_GATHERING ?? !isLocal,
    newsSourcesFile: env.NEWS_SOURCES_FILE,
    calendarSourcesFile: env.CALENDAR_SOURCES_FILE,
    sentryOrigin: env.EXPO_PUBLIC_SENTRY_DSN && new URL(env.EXPO_PUBLIC_SENTRY_DSN).origin,
  };
}
