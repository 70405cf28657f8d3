import type { DateFilter } from '../search/query';
import { monthsStartingWith, type Calendar } from './calendar';
import { readDateParts, type DateContext, type DateParts } from './dateParts';
import { dayFrom, daysInMonth } from './day';
import { PERIODS, wholeMonth, wholeYear, type DayRange } from './periods';

/** Stands in for "any year". It is a leap year, so that 29 February exists. */
export const ANY_YEAR = 2000;
const RANGE_WORDS = ['to', 'until', 'through'];
const RANGE_SEPARATOR = new RegExp(` (?:${RANGE_WORDS.join('|')}) | ?(?:-|\\.\\.+) ?`, 'g');
const DATE_WORDS = new Set([...RANGE_WORDS, ...PERIODS.flatMap((period) => period.split(' '))]);

/** A quick way to rule out most words before trying to read them. */
export const couldBeInDate = (word: string, calendar: Calendar) =>
  /[^a-z]/.test(word) ||
  DATE_WORDS.has(word) ||
  calendar.fillers.has(word) ||
  monthsStartingWith(word, calendar).length > 0;

function daysOf({ year, month, date }: DateParts): DayRange | null {
  if (year !== undefined && (year < 1800 || year > 2199)) return null;
  if (month === undefined) return year !== undefined && date === undefined ? wholeYear(year) : null;
  if (month < 1 || month > 12) return null;
  if (date === undefined) return wholeMonth(year ?? ANY_YEAR, month);
  if (date < 1 || date > daysInMonth(year ?? ANY_YEAR, month)) return null;
  const day = dayFrom(year ?? ANY_YEAR, month, date);
  return { from: day, to: day };
}

function filterBetween(first: DateParts, last: DateParts): DateFilter | null {
  const [from, to] = [daysOf(first)?.from, daysOf(last)?.to];
  if (!from || !to) return null;
  if (first.year === undefined) return { kind: 'yearly', from: from % 10_000, to: to % 10_000 };
  return from <= to ? { kind: 'days', from, to } : null;
}

/** Each end borrows what it leaves out from the other: "jan-mar 2024", "14-20 march". */
function readRange(first: DateParts, last: DateParts): DateFilter | null {
  const namesDates = first.date !== undefined;
  if (namesDates !== (last.date !== undefined)) return null;
  if (!namesDates && (first.month === undefined) !== (last.month === undefined)) return null;

  const from = { ...first, month: first.month ?? last.month, year: first.year ?? last.year };
  const to = { ...last, month: last.month ?? first.month, year: last.year ?? first.year };
  const withinYear = filterBetween(from, to);
  if (withinYear || !from.year || !to.year) return withinYear;

  // "nov-feb 2024" crosses a new year.
  return filterBetween(
    { ...from, year: first.year ?? from.year - 1 },
    { ...to, year: last.year ?? to.year + 1 },
  );
}

/** Reads the whole of a folded text as a day, month, year, range or period. */
export function readDates(text: string, context: DateContext): DateFilter | null {
  const period = PERIODS.find((words) => words === text);
  if (period) return { kind: 'period', period };

  const parts = readDateParts(text, context);
  const single = parts && filterBetween(parts, parts);
  // Hyphens in one word join a date ("3-5-15"); among words they make a range ("march 14-20").
  if (single && !text.includes(' ')) return single;

  for (const { index, 0: separator } of text.matchAll(RANGE_SEPARATOR)) {
    const first = readDateParts(text.slice(0, index), context);
    const last = first && readDateParts(text.slice(index + separator.length), context);
    const filter = last && readRange(first, last);
    if (filter) return filter;
  }
  return single;
}
