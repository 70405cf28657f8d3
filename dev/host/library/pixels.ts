import { readFile } from 'node:fs/promises';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { stampOf } from '../../../src/domain/dates/stamp';
import { exifSegment } from '../../../src/domain/jpeg/exif';
import { encodeSegment, isJpeg } from '../../../src/domain/jpeg/segments';
import type { RollItem, Source } from './cameraRoll';
import { renderPicture } from './demoPictures';

const COMMENT = 0xfe;
const THUMBNAIL_SIDE = 300;

function remembered<Input>(make: (input: Input) => Promise<Buffer>) {
  const made = new Map<string, Promise<Buffer>>();
  return (input: Input) => {
    const key = JSON.stringify(input);
    const bytes = made.get(key) ?? make(input);
    made.set(key, bytes);
    return bytes;
  };
}

const demoPicture = remembered(renderPicture);
const bytesOf = (source: Source) =>
  'path' in source ? readFile(source.path) : demoPicture(source.picture);

async function upright(bytes: Buffer) {
  const isHeic = /^ftyp.*hei[cx]/s.test(bytes.toString('latin1', 4, 32));
  if (!isHeic) return sharp(bytes, { failOn: 'none' }).autoOrient();
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** The file itself. Demo photos share pictures, so each gets its own date and comment. */
export async function originalOf({ source, origin, creationTime }: RollItem): Promise<Buffer> {
  const bytes = await bytesOf(source);
  if ('path' in source) return bytes;
  const date = creationTime ? [exifSegment({ stamp: stampOf(creationTime) })] : [];
  return Buffer.concat([
    bytes.subarray(0, 2),
    ...date,
    encodeSegment(COMMENT, Buffer.from(origin)),
    bytes.subarray(2),
  ]);
}

/** What a phone's image loader would give, in a format that a browser can decode. */
export async function viewableOf({ source }: RollItem): Promise<Buffer> {
  const bytes = await bytesOf(source);
  return isJpeg(bytes)
    ? bytes
    : (await upright(bytes)).flatten({ background: 'white' }).jpeg({ quality: 95 }).toBuffer();
}

export const thumbnailOf = remembered(async (source: Source) =>
  (await upright(await bytesOf(source)))
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'outside' })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer(),
);
