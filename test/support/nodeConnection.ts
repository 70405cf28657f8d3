import Sqlite from 'better-sqlite3';
import type { Connection, SqlValue } from '../../src/db/database';

export function nodeConnection(sqlite = new Sqlite(':memory:')): Connection {
  return {
    exec: async (statements) => void sqlite.exec(statements),
    run: async (statement, params = []) => sqlite.prepare(statement).run(params).changes,
    all: async <Row>(query: string, params: SqlValue[] = []) =>
      sqlite.prepare<[SqlValue[]], Row>(query).all(params),
  };
}
