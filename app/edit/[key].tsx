import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { Editor } from '../../src/components/editor/Editor';
import { Header, Pending, Screen } from '../../src/components/ui';
import { useLoaded } from '../../src/hooks/useLoaded';
import { useServices } from '../../src/hooks/useServices';

export default function EditRoute() {
  const key = Number(useLocalSearchParams<{ key: string }>().key);
  const { newPhotos } = useServices();
  const preview = useLoaded(useCallback(() => newPhotos.openForEditing(key), [newPhotos, key]));

  return (
    <Screen dark padBottom>
      {preview.value ? (
        <Editor photoKey={key} preview={preview.value} />
      ) : (
        <>
          <Header />
          <Pending {...preview} />
        </>
      )}
    </Screen>
  );
}
