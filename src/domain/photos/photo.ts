import type { Day } from '../dates/day';

/** Our own name for a photo. It outlives asset ids, and is never given to another photo. */
export type PhotoKey = number;

/** What tells a photo from the others when its asset id cannot be trusted. */
export interface Fingerprint {
  creationTime: number | null;
  filename: string | null;
  width: number | null;
  height: number | null;
}

/** A photo as the device library reports it. */
export interface Asset extends Fingerprint {
  assetId: string;
  modificationTime: number | null;
}

export interface Tag {
  id: string;
  label: string;
}

/** A photo as screens show it. */
export interface Photo {
  key: PhotoKey;
  assetId: string;
  takenAt: number;
  day: Day;
  name: string | null;
  tags: Tag[];
}
