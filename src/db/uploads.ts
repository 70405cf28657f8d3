import type { PhotoKey } from '../domain/photos/photo';
import type { Destination } from '../domain/uploads/providers';
import type { Reader, Transaction } from './database';
import { LIST, selectJson } from './json';

export interface Upload {
  provider: Destination;
  remotePath?: string | null;
}

export const insertUploads = (
  tx: Transaction,
  keys: PhotoKey[],
  { provider, remotePath }: Upload,
) =>
  tx.run(
    `INSERT OR REPLACE INTO Upload (photoKey, provider, accountLabel, remotePath)
     SELECT value, provider, accountLabel, ? FROM json_each(?), CloudAccount WHERE provider = ?`,
    [remotePath ?? null, JSON.stringify(keys), provider],
  );

export const selectUploadedKeys = (sql: Reader) =>
  selectJson<PhotoKey[]>(sql, 'SELECT json_group_array(photoKey) FROM Upload');

/** Those of the photos that are in the account connected now, as far as is known. */
export const selectAlreadyUploaded = (sql: Reader, keys: PhotoKey[], provider: Destination) =>
  selectJson<PhotoKey[]>(
    sql,
    `SELECT json_group_array(photoKey) FROM Upload JOIN CloudAccount account USING (provider)
     WHERE provider = ? AND photoKey IN ${LIST}
       AND (Upload.accountLabel IS NULL OR Upload.accountLabel = account.accountLabel)`,
    [provider, JSON.stringify(keys)],
  );

export const selectUploadsOf = (sql: Reader, key: PhotoKey) =>
  sql.all<Upload>('SELECT provider, remotePath FROM Upload WHERE photoKey = ?', [key]);
