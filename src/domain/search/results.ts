import { has, RankedSet, type Bitset } from '../catalog/bitset';
import type { Catalog } from '../catalog/catalog';
import type { Timeline } from '../catalog/timeline';
import { partitionPoint } from '../collections';
import type { PhotoKey } from '../photos/photo';
import type { SortOrder } from './query';
import { arrange, type Section } from './sections';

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
  private readonly timeline: Timeline;
  private readonly found: RankedSet;
  private readonly nextSection: Iterator<Section, void>;
  private readonly sections: Section[] = [];
  /** The first cell of each section, and last the cell after them all. */
  private readonly starts = [0];

  constructor(catalog: Catalog, bits: Bitset, sort: SortOrder) {
    this.found = new RankedSet(bits);
    this.timeline = catalog.timeline;
    this.count = this.found.count;
    this.nextSection = arrange(catalog, this.found, sort);
  }

  get cellCount(): number {
    return this.reach(Infinity);
  }

  /** The sections from the top, at least as far as to hold this many cells. */
  sectionsFor(cells: number): Section[] {
    this.reach(cells);
    return [...this.sections];
  }

  keyAt(cell: number): PhotoKey {
    this.reach(cell + 1);
    const index = partitionPoint(this.sections.length, (i) => this.starts[i + 1] <= cell);
    return this.sections[index].keyAt(cell - this.starts[index]);
  }

  has(key: PhotoKey): boolean {
    return has(this.found.bits, this.timeline.positionOf(key));
  }

  /** Each photo once, newest first. */
  keys(): PhotoKey[] {
    return this.found.collect(this.timeline.columns.keys);
  }

  private reach(wanted: number): number {
    let cells = this.starts[this.sections.length];
    while (cells < wanted) {
      const section = this.nextSection.next().value;
      if (!section) break;
      this.sections.push(section);
      this.starts.push((cells += section.size));
    }
    return cells;
  }
}
