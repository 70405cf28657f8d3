import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { formatCount, t } from '../../i18n';
import type { SelectionStore } from '../../store/selectionStore';
import { PillAction, PillBar, Text } from '../ui';
import { useSelectionActions } from './useSelectionActions';

function Counter({ selection }: { selection: SelectionStore }) {
  const count = useStore(selection, (state) => state.count);
  return (
    <View accessible aria-live="polite" style={styles.counter}>
      <Text
        testID="selection-count"
        variant={count < 10_000 ? 'heading' : 'tiny'}
        color="accent"
        oneLine
      >
        {formatCount(count)}
      </Text>
      <Text variant="tiny" color="quiet" oneLine>
        {t('selection.selected')}
      </Text>
    </View>
  );
}

export function SelectionBar({ selection }: { selection: SelectionStore }) {
  const disabled = useStore(selection, ({ count }) => count === 0);
  const actions = useSelectionActions(selection);
  const { bottom } = useSafeAreaInsets();

  return (
    <PillBar style={[styles.floating, { bottom }]}>
      <Counter selection={selection} />
      <PillAction
        icon="pricetag-outline"
        label={t('actions.tag')}
        disabled={disabled}
        onPress={actions.openTagSheet}
      />
      <PillAction
        icon="text-outline"
        label={t('actions.name')}
        disabled={disabled}
        onPress={actions.openNameSheet}
      />
      <PillAction {...actions.share} disabled={disabled} />
      <PillAction {...actions.upload} disabled={disabled} />
      <PillAction {...actions.delete} disabled={disabled} />
    </PillBar>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', left: 0, right: 0 },
  counter: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
