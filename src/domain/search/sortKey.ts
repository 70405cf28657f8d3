import { fold, trimPunctuation } from './fold';

const DIGITS = /\d+/g;

/** Leading with the number of digits puts 2 before 10. */
function sortableNumber(digits: string): string {
  const value = digits.replace(/^0+(?=.)/, '');
  return `0${String.fromCharCode(0x30 + value.length)}${value}`;
}

/** Plain comparison of these keys orders labels as people expect. Collators are slow on Hermes. */
export function sortKeyOf(label: string): string {
  const folded = fold(label);
  const startsWithLetter = folded >= 'a' && folded < '{';
  const bare = startsWithLetter ? folded : trimPunctuation(folded) || folded;
  return bare.replace(DIGITS, sortableNumber);
}

export function sortedByLabel<Item>(items: Item[], labelOf: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: `${sortKeyOf(labelOf(item))}\0${labelOf(item)}` }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);
}

/** The letter under which a label sorts, or "#" for a number. */
export function initialOf(label: string): string {
  const [first = '#'] = sortKeyOf(label);
  return first === '0' ? '#' : first.toUpperCase();
}
