import { found, matcherOf } from '../../../../test/support/catalogOf';
import { makeLibrary } from '../../../../test/support/makeLibrary';
import { initialOf } from '../sortKey';

test('names sort as people expect, with unnamed photos last and newest first', () => {
  const names = [
    '7 wonders',
    '10 things',
    'apple',
    'Echo',
    'Élan',
    'Ember',
    'Plate 2',
    'plate 03',
    'Plate 10',
    '“Quoted”',
    'Zoo',
  ];
  const photos = [...names, null, null].map((name, i) => ({
    id: name ?? `unnamed ${i}`,
    name,
    takenAt: 1e12 + ((i * 7) % 13),
    tags: [],
  }));
  expect(found(matcherOf(photos), '', 'name')).toEqual([...names, 'unnamed 11', 'unnamed 12']);
  expect(['Élan', '10 things', '“Quoted”'].map(initialOf)).toEqual(['E', '#', 'Q']);
});

test.each(['', 'f', 'family 20', 'ma', '1'])(
  'every sort of “%s” agrees with plain sorting',
  (query) => {
    const library = makeLibrary(3000, 5);
    const matcher = matcherOf(library);
    const byId = new Map(library.map((photo) => [photo.id, photo]));
    const newestFirst = found(matcher, query).map((id) => byId.get(id));
    const ids = (photos) => photos.map(({ id }) => id);
    const compare = (a, b) => (a < b ? -1 : Number(a > b));

    expect(newestFirst.length).toBeGreaterThan(50);
    expect(newestFirst).toEqual([...newestFirst].sort((a, b) => b.takenAt - a.takenAt));
    expect(found(matcher, query, 'date_asc')).toEqual(ids(newestFirst).reverse());

    const named = newestFirst.filter(({ name }) => name).sort((a, b) => compare(a.name, b.name));
    expect(found(matcher, query, 'name')).toEqual(
      ids([...named, ...newestFirst.filter(({ name }) => !name)]),
    );

    const labels = [...new Set(newestFirst.flatMap(({ tags }) => tags))].sort();
    const grouped = labels.flatMap((label) =>
      newestFirst.filter(({ tags }) => tags.includes(label)),
    );
    expect(found(matcher, query, 'tag')).toEqual(
      ids([...grouped, ...newestFirst.filter(({ tags }) => tags.length === 0)]),
    );
  },
);
