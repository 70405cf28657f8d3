import type { Size } from '../geometry';
import { MalformedJpegError, Marker, segmentsOf, viewOf, type Segment } from './segments';

/** Baseline, extended and progressive. Phones and browsers decode no other kind. */
const isFrame = ({ marker }: Segment) => marker >= 0xc0 && marker <= 0xc2;

function holdsOnlyTables(body: Uint8Array, lengthAt: (offset: number) => number): boolean {
  let offset = 0;
  while (offset < body.length && (body[offset] & 0xec) === 0) offset += lengthAt(offset);
  return offset === body.length;
}

/** Each kind has an exact length, so a damaged one cannot carry its neighbour's metadata out. */
function isSound(segment: Segment): boolean {
  const { marker, body } = segment;
  switch (marker) {
    case Marker.quantisation:
      return holdsOnlyTables(body, (at) => (body[at] >> 4 ? 129 : 65));
    case Marker.huffmanTable:
      return holdsOnlyTables(body, (at) =>
        body.subarray(at + 1, at + 17).reduce((length, codes) => length + codes, 17),
      );
    case Marker.restartInterval:
      return body.length === 2;
    case Marker.scan:
      return body[0] <= 4 && body.length === 4 + 2 * body[0];
    default:
      return isFrame(segment) && body[5] <= 4 && body.length === 6 + 3 * body[5];
  }
}

/** The segments that make up the picture itself. Throws unless they are whole. */
export function imageSegments(segments: Segment[]): Segment[] {
  const image = segments.filter(({ marker }) => marker < Marker.app0);
  const hasScan = image.some(({ marker }) => marker === Marker.scan);
  if (!hasScan || image.filter(isFrame).length !== 1 || !image.every(isSound)) {
    throw new MalformedJpegError('The picture is damaged');
  }
  return image;
}

/** The stored size of a JPEG. Throws unless it is whole. */
export function jpegSize(bytes: Uint8Array): Size {
  const [{ body }] = imageSegments([...segmentsOf(bytes)]).filter(isFrame);
  return { width: viewOf(body).getUint16(3), height: viewOf(body).getUint16(1) };
}
