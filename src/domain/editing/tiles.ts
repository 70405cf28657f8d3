import { range } from '../collections';
import type { Rect, Size } from '../geometry';

/** Android will not draw a bitmap of more than 100 MiB. */
const MAX_FLATTENED_PIXELS = 25_000_000;
/** Android's image loader shrinks anything with a longer side. */
const MAX_TILE_SIDE = 2048;
/** Keeps smoothing from opening a seam between tiles. */
const OVERLAP = 16;

/** A piece of the photo, and where it lies in the photo's pixels. */
export interface Tile extends Rect {
  uri: string;
}

export const flatteningScale = ({ width, height }: Size) =>
  Math.min(1, Math.sqrt(MAX_FLATTENED_PIXELS / (width * height)));

function spans(start: number, length: number) {
  const step = MAX_TILE_SIDE - OVERLAP;
  return range(0, Math.max(1, Math.ceil((length - OVERLAP) / step))).map((i) => ({
    start: start + i * step,
    length: Math.min(MAX_TILE_SIDE, length - i * step),
  }));
}

export const tileRects = ({ x, y, width, height }: Rect): Rect[] =>
  spans(y, height).flatMap((row) =>
    spans(x, width).map((column) => ({
      x: column.start,
      y: row.start,
      width: column.length,
      height: row.length,
    })),
  );

/** A blank JPEG takes about 0.016 bytes a pixel. Tiles with any detail take many times that. */
export function looksBlank(bytes: number, size: Size, tiles: Tile[]): boolean {
  const isDetailed = tiles.every(({ uri, width, height }) => uri.length > 0.5 * width * height);
  return isDetailed && bytes < 0.017 * size.width * size.height;
}
