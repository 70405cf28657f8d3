import { router } from 'expo-router';
import { t } from '../../i18n';
import { Button, Notice, Screen } from '../ui';

export function NotFound() {
  return (
    <Screen>
      <Notice icon="compass-outline" title={t('startup.notFoundTitle')}>
        <Button label={t('startup.toLibrary')} onPress={() => router.dismissTo('/')} />
      </Notice>
    </Screen>
  );
}
