import { readMetadata } from '../src/domain/metadata/metadata';
import { noise, pixelsOf } from './support/jpegs';
import { assetOf, memoryPhone } from './support/memoryPhone';
import { openApp } from './support/openApp';
import { bytesOfSample, exiftool, hasExiftool, samples } from './support/samples';

const task = { signal: new AbortController().signal, onProgress() {} };
const withSamples = samples.length > 0 ? test : test.skip;
const withExiftool = hasExiftool ? test : test.skip;

withSamples('titles, keywords, dates and places of real photos agree with exiftool', async () => {
  let [read, total] = [0, 0];
  for (const sample of samples) {
    const bytes = bytesOfSample(sample);
    total += bytes.length;
    const metadata = await readMetadata(async (offset, length) => {
      const part = bytes.subarray(offset, offset + length);
      read += part.length;
      return part;
    });
    const { file, title, keywords, dateTimeOriginal } = sample;
    expect({ file, ...metadata }).toMatchObject({
      file,
      title,
      keywords,
      ...(dateTimeOriginal && {
        wallClock: dateTimeOriginal.replaceAll('-', ':').replace('T', ' '),
      }),
    });
    if (metadata.place) expect({ file, hasGps: sample.hasGps }).toEqual({ file, hasGps: true });
  }
  expect(read).toBeLessThan(total / 3);
});

withExiftool(
  'exiftool reads our labels from the owner’s copies, and all else as before',
  async () => {
    const originals = [
      await noise().jpeg().toBuffer(),
      ...samples.filter(({ mimeType }) => mimeType === 'image/jpeg').map(bytesOfSample),
    ];
    const phone = memoryPhone(originals.map((_, i) => assetOf(i)));
    originals.forEach((bytes, i) => phone.disk.set(`photos/${i}`, bytes));
    const app = await openApp(phone);
    const keys = app.photos().map(({ key }) => key);
    await app.labelling.name(keys, 'Q&A <1>');
    await app.labelling.changeTags(keys, { add: ['写真', 'Q&A <1>'] });
    await app.send(keys, 'files', task);

    const copies = phone.sent[0].files.map(({ bytes }) => bytes);
    const [before, after] = [originals, copies].map(exiftool);
    const movesWithLength =
      /^(SourceFile|System:|ExifTool:)|XMP-dc:(Title|Subject)|Offset$|Start$|MPImage1:MPImageLength/;
    for (const [i, tags] of after.entries()) {
      expect(tags['XMP-dc:Title']).toBe('Q&A <1>');
      expect(tags['XMP-dc:Subject']).toEqual(
        [before[i]['XMP-dc:Subject'] ?? [], 'Q&A <1>', '写真'].flat(),
      );
      expect(tags).toMatchObject(
        Object.fromEntries(
          Object.entries(before[i]).filter(([name]) => !movesWithLength.test(name)),
        ),
      );
      expect((await pixelsOf(copies[i])).equals(await pixelsOf(originals[i]))).toBe(true);
    }
  },
  180_000,
);
