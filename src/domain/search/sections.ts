import { RankedSet, subtract } from '../catalog/bitset';
import type { Catalog } from '../catalog/catalog';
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

function monthSections({ timeline }: Catalog, found: RankedSet): Section[] {
  const { keys } = timeline.columns;
  const sections: Section[] = [];
  let next = 0;
  for (const { year, month, end } of timeline.months) {
    const first = next;
    next = found.rank(end);
    if (next === first) continue;
    sections.push({
      heading: { kind: 'month', firstDay: dayFrom(year, month, 1) },
      size: next - first,
      keyAt: (offset) => keys[found.select(first + offset)],
    });
  }
  return sections;
}

const reversed = ({ heading, size, keyAt }: Section): Section => ({
  heading,
  size,
  keyAt: (offset) => keyAt(size - 1 - offset),
});

function lastSection(catalog: Catalog, found: RankedSet, kind: 'unnamed' | 'untagged'): Section {
  const labelled = kind === 'unnamed' ? catalog.names.named() : catalog.tags.tagged();
  const rest = new RankedSet(subtract(found.bits.slice(), labelled));
  const { keys } = catalog.timeline.columns;
  return { heading: { kind }, size: rest.count, keyAt: (offset) => keys[rest.select(offset)] };
}

function nameSections(catalog: Catalog, found: RankedSet): Section[] {
  const unnamed = lastSection(catalog, found, 'unnamed');
  const order = catalog.names.order();
  const { positions } = catalog.timeline;
  const { bits } = found;
  const listed: PhotoKey[] = [];
  let next = 0;

  function keyAt(offset: number): PhotoKey {
    while (listed.length <= offset && next < order.length) {
      const key = order[next++];
      const position = positions[key];
      if (bits[position >> 5] & (1 << position)) listed.push(key);
    }
    return listed[offset];
  }

  return [{ heading: { kind: 'named' }, size: found.count - unnamed.size, keyAt }, unnamed];
}

function tagSections(catalog: Catalog, found: RankedSet): Section[] {
  const { tags, timeline } = catalog;
  const groups = tags.albums().map((album): Section => {
    const positions = tags.positionsOf(album);
    let listed: PhotoKey[] | undefined;
    return {
      heading: { kind: 'tag', tag: album.tag },
      size: positions.countWithin(found.bits),
      keyAt: (offset) =>
        (listed ??= positions.collectWithin(found.bits, timeline.columns.keys))[offset],
    };
  });
  return [...groups, lastSection(catalog, found, 'untagged')];
}

const arrangements: Record<SortOrder, (catalog: Catalog, found: RankedSet) => Section[]> = {
  date_desc: monthSections,
  date_asc: (catalog, found) => monthSections(catalog, found).map(reversed).reverse(),
  name: nameSections,
  tag: tagSections,
};

export const sectionsOf = (catalog: Catalog, found: RankedSet, sort: SortOrder) =>
  found.count === 0 ? [] : arrangements[sort](catalog, found).filter(({ size }) => size > 0);
