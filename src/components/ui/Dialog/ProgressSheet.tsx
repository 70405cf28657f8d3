import { useEffect, useState } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { PROGRESS_DELAY } from '../../../constants/timing';
import { useServices } from '../../../hooks/useServices';
import { t } from '../../../i18n';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

export interface ProgressWords {
  title: string;
  stop: string;
}

interface Props extends ProgressWords {
  progress: StoreApi<{ done: number; total: number }>;
  onStop(): void;
}

export function ProgressSheet({ title, stop, progress, onStop }: Props) {
  const { clock, device } = useServices();
  const { done, total } = useStore(progress);
  const [isSlow, setSlow] = useState(false);
  useEffect(() => clock.after(PROGRESS_DELAY, () => setSlow(true)), [clock]);
  useEffect(() => device.system.keepAwake(), [device]);

  if (!isSlow) return null;
  return (
    <Sheet
      title={title}
      hasInput
      onClose={onStop}
      footer={<Button look="soft" label={stop} onPress={onStop} />}
    >
      <ProgressBar label={title} share={done / total} />
      <Text color="quiet">
        {total > 0 ? t('common.progress', { done, total }) : t('common.loading')}
      </Text>
    </Sheet>
  );
}
