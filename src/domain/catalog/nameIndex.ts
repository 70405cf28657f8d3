import { groupBy, partitionPoint } from '../collections';
import type { PhotoKey } from '../photos/photo';
import { sortKeyOf } from '../search/sortKey';
import { emptySet, RankedSet, type Bitset } from './bitset';
import type { Timeline } from './timeline';
import { WordIndex } from './wordIndex';

/** Up to this many new names are slotted into the order one by one; more are cheaper to sort. */
const FEW_NAMES = 200;

/** The names of the photos in a timeline. The sets and lists that it hands out never change. */
export class NameIndex {
  readonly words = new WordIndex<PhotoKey>();
  private readonly names = new Map<PhotoKey, string>();
  private namedCache: Bitset | null = null;
  private orderCache: PhotoKey[] | null = null;
  private placesCache: { order: PhotoKey[]; places: Int32Array } | null = null;

  constructor(private timeline: Timeline) {}

  moveTo(timeline: Timeline) {
    this.timeline = timeline;
    this.namedCache = null;
  }

  of(key: PhotoKey): string | null {
    return this.names.get(key) ?? null;
  }

  set(keys: PhotoKey[], names: (string | null)[]) {
    this.clear(keys);
    const named: PhotoKey[] = [];
    names.forEach((name, i) => {
      const key = keys[i];
      if (name === null || this.timeline.positionOf(key) < 0) return;
      this.names.set(key, name);
      this.words.add(name, key);
      named.push(key);
    });
    if (named.length === 0) return;

    this.words.settle();
    this.namedCache &&= this.timeline.addKeys(this.namedCache.slice(), named);
    this.orderCache &&= named.length > FEW_NAMES ? null : this.slotInto(this.orderCache, named);
  }

  clear(keys: PhotoKey[]) {
    const named = keys.filter((key) => this.names.has(key));
    if (named.length === 0) return;
    const cleared = new Set(named);
    this.words.remove(
      named.map((key) => this.of(key) ?? ''),
      cleared,
    );
    for (const key of named) this.names.delete(key);
    this.namedCache = null;
    this.orderCache &&= this.orderCache.filter((key) => !cleared.has(key));
  }

  named(): Bitset {
    const { timeline } = this;
    return (this.namedCache ??= timeline.addKeys(emptySet(timeline.size), [...this.names.keys()]));
  }

  /** Named photos from A to Z, and newest first under one name. */
  order(): PhotoKey[] {
    if (!this.orderCache) {
      const newestFirst = new RankedSet(this.named()).collect(this.timeline.columns.keys);
      const groups = groupBy(newestFirst, (key) => this.sortKey(key));
      this.orderCache = [...groups.keys()].sort().flatMap((sortKey) => groups.get(sortKey) ?? []);
    }
    return this.orderCache;
  }

  /** Each named photo's place in `order`, by key. */
  places(): Int32Array {
    const order = this.order();
    if (this.placesCache?.order !== order) {
      const places = new Int32Array(this.timeline.positions.length);
      for (let i = order.length - 1; i >= 0; i--) places[order[i]] = i;
      this.placesCache = { order, places };
    }
    return this.placesCache.places;
  }

  private sortKey(key: PhotoKey): string {
    return sortKeyOf(this.of(key) ?? '');
  }

  private slotInto(known: PhotoKey[], keys: PhotoKey[]): PhotoKey[] {
    const order = known.slice();
    const { positions } = this.timeline;
    for (const key of keys) {
      const sortKey = this.sortKey(key);
      const place = partitionPoint(order.length, (i) => {
        const other = this.sortKey(order[i]);
        return other < sortKey || (other === sortKey && positions[order[i]] < positions[key]);
      });
      order.splice(place, 0, key);
    }
    return order;
  }
}
