import type * as ManipulatorModule from 'expo-image-manipulator';
import type { Files } from '../files';
import type { ImageChanges, ImageProcessor } from '../images';

type ImageRef = ManipulatorModule.ImageRef;

export function expoImages(
  { ImageManipulator, SaveFormat }: typeof ManipulatorModule,
  files: Files,
): ImageProcessor {
  async function render<T>(
    source: string | ImageRef,
    changes: ImageChanges,
    work: (image: ImageRef) => Promise<T>,
  ) {
    const context = ImageManipulator.manipulate(source);
    let image: ImageRef | undefined;
    try {
      const { crop, resize, flip, quarterTurns } = changes;
      if (crop)
        context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
      if (resize) context.resize(resize);
      if (flip) context.flip('horizontal');
      if (quarterTurns) context.rotate(90 * quarterTurns);
      image = await context.renderAsync();
      return await work(image);
    } finally {
      image?.release();
      context.release();
    }
  }

  const saverOf =
    (source: string | ImageRef, base64 = false) =>
    (changes: ImageChanges, compress: number) =>
      render(source, changes, (image) =>
        image.saveAsync({ format: SaveFormat.JPEG, compress, base64 }),
      );

  return {
    saveJpeg: (uri, changes, quality) => saverOf(uri)(changes, quality),

    withImage: (uri, work) =>
      render(uri, {}, (image) =>
        work({
          width: image.width,
          height: image.height,
          saveJpeg: saverOf(image),
          async toDataUri(changes, quality) {
            const saved = await saverOf(image, true)(changes, quality);
            await files.remove(saved.uri);
            // Android's svg reports no load for a URI that it has cached, so each is made unique.
            const unique = saved.uri.slice(-24).replace(/\W/g, '');
            return `data:image/jpeg;id=${unique};base64,${saved.base64}`;
          },
        }),
      ),
  };
}
