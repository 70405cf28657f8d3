import type { Photo, PhotoKey } from '../photos/photo';
import { sortedByLabel } from '../search/sortKey';
import { emptySet, unite, type Bitset } from './bitset';
import { NameIndex } from './nameIndex';
import { TagIndex, type TagWithPhotos } from './tagIndex';
import { noColumns, Timeline, type PhotoColumns } from './timeline';

/** Photos with their labels, in the shape that is quickest to read from SQLite. */
export interface CatalogRows {
  photos: PhotoColumns;
  names: { keys: PhotoKey[]; names: string[] };
  albums: TagWithPhotos[];
}

/** The in-memory index: a mirror of the present photos and their labels in the database. */
export class Catalog {
  timeline = new Timeline(noColumns());
  readonly names = new NameIndex(this.timeline);
  readonly tags = new TagIndex(this.timeline);
  private readonly uploadedKeys = new Set<PhotoKey>();
  private uploadedCache: Bitset | null = null;

  get size(): number {
    return this.timeline.size;
  }

  has(key: PhotoKey): boolean {
    return this.timeline.positionOf(key) >= 0;
  }

  photo(key: PhotoKey): Photo | undefined {
    const position = this.timeline.positionOf(key);
    if (position < 0) return undefined;
    const { assetIds, takenAts, days } = this.timeline.columns;
    const tags = this.tags.albumsOf(key).map(({ tag }) => tag);
    return {
      key,
      assetId: assetIds[position],
      takenAt: takenAts[position],
      day: days[position],
      name: this.names.of(key),
      tags: sortedByLabel(tags, ({ label }) => label),
    };
  }

  /** Adds photos, or replaces those that it has. */
  add({ photos, names, albums }: CatalogRows): this {
    if (this.size > 0) this.remove(photos.keys);
    if (photos.keys.length > 0) this.moveTo(this.timeline.with(photos));
    this.names.set(names.keys, names.names);
    for (const { tag, usedAt, keys } of albums) this.tags.attach(this.tags.put(tag, usedAt), keys);
    return this;
  }

  addUnlabelled(photos: Omit<Photo, 'name' | 'tags'>[]) {
    const columns = noColumns();
    for (const photo of photos.sort((a, b) => b.takenAt - a.takenAt || b.key - a.key)) {
      if (this.has(photo.key)) continue;
      columns.keys.push(photo.key);
      columns.assetIds.push(photo.assetId);
      columns.takenAts.push(photo.takenAt);
      columns.days.push(photo.day);
    }
    this.moveTo(this.timeline.with(columns));
  }

  remove(candidates: PhotoKey[]) {
    const keys = candidates.filter((key) => this.has(key));
    if (keys.length === 0) return;
    const gone = new Set(keys);
    this.names.clear(keys);
    for (const album of new Set(keys.flatMap((key) => this.tags.albumsOf(key)))) {
      this.tags.detach(album, gone);
    }
    this.moveTo(this.timeline.without(gone));
  }

  /** Takes waiting photos too, which then count as uploaded when they come back. */
  markUploaded(keys: PhotoKey[]) {
    for (const key of keys) this.uploadedKeys.add(key);
    if (this.uploadedCache) unite(this.uploadedCache, this.setOf(keys));
  }

  uploaded(): Bitset {
    return (this.uploadedCache ??= this.setOf([...this.uploadedKeys]));
  }

  /** The positions of those of the photos that are present. */
  private setOf(keys: PhotoKey[]): Bitset {
    const present = keys.filter((key) => this.has(key));
    return this.timeline.addKeys(emptySet(this.size), present);
  }

  private moveTo(timeline: Timeline) {
    this.timeline = timeline;
    this.names.moveTo(timeline);
    this.tags.moveTo(timeline);
    this.uploadedCache = null;
  }
}
