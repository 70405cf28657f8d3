import { groupBy } from '../collections';
import { localDay } from '../dates/day';
import { takenAtOf } from '../dates/takenAt';
import {
  exactPrint,
  loosePrint,
  Pairing,
  sameFingerprint,
  secondOf,
  type DatedIdentity,
  type KnownPhoto,
} from './identity';
import type { Asset, PhotoKey } from './photo';

export interface KeyedPhoto extends DatedIdentity {
  key: PhotoKey;
}

export interface SyncPlan {
  /** Present photos that are gone from their asset id, or changed under it. */
  departed: PhotoKey[];
  /** Departed or waiting photos that were found, as they are now. */
  returned: KeyedPhoto[];
  /** New assets that could be mistaken for a known photo. */
  contested: Asset[];
  fresh: Asset[];
}

export function newPhoto(asset: Asset, key: PhotoKey, now: number): KeyedPhoto {
  const { assetId, creationTime, filename, width, height } = asset;
  const takenAt = takenAtOf(asset, now);
  return { key, assetId, takenAt, day: localDay(takenAt), creationTime, filename, width, height };
}

/** A photo keeps its date and its calendar day, unless the owner has corrected the date. */
function foundAs(asset: Asset, known: KnownPhoto, now: number): KeyedPhoto {
  const photo = newPhoto(asset, known.key, now);
  const wasRedated = asset.creationTime && secondOf(asset) !== secondOf(known);
  return wasRedated ? photo : { ...photo, takenAt: known.takenAt, day: known.day };
}

const LASTING_FIELDS = ['filename', 'creationTime'] as const;

const sharedFields = (asset: Asset, known: KnownPhoto) =>
  LASTING_FIELDS.filter((field) => asset[field] && asset[field] === known[field]);

/** Whether some asset id now belongs to another photo than it did. */
function showsReusedIds(pairing: Pairing<Asset>, assets: Asset[], known: KnownPhoto[]): boolean {
  const byId = groupBy(known, ({ assetId }) => assetId);
  const unpaired = new Set(pairing.unpairedKnown());
  return assets.some((asset) => {
    const earlier = byId.get(asset.assetId);
    if (!earlier) return false;
    const paired = pairing.knownBySeen.get(asset);
    if (paired) return paired.assetId !== asset.assetId;
    return !earlier.some((photo) => unpaired.has(photo) && sharedFields(asset, photo).length > 0);
  });
}

function pairEditedInPlace(pairing: Pairing<Asset>, assets: Asset[], known: KnownPhoto[]) {
  const byId = groupBy(pairing.unpairedKnown(), ({ assetId }) => assetId);
  const changed = pairing.unpairedSeen().filter(({ assetId }) => byId.has(assetId));
  if (changed.length === 0 || showsReusedIds(pairing, assets, known)) return;

  for (const field of LASTING_FIELDS) {
    const assetsWith = groupBy(assets, (asset) => asset[field]);
    const knownWith = groupBy(known, (photo) => photo[field]);
    for (const asset of changed) {
      const value = asset[field];
      const sharers = knownWith.get(value) ?? [];
      const [photo] = sharers;
      const isItsAlone = value && sharers.length === 1 && assetsWith.get(value)?.length === 1;
      if (!isItsAlone || !byId.get(asset.assetId)?.includes(photo)) continue;
      // Another phone's library can well have its own "IMG_0001.jpg" under the same id.
      if (field === 'filename' && photo.state === 'imported') continue;
      if (!pairing.knownBySeen.has(asset)) pairing.pair(asset, photo);
    }
  }
}

function lookAlikes(assets: Asset[], known: KnownPhoto[]): Set<Asset> {
  // Seconds are far cheaper to compare than prints, and rule out nearly every photo.
  const seconds = new Set(assets.map(secondOf));
  const prints = new Set(known.filter((photo) => seconds.has(secondOf(photo))).map(loosePrint));
  return new Set(prints.size > 0 ? assets.filter((asset) => prints.has(loosePrint(asset))) : []);
}

/** Decides which asset of a whole scan is which photo. docs/adr/001 gives the rules' reasons. */
export function reconcile(assets: Asset[], known: KnownPhoto[], now: number): SyncPlan {
  if (known.length === 0) return { departed: [], returned: [], contested: [], fresh: assets };

  const pairing = new Pairing(assets, known)
    .byIdAndFingerprint()
    .byOnlyOneWith(exactPrint)
    .byOnlyOneWith(loosePrint, ({ state }) => state === 'imported');
  pairEditedInPlace(pairing, assets, known);

  const displaced = pairing.unpairedKnown();
  const returned: KeyedPhoto[] = [];
  pairing.knownBySeen.forEach((photo, asset) => {
    const isUnchanged =
      photo.state === 'present' && photo.assetId === asset.assetId && sameFingerprint(photo, asset);
    if (isUnchanged) return;
    displaced.push(photo);
    returned.push(foundAs(asset, photo, now));
  });

  const unpaired = pairing.unpairedSeen();
  const contested = lookAlikes(unpaired, known);
  return {
    departed: displaced.filter(({ state }) => state === 'present').map(({ key }) => key),
    returned,
    contested: [...contested],
    fresh: unpaired.filter((asset) => !contested.has(asset)),
  };
}
