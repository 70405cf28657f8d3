import { router, type ErrorBoundaryProps } from 'expo-router';
import { t } from '../../i18n';
import { Button, Notice } from '../ui';
import { BarePage } from './BarePage';

export function CrashPage({ retry }: ErrorBoundaryProps) {
  return (
    <BarePage>
      <Notice icon="bandage-outline" title={t('startup.crashTitle')} body={t('startup.crashBody')}>
        <Button
          label={t('startup.toLibrary')}
          onPress={() => retry().then(() => router.replace('/'))}
        />
      </Notice>
    </BarePage>
  );
}
