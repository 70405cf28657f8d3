import { z } from 'zod';
import { filterSchema } from '../domain/search/query';
import type { SavedSearch } from '../domain/search/savedSearch';
import type { Reader, Transaction } from './database';

export async function selectSavedSearches(sql: Reader): Promise<SavedSearch[]> {
  const rows = await sql.all<Record<keyof SavedSearch, string>>(
    'SELECT id, name, text, filters FROM SavedSearch',
  );
  return rows.map((row) => ({
    ...row,
    filters: z.array(filterSchema).parse(JSON.parse(row.filters)),
  }));
}

export const upsertSavedSearch = (tx: Transaction, search: SavedSearch, now: number) =>
  tx.run(
    `INSERT INTO SavedSearch (id, name, text, filters, createdAt) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET name = excluded.name`,
    [search.id, search.name, search.text, JSON.stringify(search.filters), now],
  );

export const deleteSavedSearch = (tx: Transaction, id: string) =>
  tx.run('DELETE FROM SavedSearch WHERE id = ?', [id]);

export async function selectRecentSearches(sql: Reader): Promise<string[]> {
  const rows = await sql.all<{ text: string }>(
    'SELECT text FROM RecentSearch ORDER BY position DESC',
  );
  return rows.map(({ text }) => text);
}

export async function insertRecentSearch(tx: Transaction, text: string, keep: number) {
  await tx.run('INSERT OR REPLACE INTO RecentSearch (text) VALUES (?)', [text]);
  await keepRecentSearches(tx, keep);
}

export const keepRecentSearches = (tx: Transaction, keep: number) =>
  tx.run(
    `DELETE FROM RecentSearch
     WHERE position NOT IN (SELECT position FROM RecentSearch ORDER BY position DESC LIMIT ?)`,
    [keep],
  );
