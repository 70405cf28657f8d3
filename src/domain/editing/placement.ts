import type { Point, Rect, Size } from '../geometry';
import type { Edit } from './edit';

/** Where a region of the photo lands once it is flipped and turned. */
export class Placement implements Size {
  readonly width: number;
  readonly height: number;
  /** As svg writes it: a, b, c, d, e, f. */
  readonly matrix: number[];

  constructor(region: Rect, { flip, quarterTurns }: Pick<Edit, 'flip' | 'quarterTurns'>) {
    const isSideways = quarterTurns % 2 === 1;
    this.width = isSideways ? region.height : region.width;
    this.height = isSideways ? region.width : region.height;

    const cos = [1, 0, -1, 0][quarterTurns];
    const sin = [0, 1, 0, -1][quarterTurns];
    const mirror = flip ? -1 : 1;
    const [a, b, c, d] = [cos * mirror, sin * mirror, -sin, cos];
    const [x, y] = [region.x + region.width / 2, region.y + region.height / 2];
    this.matrix = [a, b, c, d, this.width / 2 - a * x - c * y, this.height / 2 - b * x - d * y];
  }

  toShown = ({ x, y }: Point): Point => {
    const [a, b, c, d, e, f] = this.matrix;
    return { x: a * x + c * y + e, y: b * x + d * y + f };
  };

  toPhoto = ({ x, y }: Point): Point => {
    const [a, b, c, d, e, f] = this.matrix;
    return { x: a * (x - e) + b * (y - f), y: c * (x - e) + d * (y - f) };
  };
}

/** The rectangle, in whole pixels, that another becomes under `toShown` or `toPhoto`. */
export function mapRect({ x, y, width, height }: Rect, map: (point: Point) => Point): Rect {
  const corners = [map({ x, y }), map({ x: x + width, y: y + height })];
  const [left, right] = corners.map((corner) => Math.round(corner.x) + 0).sort((a, b) => a - b);
  const [top, bottom] = corners.map((corner) => Math.round(corner.y) + 0).sort((a, b) => a - b);
  return { x: left, y: top, width: right - left, height: bottom - top };
}
