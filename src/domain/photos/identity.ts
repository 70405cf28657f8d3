import { groupBy } from '../collections';
import type { Day } from '../dates/day';
import { SECOND } from '../dates/durations';
import { lowerOf, tidyText } from '../labels/text';
import type { Fingerprint, PhotoKey } from './photo';

export interface Identity extends Fingerprint {
  assetId: string;
}

export interface DatedIdentity extends Identity {
  takenAt: number;
  day: Day;
}

/** A photo that has a row. One that is not present keeps the asset id it last had. */
export interface KnownPhoto extends DatedIdentity {
  key: PhotoKey;
  state: 'present' | 'waiting' | 'imported';
}

export const sameFingerprint = (a: Fingerprint, b: Fingerprint) =>
  a.creationTime === b.creationTime &&
  a.filename === b.filename &&
  a.width === b.width &&
  a.height === b.height;

/** Something that photos can have in common; null when there is too little to tell. */
type Trait = (photo: Fingerprint) => string | number | null;

export const stemOf: Trait = ({ filename }) =>
  filename && lowerOf(tidyText(filename)).replace(/\.[^.]*$/, '');

export const secondOf: Trait = ({ creationTime }) =>
  creationTime ? Math.floor(creationTime / SECOND) : null;

const isTelling = (photo: Fingerprint) => Boolean(photo.filename || photo.creationTime);

export const exactPrint: Trait = (photo) =>
  isTelling(photo)
    ? `${photo.creationTime} ${photo.width} ${photo.height} ${photo.filename}`
    : null;

/** What survives a move between iOS and Android. */
export const loosePrint: Trait = (photo) => {
  const [width, height] = [photo.width ?? 0, photo.height ?? 0];
  const sides = `${Math.min(width, height)} ${Math.max(width, height)}`;
  return isTelling(photo) ? `${secondOf(photo)} ${sides} ${stemOf(photo)}` : null;
};

/** Pairs photos seen somewhere with known ones, one rule after another. Nothing is guessed. */
export class Pairing<Seen extends Identity> {
  readonly knownBySeen = new Map<Seen, KnownPhoto>();

  private readonly taken = new Set<KnownPhoto>();

  constructor(
    private readonly seen: Seen[],
    private readonly known: KnownPhoto[],
  ) {}

  unpairedSeen(): Seen[] {
    return this.seen.filter((photo) => !this.knownBySeen.has(photo));
  }

  unpairedKnown(): KnownPhoto[] {
    return this.known.filter((photo) => !this.taken.has(photo));
  }

  pair(seen: Seen, known: KnownPhoto) {
    this.knownBySeen.set(seen, known);
    this.taken.add(known);
  }

  byIdAndFingerprint(): this {
    const byId = groupBy(this.known, ({ assetId }) => assetId);
    for (const seen of this.seen) {
      const known = byId.get(seen.assetId)?.find((photo) => sameFingerprint(photo, seen));
      if (known) this.pair(seen, known);
    }
    return this;
  }

  /** Pairs where exactly one unpaired photo on each side has a value of the trait. */
  byOnlyOneWith(trait: Trait, isEligible = (_: KnownPhoto) => true): this {
    const unpaired = this.unpairedKnown();
    if (!unpaired.some(isEligible)) return this;
    const knownByValue = groupBy(unpaired, trait);
    for (const [value, seen] of groupBy(this.unpairedSeen(), trait)) {
      const known = value === null ? undefined : knownByValue.get(value);
      if (known?.length === 1 && seen.length === 1 && isEligible(known[0]))
        this.pair(seen[0], known[0]);
    }
    return this;
  }
}
