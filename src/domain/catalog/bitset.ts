import { partitionPoint } from '../collections';

/** Timeline positions, 32 to a word. Signed words stay small integers in every engine. */
export type Bitset = Int32Array;

export const emptySet = (size: number): Bitset => new Int32Array((size + 31) >> 5);

export function fullSet(size: number): Bitset {
  const bits = emptySet(size);
  addRange(bits, 0, size);
  return bits;
}

export const has = (bits: Bitset, position: number) =>
  (bits[position >> 5] & (1 << position)) !== 0;

export function addRange(bits: Bitset, start: number, end: number) {
  if (start >= end) return;
  const first = start >> 5;
  const last = (end - 1) >> 5;
  const fromStart = -1 << start;
  const untilEnd = ~(-2 << (end - 1));
  if (first === last) {
    bits[first] |= fromStart & untilEnd;
  } else {
    bits[first] |= fromStart;
    bits.fill(-1, first + 1, last);
    bits[last] |= untilEnd;
  }
}

/** These three change and return their first set. */
export function intersect(bits: Bitset, other: Bitset): Bitset {
  for (let i = bits.length - 1; i >= 0; i--) if (bits[i] !== 0) bits[i] &= other[i];
  return bits;
}

export function unite(bits: Bitset, other: Bitset): Bitset {
  for (let i = bits.length - 1; i >= 0; i--) bits[i] |= other[i];
  return bits;
}

export function subtract(bits: Bitset, other: Bitset): Bitset {
  for (let i = bits.length - 1; i >= 0; i--) if (bits[i] !== 0) bits[i] &= ~other[i];
  return bits;
}

/** How many bits each 16-bit number has. Without a JIT, two look-ups beat the arithmetic. */
export const ONES = new Uint8Array(1 << 16);
for (let i = 1; i < 1 << 16; i++) ONES[i] = ONES[i >> 1] + (i & 1);

/** A finished set that can count and number its members without listing them. */
export class RankedSet {
  readonly count: number;
  /** Where the words that have members are, and how many members come before each. */
  private readonly filled: Int32Array;
  private readonly before: Int32Array;
  /** Members are mostly asked for in a row. */
  private lastFilled = 0;

  constructor(readonly bits: Bitset) {
    const filled = new Int32Array(bits.length);
    const before = new Int32Array(bits.length + 1);
    let count = 0;
    let words = 0;
    const ones = ONES;
    for (let i = 0, end = bits.length; i < end; i++) {
      const word = bits[i];
      if (word === 0) continue;
      filled[words] = i;
      before[++words] = count += ones[word & 0xffff] + ones[word >>> 16];
    }
    this.filled = filled.subarray(0, words);
    this.before = before;
    this.count = count;
  }

  /** How many members come before a position. */
  rank(position: number): number {
    const { filled } = this;
    const word = partitionPoint(filled.length, (i) => filled[i] < position >> 5);
    const earlier = this.bits[position >> 5] & ~(-1 << position);
    return this.before[word] + ONES[earlier & 0xffff] + ONES[earlier >>> 16];
  }

  /** The position of the member that has `rank` members before it. */
  select(rank: number): number {
    const { before, filled } = this;
    let at = this.lastFilled;
    if (rank < before[at] || rank >= before[at + 1]) {
      at = this.lastFilled = partitionPoint(filled.length, (i) => before[i + 1] <= rank);
    }
    let word = this.bits[filled[at]];
    for (let skip = rank - before[at]; skip > 0; skip--) word &= word - 1;
    return filled[at] * 32 + lowestBit(word);
  }

  countWithin(other: Bitset): number {
    const { bits, filled } = this;
    let count = 0;
    for (let i = filled.length - 1; i >= 0; i--) {
      const index = filled[i];
      const word = bits[index] & other[index];
      count += ONES[word & 0xffff] + ONES[word >>> 16];
    }
    return count;
  }

  /** The values at the members' positions, in order. */
  collect<Value>(values: Value[], within = this.bits): Value[] {
    const collected: Value[] = [];
    const { bits, filled } = this;
    for (let i = 0, end = filled.length; i < end; i++) {
      const index = filled[i];
      const word = bits[index] & within[index];
      if (word !== 0) collectWord(collected, values, index, word);
    }
    return collected;
  }
}

const lowestBit = (word: number) => 31 - Math.clz32(word & -word);

/** Appends the values at the positions that one word of a set holds. */
export function collectWord<Value>(into: Value[], values: Value[], index: number, word: number) {
  for (let left = word; left !== 0; left &= left - 1) {
    into.push(values[index * 32 + lowestBit(left)]);
  }
}
