import { createStore } from 'zustand/vanilla';
import type { Database } from '../db/database';
import { selectPreferences, updatePreferences } from '../db/preferences';
import type { Preferences } from '../domain/preferences/preferences';

export async function loadPreferencesStore(db: Database) {
  let stored = await db.read(selectPreferences);
  const store = createStore(() => stored);

  /** Shows at once, and goes back if it cannot be stored. */
  async function save(changes: Partial<Preferences>) {
    store.setState(changes);
    try {
      await db.write((tx) => updatePreferences(tx, changes));
      stored = { ...stored, ...changes };
    } catch (error) {
      store.setState(stored);
      throw error;
    }
  }

  return { ...store, save };
}

export type PreferencesStore = Awaited<ReturnType<typeof loadPreferencesStore>>;
