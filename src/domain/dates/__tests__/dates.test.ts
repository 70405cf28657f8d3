import { createDateFormats } from '../../../i18n/dateFormats';
import { dateTokens } from '../dateTokens';
import { daysOfPeriod } from '../periods';
import { stampOf } from '../stamp';
import { takenAtOf } from '../takenAt';

const MODIFIED = '2026-06-01T00:00:00';

test('dateTokens holds each way to find a day', () => {
  expect(dateTokens(20150314)).toBe('2015 march mar 03 3 14 2015-03-14');
});

test.each([
  ['IMG-20220117-WA0007.jpg', '2022-01-17T12:00:00'],
  ['PXL_20240107_110258123.jpg', '2024-01-07T11:02:58'],
  ['IMG20240107110258.jpg', '2024-01-07T11:02:58'],
  ['Screenshot_2021-06-01-21-05-07.png', '2021-06-01T21:05:07'],
  ['Screenshot 2021-06-01 at 9.05.07\u202fPM.png', '2021-06-01T21:05:07'],
  ['received_2015031412345678.jpg', MODIFIED],
  ['IMG_20230230.jpg', MODIFIED],
  ['order 20991231.jpg', MODIFIED],
  [null, MODIFIED],
])('an undated %s was taken at %s', (filename, expected) => {
  const asset = { creationTime: 0, filename, modificationTime: Date.parse(MODIFIED) };
  expect(takenAtOf(asset, Date.UTC(2027, 0))).toBe(Date.parse(expected));
});

test('periods cross the ends of months and years', () => {
  expect(daysOfPeriod('yesterday', 20240301)).toEqual({ from: 20240229, to: 20240229 });
  expect(daysOfPeriod('last month', 20240131)).toEqual({ from: 20231201, to: 20231231 });
  expect(daysOfPeriod('last week', 20240107)).toEqual({ from: 20231225, to: 20231231 });
});

test('a stamp keeps the clock of the place, unless the photo was redated', () => {
  const takenAt = Date.parse('2015-03-14T09:26:53-03:30');
  expect(stampOf(takenAt, '2015:03:14 09:26:53')).toEqual({
    wallClock: '2015:03:14 09:26:53',
    offset: '-03:30',
  });
  expect(stampOf(takenAt, '2001:01:01 00:00:00')).toEqual({
    wallClock: '2015:03:14 12:56:53',
    offset: '+00:00',
  });
});

test('ranges are written as briefly as they can be, in the phone’s locale', () => {
  const dates = createDateFormats('en-GB');
  expect(dates.range({ from: 20240101, to: 20241231 })).toBe('2024');
  expect(dates.range({ from: 20240101, to: 20240331 })).toBe('Jan 2024 – Mar 2024');
  expect(dates.yearly({ from: 320, to: 320 })).toBe('20 March, any year');
});
