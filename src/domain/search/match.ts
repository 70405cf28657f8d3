import { emptySet, fullSet, intersect, subtract, unite, type Bitset } from '../catalog/bitset';
import type { Catalog } from '../catalog/catalog';
import type { Album } from '../catalog/tagIndex';
import { daysByFilter, daysByLocalWord, daysByToken, type DayMask } from './dayMasks';
import { fold, trimPunctuation } from './fold';
import type { Filter, Lack, Query } from './query';
import { piecesOf } from './spellings';
import { findDatePhrase, tokensOf, type SearchContext } from './tokens';

/** The token as typed, which is the plain prefix rule, and as bare folded letters. */
function prefixesOf(token: string): string[] {
  const letters = piecesOf(token).join('');
  return letters && letters !== token ? [token, letters] : [token];
}

function albumsByToken(catalog: Catalog, token: string): Set<Album> {
  const albums = new Set<Album>();
  for (const prefix of prefixesOf(token)) {
    catalog.tags.words.forEachStartingWith(prefix, ({ owners }) => {
      for (const album of owners) albums.add(album);
    });
  }
  return albums;
}

/** The tags whose labels match every one of the tokens. */
export function albumsByTokens(catalog: Catalog, tokens: string[]): Album[] {
  const [first, ...others] = tokens.map((token) => albumsByToken(catalog, token));
  return [...first].filter((album) => others.every((albums) => albums.has(album)));
}

/** Turns the parts of a query into sets of timeline positions. Each set it returns is new. */
export class Matcher {
  constructor(
    readonly catalog: Catalog,
    readonly context: SearchContext,
  ) {}

  query({ text, filters }: Query): Bitset {
    return this.all([this.tokens(tokensOf(text)), ...filters.map((filter) => this.filter(filter))]);
  }

  tokens(tokens: string[]): Bitset {
    const date = findDatePhrase(tokens, this.context);
    if (!date) return this.everyToken(tokens);
    const found = this.addDays(
      this.everyToken(date.phrase),
      daysByFilter(date.filter, this.context.today),
    );
    const rest = date.rest.filter(hasLetters);
    return rest.length > 0 ? intersect(found, this.everyToken(rest)) : found;
  }

  filter(filter: Filter): Bitset {
    const { size, tags } = this.catalog;
    if (filter.kind === 'lack') return subtract(fullSet(size), this.having(filter.lack));
    const bits = emptySet(size);
    if (filter.kind !== 'tag') return this.addDays(bits, daysByFilter(filter, this.context.today));

    const album = tags.album(filter.tag.id);
    if (album) tags.positionsOf(album).addTo(bits);
    return filter.without ? subtract(fullSet(size), bits) : bits;
  }

  private having(lack: Lack): Bitset {
    if (lack === 'notUploaded') return this.catalog.uploaded();
    return lack === 'unnamed' ? this.catalog.names.named() : this.catalog.tags.tagged();
  }

  private all(sets: Bitset[]): Bitset {
    return sets.length > 0 ? sets.reduce(intersect) : fullSet(this.catalog.size);
  }

  /** Stray punctuation between words is passed over; on its own it is searched for. */
  private everyToken(tokens: string[]): Bitset {
    const worded = tokens.filter(hasLetters);
    const distinct = new Set(worded.length > 0 ? worded : tokens);
    return this.all([...distinct].map((token) => this.token(token)));
  }

  private token(token: string): Bitset {
    const bits = this.addDays(this.labels(token), daysByToken(token));

    const word = trimPunctuation(fold(token));
    if (word !== token) this.addDays(bits, daysByToken(word));
    if (word) this.addDays(bits, daysByLocalWord(word, this.context.calendar));

    // "new-york" finds "New York". Single letters would find too much.
    const pieces = piecesOf(token);
    if (pieces.length > 1 && pieces.slice(0, -1).every((piece) => /\D./.test(piece))) {
      unite(bits, this.all(pieces.map((piece) => this.labels(piece))));
    }
    return bits;
  }

  private labels(token: string): Bitset {
    const { timeline, names, tags } = this.catalog;
    const bits = emptySet(timeline.size);
    for (const prefix of prefixesOf(token)) {
      names.words.forEachStartingWith(prefix, ({ owners }) => timeline.addKeys(bits, owners));
    }
    for (const album of albumsByToken(this.catalog, token)) tags.positionsOf(album).addTo(bits);
    return bits;
  }

  private addDays(bits: Bitset, mask: DayMask | null): Bitset {
    if (mask) this.catalog.timeline.addDays(bits, mask);
    return bits;
  }
}

const hasLetters = (token: string) => piecesOf(token).length > 0;
