import fc from 'fast-check';
import { found, matcherOf } from '../../../../test/support/catalogOf';
import { dateTokens } from '../../dates/dateTokens';
import { localDay } from '../../dates/day';
import { takenAtOf } from '../../dates/takenAt';
import { distinctTags } from '../../labels/rules';
import { tidyText } from '../../labels/text';
import { cases, locale, photos } from './searchCases.json';

const library = photos.map((photo) => ({
  ...photo,
  takenAt: takenAtOf({ ...photo, creationTime: photo.takenAt }, Date.now()),
}));
const on = (id, date, name = null) => ({
  id,
  takenAt: Date.parse(`${date}T12:00Z`),
  name,
  tags: [],
});

test.each(cases)('$rule: $query', ({ query, expect: expected }) => {
  expect(found(matcherOf(library, locale), query).sort()).toEqual([...expected].sort());
});

/** The plain rule, as slowly and simply as it can be written. */
function byPrefixRule(photos, query) {
  const tokens = query.toLowerCase().split(' ').filter(Boolean);
  const matches = ({ name, tags, takenAt }) => {
    const words = [name ?? '', ...tags, dateTokens(localDay(takenAt))]
      .join(' ')
      .toLowerCase()
      .split(' ');
    return tokens.every((token) => words.some((word) => word.startsWith(token)));
  };
  return photos
    .filter(matches)
    .reverse()
    .sort((a, b) => b.takenAt - a.takenAt)
    .map(({ id }) => id);
}

function librariesAndQueries(signs, mostTokens) {
  const word = fc.string({ unit: fc.constantFrom(...signs), minLength: 1, maxLength: 4 });
  const label = fc
    .array(word, { minLength: 1, maxLength: 3 })
    .map((words) => tidyText(words.join(' ')));
  const photo = fc.record({
    takenAt: fc.integer({ min: 0, max: 900 }).map((day) => Date.UTC(2014, 6, day)),
    name: fc.option(label),
    tags: fc.array(label, { maxLength: 5 }).map(distinctTags),
  });
  return fc.array(photo, { minLength: 1, maxLength: 80, size: 'max' }).chain((made) => {
    const words = made.flatMap(({ name, tags, takenAt }) =>
      [name ?? 'x', ...tags, dateTokens(localDay(takenAt))].join(' ').split(' '),
    );
    const prefix = fc
      .tuple(fc.constantFrom(...words), fc.integer({ min: 1, max: 10 }))
      .map(([text, length]) => [...text].slice(0, length).join(''));
    const query = fc
      .array(fc.oneof(prefix, prefix, word), { maxLength: mostTokens })
      .map((tokens) => tidyText(tokens.join(' ')));
    return fc.tuple(
      fc.constant(made.map((each, i) => ({ ...each, id: `p${i}` }))),
      fc.array(query, { minLength: 20, maxLength: 20 }),
    );
  });
}

test('plain words and date tokens find exactly what the prefix rule finds, in order', () => {
  fc.assert(
    fc.property(librariesAndQueries([...'abmMz'], 3), ([photos, queries]) => {
      const matcher = matcherOf(photos);
      // Numbers beside other words, or with hyphens, can also be read as a written date.
      for (const query of queries.filter(
        (text) => !/\d/.test(text) || /^\d+$|^\d{4}(-\d\d)+$/.test(text),
      )) {
        expect(found(matcher, query)).toEqual(byPrefixRule(photos, query));
      }
    }),
  );
});

test('any query finds at least what the prefix rule finds, in the same order', () => {
  fc.assert(
    fc.property(
      librariesAndQueries([...'aAéÉßİıΣσ13/-.#\'’"_%写ｐ한🐶\u0301'], 4),
      ([photos, queries]) => {
        const matcher = matcherOf(photos);
        for (const query of queries) {
          const expected = byPrefixRule(photos, query);
          expect(found(matcher, query).filter((id) => expected.includes(id))).toEqual(expected);
        }
      },
    ),
  );
});

test.each([
  ['en-US', '3/5/2015', ['march5']],
  ['en-GB', '3/5/2015', ['may3']],
  ['en-GB', '5.3.15', ['march5']],
  ['en-US', '3/5/201', ['march5']],
  ['en-US', 'the 3rd of May', ['may3']],
  ['en-US', '5-Mar-2015', ['march5']],
  ['en-US', 'nov-feb 2016', ['december']],
  ['en-US', 'march 1-10 2015', ['march5']],
  ['en-US', 'yesterday', ['yesterday']],
  ['en-US', '2/30/2015', []],
  ['de-DE', '5. März 2015', ['march5']],
  ['de-DE', 'dez', ['december']],
  ['de-DE', 'december', ['december']],
  ['es-ES', '5 de marzo de 2015', ['march5']],
  ['ru-RU', '3 мая', ['may3']],
  ['ja-JP', '2015年3月5日', ['march5']],
  ['ko-KR', '2015년 3월', ['march5']],
  ['fa-IR-u-ca-persian', 'march', ['march5']],
])('in %s, “%s” finds %j', (language, query, expected) => {
  const dated = [
    on('march5', '2015-03-05'),
    on('may3', '2015-05-03'),
    on('december', '2015-12-24'),
    on('yesterday', '2024-05-14'),
  ];
  expect(found(matcherOf(dated, language), query)).toEqual(expected);
});

test.each([
  ['Søren’s Ærø', 'sorens aero'],
  ['İSTANBUL', 'ıstanbul'],
  ['ΟΔΟΣ Ερμού', 'οδοσ ερμου'],
  ['l’été', 'ete'],
  ['New York', 'new-york'],
  ['Tom Jerry', 'tom & jerry'],
  ['우리가족사진', '사진'],
  ['รูปครอบครัว', 'ครอบครัว'],
  ['ﾊﾟｽﾎﾟｰﾄ', 'ポート'],
  ['beach🏖️day', '🏖 day'],
  ['مُحَمَّد', 'محمد'],
])('“%s” is found by “%s”', (name, query) => {
  expect(
    found(matcherOf([on('it', '2015-03-05', name), on('other', '2015-03-05', 'Other')]), query),
  ).toEqual(['it']);
});

test.each(['%', '_', '*', "'", '\\'])('%s alone is only text', (query) => {
  expect(found(matcherOf(library), query)).toEqual([]);
});
