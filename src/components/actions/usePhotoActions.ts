import type { PhotoKey } from '../../domain/photos/photo';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { useAsk, type IconName } from '../ui';
import { useSendActions } from './useSendActions';
import { useUploadAction } from './useUploadAction';

interface Target {
  keys(): PhotoKey[];
  onDeleted(): void;
  onUploading?(): void;
}

/** The buttons that Photo Detail and a selection share, as props for either kind of button. */
export function usePhotoActions({ keys, onDeleted, onUploading }: Target) {
  const { originals, device } = useServices();
  const { show, attempt } = useFeedback();
  const { sendBy, email } = useSendActions();
  const upload = useUploadAction();
  const ask = useAsk();

  const [remove] = useBusyAction(async (photos: PhotoKey[]) => {
    const { confirms, recoverable } = device.photos.deletion;
    const question = {
      title: t('deletion.title', { count: photos.length }),
      body: t('deletion.body'),
      yes: t('common.delete'),
      isDestructive: true,
    };
    if (!confirms && !(await ask.confirm(question))) return;

    const { length: count } = await originals.remove(photos);
    if (count === 0) return;
    show({ message: t(recoverable ? 'deletion.deleted' : 'deletion.deletedForGood', { count }) });
    onDeleted();
  });

  const button = (label: string, icon: IconName, run: (photos: PhotoKey[]) => unknown) => ({
    label,
    icon,
    onPress: () => attempt(() => run(keys())),
  });
  const share = (photos: PhotoKey[]) => sendBy('share', photos);

  return {
    share: button(t('actions.share'), 'share-outline', share),
    message: button(t('actions.message'), 'chatbubble-outline', share),
    email: button(t('actions.email'), 'mail-outline', email),
    upload: button(
      t('actions.upload'),
      'cloud-upload-outline',
      async (photos) => (await upload(photos)) && onUploading?.(),
    ),
    delete: button(t('actions.delete'), 'trash-outline', remove),
  };
}
