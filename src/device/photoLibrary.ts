import type { Asset } from '../domain/photos/photo';
import type { Unsubscribe } from '../types/subscription';

export type PhotoAccess = 'undetermined' | 'granted' | 'limited' | 'denied';

export const canSeePhotos = (access: PhotoAccess | null) =>
  access === 'granted' || access === 'limited';

/** The phone's photo library. It never reports videos. */
export interface PhotoLibrary {
  getAccess(): Promise<PhotoAccess>;
  requestAccess(): Promise<PhotoAccess>;
  /** Opens the limited-access picker. On iOS this resolves when it opens, not when it closes. */
  selectMore(): Promise<void>;
  /**
   * The newest `limit` photos, or all of them in one consistent query; undated ones last.
   * Without access the answer may be an empty list rather than an error.
   */
  list(limit?: number): Promise<Asset[]>;
  /** One photo as `list` would report it now, or null when it is not there. */
  find(assetId: string): Promise<Asset | null>;
  onChange(listener: () => void): Unsubscribe;
  /** Adds a copy of a JPEG, under the file's own name. */
  add(fileUri: string): Promise<Asset>;
  /** What the system does when asked to delete. */
  deletion: { confirms: boolean; recoverable: boolean };
  /** Resolves even when the owner refuses all or part: list again to learn what went. */
  remove(assetIds: string[]): Promise<void>;
  /** A source for expo-image and the image processor. */
  imageUri(assetId: string, use: 'thumbnail' | 'full'): string;
  /** The original file, in whatever format, only ever to be read. May download it from iCloud. */
  originalUri(assetId: string): Promise<string>;
  /** False when `originalUri` would have to download. */
  isOnDevice(assetId: string): Promise<boolean>;
}
