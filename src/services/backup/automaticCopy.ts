import { selectLibraryState, updateCopiedRevision } from '../../db/libraryState';
import { SECOND } from '../../domain/dates/durations';
import { Problem } from '../../domain/problem';
import type { Unsubscribe } from '../../types/subscription';
import { coalesce } from '../coalesce';
import type { Core } from '../core';
import type { Backup } from './backup';

/** A large copy waits longer, a minute at 100,000 photos. Leaving the app writes it at once. */
const quietTimeFor = (photos: number) => Math.max(5 * SECOND, 0.6 * photos);

/** Keeps a backup file where the system's own backup finds it. */
export function createAutomaticCopy(
  { db, device: { files }, clock, library }: Core,
  backup: Backup,
) {
  const copyUri = files.backedUpUri('labels.json');
  const draftUri = files.backedUpUri('labels.draft.json');
  let cancelTimer: Unsubscribe = () => {};

  /** A copy that fails stays due, and is tried again at the next change or launch. */
  const writeIfDue = coalesce(async () => {
    const { labelRevision, copiedRevision } = await db.read(selectLibraryState);
    if (labelRevision === copiedRevision) return;
    await files.write(draftUri, await backup.compose());
    await files.move(draftUri, copyUri);
    await db.write((tx) => updateCopiedRevision(tx, labelRevision));
  });

  async function restoreFrom(uri: string): Promise<boolean> {
    if ((await files.sizeOf(uri)) === null) return false;
    try {
      await backup.restore(await files.read(uri));
      return true;
    } catch (error) {
      if (!(error instanceof Problem) || error.code === 'backupNewer') throw error;
      await files.move(uri, files.backedUpUri('labels.unreadable.json'));
      return false;
    }
  }

  return {
    writeIfDue,
    stop: () => cancelTimer(),

    writeWhenQuiet() {
      cancelTimer();
      cancelTimer = clock.after(quietTimeFor(library.view().catalog.size), () =>
        writeIfDue().catch(() => {}),
      );
    },

    async restoreIntoEmptyDatabase() {
      if ((await db.read(selectLibraryState)).lastKey > 0) return;
      // A move deletes its target first. A kill just then leaves only the finished draft.
      if (!(await restoreFrom(copyUri))) await restoreFrom(draftUri);
    },
  };
}
