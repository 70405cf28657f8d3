import { randomBytes } from 'node:crypto';
import type { Database } from 'better-sqlite3';
import type { Provider } from '../../../src/domain/uploads/providers';
import { sha256, type Sealer } from '../sealer';

/** One phone's permission to use one cloud account. */
export interface Grant {
  handleHash: string;
  accountHash: string;
  refreshToken: string;
}

export function createGrants(db: Database, sealer: Sealer, now: () => number) {
  const insert = db.prepare('INSERT INTO CloudGrant VALUES (?, ?, ?, ?, ?)');
  const touch = db.prepare<
    [number, string, Provider],
    { accountHash: string; sealedToken: Buffer }
  >(
    `UPDATE CloudGrant SET usedAt = ? WHERE handleHash = ? AND provider = ?
     RETURNING accountHash, sealedToken`,
  );
  const remove = db.prepare('DELETE FROM CloudGrant WHERE handleHash = ?');
  const anyOfAccount = db.prepare('SELECT 1 FROM CloudGrant WHERE accountHash = ?');
  const removeIdle = db.prepare('DELETE FROM CloudGrant WHERE usedAt < ?');

  return {
    /** Returns the handle, which is not stored and cannot be had again. */
    issue(provider: Provider, accountId: string, refreshToken: string): string {
      const handle = randomBytes(32).toString('base64url');
      const sealed = sealer.seal(refreshToken, sha256(handle));
      insert.run(sha256(handle), provider, sha256(`${provider} ${accountId}`), sealed, now());
      return handle;
    },

    use(provider: Provider, handle: string): Grant | null {
      const handleHash = sha256(handle);
      const row = touch.get(now(), handleHash, provider);
      const refreshToken = row && sealer.open(row.sealedToken, handleHash);
      return refreshToken ? { handleHash, accountHash: row.accountHash, refreshToken } : null;
    },

    delete: ({ handleHash }: Grant) => void remove.run(handleHash),
    isAccountInUse: ({ accountHash }: Grant) => anyOfAccount.get(accountHash) !== undefined,
    deleteBefore: (time: number) => void removeIdle.run(time),
  };
}

export type Grants = ReturnType<typeof createGrants>;
