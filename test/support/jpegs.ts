import sharp from 'sharp';
import { encodeSegment, Marker } from '../../src/domain/jpeg/segments';
import { seededRandom } from './random';

export const SECRET = 'TOP-SECRET';

export function noise(width = 64, height = 48, seed = 1) {
  const { below } = seededRandom(seed);
  const pixels = Buffer.alloc(width * height * 3);
  for (let i = 0; i < pixels.length; i++) pixels[i] = below(256);
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export const xmpWith = (properties: string) =>
  `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
   <rdf:Description rdf:about="" xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:exif="http://ns.adobe.com/exif/1.0/">
   ${properties}</rdf:Description></rdf:RDF></x:xmpmeta>`;

export const subjects = (...keywords: string[]) =>
  `<dc:subject><rdf:Bag>${keywords.map((word) => `<rdf:li>${word}</rdf:li>`).join('')}</rdf:Bag></dc:subject>`;

export const titled = (title: string) =>
  `<dc:title><rdf:Alt><rdf:li xml:lang="x-default">${title}</rdf:li></rdf:Alt></dc:title>`;

export const withSegments = (jpeg: Uint8Array, ...segments: Uint8Array[]) =>
  Buffer.concat([jpeg.subarray(0, 2), ...segments, jpeg.subarray(2)]);

export const TAKEN_AT = Date.parse('2015-03-14T09:26:53+05:45');

export const PLACED_AND_DATED = {
  IFD0: { Artist: SECRET },
  IFD2: { DateTimeOriginal: '2015:03:14 09:26:53', OffsetTimeOriginal: '+05:45' },
  IFD3: {
    GPSLatitudeRef: 'S',
    GPSLatitude: '33/1 30/1 0/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '70/1 15/1 0/1',
  },
};

/** Hides something everywhere that real files do. */
export async function revealingJpeg({ progressive = false } = {}) {
  const jpeg = await noise()
    .withMetadata({ orientation: 6 })
    .withIccProfile('p3')
    .withExif(PLACED_AND_DATED)
    .withXmp(xmpWith(`<exif:GPSLatitude>33,30.0S</exif:GPSLatitude>${subjects(SECRET)}`))
    .jpeg({ progressive })
    .toBuffer();
  const secret = Buffer.from(SECRET);
  const beforeTheEnd = Buffer.concat([
    jpeg.subarray(0, -2),
    encodeSegment(0xfe, secret),
    jpeg.subarray(-2),
  ]);
  const motionVideo = Buffer.concat([Buffer.from('ftypmp42'), secret, jpeg]);
  return Buffer.concat([
    withSegments(beforeTheEnd, encodeSegment(Marker.app13, secret)),
    motionVideo,
  ]);
}

export const pixelsOf = (image: Uint8Array) => sharp(image, { failOn: 'none' }).raw().toBuffer();
