import { range } from '../collections';
import type { Rect, Size } from '../geometry';
import type { Frame } from './edit';

type FramePaint = 'white' | 'black' | 'cream' | 'gold' | 'coral';

/** An svg path, filled by the even-odd rule. */
interface FrameLayer {
  path: string;
  paint: FramePaint;
}

function box({ x, y, width, height }: Rect, radius = 0): string {
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (dx: number, dy: number) =>
    radius ? `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}` : '';
  return `M${x + radius} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

const inset = ({ width, height }: Size, by: number, bottom = by): Rect => ({
  x: by,
  y: by,
  width: width - 2 * by,
  height: height - by - bottom,
});

/** Larger than the picture, so that smoothing leaves no rim of it showing. */
const outline = (size: Size) => box(inset(size, -size.width));

/** Two perforated strips along the longer sides. */
function film({ width, height }: Size, unit: number): FrameLayer[] {
  const [length, breadth] = [Math.max(width, height), Math.min(width, height)];
  const lengthways = (rect: Rect): Rect =>
    width >= height ? rect : { x: rect.y, y: rect.x, width: rect.height, height: rect.width };

  const opening = { x: 2 * unit, y: 11 * unit, width: length - 4 * unit, height: 78 * unit };
  const count = Math.min(200, Math.round(length / (9 * unit)));
  const holes = range(0, count).flatMap((i) =>
    [3 * unit, breadth - 8 * unit].map((y) => {
      const x = ((i + 0.5) * length) / count - 2 * unit;
      return box(lengthways({ x, y, width: 4 * unit, height: 5 * unit }), unit);
    }),
  );
  return [
    { paint: 'black', path: outline({ width, height }) + box(lengthways(opening)) },
    { paint: 'white', path: holes.join('') },
  ];
}

/** Frames lie over the picture's edge, so a framed photo keeps its size. */
export function frameLayers(frame: Frame, size: Size): FrameLayer[] {
  const unit = Math.min(size.width, size.height) / 100;
  const around = (opening: Rect, radius?: number) => outline(size) + box(opening, radius);

  switch (frame) {
    case 'mat':
      return [{ paint: 'white', path: around(inset(size, 5 * unit)) }];
    case 'gallery':
      return [
        { paint: 'gold', path: around(inset(size, 8 * unit)) },
        { paint: 'black', path: around(inset(size, 6 * unit)) },
      ];
    case 'instant':
      return [{ paint: 'cream', path: around(inset(size, 5 * unit, 20 * unit)) }];
    case 'rounded':
      return [{ paint: 'coral', path: around(inset(size, 4 * unit), 12 * unit) }];
    case 'film':
      return film(size, unit);
  }
}
