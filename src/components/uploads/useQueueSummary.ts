import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

/** Null while no upload needs the owner's eye. */
export function useQueueSummary() {
  const { queued, uploading, failed } = useStore(
    useServices().uploads.store,
    ({ counts }) => counts,
  );
  const left = queued + uploading;
  const parts = [
    left > 0 && t('uploads.left', { count: left }),
    failed > 0 && t('uploads.failedCount', { count: failed }),
  ].filter(Boolean);
  return parts.length > 0 ? { text: parts.join(', '), hasFailed: failed > 0 } : null;
}
