import { router } from 'expo-router';
import { APPEARANCES } from '../../domain/preferences/preferences';
import { useFeedback } from '../../hooks/useFeedback';
import { usePreference, useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { LabelSettings } from '../backup/LabelSettings';
import { Group, LinkRow, Page, Row, Segments } from '../ui';
import { useQueueSummary } from '../uploads/useQueueSummary';
import { PreferenceSwitch } from './PreferenceSwitch';

export function Settings() {
  const { preferences, device } = useServices();
  const { attempt } = useFeedback();
  const appearance = usePreference('appearance');
  const queue = useQueueSummary();

  return (
    <Page>
      <Group title={t('settings.cloud')}>
        <LinkRow
          icon="cloud-outline"
          label={t('cloud.title')}
          onPress={() => router.navigate('/settings/cloud')}
        />
        <LinkRow
          icon="cloud-upload-outline"
          label={t('uploads.title')}
          detail={queue?.text}
          onPress={() => router.navigate('/settings/uploads')}
        />
      </Group>
      <LabelSettings />
      <Group title={t('settings.privacy')}>
        <PreferenceSwitch name="shareLocation" icon="location-outline" />
        <PreferenceSwitch name="embedLabels" icon="pricetag-outline" />
      </Group>
      <Group title={t('settings.appearance')}>
        <Segments
          options={APPEARANCES}
          value={appearance}
          labelOf={(option) => t(`settings.appearances.${option}`)}
          onChange={(option) => attempt(() => preferences.save({ appearance: option }))}
        />
      </Group>
      <Group title={t('settings.about')} note={t('settings.credits')}>
        <Row
          icon="information-circle-outline"
          label={t('settings.version', { version: device.system.appVersion })}
          detail={t('settings.aboutBody')}
        />
      </Group>
    </Page>
  );
}
