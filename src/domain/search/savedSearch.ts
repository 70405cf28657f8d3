import type { TagIndex } from '../catalog/tagIndex';
import type { Tag } from '../photos/photo';
import type { Filter, Query } from './query';

export interface SavedSearch extends Query {
  id: string;
  name: string;
}

function currentTag(tag: Tag, tags: TagIndex, merges: Map<string, string>): Tag {
  // A set, because merges that were undone can leave a loop.
  const trail = new Set([tag.id]);
  for (const id of trail) {
    const album = tags.album(id);
    if (album) return album.tag;
    trail.add(merges.get(id) ?? id);
  }
  return tags.labelled(tag.label)?.tag ?? tag;
}

/** Follows each filter's tag through renames, merges, and being deleted and made again. */
export const withCurrentTags = (filters: Filter[], tags: TagIndex, merges: Map<string, string>) =>
  filters.map((filter) =>
    filter.kind === 'tag' ? { ...filter, tag: currentTag(filter.tag, tags, merges) } : filter,
  );
