import { distance } from 'fastest-levenshtein';
import type { Bitset } from '../catalog/bitset';
import { fold, trimPunctuation } from './fold';
import type { Matcher } from './match';
import { tokensOf } from './tokens';

const isEmpty = (bits: Bitset) => bits.every((word) => word === 0);

function wordsWithUse({ catalog, context }: Matcher): Map<string, number> {
  const uses = new Map(context.calendar.monthNames.flat().map((name) => [name, 1]));
  const count = (word: string, photos: number) => uses.set(word, (uses.get(word) ?? 0) + photos);
  for (const { text, owners } of catalog.names.words.words.values()) count(text, owners.length);
  for (const { text, owners } of catalog.tags.words.words.values()) {
    for (const album of owners) count(text, album.keys.length);
  }
  return uses;
}

function nearestWord(token: string, uses: Map<string, number>): string | null {
  const typed = fold(token);
  if (typed.length < 3) return null;
  let best = { word: '', edits: typed.length < 5 ? 1 : 2, photos: 0 };
  for (const [word, photos] of uses) {
    if (photos === 0 || Math.abs(word.length - typed.length) > best.edits) continue;
    const edits = distance(typed, fold(word));
    if (edits < best.edits || (edits === best.edits && photos > best.photos)) {
      best = { word, edits, photos };
    }
  }
  return trimPunctuation(best.word) || null;
}

/** The text with each word that finds nothing replaced by the nearest that the library has. */
export function nearestWords(matcher: Matcher, text: string): string | null {
  let uses: Map<string, number> | undefined;
  const words: string[] = [];
  for (const token of tokensOf(text)) {
    const findsNothing = isEmpty(matcher.tokens([token]));
    const word = findsNothing ? nearestWord(token, (uses ??= wordsWithUse(matcher))) : token;
    if (!word) return null;
    words.push(word);
  }
  return uses && !isEmpty(matcher.tokens(words)) ? words.join(' ') : null;
}
