import { NewerDatabaseError } from '../../db/openDatabase';
import { Problem } from '../../domain/problem';
import { t } from '../../i18n';
import { Button, Notice } from '../ui';
import { BarePage } from './BarePage';

export function StartupFailure({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const isNewer =
    error instanceof NewerDatabaseError ||
    (error instanceof Problem && error.code === 'backupNewer');
  return (
    <BarePage>
      {isNewer ? (
        <Notice
          icon="arrow-up-circle-outline"
          title={t('startup.newerTitle')}
          body={t('startup.newerBody')}
        />
      ) : (
        <Notice
          icon="alert-circle-outline"
          title={t('startup.failedTitle')}
          body={t('startup.failedBody')}
        >
          <Button label={t('common.tryAgain')} onPress={onRetry} />
        </Notice>
      )}
    </BarePage>
  );
}
