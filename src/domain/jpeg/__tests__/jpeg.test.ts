import { load } from 'exifreader';
import fc from 'fast-check';
import sharp from 'sharp';
import {
  noise,
  pixelsOf,
  revealingJpeg,
  SECRET,
  subjects,
  titled,
  withSegments,
  xmpWith,
} from '../../../../test/support/jpegs';
import { parseName } from '../../labels/rules';
import { readMetadata } from '../../metadata/metadata';
import { cleanJpeg } from '../cleanJpeg';
import { embedLabels } from '../embedLabels';
import { jpegSize } from '../imageSegments';
import { ascii, encodeSegment, MalformedJpegError, Marker } from '../segments';

const stamp = { wallClock: '2015:03:14 09:26:53', offset: '+05:45' };
const metadataOf = (bytes) =>
  readMetadata(async (offset, length) => bytes.subarray(offset, offset + length));
const textOf = (bytes) => Buffer.from(bytes).toString('latin1');
const xmpSegment = (xml) =>
  encodeSegment(Marker.app1, ascii('http://ns.adobe.com/xap/1.0/\0'), Buffer.from(xml));

test.each([false, true])(
  'cleaning keeps the picture and its colours, and nothing else (progressive: %s)',
  async (progressive) => {
    const original = await revealingJpeg({ progressive });
    const clean = cleanJpeg(original, { stamp, orientation: 6 });

    expect(textOf(clean)).not.toMatch(/SECRET|GPS|ftyp/);
    expect(await metadataOf(clean)).toEqual({
      ...stamp,
      orientation: 6,
      place: null,
      title: null,
      keywords: [],
    });
    expect(await pixelsOf(clean)).toEqual(await pixelsOf(original));
    expect((await sharp(clean).metadata()).icc).toEqual((await sharp(original).metadata()).icc);
    expect(jpegSize(clean)).toEqual({ width: 64, height: 48 });
  },
);

test('any place that we write can be read back', async () => {
  const plain = await noise().jpeg().toBuffer();
  const degrees = (limit) =>
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6 || 1);
  await fc.assert(
    fc.asyncProperty(degrees(90), degrees(180), async (latitude, longitude) => {
      const { place } = await metadataOf(
        cleanJpeg(plain, { stamp, place: { latitude, longitude } }),
      );
      expect(place).toEqual({
        latitude: expect.closeTo(latitude, 5),
        longitude: expect.closeTo(longitude, 5),
      });
    }),
  );
});

test('a cut-off or altered file is refused or cleaned, and never hangs or leaks', async () => {
  const originals = [await revealingJpeg(), await revealingJpeg({ progressive: true })];
  const damaged = fc.constantFrom(...originals).chain((original) => {
    const markers = [...original.keys()].filter(
      (at) => original[at] === 0xff && original[at + 1] >= 0xc0,
    );
    const nearMarker = fc
      .tuple(fc.constantFrom(...markers), fc.nat(5))
      .map(([at, offset]) => at + offset);
    const alteration = fc.tuple(
      fc.oneof(nearMarker, fc.nat(original.length - 1)),
      fc.oneof(fc.nat(255), fc.constantFrom(0, 0xff, 0xda, 0xdb, 0xc4, 0xe2)),
    );
    return fc
      .tuple(
        fc.array(alteration, { maxLength: 3 }),
        fc.option(fc.nat(original.length), { freq: 2 }),
      )
      .map(([alterations, cut]) => {
        const bytes = Uint8Array.from(original);
        for (const [at, value] of alterations) bytes[at] = value;
        // Without its marker, a segment right behind the image data is image data to any reader.
        bytes.set([0xff, 0xfe], original.indexOf(Buffer.of(0xff, 0xfe, 0, SECRET.length + 2)));
        return bytes.subarray(0, cut ?? undefined);
      });
  });

  let cleaned = 0;
  fc.assert(
    fc.property(damaged, (bytes) => {
      expect(embedLabels(bytes, { name: 'x', tags: [] }).length).toBeGreaterThanOrEqual(
        bytes.length - 200,
      );
      try {
        const leak = textOf(cleanJpeg(bytes, { stamp })).match(/.{0,12}(TOP-SECRET|GPSLatitude)/s);
        cleaned++;
        expect(leak?.[0]).toBeUndefined();
      } catch (error) {
        if (!(error instanceof MalformedJpegError)) throw error;
      }
    }),
    { numRuns: 4000, endOnFailure: true },
  );
  expect(cleaned).toBeGreaterThan(500);
});

test('labels are merged into the XMP that is there, and the rest of the file stays', async () => {
  const original = await revealingJpeg();
  const labelled = embedLabels(original, { name: 'Q&A <1>', tags: ['写真', SECRET.toLowerCase()] });

  expect(await metadataOf(labelled)).toEqual({
    ...(await metadataOf(original)),
    title: 'Q&A <1>',
    keywords: [SECRET, '写真'],
  });
  expect(textOf(labelled)).toContain('33,30.0S');
  expect(
    textOf(labelled).endsWith(textOf(original.subarray(original.indexOf(Buffer.of(0xff, 0xdb))))),
  ).toBe(true);
  expect(embedLabels(original, { name: null, tags: [] })).toBe(original);
});

test('any name replaces the old title, and stays text', async () => {
  const original = await noise()
    .withXmp(xmpWith(titled('Old')))
    .jpeg()
    .toBuffer();
  const names = fc.string({
    unit: fc.oneof(
      fc.constantFrom(...'<>&"\']', '&amp;'),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    ),
  });
  await fc.assert(
    fc.asyncProperty(
      names.map((text) => parseName(`a${text}z`)),
      async (name) => {
        expect((await metadataOf(embedLabels(original, { name, tags: [] }))).title).toBe(name);
      },
    ),
  );
});

test('a gain map is still found after the XMP behind its index has grown', async () => {
  const [picture, gainMap] = await Promise.all([
    noise().jpeg().toBuffer(),
    noise(8, 8).jpeg().toBuffer(),
  ]);
  const build = (length) => {
    const index = Buffer.from(
      `4d4d002a000000080001b0020007000000200000001a00000000${'00'.repeat(32)}`,
      'hex',
    );
    index.writeUInt32BE(length, 26 + 4);
    index.writeUInt32BE(gainMap.length, 42 + 4);
    index.writeUInt32BE(length - 10, 42 + 8);
    return withSegments(
      picture,
      encodeSegment(Marker.app2, ascii('MPF\0'), index),
      xmpSegment(xmpWith(subjects('a'))),
    );
  };
  const labelled = embedLabels(Buffer.concat([build(build(10).length), gainMap]), {
    name: 'Sunset',
    tags: ['b'],
  });

  const [first, second] = load(labelled, { expanded: true, includeTags: { mpf: true } }).mpf.Images;
  expect(Buffer.from(second.image)).toEqual(gainMap);
  expect(first.ImageSize.value).toBe(labelled.length - gainMap.length);
});

test('a file whose XMP is damaged goes as it is', async () => {
  const original = withSegments(
    await noise().jpeg().toBuffer(),
    xmpSegment('<x:xmpmeta><unclosed'),
  );
  expect(embedLabels(original, { name: 'x', tags: [] })).toBe(original);
});
