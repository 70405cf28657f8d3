import type { CatalogRows } from '../domain/catalog/catalog';
import type { PhotoKey } from '../domain/photos/photo';
import type { SortOrder } from '../domain/search/query';
import type { Reader } from './database';
import { LIST, selectJson } from './json';

/** The given photos with their labels, or without `keys` every photo and every tag. */
export async function selectCatalogRows(sql: Reader, keys?: PhotoKey[]): Promise<CatalogRows> {
  const wanted = keys ? `photoKey IN ${LIST}` : 'TRUE';
  const params = keys ? [JSON.stringify(keys)] : [];

  const [photos, names, albums] = await Promise.all([
    selectJson<CatalogRows['photos']>(
      sql,
      `SELECT json_object(
         'keys', json_group_array(photoKey), 'assetIds', json_group_array(assetId),
         'takenAts', json_group_array(takenAt), 'days', json_group_array(day))
       FROM (SELECT photoKey, assetId, takenAt, day FROM PhotoMeta WHERE ${wanted}
             ORDER BY takenAt DESC, photoKey DESC)`,
      params,
    ),
    selectJson<CatalogRows['names']>(
      sql,
      `SELECT json_object('keys', json_group_array(photoKey), 'names', json_group_array(name))
       FROM PhotoMeta WHERE name IS NOT NULL AND ${wanted}`,
      params,
    ),
    selectJson<CatalogRows['albums']>(
      sql,
      `SELECT json_group_array(json_object(
         'tag', json_object('id', id, 'label', label),
         'usedAt', usedAt, 'keys', json(ifnull(keys, '[]'))))
       FROM Tag ${keys ? '' : 'LEFT'} JOIN (
         SELECT tagId, json_group_array(photoKey) AS keys
         FROM PhotoTag JOIN PhotoMeta USING (assetId) WHERE ${wanted} GROUP BY tagId
       ) ON tagId = id`,
      params,
    ),
  ]);
  return { photos, names, albums };
}

const NEWEST_FIRST = 'SELECT photoKey FROM PhotoMeta ORDER BY takenAt DESC, photoKey DESC';

const LEADING: Record<SortOrder, string[]> = {
  date_desc: [NEWEST_FIRST],
  date_asc: ['SELECT photoKey FROM PhotoMeta ORDER BY takenAt, photoKey'],
  name: ['SELECT photoKey FROM PhotoMeta WHERE name IS NOT NULL ORDER BY nameLower', NEWEST_FIRST],
  tag: [
    `SELECT photoKey FROM Tag CROSS JOIN PhotoTag ON tagId = id JOIN PhotoMeta USING (assetId)
     ORDER BY labelLower, takenAt DESC`,
    NEWEST_FIRST,
  ],
};

/** Enough photos for the first screen of a sort, straight from the table's indexes. */
export function selectLeadingKeys(sql: Reader, sort: SortOrder, limit: number) {
  const queries = LEADING[sort].map((query) => `SELECT * FROM (${query} LIMIT ${limit})`);
  return selectJson<PhotoKey[]>(
    sql,
    `SELECT json_group_array(photoKey) FROM (${queries.join(' UNION ')})`,
  );
}
