import { router } from 'expo-router';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useLibrary } from '../../hooks/useLibrary';
import { useLoaded } from '../../hooks/useLoaded';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { Group, LinkRow, useAsk, usePresent } from '../ui';
import { ImportSheet } from './ImportSheet';

export function LabelSettings() {
  const { backup, keywords, waiting, device } = useServices();
  const present = usePresent();
  const ask = useAsk();

  const [exportLabels, isExporting] = useBusyAction(backup.share);

  const [importLabels, isImporting] = useBusyAction(async () => {
    const uri = await device.files.pick();
    const pending = uri && (await backup.open(uri));
    if (pending) await present((close) => <ImportSheet {...pending} close={close} />);
  });

  const [importKeywords, isScanning] = useBusyAction(async () => {
    const pending = await ask.toWaitFor(
      { title: t('backup.reading'), stop: t('backup.stop') },
      keywords.scan,
    );
    if (!pending) return;
    await present((close) => <ImportSheet {...pending} close={close} />);
    // A scan that found something is kept until it is imported, since it may have taken long.
    if (pending.preview.newNames + pending.preview.newTags === 0) await keywords.forgetScan();
  });

  const { value: waitingCount } = useLoaded(waiting.count, useLibrary());
  const { value: scanned } = useLoaded(keywords.countScanned, isScanning);

  return (
    <Group title={t('settings.labels')} note={t('settings.labelsNote')}>
      <LinkRow
        icon="share-outline"
        label={t('backup.export')}
        detail={t('backup.exportBody')}
        isBusy={isExporting}
        onPress={exportLabels}
      />
      <LinkRow
        icon="download-outline"
        label={t('backup.import')}
        detail={t('backup.importBody')}
        isBusy={isImporting}
        onPress={importLabels}
      />
      <LinkRow
        icon="key-outline"
        label={t('backup.keywords')}
        detail={scanned ? t('backup.keywordsResume', { count: scanned }) : t('backup.keywordsBody')}
        isBusy={isScanning}
        onPress={importKeywords}
      />
      <LinkRow
        icon="time-outline"
        label={t('waiting.title')}
        detail={
          waitingCount === undefined
            ? t('common.loading')
            : t('waiting.summary', { count: waitingCount })
        }
        onPress={() => router.navigate('/settings/waiting')}
      />
    </Group>
  );
}
