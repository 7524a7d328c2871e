import { z } from 'zod';

const diskConfigSchema = z.object({
  MEDIA_STORAGE: z.literal('disk').optional(),
  MEDIA_DIRECTORY: z.string().min(1),
});

const s3ConfigSchema = z.object({
  MEDIA_STORAGE: z.literal('s3'),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string().min(1).default('us-east-1'),
  S3_BUCKET: z.string().min(1),
  S3_ACCESS_KEY_ID: z.string().min(1),
  S3_SECRET_ACCESS_KEY: z.string().min(1),
});

const portSchema = z.coerce.number().int().min(0).max(65_535);

const commonConfigSchema = z.object({
  DATABASE_URL: z.url(),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: portSchema.default(4000),
  METRICS_PORT: portSchema.optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  SIGNING_SECRET: z.string().min(32),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const environmentSchema = commonConfigSchema.and(
  z.discriminatedUnion('MEDIA_STORAGE', [diskConfigSchema, s3ConfigSchema]),
);

export type S3Config = z.infer<typeof s3ConfigSchema>;
export type Config = z.infer<typeof environmentSchema>;

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
