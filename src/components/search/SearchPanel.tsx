import { useMemo } from 'react';
import { useStore } from 'zustand';
import { Suggester } from '../../domain/search/suggestions';
import type { Search } from '../../hooks/useSearch';
import { t } from '../../i18n';
import { ChipWrap } from '../ui';
import { FilterChip } from './FilterChip';
import { SearchStarters } from './SearchStarters';
import { SuggestionStrip } from './SuggestionStrip';

/** The chips under the search field: filters in force, then what could be added. */
export function SearchPanel({ search }: { search: Search }) {
  const { store, matcher, query, within } = search;
  const isOpen = useStore(store, (state) => state.isOpen);
  const suggestions = useMemo(
    () => new Suggester(matcher, query, within).forText((lack) => t(`search.lacks.${lack}`)),
    [matcher, query, within],
  );

  return (
    <>
      <ChipWrap>
        {query.filters.map((filter, i) => (
          <FilterChip key={i} isApplied filter={filter} onPress={() => store.removeFilter(i)} />
        ))}
      </ChipWrap>
      {isOpen && query.text === '' && <SearchStarters search={search} />}
      <SuggestionStrip suggestions={suggestions} store={store} />
    </>
  );
}
