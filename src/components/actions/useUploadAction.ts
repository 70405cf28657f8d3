import { router } from 'expo-router';
import type { PhotoKey } from '../../domain/photos/photo';
import { PROVIDERS, type Destination, type Provider } from '../../domain/uploads/providers';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { CLOUD_ICONS } from '../cloud/icons';
import { useAsk } from '../ui';
import { useSendActions } from './useSendActions';

/** About 100 MB. */
const LARGE_BATCH = 25;

/** Resolves to whether the photos are on their way. */
export function useUploadAction() {
  const { accounts, uploads, history, preferences, device } = useServices();
  const { show, attempt } = useFeedback();
  const { sendBy } = useSendActions();
  const ask = useAsk();

  function chooseDestination(count: number) {
    const detailOf = (destination: Destination) =>
      destination === 'icloud'
        ? t('cloud.saveToFiles')
        : (accounts.store.getState()[destination] ??
          t(device.backend ? 'cloud.signInFirst' : 'cloud.noServer'));
    const destinations: Destination[] = device.sharing.saveToFiles
      ? ['icloud', ...PROVIDERS]
      : [...PROVIDERS];
    return ask.choose(
      t('uploads.choose', { count }),
      destinations.map((value) => ({
        value,
        label: t(`cloud.names.${value}`),
        detail: detailOf(value),
        icon: CLOUD_ICONS[value],
      })),
    );
  }

  async function agreeOnMobileData(count: number): Promise<boolean> {
    if (count < LARGE_BATCH || uploads.store.getState().onWifi || preferences.getState().wifiOnly)
      return true;
    const goesNow = await ask.confirm({
      title: t('uploads.mobileTitle', { count }),
      body: t('uploads.mobileBody'),
      yes: t('uploads.now'),
      no: t('uploads.waitForWifi'),
    });
    if (goesNow === false) await preferences.save({ wifiOnly: true });
    return goesNow !== undefined;
  }

  async function enqueue(keys: PhotoKey[], provider: Provider) {
    if (!(await agreeOnMobileData(keys.length))) return null;
    const count = await uploads.enqueue(keys, provider);
    return t('uploads.queued', { count, provider: t(`cloud.names.${provider}`) });
  }

  const saveToFiles = async (keys: PhotoKey[]) =>
    (await sendBy('files', keys)) === 'handedOver' ? t('sending.savedToFiles') : null;

  async function deliver(keys: PhotoKey[], destination: Destination, skipped: PhotoKey[] = []) {
    const report =
      keys.length === 0
        ? ''
        : await (destination === 'icloud' ? saveToFiles(keys) : enqueue(keys, destination));
    if (report === null) return false;

    if (skipped.length > 0) {
      show({
        message: [report, t('uploads.alreadyThere', { count: skipped.length })]
          .filter(Boolean)
          .join('; '),
        action: {
          label: t('uploads.sendAgain'),
          run: () => attempt(() => deliver(skipped, destination)),
        },
      });
    } else {
      const view = { label: t('uploads.view'), run: () => router.navigate('/settings/uploads') };
      show({ message: report, action: destination === 'icloud' ? undefined : view });
    }
    return true;
  }

  return async function upload(keys: PhotoKey[]): Promise<boolean> {
    const destination = await chooseDestination(keys.length);
    if (!destination) return false;
    if (destination !== 'icloud' && !(await accounts.ensureConnected(destination))) return false;

    const { missing, uploaded } = await history.partition(keys, destination);
    return deliver(missing, destination, uploaded);
  };
}
