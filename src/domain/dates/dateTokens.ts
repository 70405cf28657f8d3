import { dateOf, monthOf, yearOf, type Day } from './day';

export const ENGLISH_MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

export const twoDigits = (value: number) => String(value).padStart(2, '0');

export function monthTokens(month: number): string[] {
  const name = ENGLISH_MONTHS[month - 1];
  return [name, name.slice(0, 3), twoDigits(month), String(month)];
}

/** The words that find a day: "2015 march mar 03 3 14 2015-03-14". */
export function dateTokens(day: Day): string {
  const [year, month, date] = [yearOf(day), monthOf(day), dateOf(day)];
  const iso = `${year}-${twoDigits(month)}-${twoDigits(date)}`;
  return [year, ...monthTokens(month), date, iso].join(' ');
}
