import { intersect, RankedSet, type Bitset } from '../catalog/bitset';
import { monthsStartingWith } from '../dates/calendar';
import { PERIODS } from '../dates/periods';
import { fullestFirst } from '../labels/tagIdeas';
import { lowerOf } from '../labels/text';
import { fold } from './fold';
import { albumsByTokens, type Matcher } from './match';
import { filterId, LACKS, type Filter, type Lack, type Query } from './query';
import { findDatePhrase, tokensOf } from './tokens';

export interface Suggestion {
  filter: Filter;
  /** What stays in the field once the filter has replaced the words that suggested it. */
  text: string;
  /** How many photos show after the tap. */
  count: number;
}

const MOST_TAGS = 5;
const MOST_DATES = 4;
const LONGEST_TAG_PHRASE = 6;
const NEGATION = /^(?:not tagged |not |no |without |-)(?=\S)/;

/** Offers exact filters for the words at the end of a query, and for a date anywhere in it. */
export class Suggester {
  private readonly tokens: string[];
  private readonly found = new Map<string, RankedSet>();

  constructor(
    private readonly matcher: Matcher,
    private readonly query: Query,
    /** The photos that the screen is limited to, if it is an album. */
    private readonly scope?: Bitset,
  ) {
    this.tokens = tokensOf(query.text);
  }

  forText(labelOf: (lack: Lack) => string): Suggestion[] {
    return this.useful([...this.tags(), ...this.dates(), ...this.lacks(labelOf)]);
  }

  /** For an empty field: the most used tags, and what photos may lack. */
  starters(): Suggestion[] {
    const albums = fullestFirst(this.matcher.catalog.tags.albums()).slice(0, MOST_TAGS);
    const filters = [
      ...albums.map(({ tag }): Filter => ({ kind: 'tag', tag, without: false })),
      ...LACKS.map((lack): Filter => ({ kind: 'lack', lack })),
    ];
    return this.useful(filters.map((filter) => this.counted(filter, '')));
  }

  private useful(suggestions: Suggestion[]): Suggestion[] {
    const taken = new Set(this.query.filters.map(filterId));
    return suggestions.filter(({ filter, count }) => count > 0 && !taken.has(filterId(filter)));
  }

  /** Each way to cut the query in two, longest ending first. */
  private endings() {
    return this.tokens
      .map((_, i) => ({
        text: this.tokens.slice(0, i).join(' '),
        ending: this.tokens.slice(i).join(' '),
      }))
      .slice(-LONGEST_TAG_PHRASE);
  }

  private matching(text: string): RankedSet {
    let found = this.found.get(text);
    if (!found) {
      const bits = this.matcher.query({ ...this.query, text });
      found = new RankedSet(this.scope ? intersect(bits, this.scope) : bits);
      this.found.set(text, found);
    }
    return found;
  }

  private counted(filter: Filter, text: string): Suggestion {
    return { filter, text, count: this.matching(text).countWithin(this.matcher.filter(filter)) };
  }

  private tags(): Suggestion[] {
    for (const { text, ending } of this.endings()) {
      const negated = NEGATION.test(ending)
        ? this.withTags(ending.replace(NEGATION, ''), text)
        : [];
      const plain = ending.startsWith('-') ? [] : this.withTags(ending, text);
      const total = plain.length + negated.length > 0 ? this.matching(text).count : 0;
      if (total === 0) continue;

      const without = (negated.length > 0 ? negated : plain.slice(0, 1)).map(
        ({ filter, count }) => ({
          filter: { ...filter, without: true },
          text,
          count: total - count,
        }),
      );
      return [...plain, ...without];
    }
    return [];
  }

  /** The tag that was typed in full comes first, then the fullest. */
  private withTags(words: string, text: string) {
    const { catalog } = this.matcher;
    return albumsByTokens(catalog, words.split(' '))
      .map((album) => ({
        tag: album.tag,
        count: catalog.tags.positionsOf(album).countWithin(this.matching(text).bits),
        exact: Number(lowerOf(album.tag.label) === words),
      }))
      .sort((a, b) => b.exact - a.exact || b.count - a.count)
      .slice(0, MOST_TAGS)
      .map(({ tag, count }) => ({
        filter: { kind: 'tag' as const, tag, without: false },
        text,
        count,
      }));
  }

  private dates(): Suggestion[] {
    const suggestions = new Map<string, Suggestion>();
    for (const tokens of this.completions()) {
      const date = findDatePhrase(tokens, this.matcher.context);
      const usesCompletion = tokens === this.tokens || date?.phrase.at(-1) === tokens.at(-1);
      if (!date || !usesCompletion || suggestions.has(filterId(date.filter))) continue;
      const suggestion = this.counted(date.filter, date.rest.join(' '));
      if (suggestion.count > 0) suggestions.set(filterId(date.filter), suggestion);
      if (suggestions.size === MOST_DATES) break;
    }
    return [...suggestions.values()];
  }

  /** The query as typed, then with its last word finished as a month, period or year. */
  private completions(): string[][] {
    const last = fold(this.tokens.at(-1) ?? '');
    if (last.length < 2) return [this.tokens];
    const { catalog, context } = this.matcher;
    const years = new Set(catalog.timeline.months.map(({ year }) => String(year)));
    const endings = [
      ...monthsStartingWith(last, context.calendar).map(
        (month) => context.calendar.monthNames[month - 1][0],
      ),
      ...[...PERIODS, 'week', 'month', 'year', ...years].filter((word) => word.startsWith(last)),
    ];
    const before = this.tokens.slice(0, -1);
    return [this.tokens, ...endings.map((ending) => [...before, ...ending.split(' ')])];
  }

  private lacks(labelOf: (lack: Lack) => string): Suggestion[] {
    return LACKS.flatMap((lack) => {
      const cut = this.endings().find(
        ({ ending }) => ending.length > 1 && fold(labelOf(lack)).startsWith(fold(ending)),
      );
      return cut ? [this.counted({ kind: 'lack', lack }, cut.text)] : [];
    });
  }
}
