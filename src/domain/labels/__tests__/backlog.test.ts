import { matcherOf } from '../../../../test/support/catalogOf';
import { RankedSet } from '../../catalog/bitset';
import { HOUR } from '../../dates/durations';
import { untaggedEventBefore } from '../events';
import { tagIdeas } from '../tagIdeas';

const catalogOf = (photos) =>
  matcherOf(
    photos.map(([hour, ...tags]) => ({
      id: `h${hour}`,
      takenAt: Date.UTC(2020, 0) + hour * HOUR,
      name: null,
      tags,
    })),
  ).catalog;

test('events are runs of untagged photos between long pauses, newest first', () => {
  const catalog = catalogOf([[0], [1], [20, 'Done'], [40], [44, 'Bridge'], [48]]);
  const events = [];
  for (
    let event = untaggedEventBefore(catalog, Infinity);
    event;
    event = untaggedEventBefore(catalog, event.startedAt)
  ) {
    events.push(new RankedSet(event.photos).collect(catalog.timeline.columns.assetIds));
  }
  expect(events).toEqual([
    ['h48', 'h40'],
    ['h1', 'h0'],
  ]);
});

test('an empty tag field offers nearby tags, then recent, then frequent', () => {
  const recent = ['R1', 'R2', 'R3', 'R4'];
  const catalog = catalogOf([
    [0],
    [1, 'Nearest'],
    [9, 'Near'],
    [500, ...recent],
    [600, 'A rare one', 'Often'],
    [601, 'Often'],
  ]);
  recent.forEach((label, i) => catalog.tags.put({ id: label, label }, 10 - i));
  const ideas = (typed, chosen = []) =>
    tagIdeas(catalog, { typed, chosen, photos: [1] }).map(({ label }) => label);

  expect(ideas('')).toEqual(['Nearest', 'Near', ...recent, 'Often', 'A rare one']);
  expect(ideas('NE', ['near'])).toEqual(['Nearest']);
});
