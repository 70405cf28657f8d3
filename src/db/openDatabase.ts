import { createDatabase, type Connection, type Database } from './database';
import { migrations } from './migrations';

export class NewerDatabaseError extends Error {}

/** Brings a database up to date. One that a newer release wrote is refused before any write. */
export async function openDatabase(connection: Connection, steps = migrations): Promise<Database> {
  const [{ user_version: version }] = await connection.all<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > steps.length) throw new NewerDatabaseError(`Database version ${version}`);

  // The default rollback journal keeps everything in one file, which a system backup copies whole.
  await connection.exec('PRAGMA foreign_keys = ON; PRAGMA cache_size = -32000');

  const database = createDatabase(connection);
  if (version < steps.length) {
    await database.write(async (tx) => {
      for (const step of steps.slice(version)) await tx.exec(step);
      await tx.exec(`PRAGMA user_version = ${steps.length}`);
    });
  }
  return database;
}
