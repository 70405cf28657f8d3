import { isAscii } from '../labels/text';
import { fold, PUNCTUATION } from './fold';

const NOT_PLAIN = /[^a-z0-9]/;
/** The apostrophe of "Mom's" starts no new word, unlike that of "l'été". */
const ENDING_APOSTROPHE = /'(?=[a-z](?![a-z]))/g;
/** Thai, Lao, Myanmar, Khmer, kana, Han, the start of a Korean syllable, and emoji. */
const UNSPACED =
  /[\u0e00-\u0eff\u1000-\u109f\u1100-\u115f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\u{20000}-\u{323af}\p{So}]/gu;

/** The folded runs of a lowercase word between its punctuation. */
export function piecesOf(word: string): string[] {
  if (!NOT_PLAIN.test(word)) return [word];
  return fold(word).replace(ENDING_APOSTROPHE, '').split(PUNCTUATION).filter(Boolean);
}

/**
 * Every string whose prefixes find a lowercase word: the word itself, and its folded letters
 * from each place where a reader could see a word begin.
 */
export function spellingsOf(word: string): string[] {
  const pieces = piecesOf(word);
  const spellings = new Set([word]);
  pieces.forEach((_, i) => spellings.add(pieces.slice(i).join('')));

  if (!isAscii(word)) {
    const letters = pieces.join('');
    for (const { index, 0: sign } of letters.matchAll(UNSPACED)) {
      spellings.add(letters.slice(index)).add(letters.slice(index + sign.length));
    }
    spellings.delete('');
  }
  return [...spellings];
}
