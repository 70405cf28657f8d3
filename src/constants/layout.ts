import { size, spacing } from '../theme';

/** The room that a floating pill bar takes at the bottom of a screen, above the safe area. */
export const PILL_BAR_CLEARANCE = size.pillBar + 2 * spacing.gutter;
