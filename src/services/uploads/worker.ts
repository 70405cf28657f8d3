import { pauseAccount } from '../../db/cloudAccounts';
import type { Transaction } from '../../db/database';
import { finishJob, requeueInterruptedJobs, selectNextJob, updateJob } from '../../db/uploadJobs';
import { MINUTE } from '../../domain/dates/durations';
import { mayPass, retryDelay, type UploadJob } from '../../domain/uploads/job';
import type { Provider } from '../../domain/uploads/providers';
import type { UploadStore } from '../../store/uploadStore';
import type { Unsubscribe } from '../../types/subscription';
import { coalesce } from '../coalesce';
import type { Core } from '../core';
import type { UploadHistory } from './history';
import type { Transfer, TransferResult } from './transfer';

const MOST_WAITING_FOR_RETRY = 25;

interface Collaborators {
  store: UploadStore;
  transfer: Transfer;
  history: UploadHistory;
}

/** Sends one provider's jobs, one at a time. */
export function createWorker({ clock }: Core, provider: Provider, collaborators: Collaborators) {
  const { store, transfer, history } = collaborators;
  let active: { id: string; controller: AbortController; wasInterrupted: boolean } | null = null;
  let cancelWake: Unsubscribe = () => {};

  /** Resolves to whether the job will be tried again. */
  async function record(tx: Transaction, job: UploadJob, result: TransferResult): Promise<boolean> {
    if ('reply' in result) {
      await finishJob(tx, job.id, result.reply);
      await history.record(tx, [job.photoKey], { provider, remotePath: result.reply.remotePath });
      return false;
    }

    const error = result.failure;
    if (active?.wasInterrupted && mayPass(error)) {
      return (await updateJob(tx, job.id, { ...job, state: 'queued' })) > 0;
    }

    const attempts = job.attempts + 1;
    const delay = retryDelay(error, attempts, result.retryAfter);
    const notBefore = clock.now() + (delay ?? retryDelay(error, 1, result.retryAfter) ?? 0);
    if (error === 'busy') await pauseAccount(tx, provider, notBefore);
    const state = delay === null ? 'failed' : 'queued';
    return (
      (await updateJob(tx, job.id, { state, attempts, error, notBefore })) > 0 && delay !== null
    );
  }

  /** Marks the next job as under way, or sets a timer for when one will be due. */
  const claim = () =>
    store.changeJobs(async (tx) => {
      await requeueInterruptedJobs(tx, provider);
      const now = clock.now();
      const job = await selectNextJob(tx, provider, now, MOST_WAITING_FOR_RETRY);
      if (!job || store.getState().hold) return null;
      if (job.dueAt > now) {
        cancelWake = clock.after(job.dueAt - now, wake);
        return null;
      }
      active = { id: job.id, controller: new AbortController(), wasInterrupted: false };
      await updateJob(tx, job.id, { ...job, state: 'uploading' });
      return { job, controller: active.controller };
    });

  const wake = coalesce(async () => {
    cancelWake();
    try {
      for (let next = await claim(); next; next = await claim()) {
        const { job, controller } = next;
        const result = await transfer.run(job, controller, (done, total) =>
          store.setProgress(job.id, done / total),
        );
        store.setProgress(job.id, null);
        const willRetry = await store.changeJobs((tx) => record(tx, job, result));
        if (!willRetry) await transfer.discardCopies([job.id]);
      }
    } catch {
      // The database could not be written, as on a full phone. The job is taken up again later.
      if (!store.getState().hold) cancelWake = clock.after(MINUTE, wake);
    }
  });

  return {
    wake,
    stop: () => cancelWake(),
    activeJobId: () => active?.id,

    /** The try under way may fail through no fault of its own, and will cost no retry. */
    interrupt({ abort }: { abort: boolean }) {
      if (!active) return;
      active.wasInterrupted = true;
      if (abort) active.controller.abort();
    },
  };
}
