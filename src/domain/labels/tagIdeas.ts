import type { Catalog } from '../catalog/catalog';
import type { Album } from '../catalog/tagIndex';
import { DAY } from '../dates/durations';
import type { PhotoKey, Tag } from '../photos/photo';
import { albumsByTokens } from '../search/match';
import { tokensOf } from '../search/tokens';
import { lowerOf } from './text';

const MOST_IDEAS = 8;
const MOST_RECENT = 4;
const AROUND_THE_SAME_TIME = 2 * DAY;
/** How far to look on each side, so that a day of thousands of photos costs no more. */
const MOST_NEIGHBOURS = 300;

/** The tags on and around a photo, closest in time first. */
function albumsAround({ timeline, tags }: Catalog, key: PhotoKey): Album[] {
  const position = timeline.positionOf(key);
  if (position < 0) return [];
  const { keys, takenAts } = timeline.columns;
  const gaps = new Map<Album, number>();
  const end = Math.min(timeline.size, position + MOST_NEIGHBOURS);
  for (let at = Math.max(0, position - MOST_NEIGHBOURS); at < end; at++) {
    const gap = Math.abs(takenAts[at] - takenAts[position]);
    if (gap > AROUND_THE_SAME_TIME) continue;
    for (const album of tags.albumsOf(keys[at])) {
      gaps.set(album, Math.min(gap, gaps.get(album) ?? gap));
    }
  }
  return [...gaps].sort((a, b) => a[1] - b[1]).map(([album]) => album);
}

export const fullestFirst = (albums: Iterable<Album>) =>
  [...albums].sort((a, b) => b.keys.length - a.keys.length);

function beforeTyping(catalog: Catalog, photos: PhotoKey[]): Album[] {
  const albums = catalog.tags.albums();
  const ends = new Set([...photos.slice(0, 1), ...photos.slice(-1)]);
  return [
    ...[...ends].flatMap((key) => albumsAround(catalog, key)),
    ...[...albums].sort((a, b) => b.usedAt - a.usedAt).slice(0, MOST_RECENT),
    ...fullestFirst(albums),
  ];
}

interface TagFieldState {
  typed: string;
  photos: PhotoKey[];
  chosen: string[];
}

/** What a tag field offers: completions, or before typing nearby, then recent, then frequent tags. */
export function tagIdeas(catalog: Catalog, { typed, photos, chosen }: TagFieldState): Tag[] {
  const tokens = tokensOf(typed);
  const albums =
    tokens.length > 0
      ? fullestFirst(albumsByTokens(catalog, tokens))
      : beforeTyping(catalog, photos);
  const taken = new Set(chosen.map(lowerOf));
  return [...new Set(albums)]
    .slice(0, MOST_IDEAS + taken.size)
    .map(({ tag }) => tag)
    .filter(({ label }) => !taken.has(lowerOf(label)))
    .slice(0, MOST_IDEAS);
}
