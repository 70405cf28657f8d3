import type { Provider } from '../domain/uploads/providers';
import type { Reader, Transaction } from './database';

/** The label of each connected account. */
export type ConnectedAccounts = Partial<Record<Provider, string>>;

export async function selectConnectedAccounts(sql: Reader): Promise<ConnectedAccounts> {
  const rows = await sql.all<{ provider: Provider; accountLabel: string }>(
    'SELECT provider, accountLabel FROM CloudAccount WHERE connected',
  );
  return Object.fromEntries(rows.map(({ provider, accountLabel }) => [provider, accountLabel]));
}

export const updateAccount = (
  tx: Transaction,
  provider: Provider,
  label: string | null,
  now: number,
) =>
  tx.run(
    `UPDATE CloudAccount SET connected = ?, accountLabel = ?, connectedAt = ?, pausedUntil = 0
     WHERE provider = ?`,
    label === null ? [0, null, null, provider] : [1, label, now, provider],
  );

export const pauseAccount = (tx: Transaction, provider: Provider, until: number) =>
  tx.run('UPDATE CloudAccount SET pausedUntil = ? WHERE provider = ?', [until, provider]);
