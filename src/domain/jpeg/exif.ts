import type { Stamp } from '../dates/stamp';
import { ascii, encodeSegment, joinBytes, Marker } from './segments';

export interface Place {
  latitude: number;
  longitude: number;
}

export interface ExifFields {
  stamp: Stamp;
  orientation?: number;
  place?: Place | null;
}

interface Entry {
  tag: number;
  type: number;
  count: number;
  value: Uint8Array;
}

const Tag = {
  gpsVersion: 0x0000,
  latitudeSide: 0x0001,
  latitude: 0x0002,
  longitudeSide: 0x0003,
  longitude: 0x0004,
  orientation: 0x0112,
  exifDirectory: 0x8769,
  gpsDirectory: 0x8825,
  dateTimeOriginal: 0x9003,
  offsetTimeOriginal: 0x9011,
};

const uint16 = (value: number) => Uint8Array.of(value >> 8, value);
const uint32 = (value: number) => Uint8Array.of(value >> 24, value >> 16, value >> 8, value);

const short = (tag: number, value: number): Entry => ({
  tag,
  type: 3,
  count: 1,
  value: uint16(value),
});
const long = (tag: number, value: number): Entry => ({
  tag,
  type: 4,
  count: 1,
  value: uint32(value),
});

function text(tag: number, value: string): Entry {
  return { tag, type: 2, count: value.length + 1, value: ascii(`${value}\0`) };
}

function angle(tag: number, degrees: number): Entry {
  const milliseconds = Math.round(Math.abs(degrees) * 3_600_000);
  const minutes = Math.floor(milliseconds / 60_000);
  const fractions = [Math.floor(minutes / 60), 1, minutes % 60, 1, milliseconds % 60_000, 1000];
  return { tag, type: 5, count: 3, value: joinBytes(fractions.map(uint32)) };
}

/** A TIFF directory at `offset`, followed by the values too long to sit in their entries. */
function directory(entries: Entry[], offset: number): Uint8Array {
  const overflow: Uint8Array[] = [];
  let free = offset + 2 + entries.length * 12 + 4;
  const table = entries.flatMap(({ tag, type, count, value }) => {
    const padded = new Uint8Array(Math.max(4, value.length + (value.length % 2)));
    padded.set(value);
    const head = [uint16(tag), uint16(type), uint32(count)];
    if (padded.length === 4) return [...head, padded];
    overflow.push(padded);
    free += padded.length;
    return [...head, uint32(free - padded.length)];
  });
  return joinBytes([uint16(entries.length), ...table, uint32(0), ...overflow]);
}

const gpsEntries = ({ latitude, longitude }: Place): Entry[] => [
  { tag: Tag.gpsVersion, type: 1, count: 4, value: Uint8Array.of(2, 3, 0, 0) },
  text(Tag.latitudeSide, latitude < 0 ? 'S' : 'N'),
  angle(Tag.latitude, latitude),
  text(Tag.longitudeSide, longitude < 0 ? 'W' : 'E'),
  angle(Tag.longitude, longitude),
];

/** An EXIF segment that holds these fields and nothing else. */
export function exifSegment({ stamp, orientation = 1, place }: ExifFields): Uint8Array {
  const header = ascii('MM\0*\0\0\0\x08');
  const main = (datesAt: number, gpsAt: number) =>
    directory(
      [
        short(Tag.orientation, orientation),
        long(Tag.exifDirectory, datesAt),
        ...(place ? [long(Tag.gpsDirectory, gpsAt)] : []),
      ],
      header.length,
    );

  const datesAt = header.length + main(0, 0).length;
  const dates = directory(
    [text(Tag.dateTimeOriginal, stamp.wallClock), text(Tag.offsetTimeOriginal, stamp.offset)],
    datesAt,
  );
  const gpsAt = datesAt + dates.length;
  const gps = place ? [directory(gpsEntries(place), gpsAt)] : [];
  return encodeSegment(Marker.app1, ascii('Exif\0\0'), header, main(datesAt, gpsAt), dates, ...gps);
}
