import { z } from 'zod';

export interface S3Config {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface AiConfig {
  baseUrl: string;
  apiKey: string | null;
  fastModel: string;
  qualityModel: string;
}

export interface MailConfig {
  smtpUrl: string;
  from: string;
}

/** What iOS and Android verify before they let the app open invite links directly. */
export interface AppLinkConfig {
  appleTeamId: string | null;
  androidCertificateFingerprints: string[];
}

export type PhotoStorageConfig = { type: 'disk'; directory: string } | ({ type: 's3' } & S3Config);

export interface Config {
  databaseUrl: string;
  host: string;
  port: number;
  publicUrl: string;
  logLevel: string;
  rateLimitPerMinute: number;
  /** Addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  photoStorage: PhotoStorageConfig;
  ai: AiConfig | null;
  searchBaseUrl: string | null;
  pushGatewayUrl: string | null;
  appLinks: AppLinkConfig;
}

type Environment = Record<string, string | undefined>;

class ConfigError extends Error {
  override readonly name = 'ConfigError';
}

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));
const portSchema = z.coerce.number().int().min(0).max(65_535);
const logLevelSchema = z.enum(['silent', 'error', 'warn', 'info', 'debug']);
const commaSeparatedSchema = z.string().transform((list) => list.split(',').map((entry) => entry.trim()));
const addressListSchema = commaSeparatedSchema.pipe(
  z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected IP addresses or CIDR ranges')),
);

/** Parses one variable; an empty one counts as unset. The error omits the value, which may be a secret. */
function readSetting<Value>(env: Environment, name: string, schema: z.ZodType<Value>): Value {
  const value = env[name] || undefined;
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new ConfigError(
      value ? `${name} is invalid: ${result.error.issues[0]?.message}` : `${name} is required`,
    );
  }
  return result.data;
}

function loadPhotoStorageConfig(env: Environment): PhotoStorageConfig {
  if (!env.S3_ENDPOINT) {
    return { type: 'disk', directory: readSetting(env, 'PHOTO_DIRECTORY', z.string()) };
  }
  return {
    type: 's3',
    endpoint: readSetting(env, 'S3_ENDPOINT', httpUrlSchema),
    region: readSetting(env, 'S3_REGION', z.string().default('us-east-1')),
    bucket: readSetting(env, 'S3_BUCKET', z.string()),
    accessKeyId: readSetting(env, 'S3_ACCESS_KEY_ID', z.string()),
    secretAccessKey: readSetting(env, 'S3_SECRET_ACCESS_KEY', z.string()),
  };
}

function loadAppLinkConfig(env: Environment): AppLinkConfig {
  const teamIdSchema = z.string().regex(/^[A-Z0-9]{10}$/);
  const fingerprintsSchema = commaSeparatedSchema.pipe(
    z.array(
      z
        .string()
        .toUpperCase()
        .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/),
    ),
  );
  return {
    appleTeamId: readSetting(env, 'APPLE_TEAM_ID', teamIdSchema.nullable().default(null)),
    androidCertificateFingerprints: readSetting(
      env,
      'ANDROID_CERTIFICATE_SHA256',
      fingerprintsSchema.default([]),
    ),
  };
}

export function loadAiConfig(env: Environment): AiConfig {
  return {
    baseUrl: readSetting(env, 'AI_BASE_URL', httpUrlSchema),
    apiKey: readSetting(env, 'AI_API_KEY', z.string().nullable().default(null)),
    fastModel: readSetting(env, 'AI_FAST_MODEL', z.string()),
    qualityModel: readSetting(env, 'AI_QUALITY_MODEL', z.string()),
  };
}

export function loadSearchBaseUrl(env: Environment): string | null {
  return readSetting(env, 'SEARCH_BASE_URL', httpUrlSchema.nullable().default(null));
}

export function loadDatabaseUrl(env: Environment): string {
  return readSetting(env, 'DATABASE_URL', z.url({ protocol: /^postgres(ql)?$/ }));
}

/** STARTTLS is optional by default, so a password would be sent unencrypted to a server that omits it. */
function requireTlsForPassword(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (url.password && !LOOPBACK_HOSTNAMES.includes(url.hostname) && !url.searchParams.has('requireTLS')) {
    url.searchParams.set('requireTLS', 'true');
  }
  return url.href;
}

export function loadMailConfig(env: Environment): MailConfig {
  return {
    smtpUrl: readSetting(
      env,
      'SMTP_URL',
      z.url({ protocol: /^smtps?$/, hostname: /./ }).transform(requireTlsForPassword),
    ),
    from: readSetting(env, 'MAIL_FROM', z.string().includes('@')),
  };
}

/** Throws a ConfigError that names the first missing or invalid variable. */
export function loadConfig(env: Environment): Config {
  return {
    databaseUrl: loadDatabaseUrl(env),
    host: readSetting(env, 'HOST', z.string().default('127.0.0.1')),
    port: readSetting(env, 'PORT', portSchema.default(3000)),
    publicUrl: readSetting(env, 'PUBLIC_URL', httpUrlSchema),
    logLevel: readSetting(env, 'LOG_LEVEL', logLevelSchema.default('info')),
    rateLimitPerMinute: readSetting(
      env,
      'RATE_LIMIT_PER_MINUTE',
      z.coerce.number().int().min(1).default(1200),
    ),
    trustedProxies: readSetting(env, 'TRUST_PROXY', addressListSchema.default([])),
    photoStorage: loadPhotoStorageConfig(env),
    ai: env.AI_BASE_URL ? loadAiConfig(env) : null,
    searchBaseUrl: loadSearchBaseUrl(env),
    appLinks: loadAppLinkConfig(env),
    pushGatewayUrl: readSetting(env, 'PUSH_GATEWAY_URL', httpUrlSchema.nullable().default(null)),
  };
}
