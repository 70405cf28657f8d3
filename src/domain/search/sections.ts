import { has, RankedSet, subtract, type Bitset } from '../catalog/bitset';
import type { Catalog } from '../catalog/catalog';
import type { Timeline } from '../catalog/timeline';
import { partitionPoint } from '../collections';
import { dayFrom, type Day } from '../dates/day';
import type { PhotoKey, Tag } from '../photos/photo';
import type { SortOrder } from './query';

export type Heading =
  | { kind: 'month'; firstDay: Day }
  | { kind: 'tag'; tag: Tag }
  | { kind: 'named' | 'unnamed' | 'untagged' };

/** A group of the grid. It looks its photos up only when asked, so that its size costs nothing. */
export interface Section {
  heading: Heading;
  size: number;
  keyAt(offset: number): PhotoKey;
}

type Photos = Omit<Section, 'heading'>;

/** Up to this many photos, going from each to its place beats searching every place for them. */
const FEW_PHOTOS = 400;

const listed = (keys: PhotoKey[]): Photos => ({
  size: keys.length,
  keyAt: (offset) => keys[offset],
});

function* byDate(
  { months, columns }: Timeline,
  found: RankedSet,
  oldestFirst: boolean,
): Generator<Section> {
  for (let done = 0; done < found.count;) {
    const position = found.select(oldestFirst ? found.count - 1 - done : done);
    const { year, month, start, end } =
      months[partitionPoint(months.length, (i) => months[i].end <= position)];
    const first = oldestFirst ? found.rank(start) : done;
    const last = oldestFirst ? found.count - 1 - done : found.rank(end) - 1;
    done += last - first + 1;
    yield {
      heading: { kind: 'month', firstDay: dayFrom(year, month, 1) },
      size: last - first + 1,
      keyAt: (offset) => columns.keys[found.select(oldestFirst ? last - offset : first + offset)],
    };
  }
}

function unlabelled(
  { columns: { keys }, positions }: Timeline,
  found: RankedSet,
  labelled: Bitset,
): Photos {
  if (found.count <= FEW_PHOTOS)
    return listed(found.collect(keys).filter((key) => !has(labelled, positions[key])));
  const rest = new RankedSet(subtract(found.bits.slice(), labelled));
  return { size: rest.count, keyAt: (offset) => keys[rest.select(offset)] };
}

function fewNamed({ names, timeline }: Catalog, found: RankedSet): Photos['keyAt'] {
  const [order, places] = [names.order(), names.places()];
  const keys = found.collect(timeline.columns.keys, names.named());
  const sorted = new Int32Array(keys).map((key) => places[key]).sort();
  return (offset) => order[sorted[offset]];
}

function manyNamed({ names, timeline }: Catalog, found: RankedSet): Photos['keyAt'] {
  const order = names.order();
  const keys: PhotoKey[] = [];
  let searched = 0;

  return (offset) => {
    const { bits } = found;
    const { positions } = timeline;
    let next = searched;
    for (
      let missing = offset + 1 - keys.length, end = order.length;
      missing > 0 && next < end;
      next++
    ) {
      const position = positions[order[next]];
      if (bits[position >> 5] & (1 << position)) missing = offset + 1 - keys.push(order[next]);
    }
    searched = next;
    return keys[offset];
  };
}

function byName(catalog: Catalog, found: RankedSet): Generator<Section> {
  const { timeline } = catalog;
  const hasName = catalog.names.named();
  const size = found.countWithin(hasName);
  const named = { size, keyAt: (size > FEW_PHOTOS ? manyNamed : fewNamed)(catalog, found) };

  function* sections(): Generator<Section> {
    if (named.size > 0) yield { heading: { kind: 'named' }, ...named };
    if (named.size < found.count)
      yield { heading: { kind: 'unnamed' }, ...unlabelled(timeline, found, hasName) };
  }
  return sections();
}

function byTag({ tags, timeline }: Catalog, found: RankedSet): Generator<Section> {
  const { keys } = timeline.columns;
  const groups = tags.groups();
  const hasTag = tags.tagged();
  const counts = found.count > FEW_PHOTOS ? null : tags.countsAmong(found.collect(keys));

  function* sections(): Generator<Section> {
    for (const { tag, number, positions } of counts
      ? groups.filter((group) => counts[group.number])
      : groups) {
      const size = counts?.[number] ?? positions.countWithin(found.bits);
      let members: PhotoKey[] | undefined;
      const keyAt = (offset: number) =>
        (members ??= positions.collectWithin(found.bits, keys))[offset];
      if (size > 0) yield { heading: { kind: 'tag', tag }, size, keyAt };
    }
    const rest = unlabelled(timeline, found, hasTag);
    if (rest.size > 0) yield { heading: { kind: 'untagged' }, ...rest };
  }
  return sections();
}

/** Sections are worked out one by one as they are needed, from the catalog as it is now. */
export function arrange(catalog: Catalog, found: RankedSet, sort: SortOrder): Generator<Section> {
  if (sort === 'name') return byName(catalog, found);
  return sort === 'tag'
    ? byTag(catalog, found)
    : byDate(catalog.timeline, found, sort === 'date_asc');
}
