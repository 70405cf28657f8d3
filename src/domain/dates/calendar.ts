import { prefixesOf, pushTo, range } from '../collections';
import { fold, trimPunctuation } from '../search/fold';
import { ENGLISH_MONTHS } from './dateTokens';

/** How people in one locale write dates. */
export interface Calendar {
  monthFirst: boolean;
  /** For each month from January, its folded names in English and in the phone's language. */
  monthNames: string[][];
  monthsByPrefix: Map<string, number[]>;
  /** Words that only join the parts of a date, such as "of" and "de". */
  fillers: Set<string>;
}

export function calendarFor(locale: string): Calendar {
  const gregorian = `${locale.split('-u-')[0]}-u-ca-gregory-nu-latn`;
  const formatOf = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(gregorian, options);

  // Beside a day, many languages inflect the month's name.
  const formats = [formatOf({ month: 'long' }), formatOf({ month: 'long', day: 'numeric' })];
  const wordsByMonth = range(0, 12).map((month) =>
    formats
      .flatMap((format) => fold(format.format(new Date(2001, month, 22))).split(/[\s']+/))
      .map(trimPunctuation)
      .filter((word) => /\D/.test(word) && !word.includes('22')),
  );
  const inSeveralMonths = (word: string) =>
    wordsByMonth.filter((words) => words.includes(word)).length > 1;
  const fillers = new Set(['of', 'the', 'in', 'on', 'from']);
  for (const word of wordsByMonth.flat().filter(inSeveralMonths)) fillers.add(word);

  const sample = formatOf({ month: 'numeric', day: 'numeric' }).format(new Date(2001, 10, 22));
  const monthNames = wordsByMonth.map((words, month) => [
    ...new Set([ENGLISH_MONTHS[month], ...words.filter((word) => !fillers.has(word))]),
  ]);
  const monthsByPrefix = new Map<string, number[]>();
  monthNames.forEach((names, i) => {
    for (const prefix of new Set(names.flatMap(prefixesOf))) pushTo(monthsByPrefix, prefix, i + 1);
  });
  return {
    monthFirst: sample.indexOf('11') < sample.indexOf('22'),
    monthNames,
    monthsByPrefix,
    fillers,
  };
}

export const monthsStartingWith = (prefix: string, calendar: Calendar) =>
  calendar.monthsByPrefix.get(prefix) ?? [];
