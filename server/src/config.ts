import { z } from 'zod';

const isSecure = (url: string) => /^(https:|http:\/\/(127\.0\.0\.1|localhost)([:/]|$))/.test(url);
const count = (fallback: number) => z.coerce.number().int().positive().default(fallback);

const schema = z
  .object({
    PUBLIC_URL: z
      .url('Give the address at which phones reach this server')
      .refine(isSecure, 'Providers accept only https, or http on loopback')
      .transform((url) => url.replace(/\/+$/, '')),
    TOKEN_KEY: z
      .string('Give a key, made with: openssl rand -base64 32')
      .transform((text) => Buffer.from(text, 'base64'))
      .refine(({ length }) => length === 32, 'The key must be 32 bytes in base64'),
    DATA_DIR: z.string('Give a folder for the database'),
    APP_URL: z.url().default('tagroll://oauth'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
    TRUST_PROXY: z.string().optional(),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
    UPLOADS_PER_MINUTE: count(600),
    SIGN_INS_PER_MINUTE: count(20),
    DROPBOX_CLIENT_ID: z.string().optional(),
    DROPBOX_CLIENT_SECRET: z.string().optional(),
    GOOGLE_CLIENT_ID: z.string().optional(),
    GOOGLE_CLIENT_SECRET: z.string().optional(),
  })
  .refine((config) => !config.GOOGLE_CLIENT_ID === !config.GOOGLE_CLIENT_SECRET, {
    error: 'Set both GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET, or neither',
  })
  .refine((config) => config.DROPBOX_CLIENT_ID || !config.DROPBOX_CLIENT_SECRET, {
    error: 'DROPBOX_CLIENT_SECRET needs DROPBOX_CLIENT_ID',
  });

export type Config = z.infer<typeof schema>;

/** A blank value counts as unset. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`The server's settings are not valid:\n${z.prettifyError(error)}`);
  return data;
}
