import type { Database } from '../../db/database';
import {
  countPresentPhotos,
  selectKnownPhotos,
  selectOtherPhotos,
  selectPresentPhotos,
  selectUnchangedKeys,
  selectWaitingPhotos,
} from '../../db/photos';
import { chunked } from '../../domain/collections';
import { secondOf } from '../../domain/photos/identity';
import type { Asset, PhotoKey } from '../../domain/photos/photo';

const PAGE_SIZE = 2000;

/**
 * Cuts a scan and the known photos down to those that matter to `reconcile`: what has changed,
 * and what could be mistaken for it. SQLite compares, a page at a time, so the screen stays live.
 */
export async function narrowScan(db: Database, scan: Asset[]) {
  const presentCount = await db.read(countPresentPhotos);
  const isMostlyNew = presentCount < scan.length / 2;
  if (isMostlyNew) return { assets: scan, known: await db.read(selectKnownPhotos) };

  const keys: (PhotoKey | null)[] = [];
  for (const page of chunked(scan, PAGE_SIZE)) {
    keys.push(...(await db.read((sql) => selectUnchangedKeys(sql, page))));
  }

  const changed = keys.includes(null) ? scan.filter((_, i) => keys[i] === null) : [];
  const marks = new Set(
    changed.flatMap((asset) => [asset.filename, secondOf(asset)]).filter(Boolean),
  );
  const alike = new Map<PhotoKey, Asset>();
  if (marks.size > 0) {
    keys.forEach((key, i) => {
      if (key && (marks.has(scan[i].filename) || marks.has(secondOf(scan[i]))))
        alike.set(key, scan[i]);
    });
  }

  const known = await db.read(async (sql) => [
    ...(await selectPresentPhotos(sql, [...alike.keys()])),
    ...(presentCount > scan.length - changed.length ? await selectOtherPhotos(sql, keys) : []),
    ...(changed.length > 0 ? await selectWaitingPhotos(sql) : []),
  ]);
  return { assets: [...changed, ...alike.values()], known };
}
