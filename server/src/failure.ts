import { finished } from 'node:stream/promises';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z, ZodError } from 'zod';
import { ERROR_STATUS, MAX_UPLOAD_BYTES, type ErrorCode } from '../../src/api/contract';

const MESSAGES: Record<ErrorCode, string> = {
  bad_request: 'The request is not valid.',
  sign_in_failed: 'The sign-in could not be completed.',
  reconnect: 'Reconnect your account.',
  scope_denied: 'Permission to add files was not given.',
  not_allowed: 'The account may not write there.',
  not_found: 'There is no such route.',
  too_large: 'The photo is too large.',
  not_jpeg: 'The file is not a JPEG.',
  bad_destination: 'That name or folder cannot be used.',
  rate_limited: 'Too many requests. Try again later.',
  internal: 'The server failed.',
  provider_error: 'The cloud service failed.',
  not_configured: 'This server is not set up for that cloud.',
  provider_timeout: 'The cloud service did not answer in time.',
  storage_full: 'The cloud account is full.',
};

export class Failure extends Error {
  constructor(
    readonly code: ErrorCode,
    /** `reason` is logged, so it holds only statuses and the providers' fixed error tags. */
    readonly extra: { reason?: string; retryAfter?: number } = {},
  ) {
    super(MESSAGES[code]);
  }
}

function failureOf(error: FastifyError): Failure {
  if (error instanceof Failure) return error;
  const status = error instanceof ZodError ? 400 : (error.statusCode ?? 500);
  if (status === 429) return new Failure('rate_limited');
  if (status === 413) return new Failure('too_large');
  if (status < 500) return new Failure('bad_request');
  // Only the frames, since a message can quote its input.
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at ')) ?? [];
  return new Failure('internal', { reason: [error.code ?? error.name, ...frames].join('\n') });
}

/** A phone that is answered while still sending reports a network error, and never sees the status. */
async function drain({ raw, headers }: FastifyRequest) {
  if (raw.complete !== false || Number(headers['content-length']) > 2 * MAX_UPLOAD_BYTES) return;
  await finished(raw.unpipe().resume()).catch(() => {});
}

export async function answerFailure(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { code, message, extra } = failureOf(error);
  if (extra.reason)
    request.log[code === 'internal' ? 'error' : 'warn']({ code, reason: extra.reason });
  if (extra.retryAfter) reply.header('Retry-After', extra.retryAfter);
  await drain(request);
  return reply.status(ERROR_STATUS[code]).send({
    error: { code, message: error instanceof ZodError ? z.prettifyError(error) : message },
  });
}
