import { CloudAccounts } from '../../src/components/cloud/CloudAccounts';
import { Header, Screen } from '../../src/components/ui';
import { t } from '../../src/i18n';

export default function CloudAccountsRoute() {
  return (
    <Screen>
      <Header title={t('cloud.title')} />
      <CloudAccounts />
    </Screen>
  );
}
