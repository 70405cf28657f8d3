import { collectWord, ONES, type Bitset } from './bitset';

/** A bitset without its empty words. Photos are tagged in bursts, so a tag needs few. */
export class SparseSet {
  readonly count: number;
  private readonly indexes: number[] = [];
  private readonly words: number[] = [];

  constructor(sortedPositions: Int32Array) {
    this.count = sortedPositions.length;
    const { indexes, words } = this;
    let last = -1;
    for (let i = 0, size = sortedPositions.length; i < size; i++) {
      const position = sortedPositions[i];
      if (last < 0 || indexes[last] !== position >> 5) {
        indexes[++last] = position >> 5;
        words[last] = 0;
      }
      words[last] |= 1 << position;
    }
  }

  addTo(bits: Bitset) {
    const { indexes, words } = this;
    for (let i = indexes.length - 1; i >= 0; i--) bits[indexes[i]] |= words[i];
  }

  countWithin(bits: Bitset): number {
    const { indexes, words } = this;
    let count = 0;
    for (let i = indexes.length - 1; i >= 0; i--) {
      let word = bits[indexes[i]];
      if (word !== 0 && (word &= words[i]) !== 0) count += ONES[word & 0xffff] + ONES[word >>> 16];
    }
    return count;
  }

  collectWithin<Value>(bits: Bitset, values: Value[]): Value[] {
    const collected: Value[] = [];
    const { indexes, words } = this;
    for (let i = 0, end = indexes.length; i < end; i++) {
      const word = bits[indexes[i]];
      if (word !== 0) collectWord(collected, values, indexes[i], word & words[i]);
    }
    return collected;
  }
}
