import { fromBase64 } from '@exodus/bytes/base64.js';
import { localDay } from '../domain/dates/day';
import { stampOf } from '../domain/dates/stamp';
import { needsFlattening, type Edit } from '../domain/editing/edit';
import { Placement } from '../domain/editing/placement';
import { flatteningScale, looksBlank, tileRects, type Tile } from '../domain/editing/tiles';
import { scaledPixels, shrunkToSide, type Size } from '../domain/geometry';
import { cleanJpeg } from '../domain/jpeg/cleanJpeg';
import { jpegSize } from '../domain/jpeg/imageSegments';
import { NO_METADATA } from '../domain/metadata/metadata';
import type { DatedIdentity } from '../domain/photos/identity';
import type { PhotoKey } from '../domain/photos/photo';
import { Problem } from '../domain/problem';
import type { Core } from './core';
import type { Labelling } from './labels/labelling';
import type { PhotoTools } from './photoTools';
import { FULL_QUALITY, metadataOfFile } from './sending/exporter';

export interface Scene {
  edit: Edit;
  tiles: Tile[];
  size: Size;
}

/** Draws a scene at its size in pixels, and resolves to a JPEG in base64. */
export type Flatten = (scene: Scene, quality: number) => Promise<string>;

const PREVIEW_SIDE = 1600;
const PREVIEW_QUALITY = 0.85;
/** A layout in points can miss its size in pixels by this much. */
const ROUNDING = 3;

/** Makes photos, from the camera or the editor, and saves them to the device library. */
export function createNewPhotos(core: Core, tools: PhotoTools, labelling: Labelling) {
  const { photos, files, images, system } = core.device;
  const { temporary, originals } = tools;

  async function addToLibrary(jpeg: Uint8Array, date: Pick<DatedIdentity, 'takenAt' | 'day'>) {
    const folder = temporary.newFolder();
    // Two edits of one photo share a date and a size, so only the name tells them apart.
    const uri = folder.uriOf(`Tagroll_${date.day}_${system.randomId().slice(0, 8)}.jpg`);
    try {
      await files.write(uri, jpeg);
      return await originals.add(uri, date);
    } finally {
      await folder.discard();
    }
  }

  async function saveCapture(uri: string): Promise<PhotoKey> {
    const takenAt = core.clock.now();
    const { orientation } = await metadataOfFile(files, uri);
    const jpeg = cleanJpeg(await files.read(uri), { stamp: stampOf(takenAt), orientation });
    return addToLibrary(jpeg, { takenAt, day: localDay(takenAt) });
  }

  async function flattened(source: string, edit: Edit, flatten: Flatten): Promise<Uint8Array> {
    const scale = flatteningScale(edit.crop);
    const tiles: Tile[] = [];
    await images.withImage(source, async (image) => {
      for (const crop of tileRects(edit.crop)) {
        const resize = scale < 1 ? scaledPixels(crop, scale) : undefined;
        tiles.push({ ...crop, uri: await image.toDataUri({ crop, resize }, 1) });
      }
    });

    const size = scaledPixels(new Placement(edit.crop, edit), scale);
    const base64 = await flatten({ edit, tiles, size }, FULL_QUALITY);
    const jpeg = fromBase64(base64);
    const { width, height } = jpegSize(jpeg);
    const miss = Math.max(Math.abs(width - size.width), Math.abs(height - size.height));
    if (miss > ROUNDING || looksBlank(jpeg.length, size, tiles)) throw new Problem('renderFailed');
    if (miss === 0) return jpeg;

    const exact = await images.saveJpeg(
      `data:image/jpeg;base64,${base64}`,
      { resize: size },
      FULL_QUALITY,
    );
    return temporary.consume(exact.uri);
  }

  async function render(source: string, edit: Edit, flatten: Flatten): Promise<Uint8Array> {
    if (needsFlattening(edit)) return flattened(source, edit, flatten);
    return temporary.consume((await images.saveJpeg(source, edit, FULL_QUALITY)).uri);
  }

  async function saveEdit(key: PhotoKey, edit: Edit, flatten: Flatten): Promise<PhotoKey> {
    const [original] = await originals.verify([key]);
    const originalUri = await photos.originalUri(original.assetId);
    const [pixels, { wallClock, place }] = await Promise.all([
      render(photos.imageUri(original.assetId, 'full'), edit, flatten),
      metadataOfFile(files, originalUri).catch(() => NO_METADATA),
    ]);
    const jpeg = cleanJpeg(pixels, { stamp: stampOf(original.takenAt, wallClock), place });
    const copy = await addToLibrary(jpeg, original);

    const tags = core.library.view().catalog.photo(key)?.tags ?? [];
    if (tags.length > 0)
      await labelling.changeTags([copy], { add: tags.map(({ label }) => label) });
    return copy;
  }

  return {
    saveCapture: (uri: string) => saveCapture(uri).catch(temporary.explainFailure),

    /** The whole photo as one small tile, laid out at the photo's true size. */
    async openForEditing(key: PhotoKey): Promise<Tile> {
      const [{ assetId }] = await originals.verify([key]);
      return images.withImage(photos.imageUri(assetId, 'full'), async (image) => ({
        x: 0,
        y: 0,
        width: image.width,
        height: image.height,
        uri: await image.toDataUri({ resize: shrunkToSide(image, PREVIEW_SIDE) }, PREVIEW_QUALITY),
      }));
    },

    saveEdit: (key: PhotoKey, edit: Edit, flatten: Flatten) =>
      saveEdit(key, edit, flatten).catch(temporary.explainFailure),
  };
}
