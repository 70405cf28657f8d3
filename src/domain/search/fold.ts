import { isAscii } from '../labels/text';

/** Letters and signs that Unicode does not take apart, as people type them without the key. */
const PLAIN_SPELLING: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ŧ: 't',
  ŋ: 'n',
  ə: 'e',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  ʻ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
};
const SPECIAL = new RegExp(`[${Object.keys(PLAIN_SPELLING).join('')}]`, 'g');

/** Marks that people leave out. Indic and Thai vowel signs are letters, and stay. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\ufe0e\ufe0f]|\p{Cf}/gu;

const PUNCTUATION_CLASS = '[\\p{P}\\p{Sc}\\p{Sm}\\s^`]';
export const PUNCTUATION = new RegExp(`${PUNCTUATION_CLASS}+`, 'u');
const OUTER_PUNCTUATION = new RegExp(`^${PUNCTUATION_CLASS}+|${PUNCTUATION_CLASS}+$`, 'gu');

/** Text without case, accents or typographic variants. For search and sorting only. */
export function fold(text: string): string {
  if (isAscii(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(SPECIAL, (sign) => PLAIN_SPELLING[sign]);
}

export const trimPunctuation = (text: string) => text.replace(OUTER_PUNCTUATION, '');
