import type { KeyedLabels } from '../domain/labels/merge';
import type { Naming } from '../domain/labels/steps';
import { lowerOf } from '../domain/labels/text';
import type { PhotoKey } from '../domain/photos/photo';
import type { Reader, Transaction } from './database';
import { LIST, selectJson } from './json';
import { hasLabels, SHELVES, type Shelf } from './shelves';

/** The labels of the given photos, or of every labelled one, present or waiting. */
export async function selectLabels(sql: Reader, keys?: PhotoKey[]) {
  const labels = new Map<PhotoKey, KeyedLabels>();
  for (const shelf of SHELVES) {
    const rows = await selectJson<KeyedLabels[]>(
      sql,
      `SELECT json_group_array(json_object('key', photoKey, 'name', name, 'tags', json((
         SELECT json_group_array(label ORDER BY labelLower) FROM ${shelf.tags} JOIN Tag ON id = tagId
         WHERE ${shelf.link} = photo.${shelf.link}))))
       FROM ${shelf.photos} photo WHERE ${keys ? `photoKey IN ${LIST}` : hasLabels(shelf)}`,
      keys && [JSON.stringify(keys)],
    );
    for (const row of rows) labels.set(row.key, row);
  }
  return labels;
}

export async function updateNames(tx: Transaction, namings: Naming[], now: number) {
  const rows = JSON.stringify(namings.map(({ key, name }) => [key, name, name && lowerOf(name)]));
  const assignment = `name = value ->> 1, nameLower = value ->> 2
                      FROM json_each(?) WHERE photoKey = value ->> 0`;
  await tx.run(`UPDATE PhotoMeta SET updatedAt = ?, ${assignment}`, [now, rows]);
  await tx.run(`UPDATE WaitingPhoto SET ${assignment}`, [rows]);
}

interface TagOnPhotos {
  tagId: string;
  keys: PhotoKey[];
}

function selectByTag(sql: Reader, shelf: Shelf, { tagId, keys }: TagOnPhotos, tagged: boolean) {
  return selectJson<PhotoKey[]>(
    sql,
    `SELECT json_group_array(photoKey) FROM ${shelf.photos} photo
     WHERE photoKey IN ${LIST} AND ${tagged ? '' : 'NOT'} EXISTS (
       SELECT 1 FROM ${shelf.tags} WHERE ${shelf.link} = photo.${shelf.link} AND tagId = ?)`,
    [JSON.stringify(keys), tagId],
  );
}

/** Like `detachTag`, resolves to the photos that it changed. */
export async function attachTag(tx: Transaction, shelf: Shelf, target: TagOnPhotos) {
  const keys = await selectByTag(tx, shelf, target, false);
  await tx.run(
    `INSERT INTO ${shelf.tags} (${shelf.link}, tagId)
     SELECT ${shelf.link}, ? FROM ${shelf.photos} WHERE photoKey IN ${LIST}`,
    [target.tagId, JSON.stringify(keys)],
  );
  return keys;
}

export async function detachTag(tx: Transaction, shelf: Shelf, target: TagOnPhotos) {
  const keys = await selectByTag(tx, shelf, target, true);
  await tx.run(
    `DELETE FROM ${shelf.tags} WHERE tagId = ?
     AND ${shelf.link} IN (SELECT ${shelf.link} FROM ${shelf.photos} WHERE photoKey IN ${LIST})`,
    [target.tagId, JSON.stringify(keys)],
  );
  return keys;
}

export const selectTaggedKeys = (sql: Reader, tagId: string) =>
  selectJson<PhotoKey[]>(
    sql,
    `SELECT json_group_array(photoKey) FROM (
       SELECT photoKey FROM PhotoTag JOIN PhotoMeta USING (assetId) WHERE tagId = ?
       UNION ALL SELECT photoKey FROM WaitingTag WHERE tagId = ?)`,
    [tagId, tagId],
  );
