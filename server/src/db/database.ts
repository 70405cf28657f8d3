import Sqlite, { type Database } from 'better-sqlite3';
import { migrations } from './migrations';

export function openDatabase(path: string): Database {
  const db = new Sqlite(path);
  const version = Number(db.pragma('user_version', { simple: true }));
  if (version > migrations.length) {
    db.close();
    throw new Error(`${path} was written by a newer release of the server`);
  }

  db.pragma('journal_mode = WAL');
  // An attempt must be on disk before its photo is sent.
  db.pragma('synchronous = FULL');
  db.pragma('secure_delete = ON');
  db.transaction(() => {
    for (const migration of migrations.slice(version)) db.exec(migration);
    db.pragma(`user_version = ${migrations.length}`);
  })();
  return db;
}
