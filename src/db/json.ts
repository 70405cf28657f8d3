import type { Reader, SqlValue } from './database';

/** Binds a whole list as one parameter: `photoKey IN ${LIST}` with `JSON.stringify(keys)`. */
export const LIST = '(SELECT value FROM json_each(?))';

/** Reads a query's single JSON cell. Many rows cross from SQLite several times faster this way. */
export async function selectJson<T>(sql: Reader, query: string, params?: SqlValue[]): Promise<T> {
  const [{ json }] = await sql.all<{ json: string }>(`SELECT (${query}) AS json`, params);
  return JSON.parse(json) as T;
}
