import { exifSegment, type ExifFields } from './exif';
import { imageSegments } from './imageSegments';
import {
  bareMarker,
  encodeSegment,
  isSigned,
  joinBytes,
  MalformedJpegError,
  Marker,
  segmentsOf,
  viewOf,
  type Segment,
} from './segments';

const PROFILE_CHUNK_HEADER = 14;
const FIXED_BODY_LENGTH = 12;

/** The colour profile's chunks, cut to the length that the profile itself declares. */
function colourProfile(segments: Segment[]): Uint8Array[] {
  const chunks = segments
    .filter((segment) => isSigned(segment, Marker.app2, 'ICC_PROFILE\0'))
    .map(({ body }) => body);
  if (chunks.length === 0 || chunks[0].length < PROFILE_CHUNK_HEADER + 4) return [];

  let left = viewOf(chunks[0]).getUint32(PROFILE_CHUNK_HEADER);
  const kept: Uint8Array[] = [];
  for (const chunk of chunks) {
    const body = chunk.subarray(0, PROFILE_CHUNK_HEADER + left);
    kept.push(encodeSegment(Marker.app2, body));
    left -= body.length - PROFILE_CHUNK_HEADER;
    if (left === 0) return kept;
  }
  throw new MalformedJpegError('The colour profile is cut off');
}

/**
 * Rebuilds a JPEG from what is known to be safe: image data, what it takes to read its colours,
 * and the given fields. The image data is copied, never decoded.
 */
export function cleanJpeg(bytes: Uint8Array, fields: ExifFields): Uint8Array {
  const segments = [...segmentsOf(bytes)];
  const fixedPart = (marker: number, signature: string, ...ending: Uint8Array[]) => {
    const body = segments.find((segment) => isSigned(segment, marker, signature))?.body;
    return body ? [encodeSegment(marker, body.subarray(0, FIXED_BODY_LENGTH), ...ending)] : [];
  };
  const noThumbnail = Uint8Array.of(0, 0);

  return joinBytes([
    bareMarker(Marker.start),
    ...fixedPart(Marker.app0, 'JFIF\0', noThumbnail),
    exifSegment(fields),
    ...colourProfile(segments),
    ...fixedPart(Marker.app14, 'Adobe'),
    ...imageSegments(segments).map(({ start, end }) => bytes.subarray(start, end)),
    bareMarker(Marker.end),
  ]);
}
