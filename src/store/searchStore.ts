import { createStore } from 'zustand/vanilla';
import type { Filter, Query } from '../domain/search/query';

interface SearchState extends Query {
  /** What is in the field. `text` follows it after the debounce. */
  typed: string;
  /** Whether recent searches and ideas show while the field is empty. */
  isOpen: boolean;
}

export function createSearchStore() {
  const store = createStore<SearchState>(() => ({
    typed: '',
    text: '',
    filters: [],
    isOpen: false,
  }));
  return {
    ...store,
    searchFor: (text: string) => store.setState({ typed: text, text }),
    close: () => store.setState({ isOpen: false }),
    addFilter: (filter: Filter, text = '') =>
      store.setState(({ filters }) => ({
        filters: [...filters, filter],
        typed: text,
        text,
        isOpen: false,
      })),
    removeFilter: (index: number) =>
      store.setState(({ filters }) => ({ filters: filters.filter((_, i) => i !== index) })),
  };
}

export type SearchStore = ReturnType<typeof createSearchStore>;
