import type { Transaction } from '../../db/database';
import { selectLabels } from '../../db/labels';
import {
  deleteJobs,
  insertJobs,
  retryJobs,
  selectJobIds,
  selectJobPage,
  selectUnfinishedJobs,
} from '../../db/uploadJobs';
import type { NetworkState } from '../../device/network';
import { NO_LABELS } from '../../domain/labels/steps';
import type { PhotoKey } from '../../domain/photos/photo';
import { jpegName } from '../../domain/sending/fileNames';
import type { JobState } from '../../domain/uploads/job';
import { PROVIDERS, type Provider } from '../../domain/uploads/providers';
import { createUploadStore, type Hold } from '../../store/uploadStore';
import type { Core } from '../core';
import type { Originals } from '../sync/originals';
import type { UploadHistory } from './history';
import type { Transfer } from './transfer';
import { createWorker } from './worker';

interface Collaborators {
  transfer: Transfer;
  history: UploadHistory;
  originals: Originals;
}

/** The owner's hold on the queue, and the conditions under which its workers may run. */
export function createUploadQueue(core: Core, { transfer, history, originals }: Collaborators) {
  const { db, device, clock, preferences } = core;
  const store = createUploadStore(db);
  const workers = PROVIDERS.map((provider) =>
    createWorker(core, provider, { store, transfer, history }),
  );
  const wake = () => workers.forEach((worker) => void worker.wake());
  const idsIn = (...states: JobState[]) => db.read((sql) => selectJobIds(sql, states));
  let conditions = { online: true, wifi: true, inForeground: false };

  function currentHold(): Hold | null {
    if (!conditions.online) return 'offline';
    if (!conditions.wifi && preferences.getState().wifiOnly) return 'noWifi';
    return conditions.inForeground ? null : 'background';
  }

  function adjust(changes: Partial<NetworkState & { inForeground: boolean }> = {}) {
    conditions = { ...conditions, ...changes };
    const hold = currentHold();
    store.setState({ hold, onWifi: conditions.wifi });
    // In the background a try may still finish before the app is suspended.
    if (hold) workers.forEach((worker) => worker.interrupt({ abort: hold !== 'background' }));
    wake();
  }

  preferences.subscribe((now, before) => now.wifiOnly !== before.wifiOnly && adjust());

  const change = (work: (tx: Transaction) => Promise<unknown>) => store.changeJobs(work).then(wake);
  const retry = (ids: string[]) =>
    change((tx) => retryJobs(tx, ids, preferences.getState().uploadFolder));

  async function remove(ids: string[]) {
    await change((tx) => deleteJobs(tx, ids));
    for (const worker of workers) {
      if (ids.includes(worker.activeJobId() ?? '')) worker.interrupt({ abort: true });
    }
    await transfer.discardCopies(ids);
  }

  /** A photo whose job has failed gets that job back, so the server still knows it for a retry. */
  async function enqueue(keys: PhotoKey[], provider: Provider) {
    const photos = await originals.verify(keys);
    const { uploadFolder: folder, embedLabels } = preferences.getState();
    await change(async (tx) => {
      const unfinished = (await selectUnfinishedJobs(tx, keys)).filter(
        (job) => job.provider === provider,
      );
      const refused = unfinished.filter(({ error }) => error === 'badDestination');
      const kept = unfinished.filter(({ error }) => error !== 'badDestination');
      const [refusedIds, keptIds] = [refused, kept].map((jobs) => jobs.map(({ id }) => id));
      await deleteJobs(tx, refusedIds);
      await retryJobs(tx, keptIds, folder);

      const hasJob = new Set(kept.map(({ photoKey }) => photoKey));
      const labelsByKey = await selectLabels(tx, keys);
      const jobs = photos
        .filter(({ key }) => !hasJob.has(key))
        .map(({ key, takenAt }) => {
          const { name, tags } = labelsByKey.get(key) ?? NO_LABELS;
          return {
            id: device.system.randomId(),
            photoKey: key,
            provider,
            folder,
            fileName: jpegName(name, takenAt),
            labels: JSON.stringify(embedLabels ? { name, tags } : NO_LABELS),
          };
        });
      await insertJobs(tx, jobs, clock.now());
    });
    return photos.length;
  }

  return {
    store,
    adjust,
    enqueue,
    retry,
    remove,
    retryAll: async () => retry(await idsIn('failed')),
    cancelAll: async () => remove(await idsIn('queued', 'uploading', 'failed')),
    clearFinished: async () => remove(await idsIn('done')),
    page: (offset: number, limit: number) => db.read((sql) => selectJobPage(sql, offset, limit)),

    stop() {
      store.setState({ hold: 'background' });
      for (const worker of workers) {
        worker.interrupt({ abort: true });
        worker.stop();
      }
    },
  };
}
