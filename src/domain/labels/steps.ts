import type { PhotoKey, Tag } from '../photos/photo';

export interface Naming {
  key: PhotoKey;
  name: string | null;
  /** Leaves the photo alone unless this is its name, so that an undo spares later work. */
  replacing?: string | null;
}

/**
 * Every label change is a list of these, and so is its undo. They reach waiting photos as well
 * as present ones. A tag exists from its first photo until its last is detached.
 */
export type LabelStep =
  | { kind: 'name'; namings: Naming[] }
  | { kind: 'attach' | 'detach'; tag: Tag; keys: PhotoKey[] }
  | { kind: 'relabel'; tag: Tag };

export interface Labels {
  name: string | null;
  tags: string[];
}

export const NO_LABELS: Labels = { name: null, tags: [] };

export const isLabelled = ({ name, tags }: { name: string | null; tags: unknown[] }) =>
  name !== null || tags.length > 0;
