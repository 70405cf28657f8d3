import { useStore } from 'zustand';
import type { Provider } from '../../domain/uploads/providers';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { Button, Row } from '../ui';
import { CLOUD_ICONS } from './icons';

/** `isOffered` is undefined until the server has answered. */
export function AccountRow({
  provider,
  isOffered = true,
}: {
  provider: Provider;
  isOffered?: boolean;
}) {
  const { accounts, device } = useServices();
  const account = useStore(accounts.store, (connected) => connected[provider]);
  const isConnected = account !== undefined;
  const name = t(`cloud.names.${provider}`);
  const [toggle, isBusy] = useBusyAction(() =>
    isConnected ? accounts.disconnect(provider) : accounts.ensureConnected(provider),
  );

  const row = { icon: CLOUD_ICONS[provider], label: name };
  if (!isOffered && !isConnected)
    return <Row {...row} detail={t(device.backend ? 'cloud.notOffered' : 'cloud.noServer')} />;

  return (
    <Row
      {...row}
      detail={isConnected ? t('cloud.connected', { account }) : t('cloud.disconnected')}
    >
      <Button
        compact
        look={isConnected ? 'soft' : 'filled'}
        label={t(isConnected ? 'cloud.disconnect' : 'cloud.connect')}
        aria-label={t(isConnected ? 'cloud.disconnectFrom' : 'cloud.connectTo', { provider: name })}
        isBusy={isBusy}
        onPress={toggle}
      />
    </Row>
  );
}
