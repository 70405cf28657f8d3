import { Catalog, type CatalogRows } from '../../src/domain/catalog/catalog';
import { groupBy, range } from '../../src/domain/collections';
import { calendarFor } from '../../src/domain/dates/calendar';
import { localDay } from '../../src/domain/dates/day';
import { Matcher } from '../../src/domain/search/match';
import type { Query, SortOrder } from '../../src/domain/search/query';
import { Results } from '../../src/domain/search/results';
import type { MadePhoto } from './makeLibrary';

/** A photo's key is its place in the list, from 1, and a tag's id is its label. */
export function rowsOf(photos: MadePhoto[]): CatalogRows {
  const keyed = photos.map((photo, i) => ({ ...photo, key: i + 1 }));
  const sorted = [...keyed].sort((a, b) => b.takenAt - a.takenAt || b.key - a.key);
  const named = keyed.filter(({ name }) => name);
  const pairs = keyed.flatMap(({ key, tags = [] }) => tags.map((label) => ({ key, label })));
  return {
    photos: {
      keys: sorted.map(({ key }) => key),
      assetIds: sorted.map(({ id }) => id),
      takenAts: sorted.map(({ takenAt }) => takenAt),
      days: sorted.map(({ takenAt }) => localDay(takenAt)),
    },
    names: { keys: named.map(({ key }) => key), names: named.map(({ name }) => name ?? '') },
    albums: [...groupBy(pairs, ({ label }) => label)].map(([label, tagged]) => ({
      tag: { id: label, label },
      usedAt: 0,
      keys: tagged.map(({ key }) => key),
    })),
  };
}

const TODAY = 20240515;

export const matcherOver = (catalog: Catalog, locale = 'en-US') =>
  new Matcher(catalog, { calendar: calendarFor(locale), today: TODAY });

export const matcherOf = (photos: MadePhoto[], locale?: string) =>
  matcherOver(new Catalog().add(rowsOf(photos)), locale);

/** The asset ids of every cell that a query gives, in order. */
export function found(
  matcher: Matcher,
  query: string | Partial<Query>,
  sort: SortOrder = 'date_desc',
) {
  const bits = matcher.query({
    text: '',
    filters: [],
    ...(typeof query === 'string' ? { text: query } : query),
  });
  const results = new Results(matcher.catalog, bits, sort);
  return range(0, results.cellCount).map(
    (cell) => matcher.catalog.photo(results.keyAt(cell))?.assetId,
  );
}
