import { palette } from './colors';

/** These end up in saved photos, so they are the same in both schemes. */
export const PEN_COLORS = {
  red: '#F2352B',
  yellow: '#FFD426',
  green: '#22C55E',
  blue: '#1E78FF',
  white: palette.sand[0],
  black: palette.sand[1000],
};

export const FRAME_PAINTS = {
  white: palette.sand[0],
  black: palette.sand[1000],
  cream: '#F6EEDD',
  gold: '#C9A24B',
  coral: palette.coral[500],
};
