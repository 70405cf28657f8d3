import type { Rect, Size } from '../domain/geometry';

export interface ImageFile extends Size {
  uri: string;
}

/** Applied to the upright image in this order. */
export interface ImageChanges {
  crop?: Rect;
  resize?: Size;
  flip?: boolean;
  quarterTurns?: number;
}

/** Upright pixels in native memory. `quality` runs from 0 to 1. */
export interface DecodedImage extends Size {
  saveJpeg(changes: ImageChanges, quality: number): Promise<ImageFile>;
  toDataUri(changes: ImageChanges, quality: number): Promise<string>;
}

export interface ImageProcessor {
  /** A temporary JPEG of bare pixels, which the caller removes. */
  saveJpeg(uri: string, changes: ImageChanges, quality: number): Promise<ImageFile>;
  /** Decodes an image for the length of `work`, since its pixels can take hundreds of megabytes. */
  withImage<T>(uri: string, work: (image: DecodedImage) => Promise<T>): Promise<T>;
}
