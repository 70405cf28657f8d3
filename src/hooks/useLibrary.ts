import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { RankedSet } from '../domain/catalog/bitset';
import { localDay } from '../domain/dates/day';
import type { PhotoKey } from '../domain/photos/photo';
import { Matcher } from '../domain/search/match';
import type { Query } from '../domain/search/query';
import { withCurrentTags } from '../domain/search/savedSearch';
import { useServices } from './useServices';

/** The catalog changes in place, so whatever is derived from it must depend on this whole view. */
export function useLibrary() {
  const { library } = useServices();
  return useSyncExternalStore(library.subscribe, library.view);
}

export function usePhoto(key: PhotoKey) {
  const view = useLibrary();
  return useMemo(() => view.catalog.photo(key), [view, key]);
}

/** A new matcher whenever its answers may differ. */
export function useMatcher() {
  const { calendar, clock } = useServices();
  const view = useLibrary();
  const today = localDay(clock.now());
  return useMemo(() => new Matcher(view.catalog, { calendar, today }), [view, calendar, today]);
}

export function useCurrentQuery({ text, filters }: Query): Query {
  const view = useLibrary();
  const merges = useStore(useServices().searches.store, (state) => state.merges);
  return useMemo(
    () => ({ text, filters: withCurrentTags(filters, view.catalog.tags, merges) }),
    [text, filters, view, merges],
  );
}

export function useUntaggedCount(): number {
  const view = useLibrary();
  return useMemo(() => {
    const { catalog, status } = view;
    return status === 'ready' ? catalog.size - new RankedSet(catalog.tags.tagged()).count : 0;
  }, [view]);
}
