import { collect, has, RankedSet, type Bitset } from '../catalog/bitset';
import type { Catalog } from '../catalog/catalog';
import type { Timeline } from '../catalog/timeline';
import { partitionPoint } from '../collections';
import type { PhotoKey } from '../photos/photo';
import type { SortOrder } from './query';
import { sectionsOf, type Section } from './sections';

/** Photos in a row, as Photo Detail swipes through them. */
export interface PhotoSequence {
  cellCount: number;
  keyAt(cell: number): PhotoKey;
}

/**
 * Found photos in the grid's order, as they were when found. Cells are numbered straight through
 * the sections, and under the Tag sort a photo has a cell for each of its tags.
 */
export class Results implements PhotoSequence {
  readonly count: number;
  readonly cellCount: number = 0;
  readonly sections: Section[];
  /** The first cell of each section. */
  readonly starts: number[] = [];
  private readonly timeline: Timeline;

  constructor(
    catalog: Catalog,
    private readonly bits: Bitset,
    sort: SortOrder,
  ) {
    const found = new RankedSet(bits);
    this.timeline = catalog.timeline;
    this.count = found.count;
    this.sections = sectionsOf(catalog, found, sort);
    for (const { size } of this.sections) {
      this.starts.push(this.cellCount);
      this.cellCount += size;
    }
  }

  keyAt(cell: number): PhotoKey {
    const index = partitionPoint(this.starts.length, (i) => this.starts[i] <= cell) - 1;
    return this.sections[index].keyAt(cell - this.starts[index]);
  }

  has(key: PhotoKey): boolean {
    return has(this.bits, this.timeline.positionOf(key));
  }

  /** Each photo once, newest first. */
  keys(): PhotoKey[] {
    return collect(this.bits, this.timeline.columns.keys);
  }
}
