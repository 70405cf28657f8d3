import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { PLACED_AND_DATED } from '../../support/jpegs';

const COLORS = {
  R: [180, 60, 60],
  G: [60, 160, 60],
  B: [60, 60, 180],
  Y: [180, 180, 60],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

/** How upright pixels are stored under each EXIF orientation: mirrored or not, then turned. */
const STORAGE = [
  [false, 0],
  [true, 0],
  [false, 180],
  [true, 180],
  [true, 270],
  [false, 270],
  [true, 90],
  [false, 90],
];

/** Writes a photo that shows red and green above blue and yellow, once it is upright. */
export async function writeQuadrants(dir, { width = 400, height = 300, orientation = 1 } = {}) {
  const raw = { width: 2, height: 2, channels: 3 };
  const upright = await sharp(Buffer.from([...'RGBY'].flatMap((name) => COLORS[name])), { raw })
    .resize(width, height, { kernel: 'nearest', fit: 'fill' })
    .png()
    .toBuffer();
  const [mirrored, angle] = STORAGE[orientation - 1];
  mkdirSync(dir, { recursive: true });
  const path = join(dir, `${orientation}.jpg`);
  await sharp(upright)
    .flop(mirrored)
    .rotate(angle)
    .withMetadata({ orientation })
    .withExif(PLACED_AND_DATED)
    .toFile(path);
  return path;
}

/** Positions are shares of the width and height. */
export async function pictureOf(image) {
  const { data, info } = await sharp(image)
    .autoOrient()
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const rgbAt = (x, y) => {
    const at = 3 * (Math.floor(y * info.height) * info.width + Math.floor(x * info.width));
    return [...data.subarray(at, at + 3)];
  };
  const colorAt = (x, y) =>
    Object.keys(COLORS).find((name) =>
      rgbAt(x, y).every((value, i) => Math.abs(value - COLORS[name][i]) < 20),
    ) ?? '?';
  const quadrants = [0.3, 0.7].flatMap((y) => [0.3, 0.7].map((x) => colorAt(x, y))).join('');
  return { size: [info.width, info.height], quadrants, rgbAt, colorAt };
}
