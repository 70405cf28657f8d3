import { addRange, emptySet, has, subtract, type Bitset } from '../catalog/bitset';
import type { Catalog } from '../catalog/catalog';
import { partitionPoint } from '../collections';
import { HOUR } from '../dates/durations';
import type { DayRange } from '../dates/periods';

/** A pause this long, shorter than a night's sleep, ends an event. */
const EVENT_GAP = 5 * HOUR;

export interface PhotoEvent extends DayRange {
  /** Its untagged photos. */
  photos: Bitset;
  startedAt: number;
}

/** The latest run of untagged photos taken before an instant. */
export function untaggedEventBefore(catalog: Catalog, before: number): PhotoEvent | null {
  const { size, columns } = catalog.timeline;
  const { takenAts, days } = columns;
  const tagged = catalog.tags.tagged();

  let newest = partitionPoint(size, (at) => takenAts[at] >= before);
  while (newest < size && has(tagged, newest)) newest++;
  if (newest === size) return null;

  let oldest = newest;
  for (let at = newest + 1; at < size && takenAts[at - 1] - takenAts[at] < EVENT_GAP; at++) {
    if (!has(tagged, at)) oldest = at;
  }

  const photos = emptySet(size);
  addRange(photos, newest, oldest + 1);
  return {
    photos: subtract(photos, tagged),
    startedAt: takenAts[oldest],
    from: days[oldest],
    to: days[newest],
  };
}
