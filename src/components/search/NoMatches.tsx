import { useMemo } from 'react';
import { nearestWords } from '../../domain/search/nearestWords';
import type { Search } from '../../hooks/useSearch';
import { t } from '../../i18n';
import { Button, Notice } from '../ui';

export function NoMatches({ search: { store, matcher, query } }: { search: Search }) {
  const text = query.text.trim();
  const nearest = useMemo(() => nearestWords(matcher, text), [matcher, text]);
  return (
    <Notice icon="search" title={text ? t('search.noMatch', { text }) : t('search.noMatchFilters')}>
      {nearest !== null && (
        <Button
          look="soft"
          label={t('search.didYouMean', { text: nearest })}
          onPress={() => store.searchFor(nearest)}
        />
      )}
    </Notice>
  );
}
