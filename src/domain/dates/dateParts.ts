import { monthsStartingWith, type Calendar } from './calendar';

/** What a piece of text says of a date. Any part may be left out. */
export interface DateParts {
  year?: number;
  month?: number;
  date?: number;
}

/** "14th", and "14t" on the way to it. */
export const ORDINAL = /^(\d{1,2})(?:st?|nd?|rd?|th?|er|o)$/;
const DIGITS = /^\d{1,4}$/;
const EAST_ASIAN =
  /^(?:(\d{4})(?:年|\u1102\u1167\u11ab) ?)?(?:(\d\d?)(?:月|\u110b\u116f\u11af) ?)?(?:(\d\d?)(?:日|\u110b\u1175\u11af))?$/;

export interface DateContext {
  calendar: Calendar;
  thisYear: number;
}

/** A year that is still being typed says nothing yet. Two digits mean the latest such year. */
function readYear(digits: string | undefined, thisYear: number): number | undefined {
  if (digits?.length === 4) return Number(digits);
  if (digits?.length === 2) return thisYear - ((thisYear - Number(digits)) % 100);
  return undefined;
}

function readNumbers(numbers: string[], { calendar, thisYear }: DateContext): DateParts | null {
  const [first, second, third] = numbers.map(Number);
  if (numbers[0].length === 4) return { year: first, month: second, date: third };
  if (numbers.length === 1) return { date: first };
  if (numbers[1].length === 4) return third === undefined ? { year: second, month: first } : null;

  const monthFirst = second > 12 || (first <= 12 && calendar.monthFirst);
  const [month, date] = monthFirst ? [first, second] : [second, first];
  return { year: readYear(numbers[2], thisYear), month, date };
}

function readBesideMonth(month: number, numbers: string[], thisYear: number): DateParts | null {
  const [date, ...shortYears] = numbers.filter((digits) => digits.length <= 2);
  const years = [...shortYears, ...numbers.filter((digits) => digits.length > 2)];
  const year = readYear(years[0], thisYear);
  if (years.length > (year ? 1 : 0)) return null;
  return { year, month, date: date ? Number(date) : undefined };
}

/** Reads folded text such as "14th of march", "sept. 2019" or "3/14/15". */
export function readDateParts(text: string, context: DateContext): DateParts | null {
  const marked = text ? EAST_ASIAN.exec(text) : null;
  if (marked) {
    const [year, month, date] = marked.slice(1).map((part) => (part ? Number(part) : undefined));
    return { year, month, date };
  }

  const numbers: string[] = [];
  const names: string[] = [];
  for (const word of text.split(/[ ,./'-]+/)) {
    const digits = DIGITS.test(word) ? word : ORDINAL.exec(word)?.[1];
    if (digits) numbers.push(digits);
    else if (word && !context.calendar.fillers.has(word)) names.push(word);
  }

  if (names.length > 1 || numbers.length > 3) return null;
  if (names.length === 0) return numbers.length > 0 ? readNumbers(numbers, context) : null;

  const months = names[0].length >= 3 ? monthsStartingWith(names[0], context.calendar) : [];
  return months.length === 1 ? readBesideMonth(months[0], numbers, context.thisYear) : null;
}
