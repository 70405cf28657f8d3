import type { PhotoKey } from '../domain/photos/photo';
import type { Reader, Transaction } from './database';

interface LibraryState {
  lastKey: PhotoKey;
  labelRevision: number;
  copiedRevision: number;
}

export async function selectLibraryState(sql: Reader): Promise<LibraryState> {
  const [state] = await sql.all<LibraryState>('SELECT * FROM LibraryState');
  return state;
}

/** The first of `count` keys that no photo has had. */
export async function reserveKeys(tx: Transaction, count: number): Promise<PhotoKey> {
  const [{ lastKey }] = await tx.all<{ lastKey: PhotoKey }>(
    'UPDATE LibraryState SET lastKey = lastKey + ? RETURNING lastKey',
    [count],
  );
  return lastKey - count + 1;
}

export const advanceLabelRevision = (tx: Transaction) =>
  tx.run('UPDATE LibraryState SET labelRevision = labelRevision + 1');

export const updateCopiedRevision = (tx: Transaction, revision: number) =>
  tx.run('UPDATE LibraryState SET copiedRevision = ?', [revision]);
