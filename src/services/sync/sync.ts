import { createStore } from 'zustand/vanilla';
import { selectCatalogRows } from '../../db/catalogRows';
import type { Transaction } from '../../db/database';
import { selectLibraryState } from '../../db/libraryState';
import { bringBack, setAside } from '../../db/waitingPhotos';
import { canSeePhotos, type PhotoAccess } from '../../device/photoLibrary';
import { reconcile, type SyncPlan } from '../../domain/photos/reconcile';
import type { Unsubscribe } from '../../types/subscription';
import { coalesce } from '../coalesce';
import type { Core } from '../core';
import { addFreshAssets, BATCH_SIZE, insertAssets } from './addFreshAssets';
import { narrowScan } from './narrowScan';

interface SyncState {
  access: PhotoAccess | null;
  /** Whether a scan has finished since launch. Until then an empty grid proves nothing. */
  hasScanned: boolean;
  failed: boolean;
  progress: { done: number; total: number } | null;
}

/** Mirrors the device library in the database. */
export function createSync(core: Core) {
  const { db, library, clock } = core;
  const { photos } = core.device;
  const store = createStore<SyncState>(() => ({
    access: null,
    hasScanned: false,
    failed: false,
    progress: null,
  }));
  let stopListening: Unsubscribe | null = null;
  let amendments = 0;

  async function checkAccess() {
    const access = await photos.getAccess();
    store.setState({ access });
    // Listening before access is given would make iOS ask by itself.
    if (canSeePhotos(access)) stopListening ??= photos.onChange(() => void run());
    return access;
  }

  /**
   * One transaction, contested assets included: were the app killed between two twins, the next
   * scan would take the second for the only match.
   */
  async function relink({ departed, returned, contested }: SyncPlan) {
    if (departed.length + returned.length + contested.length === 0) return;
    await db.write(async (tx) => {
      await setAside(tx, departed, clock.now());
      await bringBack(tx, returned, clock.now());
      const added = await insertAssets(tx, contested, clock.now());
      const rows = await selectCatalogRows(
        tx,
        [...returned, ...added].map(({ key }) => key),
      );
      library.patch(tx, (catalog) => {
        catalog.remove(departed);
        catalog.add(rows);
      });
      await library.noteLabelsChanged(tx);
    });
  }

  /** Resolves false when what it saw cannot be trusted, and it must be run again. */
  async function scan(): Promise<boolean> {
    const access = await checkAccess();
    if (!canSeePhotos(access)) return true;
    const amendmentsBefore = amendments;

    const { lastKey } = await db.read(selectLibraryState);
    if (lastKey === 0) await addFreshAssets(core, await photos.list(BATCH_SIZE), () => {});

    const assets = await photos.list();
    // Access that is lost meanwhile looks like an empty library.
    if ((await checkAccess()) !== access) return false;

    const relevant = await narrowScan(db, assets);
    if (amendments !== amendmentsBefore) return false;

    const plan = reconcile(relevant.assets, relevant.known, clock.now());
    await relink(plan);
    await addFreshAssets(core, plan.fresh, (added) => {
      const left = plan.fresh.length - added;
      const total = assets.length;
      store.setState({ progress: left > 0 ? { done: total - left, total } : null });
    });

    store.setState({ hasScanned: true });
    return true;
  }

  /** Never rejects: a failed scan removes nothing, and shows in the store. */
  const run = coalesce(async () => {
    try {
      while (!(await scan()));
      store.setState({ failed: false });
    } catch {
      store.setState({ failed: true, progress: null });
    }
  });

  return {
    store,
    run,
    checkAccess,
    stop: () => stopListening?.(),

    async requestAccess() {
      await photos.requestAccess();
      await run();
    },

    async selectMore() {
      await photos.selectMore();
      await run();
    },

    /** For the app's own additions and deletions, which a scan under way has not seen. */
    amend: <T>(work: (tx: Transaction) => Promise<T>) =>
      db.write((tx) => {
        amendments++;
        return work(tx);
      }),
  };
}

export type Sync = ReturnType<typeof createSync>;
