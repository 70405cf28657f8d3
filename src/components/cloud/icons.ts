import type { Destination } from '../../domain/uploads/providers';
import type { IconName } from '../ui';

export const CLOUD_ICONS: Record<Destination, IconName> = {
  icloud: 'cloud',
  dropbox: 'logo-dropbox',
  gdrive: 'logo-google',
};
