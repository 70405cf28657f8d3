import { parseFolder } from '../../domain/sending/fileNames';
import { PROVIDERS } from '../../domain/uploads/providers';
import { useLoaded } from '../../hooks/useLoaded';
import { usePreference, useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { PreferenceSwitch } from '../settings/PreferenceSwitch';
import { Group, LinkRow, Page, Row, useAsk } from '../ui';
import { AccountRow } from './AccountRow';
import { CLOUD_ICONS } from './icons';

export function CloudAccounts() {
  const { accounts, preferences, device } = useServices();
  const ask = useAsk();
  const offered = useLoaded(accounts.offered);
  const folder = usePreference('uploadFolder');

  const changeFolder = () =>
    ask.forText({
      title: t('cloud.folder'),
      label: t('cloud.folder'),
      initial: folder,
      onSubmit: (text) => preferences.save({ uploadFolder: parseFolder(text) }),
    });

  return (
    <Page>
      <Group note={t(offered.error ? 'problems.serverUnreachable' : 'cloud.privacy')}>
        {device.sharing.saveToFiles && (
          <Row
            icon={CLOUD_ICONS.icloud}
            label={t('cloud.names.icloud')}
            detail={t('cloud.throughFiles')}
          />
        )}
        {PROVIDERS.map((provider) => (
          <AccountRow
            key={provider}
            provider={provider}
            isOffered={offered.value?.includes(provider)}
          />
        ))}
      </Group>
      <Group title={t('cloud.uploads')}>
        <LinkRow
          icon="folder-outline"
          label={t('cloud.folder')}
          detail={folder}
          onPress={changeFolder}
        />
        <PreferenceSwitch name="wifiOnly" icon="wifi" />
      </Group>
    </Page>
  );
}
