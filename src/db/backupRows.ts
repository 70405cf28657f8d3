import type { PhotoKey } from '../domain/photos/photo';
import type { Reader } from './database';
import { LIST, selectJson } from './json';
import { HAS_TWIN, hasLabels, SHELVES } from './shelves';

export function selectKeysWorthKeeping(sql: Reader) {
  const shelves = SHELVES.map(
    (shelf) =>
      `SELECT photoKey FROM ${shelf.photos} photo
       WHERE ${hasLabels(shelf)} OR ${HAS_TWIN} OR photoKey IN (SELECT photoKey FROM Upload)`,
  );
  return selectJson<PhotoKey[]>(
    sql,
    `SELECT json_group_array(photoKey) FROM (${shelves.join(' UNION ALL ')})`,
  );
}

/** Rows of the backup file. SQLite writes the JSON, off the thread that draws the screen. */
export async function selectBackupRows(sql: Reader, keys: PhotoKey[]): Promise<string[]> {
  const shelves = SHELVES.map(
    ({ photos, tags, link }) =>
      `SELECT group_concat(json_array(
         assetId, filename, creationTime, width, height, takenAt, day, name,
         json((SELECT json_group_array(label) FROM ${tags} JOIN Tag ON id = tagId
               WHERE ${link} = photo.${link})),
         json((SELECT json_group_array(provider) FROM Upload WHERE photoKey = photo.photoKey))
       ), ',' || char(10)) AS lines
       FROM ${photos} photo WHERE photoKey IN ${LIST}`,
  );
  const rows = await sql.all<{ lines: string | null }>(
    shelves.join(' UNION ALL '),
    SHELVES.map(() => JSON.stringify(keys)),
  );
  return rows.flatMap(({ lines }) => lines ?? []);
}
