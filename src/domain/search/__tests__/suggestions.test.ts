import { found, matcherOf } from '../../../../test/support/catalogOf';
import { makeLibrary } from '../../../../test/support/makeLibrary';
import { t } from '../../../i18n';
import { nearestWords } from '../nearestWords';
import { filterId } from '../query';
import { Suggester } from '../suggestions';

const photo = (id, date, tags = [], name = null) => ({
  id,
  takenAt: Date.parse(`${date}T12:00Z`),
  name,
  tags,
});

const matcher = matcherOf([
  photo('birthday', '2015-03-20', ['Family']),
  photo('march', '2015-03-14', [], 'Passport scan'),
  photo('lunch', '2024-02-10', ['Receipts', 'Work']),
  photo('paint', '2024-03-31', ['Receipts', 'New York']),
  photo('april', '2024-04-01', ['Receipts']),
  photo('yesterday', '2024-05-14'),
]);

const suggest = (text, over = matcher) =>
  new Suggester(over, { text, filters: [] }).forText((lack) => t(`search.lacks.${lack}`));

test.each([
  ['rec', 'Receipts false', '', 3],
  ['2024 new y', 'New York false', '2024', 1],
  ['receipts not tagged wo', 'Work true', 'receipts', 2],
  ['receipts -work', 'Work true', 'receipts', 2],
  ['march 20', 'yearly 320 320', '', 1],
  ['receipts jan-mar 2024', 'days 20240101 20240331', 'receipts', 2],
  ['from January to March 2024', 'days 20240101 20240331', '', 2],
  ['2015-2023', 'days 20150101 20231231', '', 2],
  ['yest', 'period yesterday', '', 1],
  ['last mo', 'period last month', '', 1],
  ['untag', 'lack untagged', '', 2],
  ['not up', 'lack notUploaded', '', 6],
])('“%s” first suggests %s', (text, filter, rest, count) => {
  const [first] = suggest(text);
  expect([filterId(first.filter), first.text, first.count]).toEqual([filter, rest, count]);
});

test('“march 20” matches all of March, while its chip is the one day', () => {
  expect(found(matcher, 'march 20')).toEqual(['paint', 'birthday', 'march']);
  expect(found(matcher, { filters: [suggest('march 20')[0].filter] })).toEqual(['birthday']);
});

test('a suggestion’s count is what shows after the tap', () => {
  const large = matcherOf(makeLibrary(2000, 3));
  const suggestions = ['f', 'beach 20', 'ju', 'trip not f', 'dec-feb', 'un'].flatMap((text) =>
    suggest(text, large),
  );
  expect(suggestions.length).toBeGreaterThan(12);
  for (const { filter, text, count } of suggestions)
    expect(found(large, { text, filters: [filter] })).toHaveLength(count);
});

test.each([
  ['pasport', 'passport'],
  ['reciepts 2024', 'receipts 2024'],
  ['febuary', 'february'],
  ['pasport 2024', null],
  ['zzzzzz', null],
])('the nearest to “%s” is %j', (text, nearest) => {
  expect(nearestWords(matcher, text)).toBe(nearest);
});
