import { filterId } from '../../domain/search/query';
import type { Suggestion } from '../../domain/search/suggestions';
import type { SearchStore } from '../../store/searchStore';
import { ChipStrip } from '../ui';
import { FilterChip } from './FilterChip';

export function SuggestionStrip({
  suggestions,
  store,
}: {
  suggestions: Suggestion[];
  store: SearchStore;
}) {
  if (suggestions.length === 0) return null;
  return (
    <ChipStrip>
      {suggestions.map(({ filter, text, count }) => (
        <FilterChip
          key={filterId(filter)}
          filter={filter}
          count={count}
          onPress={() => store.addFilter(filter, text)}
        />
      ))}
    </ChipStrip>
  );
}
