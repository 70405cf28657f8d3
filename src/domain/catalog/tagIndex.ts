import { MAX_TAGS_PER_PHOTO } from '../labels/limits';
import { lowerOf } from '../labels/text';
import type { PhotoKey, Tag } from '../photos/photo';
import { sortedByLabel } from '../search/sortKey';
import { emptySet, type Bitset } from './bitset';
import type { SparseSet } from './sparseSet';
import type { Timeline } from './timeline';
import { WordIndex } from './wordIndex';

export interface TagWithPhotos {
  tag: Tag;
  usedAt: number;
  keys: PhotoKey[];
}

export interface Album extends TagWithPhotos {
  /** Counts from 1. */
  readonly number: number;
}

/** The tags of the photos in a timeline, both ways round. */
export class TagIndex {
  readonly words = new WordIndex<Album>();
  private readonly byId = new Map<string, Album>();
  private readonly byLabel = new Map<string, Album>();
  private readonly byNumber: Album[] = [];
  /** Five album numbers for each photo key, which costs far less than an array for each photo. */
  private places = new Int32Array();
  private sortedCache: Album[] | null = null;
  private groupsCache: { tag: Tag; number: number; positions: SparseSet }[] | null = null;
  private taggedCache: Bitset | null = null;

  constructor(private timeline: Timeline) {}

  moveTo(timeline: Timeline) {
    this.timeline = timeline;
    const places = new Int32Array(timeline.positions.length * MAX_TAGS_PER_PHOTO);
    places.set(this.places.subarray(0, places.length));
    this.places = places;
    this.groupsCache = null;
    this.taggedCache = null;
  }

  album(id: string): Album | undefined {
    return this.byId.get(id);
  }

  labelled(label: string): Album | undefined {
    return this.byLabel.get(lowerOf(label));
  }

  /** From A to Z. */
  albums(): Album[] {
    return (this.sortedCache ??= sortedByLabel([...this.byId.values()], ({ tag }) => tag.label));
  }

  albumsOf(key: PhotoKey): Album[] {
    const first = key * MAX_TAGS_PER_PHOTO;
    const albums: Album[] = [];
    for (let place = first; place < first + MAX_TAGS_PER_PHOTO; place++) {
      if (this.places[place]) albums.push(this.byNumber[this.places[place] - 1]);
    }
    return albums;
  }

  positionsOf(album: Album): SparseSet {
    return this.timeline.packed(album.keys);
  }

  /** Every album as it is now, from A to Z. Later changes do not reach the list. */
  groups() {
    return (this.groupsCache ??= this.albums().map((album) => ({
      tag: album.tag,
      number: album.number,
      positions: this.positionsOf(album),
    })));
  }

  /** How many of the photos each album holds, by its number. */
  countsAmong(keys: PhotoKey[]): Int32Array {
    const { places } = this;
    const counts = new Int32Array(this.byNumber.length + 1);
    for (let i = keys.length - 1; i >= 0; i--) {
      const first = keys[i] * MAX_TAGS_PER_PHOTO;
      for (let place = first + MAX_TAGS_PER_PHOTO - 1; place >= first; place--)
        counts[places[place]]++;
    }
    return counts;
  }

  tagged(): Bitset {
    if (!this.taggedCache) {
      this.taggedCache = emptySet(this.timeline.size);
      for (const { keys } of this.byId.values()) this.timeline.addKeys(this.taggedCache, keys);
    }
    return this.taggedCache;
  }

  /** Adds a tag, or takes the new label of a known one. */
  put(tag: Tag, usedAt = 0): Album {
    const known = this.byId.get(tag.id);
    const album = known ?? { tag, usedAt, keys: [], number: this.byNumber.length + 1 };
    album.usedAt = Math.max(album.usedAt, usedAt);
    if (known?.tag.label === tag.label) return album;

    if (known) this.drop(tag.id);
    album.tag = tag;
    this.byNumber[album.number - 1] = album;
    this.byId.set(tag.id, album);
    this.byLabel.set(lowerOf(tag.label), album);
    this.words.add(tag.label, album);
    this.words.settle();
    this.groupsCache = this.sortedCache = null;
    return album;
  }

  /** Forgets a tag that no photo has any more. */
  drop(id: string) {
    const album = this.byId.get(id);
    if (!album) return;
    this.byId.delete(id);
    this.byLabel.delete(lowerOf(album.tag.label));
    this.words.remove([album.tag.label], new Set([album]));
    this.groupsCache = this.sortedCache = null;
  }

  /** The photos must be in the timeline, lack the tag, and have room for it. */
  attach(album: Album, keys: PhotoKey[]) {
    const { places } = this;
    for (let i = keys.length - 1; i >= 0; i--) {
      let place = keys[i] * MAX_TAGS_PER_PHOTO;
      while (places[place]) place++;
      places[place] = album.number;
    }
    album.keys = album.keys.concat(keys);
    this.groupsCache = null;
    this.taggedCache &&= this.timeline.addKeys(this.taggedCache.slice(), keys);
  }

  detach(album: Album, keys: ReadonlySet<PhotoKey>) {
    album.keys = album.keys.filter((key) => {
      if (!keys.has(key)) return true;
      this.places[this.places.indexOf(album.number, key * MAX_TAGS_PER_PHOTO)] = 0;
      return false;
    });
    this.groupsCache = this.taggedCache = null;
  }
}
