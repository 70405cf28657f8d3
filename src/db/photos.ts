import { dateTokens } from '../domain/dates/dateTokens';
import type { Identity, KnownPhoto } from '../domain/photos/identity';
import type { PhotoKey } from '../domain/photos/photo';
import type { KeyedPhoto } from '../domain/photos/reconcile';
import type { Reader, SqlValue, Transaction } from './database';
import { LIST, selectJson } from './json';

export const PHOTO_COLUMNS =
  'photoKey, assetId, takenAt, day, creationTime, filename, width, height';

/** The same columns, out of a `json_each` over `photoRow`s. */
export const PHOTO_VALUES = PHOTO_COLUMNS.split(', ')
  .map((_, i) => `value ->> ${i}`)
  .join(', ');

export const photoRow = (photo: KeyedPhoto) =>
  [
    photo.key,
    photo.assetId,
    photo.takenAt,
    photo.day,
    photo.creationTime,
    photo.filename,
    photo.width,
    photo.height,
  ] as const;

/** Resolves to how many went in: a photo whose asset id already has a row does not. */
export function insertPhotos(tx: Transaction, photos: KeyedPhoto[], now: number) {
  const tokensByDay = new Map<number, string>();
  const rows = photos.map((photo) => {
    if (!tokensByDay.has(photo.day)) tokensByDay.set(photo.day, dateTokens(photo.day));
    return [...photoRow(photo), tokensByDay.get(photo.day)];
  });
  return tx.run(
    `INSERT INTO PhotoMeta (${PHOTO_COLUMNS}, dateTokens, updatedAt)
     SELECT ${PHOTO_VALUES}, value ->> 8, ? FROM json_each(?) WHERE TRUE
     ON CONFLICT (assetId) DO NOTHING`,
    [now, JSON.stringify(rows)],
  );
}

async function selectPhotos(sql: Reader, state: string, source: string, params?: SqlValue[]) {
  const rows = await selectJson<[...ReturnType<typeof photoRow>, KnownPhoto['state']][]>(
    sql,
    `SELECT json_group_array(json_array(${PHOTO_COLUMNS}, ${state})) FROM ${source}`,
    params,
  );
  return rows.map((row): KnownPhoto => ({
    key: row[0],
    assetId: row[1],
    takenAt: row[2],
    day: row[3],
    creationTime: row[4],
    filename: row[5],
    width: row[6],
    height: row[7],
    state: row[8],
  }));
}

export const selectPresentPhotos = (sql: Reader, keys: PhotoKey[]) =>
  selectPhotos(sql, `'present'`, `PhotoMeta WHERE photoKey IN ${LIST}`, [JSON.stringify(keys)]);

export const selectOtherPhotos = (sql: Reader, keys: (PhotoKey | null)[]) =>
  selectPhotos(sql, `'present'`, `PhotoMeta WHERE (photoKey IN ${LIST}) IS NOT TRUE`, [
    JSON.stringify(keys),
  ]);

export const selectWaitingPhotos = (sql: Reader) =>
  selectPhotos(sql, `iif(imported, 'imported', 'waiting')`, 'WaitingPhoto');

export const countPresentPhotos = (sql: Reader) =>
  selectJson<number>(sql, 'SELECT count(*) FROM PhotoMeta');

/** For each asset, the key of the row that has its id and fingerprint, or null. */
export function selectUnchangedKeys(sql: Reader, assets: Identity[]) {
  const rows = assets.map((asset) => [
    asset.assetId,
    asset.creationTime,
    asset.filename,
    asset.width,
    asset.height,
  ]);
  return selectJson<(PhotoKey | null)[]>(
    sql,
    `SELECT json_group_array((
       SELECT photoKey FROM PhotoMeta WHERE assetId = value ->> 0
       AND (creationTime, filename, width, height) IS (value ->> 1, value ->> 2, value ->> 3, value ->> 4)
     )) FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

/** Present photos first, then waiting ones. */
export async function selectKnownPhotos(sql: Reader): Promise<KnownPhoto[]> {
  const present = await selectPhotos(sql, `'present'`, 'PhotoMeta');
  return present.concat(await selectWaitingPhotos(sql));
}

export async function selectPhotoAt(sql: Reader, assetId: string): Promise<KnownPhoto | undefined> {
  const [photo] = await selectPhotos(sql, `'present'`, 'PhotoMeta WHERE assetId = ?', [assetId]);
  return photo;
}
