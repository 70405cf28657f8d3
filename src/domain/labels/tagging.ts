import type { Catalog } from '../catalog/catalog';
import type { PhotoKey, Tag } from '../photos/photo';
import { MAX_TAGS_PER_PHOTO } from './limits';

export interface TaggingOutcome {
  tagged: PhotoKey[];
  /** Photos that would pass five tags. They get none of the new ones. */
  skipped: PhotoKey[];
  alreadyTagged: number;
}

/** The tags that any of the photos have, the most common first. */
export function tagsAmong(catalog: Catalog, keys: PhotoKey[]): { tag: Tag; count: number }[] {
  const counts = catalog.tags.countsAmong(keys);
  return catalog.tags
    .albums()
    .map(({ tag, number }) => ({ tag, count: counts[number] }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}

export function planTagging(
  catalog: Catalog,
  keys: PhotoKey[],
  { add, remove }: { add: Tag[]; remove: Tag[] },
): TaggingOutcome {
  const outcome: TaggingOutcome = { tagged: [], skipped: [], alreadyTagged: 0 };
  if (add.length === 0) return outcome;
  const [added, removed] = [add, remove].map((tags) => new Set(tags.map(({ id }) => id)));

  for (const key of keys) {
    let missing = add.length;
    let kept = 0;
    for (const { tag } of catalog.tags.albumsOf(key)) {
      if (removed.has(tag.id)) continue;
      kept++;
      if (added.has(tag.id)) missing--;
    }
    if (missing === 0) outcome.alreadyTagged++;
    else if (kept + missing > MAX_TAGS_PER_PHOTO) outcome.skipped.push(key);
    else outcome.tagged.push(key);
  }
  return outcome;
}
