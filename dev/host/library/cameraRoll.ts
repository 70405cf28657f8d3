import type { LabelledAsset } from '../../protocol';

/** Where an item's bytes are: in a file, or in the demo set. */
export type Source = { path: string } | { picture: number };

export interface Item extends LabelledAsset {
  source: Source;
}

/** An item under its present id. `origin` is the id that it began with. */
export interface RollItem extends Item {
  origin: string;
}

/** What has happened to a library, by origin, so that the library itself is never written to. */
export interface RollChanges {
  added: Item[];
  deleted: string[];
  ids: Record<string, string>;
}

const VIDEO = /\.(mp4|mov)$/i;

export function createCameraRoll(base: Item[], changes: RollChanges) {
  let photos: RollItem[] = [];
  let byId = new Map<string, RollItem>();

  function refresh() {
    const deleted = new Set(changes.deleted);
    const ids = new Map(Object.entries(changes.ids));
    photos = base
      .concat(changes.added)
      .filter(({ assetId, filename }) => !deleted.has(assetId) && !VIDEO.test(filename ?? ''))
      .map((item) => ({
        ...item,
        origin: item.assetId,
        assetId: ids.get(item.assetId) ?? item.assetId,
      }))
      .sort((a, b) => (b.creationTime ?? 0) - (a.creationTime ?? 0));
    byId = new Map(photos.map((item) => [item.assetId, item]));
  }
  refresh();

  return {
    photos: () => photos,
    find: (id: string) => byId.get(id),

    add(item: Item) {
      changes.added.push(item);
      refresh();
    },

    remove(ids: string[]) {
      changes.deleted = changes.deleted.concat(ids.flatMap((id) => byId.get(id)?.origin ?? []));
      refresh();
    },

    /** Passes the ids round in a random circle, and returns each old id's new one. */
    renumber(): Map<string, string> {
      const circle = photos
        .map((item) => ({ item, place: Math.random() }))
        .sort((a, b) => a.place - b.place)
        .map(({ item }, i, all) => ({ item, id: all[(i + 1) % all.length].item.assetId }));
      for (const { item, id } of circle) changes.ids[item.origin] = id;
      refresh();
      return new Map(circle.map(({ item, id }) => [item.assetId, id]));
    },
  };
}
