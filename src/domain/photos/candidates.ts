import { groupBy } from '../collections';
import type { KeyedLabels } from '../labels/merge';
import { loosePrint, secondOf, stemOf, type KnownPhoto } from './identity';
import type { PhotoKey } from './photo';

const MOST_CANDIDATES = 12;

export interface WaitingLabels extends KeyedLabels {
  photo: KnownPhoto;
  /** Present photos that could be it, the likeliest first. Only the owner may choose. */
  candidates: KnownPhoto[];
}

/** Labels without a photo: those that have candidates first, then the newest. */
export function waitingLabelsOf(known: KnownPhoto[], labels: Map<PhotoKey, KeyedLabels>) {
  const present = known.filter(({ state }) => state === 'present');
  const indexes = [loosePrint, secondOf, stemOf].map((trait) => {
    const byValue = groupBy(present, trait);
    byValue.delete(null);
    return (photo: KnownPhoto) => byValue.get(trait(photo))?.slice(0, MOST_CANDIDATES) ?? [];
  });

  return known
    .flatMap((photo): WaitingLabels[] => {
      const waiting = photo.state !== 'present' && labels.get(photo.key);
      if (!waiting) return [];
      const alike = new Set(indexes.flatMap((lookUp) => lookUp(photo)));
      return [{ ...waiting, photo, candidates: [...alike].slice(0, MOST_CANDIDATES) }];
    })
    .sort(
      (a, b) =>
        Math.sign(b.candidates.length) - Math.sign(a.candidates.length) ||
        b.photo.takenAt - a.photo.takenAt,
    );
}
