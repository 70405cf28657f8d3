import { TidyUp } from '../src/components/tidy/TidyUp';
import { Header, Screen } from '../src/components/ui';
import { t } from '../src/i18n';

export default function TidyRoute() {
  return (
    <Screen padBottom>
      <Header title={t('tidy.title')} />
      <TidyUp />
    </Screen>
  );
}
