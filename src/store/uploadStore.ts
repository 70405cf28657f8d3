import { createStore } from 'zustand/vanilla';
import type { Database, Transaction } from '../db/database';
import { countJobs, type JobCounts } from '../db/uploadJobs';

/** Why nothing is being sent. */
export type Hold = 'offline' | 'noWifi' | 'background';

interface UploadState {
  /** A new object after every change to any job. */
  counts: JobCounts;
  /** The share that has been sent, by the id of each job under way. */
  progress: Record<string, number | undefined>;
  hold: Hold | null;
  onWifi: boolean;
}

export function createUploadStore(db: Database) {
  const store = createStore<UploadState>(() => ({
    counts: { queued: 0, uploading: 0, done: 0, failed: 0 },
    progress: {},
    hold: 'background',
    onWifi: true,
  }));

  return {
    ...store,

    changeJobs: <T>(work: (tx: Transaction) => Promise<T>) =>
      db.write(async (tx) => {
        const result = await work(tx);
        const counts = await countJobs(tx);
        tx.afterCommit(() => store.setState({ counts }));
        return result;
      }),

    setProgress: (jobId: string, share: number | null) =>
      store.setState(({ progress: { [jobId]: _, ...others } }) => ({
        progress: share === null ? others : { ...others, [jobId]: share },
      })),
  };
}

export type UploadStore = ReturnType<typeof createUploadStore>;
