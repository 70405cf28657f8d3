import { isLabelled, type Labels } from '../labels/steps';
import {
  ascii,
  encodeSegment,
  isSigned,
  joinBytes,
  Marker,
  MAX_BODY_LENGTH,
  segmentsOf,
  viewOf,
  type Segment,
} from './segments';
import { mergeIntoXmp } from './xmp';

const XMP_SIGNATURE = 'http://ns.adobe.com/xap/1.0/\0';
const PICTURE_LIST_TAG = 0xb002;
const PICTURE_ENTRY_LENGTH = 16;

const headerOf = (bytes: Uint8Array) => [...segmentsOf(bytes, { headerOnly: true })];

/** XMP belongs after the JFIF and EXIF segments that open a file. */
function placeForXmp(header: Segment[]) {
  const firstOther = header.findIndex(
    ({ marker }) => marker !== Marker.app0 && marker !== Marker.app1,
  );
  const { start } = header[firstOther];
  return { start, end: start };
}

/** Gain maps and depth maps are found through an index, which must follow a change of length. */
function shiftPictureIndex(bytes: Uint8Array, changedAt: number, growth: number) {
  const segment = headerOf(bytes).find((each) => isSigned(each, Marker.app2, 'MPF\0'));
  if (!segment) return;
  const tiff = viewOf(segment.body.subarray(4));
  const isLittleEndian = tiff.getUint8(0) === 0x49;
  const read = (at: number) => tiff.getUint32(at, isLittleEndian);
  const grow = (at: number) => read(at) && tiff.setUint32(at, read(at) + growth, isLittleEndian);

  const directory = read(4);
  for (let i = 0; i < tiff.getUint16(directory, isLittleEndian); i++) {
    const entry = directory + 2 + i * 12;
    if (tiff.getUint16(entry, isLittleEndian) !== PICTURE_LIST_TAG) continue;
    const [length, list] = [read(entry + 4), read(entry + 8)];
    grow(list + 4);
    // Offsets count from the index itself, so a change in front of it leaves them true.
    if (changedAt < segment.start) return;
    for (let picture = list; picture < list + length; picture += PICTURE_ENTRY_LENGTH)
      grow(picture + 8);
  }
}

function splice(bytes: Uint8Array, labels: Labels): Uint8Array {
  const header = headerOf(bytes);
  const existing = header.find((segment) => isSigned(segment, Marker.app1, XMP_SIGNATURE));
  const packet = existing && new TextDecoder().decode(existing.body.subarray(XMP_SIGNATURE.length));
  const merged = new TextEncoder().encode(mergeIntoXmp(packet ?? null, labels));
  if (XMP_SIGNATURE.length + merged.length > MAX_BODY_LENGTH) return bytes;

  const { start, end } = existing ?? placeForXmp(header);
  const segment = encodeSegment(Marker.app1, ascii(XMP_SIGNATURE), merged);
  const labelled = joinBytes([bytes.subarray(0, start), segment, bytes.subarray(end)]);
  shiftPictureIndex(labelled, start, labelled.length - bytes.length);
  return labelled;
}

/**
 * A copy of a JPEG with the labels merged into its XMP. A file whose own metadata is damaged or
 * full comes back as it is, because a whole backup matters more than a labelled one.
 */
export function embedLabels(bytes: Uint8Array, labels: Labels): Uint8Array {
  try {
    return isLabelled(labels) ? splice(bytes, labels) : bytes;
  } catch {
    return bytes;
  }
}
