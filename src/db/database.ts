import { Mutex } from 'async-mutex';

export type SqlValue = string | number | null;

/** The little that Tagroll needs from a SQLite driver. */
export interface Connection {
  exec(statements: string): Promise<void>;
  /** Resolves to the number of rows changed. */
  run(statement: string, params?: SqlValue[]): Promise<number>;
  all<Row>(query: string, params?: SqlValue[]): Promise<Row[]>;
}

export type Reader = Pick<Connection, 'all'>;

export interface Transaction extends Connection {
  /** Runs once the work is safely stored, and before any other work sees the database. */
  afterCommit(effect: () => void): void;
}

/**
 * One connection behind one queue, because expo-sqlite lets any query join an open transaction.
 * Work must not wait on other work of the same database: it would wait for ever.
 */
export interface Database {
  read<T>(work: (sql: Reader) => Promise<T>): Promise<T>;
  write<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
}

export function createDatabase(connection: Connection): Database {
  const queue = new Mutex();

  async function transact<T>(work: (tx: Transaction) => Promise<T>) {
    const effects: (() => void)[] = [];
    let result: T;
    await connection.exec('BEGIN IMMEDIATE');
    try {
      result = await work({ ...connection, afterCommit: (effect) => effects.push(effect) });
      await connection.exec('COMMIT');
    } catch (error) {
      // SQLite has already rolled back after some failures, such as a full disk.
      await connection.exec('ROLLBACK').catch(() => {});
      throw error;
    }
    effects.forEach((effect) => effect());
    return result;
  }

  return {
    read: (work) => queue.runExclusive(() => work(connection)),
    write: (work) => queue.runExclusive(() => transact(work)),
  };
}
