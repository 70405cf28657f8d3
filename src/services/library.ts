import { createStore } from 'zustand/vanilla';
import { selectCatalogRows, selectLeadingKeys } from '../db/catalogRows';
import type { Database, Transaction } from '../db/database';
import { advanceLabelRevision } from '../db/libraryState';
import { selectUploadedKeys } from '../db/uploads';
import { Catalog } from '../domain/catalog/catalog';
import type { KeyedPhoto } from '../domain/photos/reconcile';
import type { SortOrder } from '../domain/search/query';

const FIRST_SCREEN_PHOTOS = 60;

/** A new one is made after every change, so that React can tell. */
interface LibraryView {
  catalog: Catalog;
  /** In `firstScreen` the catalog holds only the photos at the top of the grid. */
  status: 'loading' | 'firstScreen' | 'ready' | 'failed';
}

/** Keeps the in-memory index in step with the database. */
export function createLibrary(db: Database) {
  let view: LibraryView = { catalog: new Catalog(), status: 'loading' };
  const changes = createStore(() => ({ revision: 0 }));
  const labelChanges = createStore(() => ({ revision: 0 }));
  const advance = ({ revision }: { revision: number }) => ({ revision: revision + 1 });

  function publish(next: LibraryView) {
    view = next;
    changes.setState(advance);
  }

  function apply(change: (catalog: Catalog) => void) {
    if (view.status !== 'ready') return;
    change(view.catalog);
    publish({ ...view });
  }

  async function load(sort: SortOrder) {
    // Both are queued at once, so that no write can come between launch and a whole catalog.
    const firstScreen = db.read(async (sql) => {
      const keys = await selectLeadingKeys(sql, sort, FIRST_SCREEN_PHOTOS);
      const catalog = new Catalog().add(await selectCatalogRows(sql, keys));
      publish({ catalog, status: 'firstScreen' });
    });
    const whole = db.read(async (sql) => {
      const catalog = new Catalog().add(await selectCatalogRows(sql));
      catalog.markUploaded(await selectUploadedKeys(sql));
      publish({ catalog, status: 'ready' });
    });
    const [, { status }] = await Promise.allSettled([firstScreen, whole]);
    if (status === 'rejected') publish({ catalog: new Catalog(), status: 'failed' });
  }

  return {
    view: () => view,
    subscribe: changes.subscribe,
    onLabelsChange: labelChanges.subscribe,
    load,

    /** Makes the catalog follow a transaction, if and when it commits. */
    patch: (tx: Transaction, change: (catalog: Catalog) => void) =>
      tx.afterCommit(() => apply(change)),

    /** Shows stored photos that nobody has seen yet, and that therefore have no labels. */
    showFresh: (photos: KeyedPhoto[]) => apply((catalog) => catalog.addUnlabelled(photos)),

    /** Marks the transaction as one that the automatic copy of the labels must catch up with. */
    async noteLabelsChanged(tx: Transaction) {
      await advanceLabelRevision(tx);
      tx.afterCommit(() => labelChanges.setState(advance));
    },
  };
}

export type Library = ReturnType<typeof createLibrary>;
