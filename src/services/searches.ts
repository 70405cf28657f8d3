import { createStore } from 'zustand/vanilla';
import type { Reader, Transaction } from '../db/database';
import {
  deleteSavedSearch,
  insertRecentSearch,
  keepRecentSearches,
  selectRecentSearches,
  selectSavedSearches,
  upsertSavedSearch,
} from '../db/searches';
import { insertTagMerge, selectTagMerges } from '../db/tags';
import { parseName } from '../domain/labels/rules';
import { tidyText } from '../domain/labels/text';
import type { Tag } from '../domain/photos/photo';
import { Problem } from '../domain/problem';
import type { Query } from '../domain/search/query';
import type { SavedSearch } from '../domain/search/savedSearch';
import { sortedByLabel } from '../domain/search/sortKey';
import type { Core } from './core';

const MOST_RECENT = 8;

const selectSearches = async (sql: Reader) => ({
  saved: sortedByLabel(await selectSavedSearches(sql), ({ name }) => name),
  recent: await selectRecentSearches(sql),
  merges: await selectTagMerges(sql),
});

/** Saved and recent searches. */
export async function loadSearches({ db, clock, device }: Core) {
  const stored = await db.read(selectSearches);
  const store = createStore(() => stored);

  async function refresh(tx: Transaction) {
    const searches = await selectSearches(tx);
    tx.afterCommit(() => store.setState(searches));
  }

  const change = (work: (tx: Transaction) => Promise<unknown>) =>
    db.write((tx) => work(tx).then(() => refresh(tx)));

  async function put(search: SavedSearch) {
    const name = parseName(search.name);
    if (!name) throw new Problem('nameMissing');
    await change((tx) => upsertSavedSearch(tx, { ...search, name }, clock.now()));
  }

  return {
    store,
    save: (name: string, query: Query) => put({ ...query, id: device.system.randomId(), name }),
    rename: (search: SavedSearch, name: string) => put({ ...search, name }),

    /** Resolves with its undo. */
    async remove(search: SavedSearch) {
      await change((tx) => deleteSavedSearch(tx, search.id));
      return () => put(search);
    },

    async remember(typed: string) {
      const text = tidyText(typed);
      if (!text || text === store.getState().recent[0]) return;
      await change((tx) => insertRecentSearch(tx, text, MOST_RECENT));
    },

    clearRecent: () => change((tx) => keepRecentSearches(tx, 0)),

    async followMerge(tx: Transaction, from: Tag, into: Tag) {
      await insertTagMerge(tx, from, into);
      await refresh(tx);
    },
  };
}

export type Searches = Awaited<ReturnType<typeof loadSearches>>;
