import type { FoundLabels } from '../domain/metadata/keywords';
import type { PhotoKey } from '../domain/photos/photo';
import type { Reader, Transaction } from './database';
import { selectJson } from './json';

export interface ScannedPhoto extends FoundLabels {
  key: PhotoKey;
}

export const selectUnscannedKeys = (sql: Reader) =>
  selectJson<PhotoKey[]>(
    sql,
    `SELECT json_group_array(photoKey) FROM PhotoMeta
     WHERE photoKey NOT IN (SELECT photoKey FROM KeywordScan)`,
  );

export const insertScanned = (tx: Transaction, photos: ScannedPhoto[]) =>
  tx.run(
    `INSERT OR REPLACE INTO KeywordScan (photoKey, found)
     SELECT value ->> 'key', value FROM json_each(?)`,
    [JSON.stringify(photos)],
  );

export const selectScanned = (sql: Reader) =>
  selectJson<ScannedPhoto[]>(
    sql,
    'SELECT json_group_array(json(found)) FROM KeywordScan JOIN PhotoMeta USING (photoKey)',
  );

export const countScanned = (sql: Reader) =>
  selectJson<number>(sql, 'SELECT count(*) FROM KeywordScan');

export const deleteScanned = (tx: Transaction) => tx.run('DELETE FROM KeywordScan');
