import { dayFrom, monthOf, noonOf, yearOf, type Day } from '../domain/dates/day';
import { wholeMonth, wholeYear, type DayRange } from '../domain/dates/periods';
import { ANY_YEAR } from '../domain/dates/readDates';
import { t } from '.';

/** Dates in the phone's locale. Formatters are slow to make and to call, so both are kept. */
export function createDateFormats(locale: string) {
  function formatOf(options: Intl.DateTimeFormatOptions) {
    let formatter: Intl.DateTimeFormat | undefined;
    const texts = new Map<Day, string>();
    return (day: Day) => {
      formatter ??= new Intl.DateTimeFormat(locale, options);
      const text = texts.get(day) ?? formatter.format(noonOf(day));
      texts.set(day, text);
      return text;
    };
  }

  const year = formatOf({ year: 'numeric' });
  const month = formatOf({ year: 'numeric', month: 'long' });
  const shortMonth = formatOf({ year: 'numeric', month: 'short' });
  const day = formatOf({ year: 'numeric', month: 'long', day: 'numeric' });
  const shortDay = formatOf({ year: 'numeric', month: 'short', day: 'numeric' });
  const monthOfAnyYear = formatOf({ month: 'long' });
  const dayOfAnyYear = formatOf({ month: 'long', day: 'numeric' });

  const between = ({ from, to }: DayRange, alone: typeof day, paired = alone) =>
    alone(from) === alone(to)
      ? alone(from)
      : t('search.range', { from: paired(from), to: paired(to) });

  const coversMonths = ({ from, to }: DayRange) =>
    from === wholeMonth(yearOf(from), monthOf(from)).from &&
    to === wholeMonth(yearOf(to), monthOf(to)).to;

  return {
    month,
    day,
    weekday: formatOf({ weekday: 'short', year: 'numeric', month: 'long', day: 'numeric' }),

    range(days: DayRange): string {
      const { from, to } = days;
      if (from === wholeYear(yearOf(from)).from && to === wholeYear(yearOf(to)).to)
        return between(days, year);
      return coversMonths(days) ? between(days, month, shortMonth) : between(days, day, shortDay);
    },

    /** For days written mmdd. */
    yearly({ from, to }: DayRange): string {
      const start = dayFrom(ANY_YEAR, 0, 0);
      const days = { from: start + from, to: start + to };
      return t('search.anyYear', {
        dates: between(days, coversMonths(days) ? monthOfAnyYear : dayOfAnyYear),
      });
    },
  };
}

export type DateFormats = ReturnType<typeof createDateFormats>;
