import { prefixesOf, range } from '../collections';
import { monthsStartingWith, type Calendar } from '../dates/calendar';
import { ORDINAL } from '../dates/dateParts';
import { monthTokens, twoDigits } from '../dates/dateTokens';
import { dayFrom, type Day } from '../dates/day';
import { daysOfPeriod } from '../dates/periods';
import type { DateFilter } from './query';

/** The days of a month that match, as bits: the lowest is the 1st. */
export type DayMask = (year: number, month: number) => number;

export const WHOLE_MONTH = 0x7fffffff;
const DATES = range(1, 32);

/** For each prefix of the given numbers' spellings, the bits of the numbers that it begins. */
function bitsByPrefix(numbers: number[], spell: (value: number) => string[]) {
  const bits = new Map<string, number>();
  for (const value of numbers) {
    for (const prefix of spell(value).flatMap(prefixesOf)) {
      bits.set(prefix, (bits.get(prefix) ?? 0) | (1 << (value - 1)));
    }
  }
  return bits;
}

const monthBits = bitsByPrefix(range(1, 13), monthTokens);
const dateBits = bitsByPrefix(DATES, (date) => [String(date)]);
const isoDateBits = bitsByPrefix(DATES, (date) => [twoDigits(date)]);

/** The days that have a `dateTokens` word beginning with the token; null when none can. */
export function daysByToken(token: string): DayMask | null {
  const months = monthBits.get(token) ?? 0;
  if (!/^\d[\d-]*$/.test(token)) return months ? inMonths(months) : null;

  if (token.includes('-')) return byIsoPrefix(token);

  const dates = dateBits.get(token) ?? 0;
  return (year, month) =>
    (months >> (month - 1)) & 1 || `${year}`.startsWith(token) ? WHOLE_MONTH : dates;
}

function byIsoPrefix(prefix: string): DayMask {
  return (year, month) => {
    const isoMonth = `${year}-${twoDigits(month)}-`;
    if (isoMonth.startsWith(prefix)) return WHOLE_MONTH;
    return prefix.startsWith(isoMonth) ? (isoDateBits.get(prefix.slice(isoMonth.length)) ?? 0) : 0;
  };
}

function inMonths(months: number): DayMask {
  return (_, month) => ((months >> (month - 1)) & 1 ? WHOLE_MONTH : 0);
}

/** The days that one folded word names beyond `dateTokens`: "14th", or "mär" in German. */
export function daysByLocalWord(word: string, calendar: Calendar): DayMask | null {
  const date = Number(ORDINAL.exec(word)?.[1]);
  if (date >= 1 && date <= 31) return () => 1 << (date - 1);

  const months = monthsStartingWith(word, calendar);
  if (months.length === 0) return null;
  return inMonths(months.reduce((bits, month) => bits | (1 << (month - 1)), 0));
}

function datesBetween(monthStart: Day, from: Day, to: Day): number {
  const first = Math.max(1, from - monthStart);
  const last = Math.min(31, to - monthStart);
  return first > last ? 0 : (WHOLE_MONTH >> (31 - last)) & (-1 << (first - 1));
}

export function daysByFilter(filter: DateFilter, today: Day): DayMask {
  const { from, to } = filter.kind === 'period' ? daysOfPeriod(filter.period, today) : filter;
  if (filter.kind !== 'yearly') {
    return (year, month) => datesBetween(dayFrom(year, month, 0), from, to);
  }
  if (from <= to) return (_, month) => datesBetween(month * 100, from, to);
  return (_, month) => datesBetween(month * 100, from, 1231) | datesBetween(month * 100, 101, to);
}
