import { emptySet, fullSet, intersect, subtract, unite, type Bitset } from '../catalog/bitset';
import type { Catalog } from '../catalog/catalog';
import type { Album } from '../catalog/tagIndex';
import { daysByFilter, daysByLocalWord, daysByToken, type DayMask } from './dayMasks';
import { fold, trimPunctuation } from './fold';
import type { Filter, Lack, Query } from './query';
import { piecesOf } from './spellings';
import { findDatePhrase, tokensOf, type SearchContext } from './tokens';

/** About 3 MB at 100,000 photos. */
const MOST_REMEMBERED = 256;

interface Term {
  id: string;
  find(): Bitset;
}

/** The token as typed, which is the plain prefix rule, and as bare folded letters. */
function formsOf(token: string): string[] {
  const letters = piecesOf(token).join('');
  return letters && letters !== token ? [token, letters] : [token];
}

function albumsByToken(catalog: Catalog, token: string): Set<Album> {
  const albums = new Set<Album>();
  for (const prefix of formsOf(token)) {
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
  /**
   * Earlier words stay the same while the next is typed, and first letters, which cost the most,
   * come again and again. So a matcher must be replaced whenever its catalog changes.
   */
  private readonly remembered = new Map<string, Bitset>();

  constructor(
    readonly catalog: Catalog,
    readonly context: SearchContext,
  ) {}

  query({ text, filters }: Query): Bitset {
    return filters
      .map((filter) => this.filter(filter))
      .reduce(intersect, this.tokens(tokensOf(text)));
  }

  tokens(tokens: string[]): Bitset {
    const date = findDatePhrase(tokens, this.context);
    // Stray punctuation between words is passed over; on its own it is searched for.
    const worded = (date?.rest ?? tokens).filter(hasLetters);
    const terms = (date || worded.length > 0 ? worded : tokens).map((token) => this.termOf(token));
    if (!date) return this.all(terms).slice();

    const find = () => {
      const asWords = this.all(date.phrase.map((token) => this.termOf(token))).slice();
      return this.addDays(asWords, daysByFilter(date.filter, this.context.today));
    };
    return this.all([{ id: `${date.phrase.join(' ')}\n`, find }, ...terms]).slice();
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

  private termOf(token: string): Term {
    return { id: token, find: () => this.token(token) };
  }

  /** The photos that match every term. The set is remembered, and must not be changed. */
  private all(terms: Term[]): Bitset {
    const both = (earlier: Term, next: Term): Term => ({
      id: `${earlier.id}\t${next.id}`,
      find: () => intersect(this.recall(earlier).slice(), this.recall(next)),
    });
    return terms.length > 0 ? this.recall(terms.reduce(both)) : fullSet(this.catalog.size);
  }

  private recall({ id, find }: Term): Bitset {
    const { remembered } = this;
    const found = remembered.get(id) ?? find();
    // A map keeps its order of entry, so the first id is the one unused for longest.
    remembered.delete(id);
    remembered.set(id, found);
    const [stalest] = remembered.keys();
    if (remembered.size > MOST_REMEMBERED) remembered.delete(stalest);
    return found;
  }

  private token(token: string): Bitset {
    const bits = this.addDays(this.labels(token), daysByToken(token));

    const pieces = piecesOf(token);
    const word = pieces[0] === token ? token : trimPunctuation(fold(token));
    if (word !== token) this.addDays(bits, daysByToken(word));
    if (word) this.addDays(bits, daysByLocalWord(word, this.context.calendar));

    // "new-york" finds "New York". Single letters would find too much.
    if (pieces.length > 1 && pieces.slice(0, -1).every((piece) => /\D./.test(piece))) {
      unite(bits, pieces.map((piece) => this.labels(piece)).reduce(intersect));
    }
    return bits;
  }

  private labels(token: string): Bitset {
    const { timeline, names, tags } = this.catalog;
    const bits = emptySet(timeline.size);
    for (const prefix of formsOf(token)) {
      names.words.forEachStartingWith(prefix, ({ owners }) => timeline.addList(bits, owners));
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
