import type { Transaction } from '../../db/database';
import { advanceLabelRevision } from '../../db/libraryState';
import { selectUnfinishedJobs } from '../../db/uploadJobs';
import {
  insertUploads,
  selectAlreadyUploaded,
  selectUploadsOf,
  type Upload,
} from '../../db/uploads';
import type { PhotoKey } from '../../domain/photos/photo';
import type { Destination } from '../../domain/uploads/providers';
import type { Core } from '../core';

/** Which photos have reached which cloud. */
export function createUploadHistory({ db, library }: Core) {
  return {
    async record(tx: Transaction, keys: PhotoKey[], upload: Upload) {
      await insertUploads(tx, keys, upload);
      library.patch(tx, (catalog) => catalog.markUploaded(keys));
      // The automatic copy catches up when the app is left, not after every upload.
      await advanceLabelRevision(tx);
    },

    /** Splits photos into those that a cloud lacks and those that it has. */
    async partition(keys: PhotoKey[], destination: Destination) {
      const there = new Set(await db.read((sql) => selectAlreadyUploaded(sql, keys, destination)));
      return { missing: keys.filter((key) => !there.has(key)), uploaded: [...there] };
    },

    statusOf: (key: PhotoKey) =>
      db.read(async (sql) => ({
        uploads: await selectUploadsOf(sql, key),
        jobs: await selectUnfinishedJobs(sql, [key]),
      })),
  };
}

export type UploadHistory = ReturnType<typeof createUploadHistory>;
