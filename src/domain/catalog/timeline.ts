import { partitionPoint } from '../collections';
import { dateOf, monthOf, yearOf, type Day } from '../dates/day';
import type { PhotoKey } from '../photos/photo';
import { WHOLE_MONTH, type DayMask } from '../search/dayMasks';
import { addRange, type Bitset } from './bitset';
import { SparseSet } from './sparseSet';

const WORTH_PACKING = 500;

/** Photos column by column: newest first, and the higher key first within one instant. */
export interface PhotoColumns {
  keys: PhotoKey[];
  assetIds: string[];
  takenAts: number[];
  days: Day[];
}

interface MonthRun {
  year: number;
  month: number;
  start: number;
  end: number;
  days: { bit: number; start: number; end: number }[];
}

export const noColumns = (): PhotoColumns => ({ keys: [], assetIds: [], takenAts: [], days: [] });

/** Runs, since photos indexed in different zones can leave a day slightly out of order. */
function monthRunsOf(days: Day[]): MonthRun[] {
  const months: MonthRun[] = [];
  let run: MonthRun | undefined;
  for (let start = 0, end = 0, size = days.length; start < size; start = end) {
    const day = days[start];
    while (end < size && days[end] === day) end++;
    const [year, month] = [yearOf(day), monthOf(day)];
    if (run?.year !== year || run.month !== month) {
      run = { year, month, start, end, days: [] };
      months.push(run);
    }
    run.end = end;
    run.days.push({ bit: 1 << (dateOf(day) - 1), start, end });
  }
  return months;
}

/** Every photo in date order. It never changes, so results made from it stay true to it. */
export class Timeline {
  readonly size: number;
  readonly months: MonthRun[];
  /** Each photo's position by key, and -1 for keys in between. */
  readonly positions: Int32Array;
  private readonly packedLists = new WeakMap<PhotoKey[], SparseSet>();

  constructor(readonly columns: PhotoColumns) {
    const { keys } = columns;
    const size = keys.length;
    let lastKey = 0;
    for (let i = 0; i < size; i++) if (keys[i] > lastKey) lastKey = keys[i];
    const positions = new Int32Array(lastKey + 1).fill(-1);
    for (let i = 0; i < size; i++) positions[keys[i]] = i;

    this.size = size;
    this.positions = positions;
    this.months = monthRunsOf(columns.days);
  }

  positionOf(key: PhotoKey): number {
    return this.positions[key] ?? -1;
  }

  addKeys(bits: Bitset, keys: PhotoKey[]): Bitset {
    const { positions } = this;
    for (let i = keys.length - 1; i >= 0; i--) {
      const position = positions[keys[i]];
      bits[position >> 5] |= 1 << position;
    }
    return bits;
  }

  /** The positions of a list of photos, kept for as long as the list is. Lists may only grow. */
  packed(keys: PhotoKey[]): SparseSet {
    let set = this.packedLists.get(keys);
    if (set?.count !== keys.length) {
      set = new SparseSet(new Int32Array(keys).map((key) => this.positions[key]).sort());
      this.packedLists.set(keys, set);
    }
    return set;
  }

  /** Like `addKeys`, for a list that will be asked for again. */
  addList(bits: Bitset, keys: PhotoKey[]) {
    if (keys.length < WORTH_PACKING) this.addKeys(bits, keys);
    else this.packed(keys).addTo(bits);
  }

  addDays(bits: Bitset, mask: DayMask) {
    for (const run of this.months) {
      const dates = mask(run.year, run.month);
      if (dates === WHOLE_MONTH) addRange(bits, run.start, run.end);
      else if (dates !== 0) {
        for (let i = run.days.length - 1; i >= 0; i--) {
          const day = run.days[i];
          if (dates & day.bit) addRange(bits, day.start, day.end);
        }
      }
    }
  }

  without(gone: ReadonlySet<PhotoKey>): Timeline {
    const kept = noColumns();
    this.columns.keys.forEach((key, i) => {
      if (!gone.has(key)) append(kept, this.columns, i, i + 1);
    });
    return new Timeline(kept);
  }

  with(added: PhotoColumns): Timeline {
    if (this.size === 0) return new Timeline(added);
    const { keys, takenAts } = this.columns;
    const merged = noColumns();
    let copied = 0;
    added.takenAts.forEach((takenAt, i) => {
      const place = partitionPoint(
        this.size,
        (at) => takenAts[at] > takenAt || (takenAts[at] === takenAt && keys[at] > added.keys[i]),
      );
      append(merged, this.columns, copied, place);
      append(merged, added, i, i + 1);
      copied = place;
    });
    append(merged, this.columns, copied, this.size);
    return new Timeline(merged);
  }
}

function append(to: PhotoColumns, from: PhotoColumns, start: number, end: number) {
  for (let i = start, at = to.keys.length; i < end; i++, at++) {
    to.keys[at] = from.keys[i];
    to.assetIds[at] = from.assetIds[i];
    to.takenAts[at] = from.takenAts[i];
    to.days[at] = from.days[i];
  }
}
