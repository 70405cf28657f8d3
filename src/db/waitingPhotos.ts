import type { PhotoKey } from '../domain/photos/photo';
import type { KeyedPhoto } from '../domain/photos/reconcile';
import type { Reader, Transaction } from './database';
import { LIST, selectJson } from './json';
import { insertPhotos, PHOTO_COLUMNS, PHOTO_VALUES, photoRow } from './photos';
import { HAS_TWIN, hasLabels, WAITING } from './shelves';

/** Deletes photos' rows, once their labels are safe among the waiting. */
export async function setAside(tx: Transaction, keys: PhotoKey[], now: number) {
  const list = JSON.stringify(keys);
  await tx.run(
    `INSERT INTO WaitingPhoto (${PHOTO_COLUMNS}, name, nameLower, waitingSince)
     SELECT ${PHOTO_COLUMNS}, name, nameLower, ? FROM PhotoMeta WHERE photoKey IN ${LIST}`,
    [now, list],
  );
  await tx.run(
    `INSERT INTO WaitingTag (photoKey, tagId)
     SELECT photoKey, tagId FROM PhotoMeta JOIN PhotoTag USING (assetId) WHERE photoKey IN ${LIST}`,
    [list],
  );
  await tx.run(`DELETE FROM PhotoMeta WHERE photoKey IN ${LIST}`, [list]);
}

/** Gives waiting photos their rows back, labels included. */
export async function bringBack(tx: Transaction, photos: KeyedPhoto[], now: number) {
  if ((await insertPhotos(tx, photos, now)) < photos.length) {
    throw new Error('A returning photo’s asset id is taken');
  }
  const list = JSON.stringify(photos.map(({ key }) => key));
  await tx.run(
    `UPDATE PhotoMeta SET name = waiting.name, nameLower = waiting.nameLower
     FROM WaitingPhoto waiting
     WHERE waiting.photoKey = PhotoMeta.photoKey AND waiting.photoKey IN ${LIST}
       AND waiting.name IS NOT NULL`,
    [list],
  );
  await tx.run(
    `INSERT INTO PhotoTag (assetId, tagId)
     SELECT assetId, tagId FROM WaitingTag JOIN PhotoMeta USING (photoKey) WHERE photoKey IN ${LIST}`,
    [list],
  );
  await tx.run(`DELETE FROM WaitingPhoto WHERE photoKey IN ${LIST}`, [list]);
}

export const insertImported = (tx: Transaction, photos: KeyedPhoto[], now: number) =>
  tx.run(
    `INSERT INTO WaitingPhoto (${PHOTO_COLUMNS}, imported, waitingSince)
     SELECT ${PHOTO_VALUES}, TRUE, ? FROM json_each(?)`,
    [now, JSON.stringify(photos.map(photoRow))],
  );

export const updateExpiry = (tx: Transaction, keys: PhotoKey[], expiresAt: number) =>
  tx.run(`UPDATE WaitingPhoto SET expiresAt = ? WHERE photoKey IN ${LIST}`, [
    expiresAt,
    JSON.stringify(keys),
  ]);

const LABELLED_KEYS = `SELECT json_group_array(photoKey) FROM WaitingPhoto photo WHERE ${hasLabels(WAITING)}`;

export const selectWaitingKeys = (sql: Reader) => selectJson<PhotoKey[]>(sql, LABELLED_KEYS);

export const selectExpiredKeys = (sql: Reader, now: number) =>
  selectJson<PhotoKey[]>(sql, `${LABELLED_KEYS} AND expiresAt <= ?`, [now]);

/** Forgets long-gone photos that nothing depends on. */
export const deleteIdleWaiting = (tx: Transaction, waitingSince: number) =>
  tx.run(
    `DELETE FROM WaitingPhoto AS photo
     WHERE waitingSince <= ? AND NOT ${hasLabels(WAITING)}
       AND photoKey NOT IN (SELECT photoKey FROM Upload UNION ALL SELECT photoKey FROM UploadJob)
       AND (${HAS_TWIN}) IS NOT TRUE`,
    [waitingSince],
  );
