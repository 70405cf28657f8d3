import { z } from 'zod';
import { PROVIDERS } from '../domain/uploads/providers';

export const MAX_UPLOAD_BYTES = 100 * 1024 * 1024;

const token = (min: number, max: number) =>
  z
    .string()
    .min(min)
    .max(max)
    .regex(/^[\w.~-]+$/);

export const providerParams = z.object({ provider: z.enum(PROVIDERS) });

/** GET /health */
export const healthReply = z.object({ providers: z.array(z.string()) });

/** GET /cloud/:provider/authorize */
export const authorizeQuery = z.object({ state: token(16, 200), code_challenge: token(43, 43) });

/** GET /cloud/:provider/callback, and the app link that it redirects to. */
export const callbackQuery = z.object({
  state: z.string().max(200),
  code: z.string().max(2000).optional(),
  error: z.string().max(200).optional(),
});

/** POST /cloud/:provider/connect */
export const connectBody = z.object({
  code: z.string().min(1).max(2000),
  codeVerifier: token(43, 128),
});
export const connectReply = z.object({ accountLabel: z.string(), handle: z.string().min(1) });

/** POST /cloud/:provider/upload: the text fields beside the `file` part. */
export const uploadFields = z.object({
  jobId: token(8, 64),
  fileName: z.string().min(1).max(255),
  uploadFolder: z.string().max(1000),
  takenAt: z.coerce.number().int().optional(),
});
export const uploadReply = z.object({ remoteId: z.string(), remotePath: z.string() });

/** Every failure is `{error: {code, message}}`. The app goes by the status alone. */
export const ERROR_STATUS = {
  bad_request: 400,
  sign_in_failed: 400,
  reconnect: 401,
  scope_denied: 403,
  not_allowed: 403,
  not_found: 404,
  too_large: 413,
  not_jpeg: 415,
  bad_destination: 422,
  rate_limited: 429,
  internal: 500,
  provider_error: 502,
  not_configured: 503,
  provider_timeout: 504,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;
export type AuthorizeQuery = z.infer<typeof authorizeQuery>;
export type ConnectBody = z.infer<typeof connectBody>;
export type ConnectReply = z.infer<typeof connectReply>;
export type UploadFields = z.infer<typeof uploadFields>;
export type UploadReply = z.infer<typeof uploadReply>;
