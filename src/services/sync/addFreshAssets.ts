import { selectCatalogRows } from '../../db/catalogRows';
import type { Transaction } from '../../db/database';
import { reserveKeys } from '../../db/libraryState';
import { insertPhotos } from '../../db/photos';
import { chunked } from '../../domain/collections';
import type { Asset, PhotoKey } from '../../domain/photos/photo';
import { newPhoto } from '../../domain/photos/reconcile';
import type { Core } from '../core';

export const BATCH_SIZE = 500;
/** Each showing costs as much as the whole catalog, so batches are shown at growing intervals. */
const GROWTH_BETWEEN_SHOWINGS = 4;

export async function insertAssets(tx: Transaction, assets: Asset[], now: number) {
  const firstKey = await reserveKeys(tx, assets.length);
  const photos = assets.map((asset, i) => newPhoto(asset, firstKey + i, now));
  await insertPhotos(tx, photos, now);
  return photos.map(({ key }) => key);
}

/** Stores new assets in batches of their own, so that the owner's changes can come between. */
export async function addFreshAssets(
  { db, library, clock }: Core,
  assets: Asset[],
  onProgress: (done: number) => void,
) {
  const unshown: PhotoKey[] = [];
  const show = () =>
    db.write(async (tx) => {
      const rows = await selectCatalogRows(tx, unshown.splice(0));
      library.patch(tx, (catalog) => catalog.add(rows));
    });

  let done = 0;
  try {
    for (const batch of chunked(assets, BATCH_SIZE)) {
      unshown.push(...(await db.write((tx) => insertAssets(tx, batch, clock.now()))));
      done += batch.length;
      if (done >= (done - unshown.length) * GROWTH_BETWEEN_SHOWINGS) await show();
      onProgress(done);
    }
  } finally {
    if (unshown.length > 0) await show();
  }
}
