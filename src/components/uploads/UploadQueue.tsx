import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { size, spacing } from '../../theme';
import { Banner, Chip, ChipWrap, Notice, useAsk } from '../ui';
import { JobList } from './JobList';

export function UploadQueue() {
  const { uploads, device } = useServices();
  const { attempt } = useFeedback();
  const ask = useAsk();
  const counts = useStore(uploads.store, (state) => state.counts);
  const hold = useStore(uploads.store, (state) => state.hold);
  const left = counts.queued + counts.uploading;
  const total = left + counts.failed + counts.done;

  const isRunning = left > 0 && hold === null;
  useEffect(() => (isRunning ? device.system.keepAwake() : undefined), [isRunning, device]);

  if (total === 0)
    return (
      <Notice
        icon="cloud-upload-outline"
        title={t('uploads.empty')}
        body={t('uploads.emptyBody')}
      />
    );

  async function cancelAll() {
    const question = {
      title: t('uploads.cancelAllTitle'),
      yes: t('uploads.cancelAll'),
      no: t('uploads.keep'),
    };
    if (await ask.confirm({ ...question, isDestructive: true })) await uploads.cancelAll();
  }

  const advice = hold && hold !== 'background' ? t(`uploads.hold.${hold}`) : t('uploads.keepOpen');
  return (
    <>
      <View style={styles.summary}>
        {left > 0 && (
          <Banner
            icon={hold ? 'cloud-offline-outline' : 'phone-portrait-outline'}
            message={`${t('uploads.left', { count: left })}. ${advice}`}
          />
        )}
        <ChipWrap>
          {counts.failed > 0 && (
            <Chip
              icon="refresh"
              label={t('uploads.retryAll')}
              onPress={() => attempt(uploads.retryAll)}
            />
          )}
          {counts.done > 0 && (
            <Chip
              icon="checkmark-done"
              label={t('uploads.clearFinished')}
              onPress={() => attempt(uploads.clearFinished)}
            />
          )}
          {counts.done < total && (
            <Chip icon="close" label={t('uploads.cancelAll')} onPress={() => attempt(cancelAll)} />
          )}
        </ChipWrap>
      </View>
      <JobList counts={counts} total={total} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
  },
});
