import type * as SqliteModule from 'expo-sqlite';
import type { Connection } from '../../db/database';

export const DATABASE_NAME = 'tagroll.db';

export async function openExpoDatabase(sqlite: typeof SqliteModule): Promise<Connection> {
  const database = await sqlite.openDatabaseAsync(DATABASE_NAME);
  return {
    exec: (statements) => database.execAsync(statements),
    run: async (statement, params = []) => (await database.runAsync(statement, params)).changes,
    all: (query, params = []) => database.getAllAsync(query, params),
  };
}
