import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RankedSet } from '../../domain/catalog/bitset';
import type { Query } from '../../domain/search/query';
import { useFeedback } from '../../hooks/useFeedback';
import { useCurrentQuery, useMatcher } from '../../hooks/useLibrary';
import { t } from '../../i18n';
import { radius, spacing } from '../../theme';
import { Thumbnail } from '../grid/Thumbnail';
import { IconButton, Tappable, Text, useAsk } from '../ui';

interface Props {
  label: string;
  query: Query;
  isSavedSearch?: boolean;
  onOpen(): void;
  onRename(text: string): Promise<unknown>;
  onDelete(): Promise<unknown>;
}

export function AlbumRow({ label, query, isSavedSearch, onOpen, onRename, onDelete }: Props) {
  const ask = useAsk();
  const { attempt } = useFeedback();
  const matcher = useMatcher();
  const current = useCurrentQuery(query);
  const found = useMemo(() => new RankedSet(matcher.query(current)), [matcher, current]);
  const cover =
    found.count > 0 ? matcher.catalog.timeline.columns.assetIds[found.select(0)] : undefined;
  const photos = t('common.photos', { count: found.count });

  async function showOptions() {
    const choice = await ask.choose(label, [
      { value: 'rename', label: t('common.rename'), icon: 'pencil-outline' },
      { value: 'delete', label: t('common.delete'), icon: 'trash-outline' },
    ]);
    if (choice === 'delete') await attempt(onDelete);
    if (choice !== 'rename') return;
    await ask.forText({
      title: t('tags.renameTitle', { label }),
      label: t('tags.newName'),
      initial: label,
      onSubmit: onRename,
    });
  }

  return (
    <View style={styles.row}>
      <Tappable aria-label={`${label}, ${photos}`} onPress={onOpen} style={styles.album}>
        <Thumbnail assetId={cover} style={styles.cover} />
        <View style={styles.words}>
          <Text variant="strong">{label}</Text>
          <Text variant="caption" color="quiet">
            {isSavedSearch ? t('tags.savedSearch', { photos }) : photos}
          </Text>
        </View>
      </Tappable>
      <IconButton
        small
        icon="ellipsis-horizontal"
        color="quiet"
        label={t('tags.options', { label })}
        onPress={showOptions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  album: {
    flex: 1,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  cover: { width: 60, height: 60, borderRadius: radius.card },
  words: { flex: 1 },
});
