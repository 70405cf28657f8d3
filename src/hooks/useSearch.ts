import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { intersect } from '../domain/catalog/bitset';
import type { Query, SortOrder } from '../domain/search/query';
import { Results } from '../domain/search/results';
import { createSearchStore } from '../store/searchStore';
import { useCurrentQuery, useMatcher } from './useLibrary';

/** A screen's own search, within the photos that `scope` finds. */
export function useSearch(scope: Query, sort: SortOrder) {
  const [store] = useState(createSearchStore);
  const text = useStore(store, (state) => state.text);
  const filters = useStore(store, (state) => state.filters);
  const query = useCurrentQuery({ text, filters });
  const currentScope = useCurrentQuery(scope);
  const matcher = useMatcher();

  const within = useMemo(() => matcher.query(currentScope), [matcher, currentScope]);
  const results = useMemo(
    () => new Results(matcher.catalog, intersect(matcher.query(query), within), sort),
    [matcher, query, within, sort],
  );

  const isActive = text.trim() !== '' || filters.length > 0;
  return { store, query, matcher, within, results, isActive };
}

export type Search = ReturnType<typeof useSearch>;
