import { selectCatalogRows } from '../../db/catalogRows';
import { reserveKeys } from '../../db/libraryState';
import { insertPhotos, selectPhotoAt, selectPresentPhotos } from '../../db/photos';
import { bringBack, setAside, updateExpiry } from '../../db/waitingPhotos';
import { canSeePhotos } from '../../device/photoLibrary';
import { DAY } from '../../domain/dates/durations';
import { sameFingerprint, type DatedIdentity, type KnownPhoto } from '../../domain/photos/identity';
import type { Asset, PhotoKey } from '../../domain/photos/photo';
import { Problem } from '../../domain/problem';
import type { Core } from '../core';
import type { Sync } from './sync';

/** As long as the system's bin keeps a deleted photo. */
export const BIN_TIME = 30 * DAY;
/** Past this many photos, one listing is quicker than asking for each. */
const FEW_PHOTOS = 50;

/** The only way from a photo's key to its file: every route checks that it is still that photo. */
export function createOriginals({ db, device, library, clock }: Core, sync: Sync) {
  async function assetsNowAt(photos: KnownPhoto[]): Promise<Map<string, Asset>> {
    const assets =
      photos.length > FEW_PHOTOS
        ? await device.photos.list()
        : await Promise.all(photos.map(({ assetId }) => device.photos.find(assetId)));
    return new Map(assets.filter((asset) => asset !== null).map((asset) => [asset.assetId, asset]));
  }

  /**
   * The photos that are still there, oldest first. If an id has passed to another picture, the
   * owner may have chosen by the wrong thumbnail, so nothing goes ahead.
   */
  async function verify(keys: PhotoKey[]): Promise<KnownPhoto[]> {
    const stored = await db.read((sql) => selectPresentPhotos(sql, keys));
    const assets = await assetsNowAt(stored);
    const there = stored.filter(({ assetId }) => assets.has(assetId));
    const same = there.filter((photo) =>
      sameFingerprint(photo, assets.get(photo.assetId) ?? photo),
    );
    if (same.length < keys.length) await sync.run();
    if (same.length < there.length) throw new Problem('libraryChanged');
    if (same.length === 0) throw new Problem('photoGone');
    return same.sort((a, b) => a.takenAt - b.takenAt || a.key - b.key);
  }

  /** Resolves to the photos that really went: none, if the owner refused. */
  async function remove(keys: PhotoKey[]): Promise<PhotoKey[]> {
    const targets = await verify(keys);
    await device.photos.remove(targets.map(({ assetId }) => assetId));
    const left = await assetsNowAt(targets);
    const gone = targets.filter(({ assetId }) => !left.has(assetId)).map(({ key }) => key);
    if (gone.length === 0 || !canSeePhotos(await sync.checkAccess())) return [];

    await sync.amend(async (tx) => {
      await setAside(tx, gone, clock.now());
      await updateExpiry(tx, gone, clock.now() + BIN_TIME);
      library.patch(tx, (catalog) => catalog.remove(gone));
    });
    return gone;
  }

  /** Puts a JPEG in the device library. Android may not read its date, so we store that ourselves. */
  async function add(fileUri: string, date: Pick<DatedIdentity, 'takenAt' | 'day'>) {
    const asset = await device.photos.add(fileUri);
    return sync.amend(async (tx): Promise<PhotoKey> => {
      // The change event may have come first, or the id may be one that Android has reused.
      const earlier = await selectPhotoAt(tx, asset.assetId);
      const displaced = earlier ? [earlier.key] : [];
      await setAside(tx, displaced, clock.now());

      const isKnown = earlier && sameFingerprint(earlier, asset);
      const key = isKnown ? earlier.key : await reserveKeys(tx, 1);
      const photo = { ...asset, key, takenAt: date.takenAt, day: date.day };
      await (isKnown ? bringBack : insertPhotos)(tx, [photo], clock.now());

      const rows = await selectCatalogRows(tx, [key]);
      library.patch(tx, (catalog) => {
        catalog.remove(displaced);
        catalog.add(rows);
      });
      return key;
    });
  }

  return { verify, remove, add };
}

export type Originals = ReturnType<typeof createOriginals>;
