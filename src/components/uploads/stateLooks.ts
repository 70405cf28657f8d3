import type { JobState } from '../../domain/uploads/job';
import type { ColorRole } from '../../theme';
import type { IconName } from '../ui';

export const STATE_LOOKS: Record<JobState, { name: IconName; color: ColorRole }> = {
  queued: { name: 'time-outline', color: 'quiet' },
  uploading: { name: 'cloud-upload-outline', color: 'accent' },
  done: { name: 'checkmark-circle', color: 'success' },
  failed: { name: 'alert-circle', color: 'danger' },
};
