import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Results } from '../../domain/search/results';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { useBackButton } from '../../hooks/useSystemEvents';
import { t } from '../../i18n';
import type { SelectionStore } from '../../store/selectionStore';
import { Button, HeaderBar, IconButton } from '../ui';
import { useSelectionActions } from './useSelectionActions';

export function SelectionHeader({
  selection,
  results,
}: {
  selection: SelectionStore;
  results: Results;
}) {
  const { preferences } = useServices();
  const { show, attempt } = useFeedback();
  const isEmpty = useStore(selection, ({ count }) => count === 0);
  const holdsAll = useStore(selection, ({ count }) => count > 0 && count === results.count);
  const actions = useSelectionActions(selection);
  const leave = () => selection.replace([]);
  useBackButton(leave, useIsFocused());

  useEffect(() => {
    if (preferences.getState().slideHintSeen) return;
    show({ message: t('selection.hint') });
    void attempt(() => preferences.save({ slideHintSeen: true }));
  }, [preferences, show, attempt]);

  return (
    <HeaderBar start={<Button compact look="plain" label={t('common.cancel')} onPress={leave} />}>
      <IconButton {...actions.email} disabled={isEmpty} />
      <IconButton {...actions.message} disabled={isEmpty} />
      <Button
        compact
        look="plain"
        label={t(holdsAll ? 'selection.none' : 'selection.all')}
        onPress={() =>
          holdsAll ? selection.change([], selection.keys()) : selection.change(results.keys())
        }
      />
    </HeaderBar>
  );
}
