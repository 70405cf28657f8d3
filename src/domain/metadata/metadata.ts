import type { ExpandedTags } from 'exifreader';
import type { Place } from '../jpeg/exif';
import { loadTags, type ReadRange } from './loadTags';

/** What a photo's file says about it. */
export interface Metadata {
  /** "2015:03:14 09:26:53" */
  wallClock: string | null;
  offset: string | null;
  orientation: number;
  place: Place | null;
  title: string | null;
  keywords: string[];
}

type XmpTag = NonNullable<ExpandedTags['xmp']>[string];

const WALL_CLOCK =
  /^([12]\d{3})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)(?:\.\d+)?([+-]\d\d:\d\d|Z)?/;

function dateIn({ exif, xmp }: ExpandedTags): Pick<Metadata, 'wallClock' | 'offset'> {
  const [found] = [
    exif?.DateTimeOriginal,
    exif?.DateTimeDigitized,
    xmp?.DateTimeOriginal,
    xmp?.DateCreated,
    xmp?.CreateDate,
  ].flatMap((tag) => [WALL_CLOCK.exec(tag?.description ?? '')].filter((match) => match !== null));
  if (!found) return { wallClock: null, offset: null };
  const [, year, month, date, time, offset] = found;
  return {
    wallClock: `${year}:${month}:${date} ${time}`,
    offset: offset ?? exif?.OffsetTimeOriginal?.description.match(/^[+-]\d\d:\d\d$/)?.[0] ?? null,
  };
}

/** exifreader describes an XMP coordinate as "50.0895N". */
const xmpDegrees = (tag?: XmpTag) =>
  parseFloat(tag?.description ?? '') * (/[SW]$/.test(tag?.description ?? '') ? -1 : 1);

function placeIn({ gps, xmp }: ExpandedTags): Place | null {
  const places = [
    { latitude: gps?.Latitude ?? NaN, longitude: gps?.Longitude ?? NaN },
    { latitude: xmpDegrees(xmp?.GPSLatitude), longitude: xmpDegrees(xmp?.GPSLongitude) },
  ];
  // Phones without a fix write zeros.
  const isReal = ({ latitude, longitude }: Place) =>
    Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180 && (latitude !== 0 || longitude !== 0);
  return places.find(isReal) ?? null;
}

const itemsOf = (tag?: XmpTag) => (Array.isArray(tag?.value) ? tag.value : [tag]);

const textsOf = (tags: ({ description: string } | undefined)[]) =>
  tags.map((tag) => tag?.description ?? '');

/** The first of the sources that says anything. */
const firstFilled = (...sources: string[][]) =>
  sources
    .map((texts) => texts.map((text) => text.trim()).filter(Boolean))
    .find(({ length }) => length > 0) ?? [];

function labelsIn({ xmp, iptc, exif }: ExpandedTags): Pick<Metadata, 'title' | 'keywords'> {
  const titles = itemsOf(xmp?.title);
  const [title = null] = firstFilled(
    textsOf(titles.filter((item) => item?.attributes.lang === 'x-default')),
    textsOf([...titles, iptc?.['Object Name'], exif?.XPTitle]),
  );
  const keywords = firstFilled(
    textsOf(itemsOf(xmp?.subject)),
    textsOf([iptc?.Keywords].flat()),
    exif?.XPKeywords?.description.split(';') ?? [],
    textsOf(itemsOf(xmp?.hierarchicalSubject)).map((path) => path.slice(path.lastIndexOf('|') + 1)),
  );
  return { title, keywords };
}

function metadataIn(tags: ExpandedTags): Metadata {
  const orientation = Number(tags.exif?.Orientation?.value);
  return {
    ...dateIn(tags),
    ...labelsIn(tags),
    orientation: orientation >= 1 && orientation <= 8 ? orientation : 1,
    place: placeIn(tags),
  };
}

export const NO_METADATA = metadataIn({});

export const readMetadata = async (read: ReadRange) => metadataIn(await loadTags(read));
