import { addDays, dayFrom, daysInMonth, monthOf, noonOf, yearOf, type Day } from './day';

/** Both ends count. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const PERIODS = [
  'today',
  'yesterday',
  'this week',
  'last week',
  'this month',
  'last month',
  'this year',
  'last year',
] as const;

type Period = (typeof PERIODS)[number];

export const wholeYear = (year: number): DayRange => ({
  from: dayFrom(year, 1, 1),
  to: dayFrom(year, 12, 31),
});

export const wholeMonth = (year: number, month: number): DayRange => ({
  from: dayFrom(year, month, 1),
  to: dayFrom(year, month, daysInMonth(year, month)),
});

type Span = (day: Day) => DayRange;

const dayAround: Span = (day) => ({ from: day, to: day });
const monthAround: Span = (day) => wholeMonth(yearOf(day), monthOf(day));
const yearAround: Span = (day) => wholeYear(yearOf(day));
const weekAround: Span = (day) => {
  const monday = addDays(day, -((noonOf(day).getDay() + 6) % 7));
  return { from: monday, to: addDays(monday, 6) };
};

function previous(span: Span): Span {
  return (day) => span(addDays(span(day).from, -1));
}

const spans: Record<Period, Span> = {
  today: dayAround,
  yesterday: previous(dayAround),
  'this week': weekAround,
  'last week': previous(weekAround),
  'this month': monthAround,
  'last month': previous(monthAround),
  'this year': yearAround,
  'last year': previous(yearAround),
};

export const daysOfPeriod = (period: Period, today: Day) => spans[period](today);
