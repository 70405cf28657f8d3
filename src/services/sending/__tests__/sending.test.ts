import sharp from 'sharp';
import {
  noise,
  pixelsOf,
  PLACED_AND_DATED,
  revealingJpeg,
  SECRET,
  TAKEN_AT,
} from '../../../../test/support/jpegs';
import { assetOf, memoryPhone } from '../../../../test/support/memoryPhone';
import { openApp } from '../../../../test/support/openApp';
import { range } from '../../../domain/collections';
import { HOUR } from '../../../domain/dates/durations';
import { readMetadata } from '../../../domain/metadata/metadata';

const DATE = { wallClock: '2015:03:14 09:26:53', offset: '+05:45' };
const PLACE = { latitude: -33.5, longitude: -70.25 };
const metadataOf = ({ bytes }) =>
  readMetadata(async (offset, length) => bytes.subarray(offset, offset + length));

let phone, app;

async function start(...originals) {
  phone = memoryPhone(originals.map((_, i) => assetOf(`p${i}`, { creationTime: TAKEN_AT })));
  originals.forEach((bytes, i) => phone.disk.set(`photos/p${i}`, bytes));
  app = await openApp(phone);
}

const sendAll = (channel, task) =>
  app.send(
    app.photos().map(({ key }) => key),
    channel,
    { signal: {}, onProgress() {}, ...task },
  );
const sent = async (channel) => (await sendAll(channel)) && phone.sent.at(-1).files;
const cached = () => [...phone.disk.keys()].filter((uri) => uri.startsWith('cache'));
const sidewaysWebp = () =>
  noise().withMetadata({ orientation: 6 }).withExif(PLACED_AND_DATED).webp().toBuffer();

test('Share sends the picture and its date under a unique date name, and the place only if asked', async () => {
  const original = await revealingJpeg();
  await start(original, await sidewaysWebp());
  await app.label('p0', 'Private name', 'Private tag');

  const files = await sent('share');
  expect(files.map(({ name }) => name)).toEqual([
    '2015-03-14 03.41.53.jpg',
    '2015-03-14 03.41.53 (1).jpg',
  ]);
  expect(await pixelsOf(files[0].bytes)).toEqual(await pixelsOf(original));
  expect(await sharp(files[1].bytes).metadata()).toMatchObject({
    format: 'jpeg',
    width: 48,
    height: 64,
    orientation: 1,
  });
  for (const file of files) {
    expect(await metadataOf(file)).toMatchObject({ ...DATE, place: null });
    expect(file.bytes.toString('latin1')).not.toMatch(/SECRET|Private/);
  }

  await app.preferences.save({ shareLocation: true });
  const [attachment] = await sent('email');
  expect([attachment.name, await metadataOf(attachment)]).toMatchObject([
    'Private name.jpg',
    { place: PLACE, keywords: [] },
  ]);
});

test('a JPEG that cannot be cleaned is encoded again', async () => {
  const original = await revealingJpeg();
  await start(original.subarray(0, original.indexOf(Buffer.of(0xff, 0xda)) + 900));
  const [{ bytes }] = await sent('share');
  expect([bytes.includes(SECRET), (await sharp(bytes).metadata()).width]).toEqual([false, 48]);
});

test('the owner’s copies keep everything and gain the labels, unless that is turned off', async () => {
  const original = await revealingJpeg();
  await start(original, original, await sidewaysWebp());
  await app.label('p1', 'Named', 'Trip');
  await app.label('p2', 'Converted');

  const [unlabelled, labelled, converted] = await sent('files');
  expect(unlabelled.bytes.equals(original)).toBe(true);
  expect(await metadataOf(labelled)).toMatchObject({
    place: PLACE,
    title: 'Named',
    keywords: [SECRET, 'Trip'],
  });
  expect(await metadataOf(converted)).toMatchObject({ ...DATE, place: PLACE, title: 'Converted' });

  await app.preferences.save({ embedLabels: false });
  expect((await sent('files'))[1].bytes.equals(original)).toBe(true);
});

test('too much for one email is refused, and smaller copies go', async () => {
  await start(
    ...Array(4).fill(
      await noise(2600, 1000).jpeg({ quality: 100, chromaSubsampling: '4:4:4' }).toBuffer(),
    ),
  );
  expect([await sendAll('email'), cached()]).toEqual(['tooLargeForEmail', []]);
  expect((await sharp((await sent('smallerEmail'))[3].bytes).metadata()).width).toBe(2048);
});

test('copies go at once after a cancel or a failure, and later after a share', async () => {
  await start(...Array(3).fill(await noise().jpeg().toBuffer()));
  const controller = new AbortController();
  expect(
    await sendAll('share', {
      signal: controller.signal,
      onProgress: (done) => done && controller.abort(),
    }),
  ).toBe('cancelled');
  expect([cached(), phone.sent]).toEqual([[], []]);

  await sendAll('share');
  await app.temporary.sweep();
  expect(cached()).toHaveLength(3);
  phone.clock.advance(HOUR);
  await app.temporary.sweep();

  phone.disk.delete('photos/p2');
  await expect(sendAll('share')).rejects.toThrow('photoUnreadable');
  await expect(app.send(range(0, 501), 'share', {})).rejects.toThrow('tooManyToSend');
  expect(cached()).toEqual([]);
});
