import type { Point, Rect, Size } from '../geometry';

export const FRAMES = ['mat', 'gallery', 'instant', 'film', 'rounded'] as const;
export type Frame = (typeof FRAMES)[number];

export const CROP_RATIOS = { free: null, square: 1, standard: 4 / 3, wide: 16 / 9 } as const;
export type CropShape = keyof typeof CROP_RATIOS;

/** As shares of the picture's longer side, so that a pen looks the same on any photo. */
export const PEN_WIDTHS = { thin: 0.006, medium: 0.015, thick: 0.04 } as const;
export type PenWidth = keyof typeof PEN_WIDTHS;

export interface Stroke {
  color: string;
  width: number;
  points: Point[];
}

/**
 * Crop and strokes are in the upright photo's own pixels, so each stays on what it marked.
 * The cropped picture is flipped first, and then turned clockwise.
 */
export interface Edit {
  crop: Rect;
  cropShape: CropShape;
  flip: boolean;
  quarterTurns: number;
  strokes: Stroke[];
  frame: Frame | null;
  /** Both run from -1 to 1. */
  brightness: number;
  contrast: number;
}

export const wholeOf = ({ width, height }: Size): Rect => ({ x: 0, y: 0, width, height });

export const unedited = (photo: Size): Edit => ({
  crop: wholeOf(photo),
  cropShape: 'free',
  flip: false,
  quarterTurns: 0,
  strokes: [],
  frame: null,
  brightness: 0,
  contrast: 0,
});

export const rotated = (edit: Edit): Edit => ({
  ...edit,
  quarterTurns: (edit.quarterTurns + 1) % 4,
});

/** Mirrors what is on screen. A mirror reverses the turns made so far. */
export const flipped = (edit: Edit): Edit => ({
  ...edit,
  flip: !edit.flip,
  quarterTurns: (4 - edit.quarterTurns) % 4,
});

export const hasTone = ({ brightness, contrast }: Edit) => brightness !== 0 || contrast !== 0;

/** Whether the edit needs more than the image processor's crop, flip and turn. */
export const needsFlattening = (edit: Edit) =>
  hasTone(edit) || edit.strokes.length > 0 || edit.frame !== null;

export const changesPhoto = (edit: Edit, photo: Size) =>
  needsFlattening(edit) ||
  edit.flip ||
  edit.quarterTurns !== 0 ||
  edit.crop.width !== photo.width ||
  edit.crop.height !== photo.height;

/** An svg colour matrix. Contrast pivots on mid-grey. */
export function toneMatrix({ brightness, contrast }: Edit): number[] {
  const slope = 2 ** contrast;
  const shift = 0.5 * (1 - slope) + 0.35 * brightness;
  return [
    [slope, 0, 0, 0, shift],
    [0, slope, 0, 0, shift],
    [0, 0, slope, 0, shift],
    [0, 0, 0, 1, 0],
  ].flat();
}

/** A lone point is joined to itself, which a round cap draws as a dot. */
export const strokePath = ({ points }: Stroke) =>
  `M${[points[0], ...points].map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
