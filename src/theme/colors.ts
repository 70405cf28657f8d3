export const palette = {
  coral: { 50: '#FFEFEA', 300: '#FF8E78', 500: '#F2604A', 700: '#BF3B28', 950: '#42221B' },
  sand: {
    0: '#FFFFFF',
    50: '#FBF8F5',
    100: '#F2EDE8',
    200: '#E5DED7',
    400: '#B5ABA2',
    600: '#6B625B',
    700: '#443D38',
    800: '#322C28',
    900: '#24201D',
    950: '#171412',
    1000: '#000000',
  },
  red: { 300: '#FF9A9A', 700: '#B3202C' },
  green: { 300: '#7DD6A0', 700: '#1D7044' },
} as const;

export interface TagColor {
  fill: string;
  text: string;
}

/** Each hue is a pale and a deep shade, which swap roles in the dark. */
const tagHues = [
  ['#FFE0D6', '#6E2A18'],
  ['#FCEBC3', '#5C4208'],
  ['#E2F0C9', '#37501A'],
  ['#CFF0E4', '#124F3E'],
  ['#D3EBFB', '#16486B'],
  ['#E0E2FC', '#333A7D'],
  ['#EFDFF8', '#552C70'],
  ['#FCDDEA', '#70234A'],
];

/** Marks drawn over photos look the same in both schemes. */
const overPhotos = {
  onPhoto: palette.sand[0] as string,
  photoShade: 'rgba(0, 0, 0, 0.4)',
  stage: palette.sand[1000] as string,
  scrim: 'rgba(12, 10, 9, 0.5)',
};

const lightRoles = {
  background: palette.sand[50],
  card: palette.sand[0],
  field: palette.sand[100],
  border: palette.sand[200],
  track: palette.sand[400],
  text: palette.sand[900],
  quiet: palette.sand[600],
  accent: palette.coral[700],
  accentSoft: palette.coral[50],
  onAccent: palette.sand[0],
  danger: palette.red[700],
  success: palette.green[700],
  ...overPhotos,
};

export type ColorRole = keyof typeof lightRoles;
export type Scheme = 'light' | 'dark';
export type Colors = Record<ColorRole, string> & { tags: TagColor[] };

export const schemes: Record<Scheme, Colors> = {
  light: { ...lightRoles, tags: tagHues.map(([fill, text]) => ({ fill, text })) },
  dark: {
    background: palette.sand[950],
    card: palette.sand[900],
    field: palette.sand[800],
    border: palette.sand[700],
    track: palette.sand[600],
    text: palette.sand[50],
    quiet: palette.sand[400],
    accent: palette.coral[300],
    accentSoft: palette.coral[950],
    onAccent: palette.sand[950],
    danger: palette.red[300],
    success: palette.green[300],
    ...overPhotos,
    tags: tagHues.map(([text, fill]) => ({ fill, text })),
  },
};
