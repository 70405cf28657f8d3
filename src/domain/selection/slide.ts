import type { Point } from '../geometry';
import type { PhotoKey } from '../photos/photo';
import type { PhotoSequence } from '../search/results';
import type { GridLayout } from './gridLayout';

export interface SelectionChange {
  add: PhotoKey[];
  remove: PhotoKey[];
}

/** One drag across the grid. It never deselects a photo that was selected before it began. */
export class Slide {
  /** Each touched cell, and the cell from which the finger entered it. */
  private readonly trail = new Map<number, number | null>();
  private current: number | null = null;
  /** Once the grid has scrolled under the finger, whole rows are taken in. */
  private rows: { anchor: number; reach: number } | null = null;
  /** How many cells of this drag hold each photo, which may show under several tags. */
  private readonly holds = new Map<PhotoKey, number>();
  private readonly changed = new Set<PhotoKey>();

  constructor(
    private readonly layout: GridLayout,
    private readonly photos: PhotoSequence,
    private readonly isSelected: (key: PhotoKey) => boolean,
    private finger: Point,
  ) {}

  moveTo(point: Point): SelectionChange {
    if (this.rows) this.reach(this.rows, this.layout.rowIndexAt(point.y));
    else for (const cell of this.layout.cellsAlong(this.finger, point)) this.enter(cell);
    this.finger = point;

    const changed = [...this.changed];
    this.changed.clear();
    return {
      add: changed.filter((key) => this.holds.get(key)),
      remove: changed.filter((key) => !this.holds.get(key)),
    };
  }

  scrollTo(point: Point): SelectionChange {
    if (!this.rows) {
      const anchor = this.layout.rowIndexAt(this.finger.y);
      this.rows = { anchor, reach: anchor };
      this.holdRow(anchor, 1);
    }
    return this.moveTo(point);
  }

  private enter(cell: number) {
    if (cell === this.current) return;
    if (this.current !== null && this.trail.get(this.current) === cell) {
      this.trail.delete(this.current);
      this.hold(this.current, -1);
    }
    if (!this.trail.has(cell)) {
      this.trail.set(cell, this.current);
      this.hold(cell, 1);
    }
    this.current = cell;
  }

  private reach(rows: { anchor: number; reach: number }, target: number) {
    while (rows.reach !== target) {
      const next = rows.reach + Math.sign(target - rows.reach);
      const isGrowing = Math.abs(next - rows.anchor) > Math.abs(rows.reach - rows.anchor);
      if (isGrowing) this.holdRow(next, 1);
      else this.holdRow(rows.reach, -1);
      rows.reach = next;
    }
  }

  private holdRow(row: number, by: 1 | -1) {
    for (const cell of this.layout.cellsOfRow(row)) this.hold(cell, by);
  }

  private hold(cell: number, by: 1 | -1) {
    const key = this.photos.keyAt(cell);
    const holds = this.holds.get(key) ?? (this.isSelected(key) ? Infinity : 0);
    this.holds.set(key, holds + by);
    if (holds === 0 || holds + by === 0) this.changed.add(key);
  }
}
