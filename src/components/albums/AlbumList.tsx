import { router } from 'expo-router';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { fold } from '../../domain/search/fold';
import { useLibrary, useUntaggedCount } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { LibraryPending } from '../library/LibraryPending';
import { Group, LinkRow, Notice, TextField, usePageStyle } from '../ui';
import { SavedSearchRow } from './SavedSearchRow';
import { TagRow } from './TagRow';

export function AlbumList() {
  const { catalog, status } = useLibrary();
  const saved = useStore(useServices().searches.store, (state) => state.saved);
  const untagged = useUntaggedCount();
  const pageStyle = usePageStyle();
  const [typed, setTyped] = useState('');
  if (status !== 'ready') return <LibraryPending />;

  const text = typed.trim();
  const matches = (label: string) => !text || fold(label).includes(fold(text));
  const tags = catalog.tags.albums().map(({ tag }) => tag);
  const albums = [
    ...saved.filter(({ name }) => matches(name)),
    ...tags.filter(({ label }) => matches(label)),
  ];

  return (
    <FlatList
      data={albums}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) =>
        'label' in item ? <TagRow tag={item} /> : <SavedSearchRow search={item} />
      }
      windowSize={5}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pageStyle}
      ListHeaderComponent={
        <View style={styles.header}>
          <TextField
            icon="search"
            label={t('tags.filter')}
            autoCorrect={false}
            value={typed}
            onChangeText={setTyped}
            onClear={typed ? () => setTyped('') : undefined}
          />
          {untagged > 0 && !text && (
            <Group>
              <LinkRow
                icon="sparkles-outline"
                label={t('tidy.title')}
                detail={t('tidy.invitation', { count: untagged })}
                onPress={() => router.navigate('/tidy')}
              />
            </Group>
          )}
        </View>
      }
      ListEmptyComponent={
        text ? (
          <Notice icon="search" title={t('tags.noMatch', { text })} />
        ) : (
          <Notice icon="pricetags-outline" title={t('tags.empty')} body={t('tags.emptyBody')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm, gap: spacing.md },
});
