import type { Files } from '../../device/files';
import { stampOf } from '../../domain/dates/stamp';
import { shrunkToSide } from '../../domain/geometry';
import { cleanJpeg } from '../../domain/jpeg/cleanJpeg';
import { embedLabels } from '../../domain/jpeg/embedLabels';
import type { ExifFields } from '../../domain/jpeg/exif';
import { isJpeg, MalformedJpegError } from '../../domain/jpeg/segments';
import type { Labels } from '../../domain/labels/steps';
import { NO_METADATA, readMetadata, type Metadata } from '../../domain/metadata/metadata';
import type { DatedIdentity } from '../../domain/photos/identity';
import { Problem } from '../../domain/problem';
import type { Core } from '../core';
import type { TemporaryFiles } from '../temporaryFiles';

export type Audience =
  | { kind: 'owner'; labels: Labels }
  | { kind: 'others'; withLocation: boolean; longestSide?: number };

export const FULL_QUALITY = 0.95;
const SMALLER_QUALITY = 0.75;

export const metadataOfFile = (files: Files, uri: string) =>
  readMetadata((offset, length) => files.read(uri, { offset, length }));

/** The one step by which a photo becomes a file that may leave the phone. */
export function createExporter({ device }: Core, temporary: TemporaryFiles) {
  const { photos, files, images } = device;

  async function readOriginal(
    uri: string,
  ): Promise<{ jpeg: Uint8Array | null; metadata: Metadata }> {
    try {
      if (!isJpeg(await files.read(uri, { offset: 0, length: 3 }))) {
        return { jpeg: null, metadata: await metadataOfFile(files, uri) };
      }
      const jpeg = await files.read(uri);
      const metadata = await readMetadata(async (at, length) => jpeg.subarray(at, at + length));
      return { jpeg, metadata };
    } catch {
      // iOS keeps some originals where only the image loader may open them.
      return { jpeg: null, metadata: NO_METADATA };
    }
  }

  async function convert({ assetId }: DatedIdentity, fields: ExifFields, longestSide?: number) {
    const source = photos.imageUri(assetId, 'full');
    const { uri } = await (longestSide
      ? images.withImage(source, (image) =>
          image.saveJpeg({ resize: shrunkToSide(image, longestSide) }, SMALLER_QUALITY),
        )
      : images.saveJpeg(source, {}, FULL_QUALITY));
    return cleanJpeg(await temporary.consume(uri), fields);
  }

  async function bytesFor(photo: DatedIdentity, audience: Audience): Promise<Uint8Array> {
    const { jpeg, metadata } = await readOriginal(await photos.originalUri(photo.assetId));
    const stamp = stampOf(photo.takenAt, metadata.wallClock);

    if (audience.kind === 'owner') {
      const whole = jpeg ?? (await convert(photo, { stamp, place: metadata.place }));
      return embedLabels(whole, audience.labels);
    }

    const fields = { stamp, place: audience.withLocation ? metadata.place : null };
    if (jpeg && !audience.longestSide) {
      try {
        return cleanJpeg(jpeg, { ...fields, orientation: metadata.orientation });
      } catch (error) {
        if (!(error instanceof MalformedJpegError)) throw error;
      }
    }
    return convert(photo, fields, audience.longestSide);
  }

  /** Resolves to the size of the file. */
  return async function exportPhoto(photo: DatedIdentity, audience: Audience, toUri: string) {
    try {
      const bytes = await bytesFor(photo, audience);
      await files.write(toUri, bytes);
      return bytes.length;
    } catch {
      await temporary.discard(toUri);
      return temporary.explainFailure(new Problem('photoUnreadable'));
    }
  };
}
