import { Settings } from '../../src/components/settings/Settings';
import { Header, Screen } from '../../src/components/ui';
import { t } from '../../src/i18n';

export default function SettingsRoute() {
  return (
    <Screen>
      <Header title={t('settings.title')} />
      <Settings />
    </Screen>
  );
}
