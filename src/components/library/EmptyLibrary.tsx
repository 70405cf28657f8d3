import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { Button, Loading, Notice } from '../ui';

export function EmptyLibrary() {
  const { hasScanned, failed } = useStore(useServices().sync.store);
  if (!hasScanned) return failed ? null : <Loading />;
  return (
    <Notice icon="images-outline" title={t('library.empty')} body={t('library.emptyBody')}>
      <Button
        icon="camera-outline"
        label={t('library.camera')}
        onPress={() => router.navigate('/camera')}
      />
    </Notice>
  );
}
