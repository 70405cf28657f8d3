import { useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { PhotoEvent } from '../../domain/labels/events';
import type { PhotoKey } from '../../domain/photos/photo';
import { Results } from '../../domain/search/results';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useServices } from '../../hooks/useServices';
import { useTagDraft } from '../../hooks/useTagEntry';
import { t } from '../../i18n';
import { createSelectionStore } from '../../store/selectionStore';
import { spacing } from '../../theme';
import { PhotoGrid } from '../grid/PhotoGrid';
import { TagField } from '../labels/TagField';
import { Button, ButtonRow, FormDock, Text } from '../ui';

interface Props {
  event: PhotoEvent;
  onTag(photos: PhotoKey[], labels: string[]): Promise<void>;
  onSkip(): void;
}

export function EventCard({ event, onTag, onSkip }: Props) {
  const { library, dates } = useServices();
  const results = useMemo(
    () => new Results(library.view().catalog, event.photos, 'date_asc'),
    [library, event],
  );
  const photos = useMemo(() => results.keys(), [results]);
  const [selection] = useState(() => createSelectionStore(photos));
  useLayoutEffect(() => selection.keepOnly((key) => results.has(key)), [selection, results]);
  const count = useStore(selection, (state) => state.count);
  const entry = useTagDraft();

  const [tag, isBusy] = useBusyAction(async () => {
    const labels = entry.finish();
    if (labels) await onTag(selection.keys(), labels);
  });

  const form = (
    <>
      <TagField entry={entry} photos={photos} />
      <ButtonRow>
        <Button look="soft" label={t('common.skip')} onPress={onSkip} />
        <Button
          label={t('labels.tagTitle', { count })}
          disabled={count === 0 || !entry.hasInput}
          isBusy={isBusy}
          onPress={tag}
        />
      </ButtonRow>
    </>
  );

  return (
    <FormDock form={form}>
      <View style={styles.title}>
        <Text role="heading" variant="title">
          {t('tidy.event', {
            dates: event.from === event.to ? dates.weekday(event.from) : dates.range(event),
            photos: t('common.photos', { count: results.count }),
          })}
        </Text>
        <Text variant="caption" color="quiet">
          {t('tidy.hint')}
        </Text>
      </View>
      <PhotoGrid results={results} selection={selection} />
    </FormDock>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
});
