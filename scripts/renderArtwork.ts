import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { palette } from '../src/theme/colors';

const CLEAR = { r: 0, g: 0, b: 0, alpha: 0 };
const coral = palette.coral[500];
const white = palette.sand[0];

async function drawing(name: string, color: string, height: number): Promise<Buffer> {
  const svg = await readFile(`assets/source/${name}.svg`, 'utf8');
  return sharp(Buffer.from(svg.replace(/color="#\w+"/, `color="${color}"`)))
    .resize({ height })
    .png()
    .toBuffer();
}

const canvas = (width: number, height: number, background: string | typeof CLEAR = CLEAR) =>
  sharp({ create: { width, height, channels: 4, background } });

async function renderArtwork() {
  const squares = [
    { name: 'icon', color: white, side: 760, background: coral },
    // Android may crop away all but the middle two thirds of these.
    { name: 'adaptive-icon', color: white, side: 540 },
    { name: 'splash', color: coral, side: 680 },
  ];
  for (const { name, color, side, background } of squares) {
    const input = await drawing('mark', color, side);
    await canvas(1024, 1024, background).composite([{ input }]).toFile(`assets/${name}.png`);
  }

  const height = 150;
  const inks = { wordmark: palette.sand[900], 'wordmark-dark': palette.sand[50] };
  for (const [name, ink] of Object.entries(inks)) {
    await canvas(3.6 * height, height)
      .composite([
        { input: await drawing('mark', coral, height), gravity: 'west' },
        { input: await drawing('lettering', ink, height), gravity: 'east' },
      ])
      .toFile(`assets/${name}.png`);
  }
}

void renderArtwork();
