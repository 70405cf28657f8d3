import type { SortOrder } from '../search/query';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Preferences {
  sortOrder: SortOrder;
  uploadFolder: string;
  appearance: Appearance;
  wifiOnly: boolean;
  /** Whether Share, Email and Message include where a photo was taken. */
  shareLocation: boolean;
  /** Whether copies in the owner's own cloud carry the name and tags. */
  embedLabels: boolean;
  slideHintSeen: boolean;
  dateHintSeen: boolean;
  tidyCardDismissed: boolean;
}
