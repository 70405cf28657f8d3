import { MINUTE } from '../../../src/domain/dates/durations';
import type { SeedPhoto } from '../../protocol';
import type { Item } from './cameraRoll';
import { paperPicture, SCENIC_PICTURES, sizeOfPicture } from './demoPictures';

type Shot = [picture: number, name?: string | null, ...tags: string[]];

/** When each event began, and its shots. The names and tags are model-labelled. */
const EVENTS: Record<string, Shot[]> = {
  '2026-10-17T09:40': [
    [47, 'Deer at the trailhead', 'Wildlife'],
    [43, null, 'Wildlife'],
    [7],
    [21],
    [2],
    [20, 'Valley walk', 'Hiking'],
    [15],
    [45],
  ],
  '2026-07-04T10:15': [
    [14, 'Puffin', 'Iceland', 'Wildlife'],
    [24, 'Ice cave', 'Iceland'],
    [26, null, 'Iceland'],
    [16, null, 'Iceland', 'Hiking'],
    [27, 'Plane wreck', 'Iceland'],
    [36],
    [paperPicture('ferry'), 'Ferry ticket', 'Tickets', 'Iceland'],
    [46],
  ],
  '2025-08-09T14:30': [
    [3, 'Harbour at dusk', 'Italy', 'Sunset'],
    [41, null, 'Beach'],
    [39],
    [19],
    [30],
    [25, 'Boardwalk', 'Beach', 'Sunset'],
    [48],
    [10],
  ],
  '2025-02-22T11:05': [[17, 'First tracks', 'Snow', 'Hiking'], [18], [34], [35]],
  '2024-03-12T16:20': [
    [paperPicture('hardware'), 'Roof repair supplies', 'Receipts', 'House'],
    [paperPicture('lunch'), 'Client lunch', 'Receipts', 'Work'],
    [4, 'Dining room', 'House'],
  ],
  '2024-01-27T19:00': [
    [paperPicture('groceries'), null, 'Receipts'],
    [paperPicture('concert'), 'Concert ticket', 'Tickets'],
    [32, 'BMX finals'],
  ],
  '2022-09-03T13:10': [
    [11, 'Half Dome', 'Yosemite', 'Hiking'],
    [31, null, 'Yosemite', 'Friends'],
    [49],
    [8, 'Our tent', 'Camping', 'Night sky'],
    [9, null, 'Night sky'],
    [42],
    [12],
    [29],
  ],
  '2019-04-06T08:45': [
    [33, 'Golden Pavilion', 'Japan'],
    [23, 'Rice terraces'],
    [28],
    [6, null, 'Sunset'],
    [22],
  ],
  '2015-04-18T17:25': [[0, 'Old town square'], [38], [37]],
  '2015-03-14T07:30': [[1, 'Summit view', 'Hiking'], [13], [40], [44], [5]],
};

const MODIFIED_AT = Date.UTC(2020, 5, 15, 12);

function itemOf({ id, takenAt, filename, name, tags }: SeedPhoto, picture: number): Item {
  return {
    assetId: id,
    source: { picture },
    filename: filename ?? `${id}.jpg`,
    creationTime: takenAt || null,
    modificationTime: takenAt || MODIFIED_AT,
    ...sizeOfPicture(picture),
    name: name ?? null,
    tags: tags ?? [],
  };
}

export function demoItems(): Item[] {
  const photos = Object.entries(EVENTS).flatMap(([start, shots]) =>
    shots.map(([picture, name, ...tags], i) => {
      const takenAt = Date.parse(start) + (shots.length - 1 - i) * 37 * MINUTE;
      return itemOf({ id: `IMG_${4100 + picture}`, takenAt, name, tags }, picture);
    }),
  );
  const video = {
    id: 'VID_4200',
    filename: 'VID_4200.mp4',
    takenAt: Date.parse('2026-07-04T12:00'),
  };
  return [...photos, itemOf(video, 0)];
}

/** A file name always gets the same picture, so a photo is itself again after any reset. */
export const seededItems = (photos: SeedPhoto[]) =>
  photos.map((photo) => {
    const name = photo.filename?.replace(/\.\w+$/, '') ?? photo.id;
    const hash = Buffer.from(name).reduce((sum, byte) => (sum * 31 + byte) % 1_000_003, 0);
    return itemOf(photo, hash % SCENIC_PICTURES);
  });
