import { partitionPoint, pushTo } from '../collections';
import { lowerOf } from '../labels/text';
import { spellingsOf } from '../search/spellings';

interface Word<Owner> {
  text: string;
  owners: Owner[];
}

/** Up to this many new spellings are slotted in one by one; more are cheaper to sort. */
const FEW_SPELLINGS = 64;

const wordsOf = (label: string) => lowerOf(label).split(' ');

/** Finds the owners of labels by the beginning of any word. */
export class WordIndex<Owner> {
  readonly words = new Map<string, Word<Owner>>();
  private readonly wordsBySpelling = new Map<string, Word<Owner>[]>();
  private sorted: string[] = [];
  private unsorted: string[] = [];

  add(label: string, owner: Owner) {
    const texts = wordsOf(label);
    for (let i = 0; i < texts.length; i++) {
      (this.words.get(texts[i]) ?? this.learn(texts[i])).owners.push(owner);
    }
  }

  /** Takes owners away from the labels that they had. */
  remove(labels: string[], owners: ReadonlySet<Owner>) {
    for (const text of new Set(labels.flatMap(wordsOf))) {
      const word = this.words.get(text);
      if (word) word.owners = word.owners.filter((owner) => !owners.has(owner));
    }
  }

  /** Makes what was added findable. */
  settle() {
    if (this.unsorted.length > FEW_SPELLINGS) {
      this.sorted = this.sorted.concat(this.unsorted).sort();
    } else {
      for (const spelling of this.unsorted) this.sorted.splice(this.placeOf(spelling), 0, spelling);
    }
    this.unsorted = [];
  }

  forEachStartingWith(prefix: string, visit: (word: Word<Owner>) => void) {
    const end = this.placeOf(`${prefix}\uffff`);
    for (let i = this.placeOf(prefix); i < end; i++) {
      this.wordsBySpelling.get(this.sorted[i])?.forEach(visit);
    }
  }

  private placeOf(spelling: string): number {
    return partitionPoint(this.sorted.length, (i) => this.sorted[i] < spelling);
  }

  private learn(text: string): Word<Owner> {
    const word = { text, owners: [] };
    this.words.set(text, word);
    for (const spelling of spellingsOf(text)) {
      if (!this.wordsBySpelling.has(spelling)) this.unsorted.push(spelling);
      pushTo(this.wordsBySpelling, spelling, word);
    }
    return word;
  }
}
