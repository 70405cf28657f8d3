import { DAY, MINUTE } from '../domain/dates/durations';
import { Problem } from '../domain/problem';
import type { Core } from './core';

/** How long each cache folder may hold a file. Two are filled by Expo's own modules. */
const LIFETIMES = {
  // Android apps read a shared file some time after their sheet has closed.
  outgoing: 15 * MINUTE,
  uploads: DAY,
  Camera: DAY,
  ImageManipulator: 15 * MINUTE,
};

const NEARLY_FULL = 50_000_000;

export function createTemporaryFiles({ device: { files, system }, clock }: Core) {
  /** A file that will not go now is swept later. */
  const discard = (uri: string) => files.remove(uri).catch(() => {});

  return {
    discard,

    /** A folder of its own, so that files in it can have any name. */
    newFolder() {
      const path = ['outgoing', system.randomId()];
      return {
        uriOf: (fileName: string) => files.temporaryUri(...path, fileName),
        discard: () => discard(files.temporaryUri(...path)),
      };
    },

    /** Reads a file that a module made for us, and removes it. */
    consume: (uri: string) => files.read(uri).finally(() => discard(uri)),

    async sweep() {
      for (const [folder, lifetime] of Object.entries(LIFETIMES)) {
        for (const { uri, modifiedAt } of await files.list(files.temporaryUri(folder))) {
          if (clock.now() - modifiedAt > lifetime) await discard(uri);
        }
      }
    },

    /** Native modules report a full disk only in prose, so it is told by the space left. */
    async explainFailure(error: unknown): Promise<never> {
      throw (await files.freeBytes()) < NEARLY_FULL ? new Problem('storageFull') : error;
    },
  };
}

export type TemporaryFiles = ReturnType<typeof createTemporaryFiles>;
