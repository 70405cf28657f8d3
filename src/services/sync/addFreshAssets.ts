import type { Transaction } from '../../db/database';
import { reserveKeys } from '../../db/libraryState';
import { insertPhotos, selectPresentPhotos } from '../../db/photos';
import { chunked } from '../../domain/collections';
import type { Asset } from '../../domain/photos/photo';
import { newPhoto, type KeyedPhoto } from '../../domain/photos/reconcile';
import type { Core } from '../core';

export const BATCH_SIZE = 500;
/** Each showing costs as much as the whole catalog, so batches are shown at growing intervals. */
const GROWTH_BETWEEN_SHOWINGS = 4;

export async function insertAssets(
  tx: Transaction,
  assets: Asset[],
  now: number,
): Promise<KeyedPhoto[]> {
  const firstKey = await reserveKeys(tx, assets.length);
  const photos = assets.map((asset, i) => newPhoto(asset, firstKey + i, now));
  if ((await insertPhotos(tx, photos, now)) === photos.length) return photos;
  // The camera or the editor has stored some of them meanwhile.
  return selectPresentPhotos(
    tx,
    photos.map(({ key }) => key),
  );
}

/** Stores new assets in batches of their own, so that the owner's changes can come between. */
export async function addFreshAssets(
  { db, library, clock }: Core,
  assets: Asset[],
  onProgress: (done: number) => void,
) {
  const unshown: KeyedPhoto[] = [];
  const show = () => library.showFresh(unshown.splice(0));

  let done = 0;
  try {
    for (const batch of chunked(assets, BATCH_SIZE)) {
      unshown.push(...(await db.write((tx) => insertAssets(tx, batch, clock.now()))));
      done += batch.length;
      if (done >= (done - unshown.length) * GROWTH_BETWEEN_SHOWINGS) show();
      onProgress(done);
    }
  } finally {
    if (unshown.length > 0) show();
  }
}
