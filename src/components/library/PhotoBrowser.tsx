import { router } from 'expo-router';
import { useCallback, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { PILL_BAR_CLEARANCE } from '../../constants/layout';
import { EVERYTHING, SORT_ORDERS, type Query } from '../../domain/search/query';
import type { Results } from '../../domain/search/results';
import { useFeedback } from '../../hooks/useFeedback';
import { useLibrary } from '../../hooks/useLibrary';
import { useSearch } from '../../hooks/useSearch';
import { usePreference, useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { createSelectionStore } from '../../store/selectionStore';
import { spacing } from '../../theme';
import { PhotoGrid } from '../grid/PhotoGrid';
import { NoMatches } from '../search/NoMatches';
import { SaveSearchButton } from '../search/SaveSearchButton';
import { SearchField } from '../search/SearchField';
import { SearchPanel } from '../search/SearchPanel';
import { SelectionBar } from '../selection/SelectionBar';
import { SelectionHeader } from '../selection/SelectionHeader';
import { Button } from '../ui';
import { LibraryPending } from './LibraryPending';
import { ResultCount } from './ResultCount';
import { SortMenu } from './SortMenu';

interface Props {
  /** Limits the screen to an album. */
  album?: Query;
  renderHeader(searchActions: ReactNode): ReactNode;
  renderBanners?(isSearching: boolean): ReactNode;
  empty: ReactNode;
}

/** A grid with its search, sort and selection: the Library, and every album. */
export function PhotoBrowser({ album, renderHeader, renderBanners, empty }: Props) {
  const { searches, viewer } = useServices();
  const { attempt } = useFeedback();
  const { bottom } = useSafeAreaInsets();
  const isReady = useLibrary().status === 'ready';

  const orders = album ? SORT_ORDERS.filter((order) => order !== 'tag') : SORT_ORDERS;
  const preferred = usePreference('sortOrder');
  const sort = orders.find((order) => order === preferred) ?? orders[0];
  const search = useSearch(album ?? EVERYTHING, sort);
  const { results, store, query } = search;
  const isSearchOpen = useStore(store, ({ isOpen }) => isOpen);

  const [selection] = useState(createSelectionStore);
  const isSelecting = useStore(selection, ({ isActive }) => isActive);
  // An action must never reach a photo that the search hides.
  useLayoutEffect(() => selection.keepOnly((key) => results.has(key)), [selection, results]);

  const settleSearch = useCallback(() => {
    Keyboard.dismiss();
    store.close();
    void attempt(() => searches.remember(store.getState().text));
  }, [store, searches, attempt]);

  const open = useCallback(
    (sequence: Results, cell: number) => {
      settleSearch();
      viewer.setState({ sequence });
      router.navigate({ pathname: '/photo/[key]', params: { key: sequence.keyAt(cell), cell } });
    },
    [settleSearch, viewer],
  );

  function body() {
    const needsWholeLibrary = album || search.isActive || results.count === 0;
    if (!isReady && needsWholeLibrary) return <LibraryPending />;
    if (results.count === 0) return search.isActive ? <NoMatches search={search} /> : empty;
    return (
      <PhotoGrid
        results={results}
        selection={selection}
        bottomInset={bottom + (isSelecting ? PILL_BAR_CLEARANCE : 0)}
        resetKey={JSON.stringify([query, sort])}
        onOpen={open}
        onScrollStart={settleSearch}
      />
    );
  }

  return (
    <>
      {isSelecting ? (
        <SelectionHeader selection={selection} results={results} />
      ) : (
        renderHeader(
          search.isActive && <SaveSearchButton scope={album ?? EVERYTHING} query={query} />,
        )
      )}
      <View style={styles.controls}>
        <SearchField
          store={store}
          placeholder={t(album ? 'search.withinAlbum' : 'search.placeholder')}
          onSubmit={settleSearch}
        />
        {isReady && <SearchPanel search={search} />}
        <View style={styles.toolbar}>
          <ResultCount count={results.count} />
          <SortMenu sort={sort} orders={orders} />
          {!isSelecting && (
            <Button
              compact
              look="plain"
              label={t('selection.select')}
              disabled={results.count === 0}
              onPress={() => {
                settleSearch();
                selection.begin();
              }}
              style={styles.select}
            />
          )}
        </View>
        {renderBanners?.(search.isActive || isSearchOpen)}
      </View>
      {body()}
      {isSelecting && <SelectionBar selection={selection} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.gutter },
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  select: { marginRight: -spacing.md },
});
