import type { Calendar } from '../dates/calendar';
import { yearOf, type Day } from '../dates/day';
import { couldBeInDate, readDates } from '../dates/readDates';
import { lowerOf, tidyText } from '../labels/text';
import { fold } from './fold';
import type { DateFilter } from './query';

export interface SearchContext {
  calendar: Calendar;
  today: Day;
}

export function tokensOf(text: string): string[] {
  const lower = lowerOf(tidyText(text));
  return lower ? lower.split(' ') : [];
}

interface DatePhrase {
  filter: DateFilter;
  /** The tokens that spell the date, and those around it. */
  phrase: string[];
  rest: string[];
}

/** "from the 14th of march 2015 to the 20th of april 2015" */
const LONGEST_PHRASE = 12;

/** The longest run of tokens that reads as a date or a range of dates. */
export function findDatePhrase(tokens: string[], context: SearchContext): DatePhrase | null {
  const folded = tokens.map((token) => fold(token).replace(/["()]/g, ''));
  const dateContext = { calendar: context.calendar, thisYear: yearOf(context.today) };

  const mayBelong = folded.map((word) => couldBeInDate(word, context.calendar));

  for (
    let length = Math.min(mayBelong.filter(Boolean).length, LONGEST_PHRASE);
    length > 0;
    length--
  ) {
    for (let start = 0, end = length; end <= tokens.length; start++, end++) {
      if (mayBelong.slice(start, end).includes(false)) continue;
      // The "in" of "2019 in" is more likely the start of "invoice".
      if (context.calendar.fillers.has(folded[end - 1])) continue;
      const filter = readDates(folded.slice(start, end).join(' '), dateContext);
      if (!filter) continue;
      const rest = [...tokens.slice(0, start), ...tokens.slice(end)];
      return { filter, phrase: tokens.slice(start, end), rest };
    }
  }
  return null;
}
