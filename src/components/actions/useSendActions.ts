import type { PhotoKey } from '../../domain/photos/photo';
import { Problem } from '../../domain/problem';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { Channel } from '../../services/sending/sending';
import { useAsk } from '../ui';

export function useSendActions() {
  const { send } = useServices();
  const { show, attempt } = useFeedback();
  const ask = useAsk();

  const sendBy = (channel: Channel, keys: PhotoKey[]) =>
    ask.toWaitFor({ title: t('sending.preparing'), stop: t('common.cancel') }, (task) =>
      send(keys, channel, task),
    );

  async function email(keys: PhotoKey[]) {
    const outcome = await sendBy('email', keys);
    if (outcome === 'noMailAccount') {
      const run = () => attempt(() => sendBy('share', keys));
      show({
        message: t('sending.noMailAccount'),
        action: { label: t('sending.shareInstead'), run },
      });
    }
    if (outcome !== 'tooLargeForEmail') return;

    const wantsSmaller = await ask.confirm({
      title: t('sending.tooLargeTitle'),
      body: t('sending.tooLargeBody'),
      yes: t('sending.smaller'),
    });
    if (wantsSmaller && (await sendBy('smallerEmail', keys)) === 'tooLargeForEmail') {
      throw new Problem('tooLargeForEmail');
    }
  }

  return { sendBy, email };
}
