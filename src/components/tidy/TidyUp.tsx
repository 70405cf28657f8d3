import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { untaggedEventBefore } from '../../domain/labels/events';
import type { PhotoKey } from '../../domain/photos/photo';
import { useFeedback } from '../../hooks/useFeedback';
import { useLibrary, useUntaggedCount } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { LibraryPending } from '../library/LibraryPending';
import { Button, goBack, Notice, ProgressBar, Text } from '../ui';
import { EventCard } from './EventCard';

/** Walks back through time, one event of untagged photos after another. */
export function TidyUp() {
  const { labelling } = useServices();
  const { undoable } = useFeedback();
  const view = useLibrary();
  const untagged = useUntaggedCount();
  const [before, setBefore] = useState(Infinity);
  const event = useMemo(() => untaggedEventBefore(view.catalog, before), [view, before]);
  if (view.status !== 'ready') return <LibraryPending />;

  const share = untagged === 0 ? 1 : 1 - untagged / view.catalog.size;
  const progress = t('tidy.progress', {
    percent: Math.min(Math.round(100 * share), untagged ? 99 : 100),
  });

  async function tag(photos: PhotoKey[], add: string[], startedAt: number) {
    const { tagged, undo } = await labelling.changeTags(photos, { add });
    setBefore(startedAt);
    undoable(t('labels.tagged', { count: tagged.length }), () =>
      undo().then(() => setBefore(before)),
    );
  }

  return (
    <>
      <View style={styles.progress}>
        <ProgressBar label={progress} share={share} />
        <Text variant="caption" color="quiet">
          {progress}
        </Text>
      </View>
      {event ? (
        <EventCard
          key={event.startedAt}
          event={event}
          onTag={(photos, labels) => tag(photos, labels, event.startedAt)}
          onSkip={() => setBefore(event.startedAt)}
        />
      ) : (
        <Notice
          icon="sparkles-outline"
          title={t(untagged > 0 ? 'tidy.reachedEnd' : 'tidy.finished')}
          body={untagged > 0 ? t('tidy.invitation', { count: untagged }) : t('tidy.finishedBody')}
        >
          <Button label={t('common.done')} onPress={goBack} />
          {untagged > 0 && (
            <Button look="plain" label={t('tidy.startOver')} onPress={() => setBefore(Infinity)} />
          )}
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.gutter, gap: spacing.xs },
});
