import { useMemo } from 'react';
import { useStore } from 'zustand';
import { Suggester } from '../../domain/search/suggestions';
import { useFeedback } from '../../hooks/useFeedback';
import type { Search } from '../../hooks/useSearch';
import { usePreference, useServices } from '../../hooks/useServices';
import { useUnmount } from '../../hooks/useSystemEvents';
import { t } from '../../i18n';
import { Banner, Chip, ChipStrip, IconButton } from '../ui';
import { SuggestionStrip } from './SuggestionStrip';

/** What an empty, focused search field offers. */
export function SearchStarters({ search: { store, matcher, query, within } }: { search: Search }) {
  const { searches, preferences } = useServices();
  const { attempt } = useFeedback();
  const recent = useStore(searches.store, (state) => state.recent);
  const starters = useMemo(
    () => new Suggester(matcher, query, within).starters(),
    [matcher, query, within],
  );
  const dateHintSeen = usePreference('dateHintSeen');
  useUnmount(() => dateHintSeen || attempt(() => preferences.save({ dateHintSeen: true })));

  return (
    <>
      {!dateHintSeen && <Banner icon="calendar-outline" message={t('search.dateHint')} />}
      {recent.length > 0 && (
        <ChipStrip>
          {recent.map((text) => (
            <Chip
              key={text}
              icon="time-outline"
              label={text}
              onPress={() => store.searchFor(text)}
            />
          ))}
          <IconButton
            small
            icon="trash-outline"
            color="quiet"
            label={t('search.clearRecent')}
            onPress={() => attempt(searches.clearRecent)}
          />
        </ChipStrip>
      )}
      <SuggestionStrip suggestions={starters} store={store} />
    </>
  );
}
