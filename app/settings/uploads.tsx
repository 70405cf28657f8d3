import { Header, Screen } from '../../src/components/ui';
import { UploadQueue } from '../../src/components/uploads/UploadQueue';
import { t } from '../../src/i18n';

export default function UploadQueueRoute() {
  return (
    <Screen>
      <Header title={t('uploads.title')} />
      <UploadQueue />
    </Screen>
  );
}
