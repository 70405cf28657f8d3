import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useLibrary } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { Text } from '../ui';

/** Stays blank until search can answer. */
export function ResultCount({ count }: { count: number }) {
  const { status, catalog } = useLibrary();
  const hasScanned = useStore(useServices().sync.store, (state) => state.hasScanned);
  return (
    <View aria-live="polite" style={styles.count}>
      {status === 'ready' && (catalog.size > 0 || hasScanned) && (
        <Text testID="result-count" variant="label" color="quiet" oneLine>
          {t('common.photos', { count })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1 },
});
