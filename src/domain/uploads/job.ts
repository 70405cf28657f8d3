import { HOUR, SECOND } from '../dates/durations';
import type { PhotoKey } from '../photos/photo';
import type { Provider } from './providers';

export type JobState = 'queued' | 'uploading' | 'done' | 'failed';

export type UploadFailure =
  | 'reconnect'
  | 'network'
  | 'server'
  | 'busy'
  | 'cloudFull'
  | 'notAllowed'
  | 'badDestination'
  | 'tooLarge'
  | 'rejected'
  | 'photoGone'
  | 'photoUnreadable'
  | 'phoneFull';

export interface UploadJob {
  id: string;
  photoKey: PhotoKey;
  provider: Provider;
  state: JobState;
  /** Tries that ran to an end. One cut short by the phone does not count. */
  attempts: number;
  error: UploadFailure | null;
  remotePath: string | null;
  /** These three are fixed when the job is made, so that every try sends the same. */
  fileName: string;
  folder: string;
  labels: string;
}

const RETRY_DELAYS = [5 * SECOND, 30 * SECOND, 120 * SECOND];
const LONGEST_WAIT = HOUR;

const PASSING: UploadFailure[] = ['network', 'server', 'busy', 'photoUnreadable'];

const FAILURE_BY_STATUS: Record<number, UploadFailure> = {
  401: 'reconnect',
  403: 'notAllowed',
  408: 'network',
  413: 'tooLarge',
  422: 'badDestination',
  429: 'busy',
  507: 'cloudFull',
};

/** `status` is null when no reply came. */
export function failureOfStatus(status: number | null): UploadFailure {
  if (status === null) return 'network';
  return FAILURE_BY_STATUS[status] ?? (status >= 400 && status < 500 ? 'rejected' : 'server');
}

export const mayPass = (failure: UploadFailure) => PASSING.includes(failure);

/** How long to wait after a job's latest failed try, or null when it has failed for good. */
export function retryDelay(
  failure: UploadFailure,
  attempts: number,
  retryAfter = 0,
): number | null {
  if (!mayPass(failure) || attempts > RETRY_DELAYS.length) return null;
  return Math.max(RETRY_DELAYS[attempts - 1], Math.min(retryAfter, LONGEST_WAIT));
}
