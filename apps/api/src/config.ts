import { z } from 'zod';

const MIN_AUTH_SECRET_LENGTH = 16;

export class ConfigError extends Error {}

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
  .transform((url) => url.replace(/\/+$/, ''));

function createIntegerSchema(minimum: number, maximum: number): z.ZodType<number> {
  return z
    .string()
    .refine((value) => /^\d+$/.test(value) && Number(value) >= minimum && Number(value) <= maximum, {
      error: (issue) => `must be an integer from ${minimum} to ${maximum}, received "${String(issue.input)}"`,
    })
    .transform(Number);
}

// Messages omit the values of URLs and secrets, which can hold passwords.
const environmentSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  PUBLIC_URL: httpUrlSchema.refine((url) => new URL(url).pathname === '/', 'must be an origin without a path'),
  AUTH_SECRET: z
    .string('is required')
    .min(MIN_AUTH_SECRET_LENGTH, `must have at least ${MIN_AUTH_SECRET_LENGTH} characters`),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('is required').includes('@', 'must be an e-mail address'),
  SUPPORT_EMAIL: z.string().includes('@', 'must be an e-mail address').optional(),
  PORT: createIntegerSchema(1, 65_535).default(3000),
  HOST: z.string().optional(),
  MEDIA_DIRECTORY: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: httpUrlSchema.optional(),
  AWS_REGION: z.string().optional(),
  PUSH_GATEWAY_URL: httpUrlSchema.optional(),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0, 10).default(0),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(600),
  IOS_STORE_URL: httpUrlSchema.optional(),
  ANDROID_STORE_URL: httpUrlSchema.optional(),
});

export type MediaStoreConfig = { kind: 'disk'; directory: string } | { kind: 's3'; bucket: string; endpoint: string };

export type Config = {
  databaseUrl: string;
  publicUrl: string;
  authSecret: string;
  smtpUrl: string;
  mailFrom: string;
  supportEmail: string;
  port: number;
  host?: string;
  mediaStore: MediaStoreConfig;
  pushGatewayUrl?: string;
  trustedProxyCount: number;
  rateLimitPerMinute: number;
  iosStoreUrl?: string;
  androidStoreUrl?: string;
};

function parseMediaStoreConfig(variables: z.infer<typeof environmentSchema>): MediaStoreConfig {
  const { MEDIA_DIRECTORY: directory, S3_BUCKET: bucket, S3_ENDPOINT: endpoint } = variables;
  if (directory && !bucket) return { kind: 'disk', directory };
  if (directory || !bucket) throw new ConfigError('Exactly one of MEDIA_DIRECTORY and S3_BUCKET is required');
  if (!endpoint) throw new ConfigError('S3_ENDPOINT is required with S3_BUCKET');
  if (!variables.AWS_REGION) throw new ConfigError('AWS_REGION is required with S3_BUCKET');
  return { kind: 's3', bucket, endpoint };
}

/** Throws a ConfigError that names each invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) {
    throw new ConfigError(result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('\n'));
  }

  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    publicUrl: variables.PUBLIC_URL,
    authSecret: variables.AUTH_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    supportEmail: variables.SUPPORT_EMAIL ?? variables.MAIL_FROM,
    port: variables.PORT,
    host: variables.HOST,
    mediaStore: parseMediaStoreConfig(variables),
    pushGatewayUrl: variables.PUSH_GATEWAY_URL,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    iosStoreUrl: variables.IOS_STORE_URL,
    androidStoreUrl: variables.ANDROID_STORE_URL,
  };
}
