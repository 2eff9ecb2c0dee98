import { createSecretKey } from 'node:crypto';
import { z } from 'zod';

const DATA_KEY_BYTES = 32;

/** An optional setting that holds several values, between commas. */
function listOf(item: z.ZodType<string, string>) {
  return z
    .string()
    .transform(list => list.split(',').map(value => value.trim()))
    .pipe(z.array(item))
    .default([]);
}

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  PORT: z
    .string()
    .regex(/^\d{1,5}$/, 'must be a port number')
    .transform(Number),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an https:// address' })
    .transform(url => url.replace(/\/$/, '')),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an smtp:// address',
  }),
  MAIL_FROM: z.string(),
  // jsonwebtoken is some thirty times quicker with a key than with a string.
  JWT_SECRET: z
    .string()
    .min(32, 'must have 32 characters or more')
    .transform(secret => createSecretKey(secret, 'utf8')),
  DATA_KEY: z
    .string()
    .transform(key => Buffer.from(key, 'base64'))
    .refine(key => key.length === DATA_KEY_BYTES, 'must be 32 bytes in base64'),
  FILES_DIR: z.string(),
  /** How many proxies stand in front, so that limits see the caller's address. */
  PROXY_HOPS: z.coerce.number('must be a number').int().min(0).default(0),
  POOL_SIZE: z.coerce.number('must be a number').int().min(3).default(12),
  /** Without these two, that platform's phones sign in by code alone. */
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'must be 10 capitals and digits')
    .optional(),
  ANDROID_CERT_SHA256: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be 32 bytes, like 1A:2B:…'),
  ),
  /** As in the app's build. Without it, the host of `PUBLIC_URL`. */
  PASSKEY_DOMAIN: z.hostname('must be a domain, like example.com').optional(),
  /** Web pages on that domain that may use passkeys, besides the two apps. */
  PASSKEY_ORIGINS: listOf(z.url('must be addresses, like https://example.com')),
});

export type Settings = z.infer<typeof settingsSchema>;
type Environment = Record<string, string | undefined>;

function read<Result>(schema: z.ZodType<Result>, env: Environment): Result {
  const given = Object.fromEntries(
    Object.entries(env).filter(([, value]) => value),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `The setting ${name} ${given[name] ? message : 'is missing'}.`;
  });
  throw new Error(problems.join('\n'));
}

export function readSettings(env: Environment): Settings {
  return read(settingsSchema, env);
}

export function readDatabaseUrl(env: Environment): string {
  return read(settingsSchema.pick({ DATABASE_URL: true }), env).DATABASE_URL;
}
