import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { UploadJob } from '../../domain/uploads/job';
import { useFeedback } from '../../hooks/useFeedback';
import { usePhoto } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { FIXED_HEIGHT_TEXT_SCALE, radius, spacing } from '../../theme';
import { Thumbnail } from '../grid/Thumbnail';
import { Icon, IconButton, ProgressBar, Text } from '../ui';
import { STATE_LOOKS } from './stateLooks';

export function JobRow({
  job: { id, photoKey, provider, state, error, fileName, remotePath },
}: {
  job: UploadJob;
}) {
  const { uploads, accounts } = useServices();
  const { attempt } = useFeedback();
  const photo = usePhoto(photoKey);
  const share = useStore(uploads.store, ({ progress }) => progress[id] ?? 0);
  const reason = error && state !== 'uploading' && t(`uploads.failures.${error}`);

  async function retry() {
    if (await accounts.ensureConnected(provider)) await uploads.retry([id]);
  }

  return (
    <View testID="upload-job" style={styles.row}>
      <Thumbnail assetId={photo?.assetId} style={styles.thumbnail} />
      <View style={styles.words}>
        <Text variant="label" oneLine>
          {remotePath?.split('/').at(-1) ?? fileName}
        </Text>
        <View style={styles.status}>
          <Icon {...STATE_LOOKS[state]} size={14} />
          <Text variant="caption" color="quiet" oneLine style={styles.words}>
            {t('uploads.status', {
              provider: t(`cloud.names.${provider}`),
              state: t(`uploads.states.${state}`),
            })}
          </Text>
        </View>
        {state === 'uploading' && (
          <ProgressBar label={t('uploads.states.uploading')} share={share} />
        )}
        {reason && (
          <Text
            variant="caption"
            color={state === 'failed' ? 'danger' : 'quiet'}
            numberOfLines={2}
            maxFontSizeMultiplier={FIXED_HEIGHT_TEXT_SCALE}
          >
            {state === 'failed' ? reason : t('uploads.willRetry', { reason })}
          </Text>
        )}
      </View>
      {state === 'failed' && (
        <IconButton
          small
          icon="refresh"
          label={t('uploads.retry')}
          onPress={() => attempt(retry)}
        />
      )}
      {state !== 'done' && (
        <IconButton
          small
          icon="close"
          color="quiet"
          label={t('uploads.cancelJob')}
          onPress={() => attempt(() => uploads.remove([id]))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, marginRight: -spacing.md, flexDirection: 'row', alignItems: 'center' },
  thumbnail: { width: 48, height: 48, marginRight: spacing.md, borderRadius: radius.sm },
  words: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
