import { z } from 'zod';
import type { ErrorCode } from '../../../src/api/contract';
import { Failure } from '../failure';
import { retryAfterOf, type Reply } from './http';

type Tags = Partial<Record<ErrorCode, string[]>>;

const BY_STATUS: Record<number, ErrorCode> = {
  401: 'reconnect',
  403: 'not_allowed',
  429: 'rate_limited',
};

/** A provider's own tag decides, and failing that its status. */
function failureOf(reply: Reply, tag: string | undefined, tags: Tags): Failure {
  const [tagged] = Object.entries(tags).find(([, known]) => tag && known.includes(tag)) ?? [];
  const code = (tagged as ErrorCode | undefined) ?? BY_STATUS[reply.status] ?? 'provider_error';
  const retryAfter = code === 'rate_limited' ? retryAfterOf(reply) : undefined;
  return new Failure(code, { reason: `${reply.status} ${tag ?? ''}`.trim(), retryAfter });
}

const union = z.object({ '.tag': z.string() });
const dropboxError = z.object({
  error: z.object({
    '.tag': z.string().optional(),
    reason: union.optional(),
    path: union.optional(),
  }),
});

export function dropboxTagOf(reply: Reply): string | undefined {
  const error = dropboxError.safeParse(reply.body).data?.error;
  return (error?.reason ?? error?.path ?? error)?.['.tag'];
}

export const dropboxFailure = (reply: Reply) =>
  failureOf(reply, dropboxTagOf(reply), {
    storage_full: [
      'insufficient_space',
      'team_folder_insufficient_space',
      'member_folder_insufficient_space',
    ],
    rate_limited: ['too_many_write_operations'],
    too_large: ['payload_too_large'],
    bad_destination: ['malformed_path', 'disallowed_name', 'conflict'],
    not_allowed: [
      'no_write_permission',
      'access_restricted',
      'operation_suppressed',
      'team_folder',
      'upload_traffic_limit_reached',
      'encryption_not_supported',
      'user_suspended',
    ],
  });

const driveError = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

export const driveFailure = (reply: Reply) =>
  failureOf(reply, driveError.safeParse(reply.body).data?.error.errors[0]?.reason, {
    reconnect: ['insufficientPermissions'],
    storage_full: ['storageQuotaExceeded', 'quotaExceeded'],
    rate_limited: ['rateLimitExceeded', 'userRateLimitExceeded', 'dailyLimitExceeded'],
    bad_destination: ['numChildrenInNonRootLimitExceeded', 'myDriveHierarchyDepthLimitExceeded'],
    provider_error: ['accessNotConfigured', 'appNotAuthorizedToFile'],
  });
