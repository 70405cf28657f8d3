import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { PhotoKey } from '../../domain/photos/photo';
import { DESTINATIONS } from '../../domain/uploads/providers';
import { useLibrary } from '../../hooks/useLibrary';
import { useLoaded } from '../../hooks/useLoaded';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Icon, Text } from '../ui';
import { STATE_LOOKS } from '../uploads/stateLooks';

export function UploadStatus({ photoKey }: { photoKey: PhotoKey }) {
  const { history, uploads } = useServices();
  const view = useLibrary();
  const counts = useStore(uploads.store, (state) => state.counts);
  const load = useCallback(() => history.statusOf(photoKey), [history, photoKey]);
  const { value } = useLoaded(
    load,
    useMemo(() => [view, counts], [view, counts]),
  );

  return DESTINATIONS.map((destination) => {
    const job = value?.jobs.find(({ provider }) => provider === destination);
    if (!job && !value?.uploads.some(({ provider }) => provider === destination)) return null;

    const arrived = t(destination === 'icloud' ? 'sending.savedToFiles' : 'uploads.uploaded');
    const failure = job?.state === 'failed' && job.error && t(`uploads.failures.${job.error}`);
    const state = failure || (job ? t(`uploads.states.${job.state}`) : arrived);
    return (
      <View key={destination} style={styles.line}>
        <Icon {...STATE_LOOKS[job?.state ?? 'done']} size={16} />
        <Text variant="caption" color="quiet" style={styles.words}>
          {t('uploads.status', { provider: t(`cloud.names.${destination}`), state })}
        </Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1 },
});
