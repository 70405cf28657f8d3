import { z } from 'zod';
import { APPEARANCES, type Preferences } from '../domain/preferences/preferences';
import { SORT_ORDERS } from '../domain/search/query';
import type { Reader, Transaction } from './database';

const flag = z.coerce.boolean();

const preferencesRow = z.object({
  sortOrder: z.enum(SORT_ORDERS),
  uploadFolder: z.string(),
  appearance: z.enum(APPEARANCES),
  wifiOnly: flag,
  shareLocation: flag,
  embedLabels: flag,
  slideHintSeen: flag,
  dateHintSeen: flag,
  tidyCardDismissed: flag,
});

export async function selectPreferences(sql: Reader): Promise<Preferences> {
  const [row] = await sql.all('SELECT * FROM Preferences');
  return preferencesRow.parse(row);
}

export async function updatePreferences(tx: Transaction, changes: Partial<Preferences>) {
  for (const column of preferencesRow.keyof().options) {
    const value = changes[column];
    if (value === undefined) continue;
    await tx.run(`UPDATE Preferences SET ${column} = ?`, [
      typeof value === 'boolean' ? Number(value) : value,
    ]);
  }
}
