import { useCallback } from 'react';
import { useLoaded } from '../../hooks/useLoaded';
import { useServices } from '../../hooks/useServices';
import { useForegroundChange } from '../../hooks/useSystemEvents';
import { t } from '../../i18n';
import { Button, Header, Notice, Pending } from '../ui';
import { Shooting } from './Shooting';

export function CameraScreen() {
  const { camera, system } = useServices().device;
  const access = useLoaded(
    useCallback(async () => {
      const known = await camera.getAccess();
      return known === 'undetermined' ? camera.requestAccess() : known;
    }, [camera]),
  );
  useForegroundChange((inForeground) => inForeground && access.value && access.reload());

  return (
    <>
      <Header title={t('library.camera')} />
      {!access.value && <Pending {...access} />}
      {access.value === 'granted' && <Shooting />}
      {access.value && access.value !== 'granted' && (
        <Notice icon="camera-outline" title={t('camera.deniedTitle')} body={t('camera.deniedBody')}>
          <Button label={t('common.openSettings')} onPress={system.openSettings} />
        </Notice>
      )}
    </>
  );
}
