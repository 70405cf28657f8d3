import { isomorphicEncode } from '@exodus/bytes/encoding-lite.js';

export const Marker = {
  huffmanTable: 0xc4,
  start: 0xd8,
  end: 0xd9,
  scan: 0xda,
  quantisation: 0xdb,
  restartInterval: 0xdd,
  app0: 0xe0,
  app1: 0xe1,
  app2: 0xe2,
  app13: 0xed,
  app14: 0xee,
} as const;

export const MAX_BODY_LENGTH = 0xffff - 2;

export interface Segment {
  marker: number;
  /** What follows the marker and the length. */
  body: Uint8Array;
  /** Its place in the file. A scan runs on through its image data. */
  start: number;
  end: number;
}

export class MalformedJpegError extends Error {}

export const ascii = (text: string) => isomorphicEncode(text);
export const bareMarker = (marker: number) => Uint8Array.of(0xff, marker);
export const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const isJpeg = (bytes: Uint8Array) =>
  bytes[0] === 0xff && bytes[1] === Marker.start && bytes[2] === 0xff;

export const isSigned = ({ marker, body }: Segment, expected: number, signature: string) =>
  marker === expected && ascii(signature).every((byte, i) => body[i] === byte);

export function joinBytes(parts: Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(parts.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

export function encodeSegment(marker: number, ...parts: Uint8Array[]): Uint8Array {
  const length = parts.reduce((sum, part) => sum + part.length, 2);
  return joinBytes([Uint8Array.of(0xff, marker, length >> 8, length & 0xff), ...parts]);
}

/** Inside image data, 0xFF is followed by a zero or a restart marker. Anything else ends it. */
function endOfImageData(bytes: Uint8Array, from: number): number {
  for (let at = bytes.indexOf(0xff, from); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const next = bytes[at + 1];
    if (next !== 0 && next !== 0xff && (next & 0xf8) !== 0xd0) return at;
  }
  throw new MalformedJpegError('The image data is cut off');
}

/** The segments of the first picture in a file. Whatever follows its end marker is not read. */
export function* segmentsOf(bytes: Uint8Array, { headerOnly = false } = {}): Generator<Segment> {
  if (!isJpeg(bytes)) throw new MalformedJpegError('Not a JPEG');
  for (let start = 2; ;) {
    if (bytes[start] !== 0xff) throw new MalformedJpegError('A marker is missing');
    while (bytes[start + 1] === 0xff) start++;
    const marker = bytes[start + 1];
    if (marker === Marker.end || (headerOnly && marker === Marker.scan)) return;

    const bodyEnd = start + 2 + ((bytes[start + 2] << 8) | bytes[start + 3]);
    if (bodyEnd < start + 4 || bodyEnd > bytes.length) {
      throw new MalformedJpegError('A segment is cut off');
    }
    const end = marker === Marker.scan ? endOfImageData(bytes, bodyEnd) : bodyEnd;
    yield { marker, body: bytes.subarray(start + 4, bodyEnd), start, end };
    start = end;
  }
}
