import { ApiError, type Api } from '../../api/client';
import { MAX_UPLOAD_BYTES, type UploadReply } from '../../api/contract';
import { MINUTE } from '../../domain/dates/durations';
import type { Labels } from '../../domain/labels/steps';
import { Problem } from '../../domain/problem';
import { stemOfJpeg } from '../../domain/sending/fileNames';
import { failureOfStatus, type UploadFailure, type UploadJob } from '../../domain/uploads/job';
import type { Task } from '../../types/task';
import type { Core } from '../core';
import type { PhotoTools } from '../photoTools';
import type { Accounts } from './accounts';

export type TransferResult =
  { reply: UploadReply } | { failure: UploadFailure; retryAfter?: number };

/** How long a try may go without any progress. */
const STALL_TIME = MINUTE;

function failureOf(error: unknown): TransferResult {
  if (error instanceof ApiError) {
    return { failure: failureOfStatus(error.status), retryAfter: error.retryAfter };
  }
  const code = error instanceof Problem ? error.code : null;
  if (code === 'photoGone') return { failure: 'photoGone' };
  return { failure: code === 'storageFull' ? 'phoneFull' : 'photoUnreadable' };
}

/** One try at one job. */
export function createTransfer(core: Core, tools: PhotoTools, accounts: Accounts, api: Api | null) {
  const { files } = core.device;
  const copyOf = (jobId: string) => files.temporaryUri('uploads', `${jobId}.jpg`);

  /** The copy stays between tries, so that each sends the same bytes. */
  async function prepare(job: UploadJob, signal: AbortSignal) {
    // A first refusal has run a sync, after which the key leads to the right asset or to none.
    const verify = () => tools.originals.verify([job.photoKey]);
    const [photo] = await verify().catch(verify);

    const uri = copyOf(job.id);
    if ((await files.sizeOf(uri)) === null) {
      const draft = tools.temporary.newFolder();
      const labels = JSON.parse(job.labels) as Labels;
      try {
        await tools.exportPhoto(photo, { kind: 'owner', labels }, draft.uriOf('draft.jpg'));
        if (!signal.aborted) await files.move(draft.uriOf('draft.jpg'), uri);
      } finally {
        await draft.discard();
      }
    }
    return { uri, takenAt: photo.takenAt, size: await files.sizeOf(uri) };
  }

  async function send(job: UploadJob, handle: string | null, task: Task): Promise<TransferResult> {
    if (!api || !handle) return { failure: 'reconnect' };
    const { uri, takenAt, size } = await prepare(job, task.signal);
    if (size === null) return { failure: 'photoUnreadable' };
    if (size > MAX_UPLOAD_BYTES) return { failure: 'tooLarge' };

    task.onProgress(0, size);
    const fields = { jobId: job.id, fileName: job.fileName, uploadFolder: job.folder, takenAt };
    return { reply: await api.upload({ provider: job.provider, handle }, fields, uri, task) };
  }

  async function sendAsAccount(job: UploadJob, task: Task) {
    const handle = await accounts.handleOf(job.provider);
    const result = await send(job, handle, task).catch(failureOf);
    if ('failure' in result && result.failure === 'reconnect') {
      await accounts.noteRefused(job.provider, handle);
    }
    return result;
  }

  return {
    async discardCopies(jobIds: string[]) {
      const unwanted = new Set(jobIds);
      for (const { name, uri } of await files.list(files.temporaryUri('uploads'))) {
        if (unwanted.has(stemOfJpeg(name))) await tools.temporary.discard(uri);
      }
    },

    /** Always settles, even when an iCloud download hangs, which cannot be cancelled. */
    async run(job: UploadJob, controller: AbortController, onProgress: Task['onProgress']) {
      const { signal } = controller;
      const watch = () => core.clock.after(STALL_TIME, () => controller.abort());
      let stopWatching = watch();
      let stalledOn: UploadFailure = 'photoUnreadable';

      const stopped = new Promise<TransferResult>((resolve) => {
        signal.addEventListener('abort', () => resolve({ failure: stalledOn }));
      });
      const sent = sendAsAccount(job, {
        signal,
        onProgress(done, total) {
          if (signal.aborted) return;
          stalledOn = 'network';
          stopWatching();
          stopWatching = watch();
          onProgress(done, total);
        },
      });

      const result = await Promise.race([sent.catch(failureOf), stopped]);
      controller.abort();
      stopWatching();
      return result;
    },
  };
}

export type Transfer = ReturnType<typeof createTransfer>;
