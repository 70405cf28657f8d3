import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { changesPhoto } from '../../domain/editing/edit';
import type { PhotoKey } from '../../domain/photos/photo';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { Flatten } from '../../services/newPhotos';
import type { EditorStore } from '../../store/editorStore';
import { useAsk } from '../ui';
import type { Flattening } from './FlatteningStage';

/** Both ways out of the editor: saving, and leaving, which asks first if there are changes. */
export function useSaveEdit(photoKey: PhotoKey, editor: EditorStore) {
  const { newPhotos } = useServices();
  const { show } = useFeedback();
  const ask = useAsk();
  const navigation = useNavigation();
  const hasChanges = useStore(editor, ({ edit }) => changesPhoto(edit, editor.photo));
  const [flattening, setFlattening] = useState<Flattening | null>(null);
  const [savedKey, setSavedKey] = useState<PhotoKey | null>(null);

  const flatten: Flatten = (scene, quality) =>
    new Promise<string>((resolve, reject) =>
      setFlattening({ ...scene, quality, resolve, reject }),
    ).finally(() => setFlattening(null));

  const [save, isSaving] = useBusyAction(async () => {
    setSavedKey(await newPhotos.saveEdit(photoKey, editor.getState().edit, flatten));
    show({ message: t('editor.saved') });
  });

  usePreventRemove(hasChanges && savedKey === null, async ({ data }) => {
    const question = {
      title: t('editor.discardTitle'),
      body: t('editor.discardBody'),
      yes: t('editor.discard'),
      no: t('editor.keepEditing'),
      isDestructive: true,
    };
    if (!isSaving && (await ask.confirm(question))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (savedKey !== null)
      router.dismissTo({ pathname: '/photo/[key]', params: { key: savedKey } });
  }, [savedKey]);

  return { save, isSaving, hasChanges, flattening };
}
