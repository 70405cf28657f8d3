import fc from 'fast-check';
import { noise, subjects, titled, xmpWith } from '../../../../test/support/jpegs';
import { makeLibrary } from '../../../../test/support/makeLibrary';
import { until } from '../../../../test/support/manualClock';
import { assetOf, memoryPhone } from '../../../../test/support/memoryPhone';
import { openApp } from '../../../../test/support/openApp';
import { parseBackup } from '../../../domain/backup/backupFile';
import { groupBy, range } from '../../../domain/collections';
import { MINUTE } from '../../../domain/dates/durations';
import { Problem } from '../../../domain/problem';

const LABELS = { p1: ['Café “Ü” 写真', 'Q&A <1>', 'Trip'], p2: [null, 'Trip'], p3: ['Three'] };
const assets = () => ['p1', 'p2', 'p3', 'p4'].map((id) => assetOf(id));
const onAnotherPlatform = ({ assetId, creationTime, width, height }) =>
  assetOf(`new-${assetId}`, {
    filename: `${assetId.toUpperCase()}.HEIC`,
    creationTime: creationTime + 321,
    width: height,
    height: width,
  });

async function opened(phone) {
  const app = await openApp(phone);
  return {
    ...app,
    phone,
    exported: () => app.backup.share().then(() => phone.sent.at(-1).files[0].bytes),
    open: (bytes) =>
      phone.disk.set('cache/picked', Buffer.from(bytes)) && app.backup.open('cache/picked'),
  };
}

let old, file;

beforeEach(async () => {
  old = await opened(memoryPhone(assets()));
  for (const [id, labels] of Object.entries(LABELS)) await old.label(id, ...labels);
  file = await old.exported();
});

test('labels cross platforms, waiting ones too, and find photos that arrive later', async () => {
  old.phone.assets.shift();
  await old.sync.run();
  const [first, second, third] = assets().map(onAnotherPlatform);
  const app = await opened(memoryPhone([first, second]));

  const { preview, apply } = await app.open(await old.exported());
  expect(preview).toMatchObject({ matched: 2, waiting: 1 });
  expect(app.shown()).toEqual({});
  await apply({});
  app.phone.assets.push(third);
  await app.sync.run();
  expect(app.shown()).toEqual({ 'new-p1': LABELS.p1, 'new-p2': LABELS.p2, 'new-p3': LABELS.p3 });
});

test('an import keeps names unless asked, stops at five tags, can be undone, and changes nothing twice', async () => {
  const app = await opened(memoryPhone(assets().slice(0, 2)));
  await app.label('p1', 'Mine', ...'abcd');
  const before = await app.storedLabels();

  const first = await app.open(file);
  expect(first.preview).toEqual({
    matched: 2,
    waiting: 1,
    newNames: 1,
    newTags: 2,
    overLimit: 1,
    conflicts: 1,
  });
  const undo = await first.apply({ replaceNames: false });
  const once = await app.storedLabels();
  expect([app.shown().p1[0], app.shown().p1.length]).toEqual(['Mine', 6]);

  const second = await app.open(file);
  expect(second.preview).toMatchObject({ newNames: 0, newTags: 0 });
  await second.apply({ replaceNames: false });
  expect(await app.storedLabels()).toEqual(once);

  await undo();
  expect(await app.storedLabels()).toEqual(before);
  await second.apply({ replaceNames: true });
  expect(app.shown().p1[0]).toBe(LABELS.p1[0]);
});

test.each([
  ['a byte order mark and CRLF', (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`],
  ['UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['decomposed accents', (text) => text.normalize('NFD')],
  [
    'sorted keys and tabs',
    (text) =>
      JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).sort()), null, '\t'),
  ],
])('a file saved again with %s reads the same', (_, save) => {
  expect(parseBackup(Buffer.from(save(file.toString())))).toEqual(parseBackup(file));
});

test.each([
  ['backupForeign', () => '{"photos":[]}'],
  ['backupForeign', () => Buffer.of(0xff, 0xd8, 0xff, 0)],
  ['backupCutOff', (text) => text.slice(0, -40)],
  ['backupNewer', (text) => text.replace('"version":1', '"version":2')],
  ['backupEncoding', (text) => Buffer.from(text, 'latin1')],
  ['backupNotJson', (text) => text.replace('"Three"', 'Three')],
  ['backupDamaged', (text) => text.replace('"Three"', '3')],
  ['backupLabel', (text) => text.replace('Three', 'x'.repeat(61))],
])('a bad file is refused as %s', async (code, spoil) => {
  await expect(old.open(spoil(file.toString()))).rejects.toMatchObject({ code });
  expect(old.phone.disk.has('cache/picked')).toBe(false);
});

test('an oversized file is refused unread', async () => {
  old.phone.disk.set('cache/picked', { length: 200_000_001 });
  await expect(old.backup.open('cache/picked')).rejects.toThrow('backupTooLarge');
});

test('a file cut anywhere is refused, and one altered anywhere is read or refused with a reason', () => {
  for (const length of range(0, file.length - 1))
    expect(() => parseBackup(file.subarray(0, length))).toThrow(Problem);
  fc.assert(
    fc.property(fc.nat(file.length - 1), fc.nat(255), (at, value) => {
      try {
        return parseBackup(Uint8Array.from(file).fill(value, at, at + 1)).length === 3;
      } catch (error) {
        return error instanceof Problem;
      }
    }),
    { numRuns: 1000 },
  );
});

test('the automatic copy restores labels and upload history into an empty database', async () => {
  await old.send(old.keys('p4'), 'files', {
    signal: {},
    onProgress: () => old.phone.disk.set('photos/p4', Buffer.of(0xff, 0xd8, 0xff)),
  });
  old.phone.clock.advance(MINUTE);
  await until(() => old.phone.disk.has('backup/labels.json'));

  const phone = memoryPhone(assets().map((asset, i) => ({ ...asset, assetId: `p${4 - i}` })));
  phone.disk.set('backup/labels.json', old.phone.disk.get('backup/labels.json'));
  const app = await opened(phone);
  expect(app.shown()).toEqual({ p4: LABELS.p1, p3: LABELS.p2, p2: LABELS.p3 });
  expect((await app.history.statusOf(app.photo('p1').key)).uploads).toMatchObject([
    { provider: 'icloud' },
  ]);
});

test('an unreadable automatic copy is kept aside, not written over', async () => {
  const phone = memoryPhone(assets());
  phone.disk.set('backup/labels.json', file.subarray(0, 200));
  await opened(phone);
  expect(phone.disk.get('backup/labels.unreadable.json')).toEqual(file.subarray(0, 200));
});

test('the labels of 100,000 photos survive export, a reinstall with new ids, and import', async () => {
  const library = makeLibrary(100_000, 11);
  const phoneWith = (prefix) =>
    memoryPhone(
      library.map(({ id, takenAt }) =>
        assetOf(prefix + id, { creationTime: takenAt, filename: `PXL_20240107_${id}.jpg` }),
      ),
    );
  const source = await opened(phoneWith('content://media/external/images/media/10000'));
  const keys = range(1, library.length + 1);
  await source.labelling.name(keys, 'Photo number', { numbered: true });
  for (const [label, pairs] of groupBy(
    library.flatMap(({ tags }, i) => tags.map((tag) => [tag, keys[i]])),
    ([tag]) => tag,
  )) {
    await source.labelling.changeTags(
      pairs.map(([, key]) => key),
      { add: [label] },
    );
  }
  const exported = await source.exported();
  expect(exported.length).toBeLessThan(20_000_000);

  const target = await opened(phoneWith('new/'));
  await (await target.open(exported)).apply({});
  const lines = (app) =>
    Object.entries(app.shown())
      .map(([id, labels]) => `${id.match(/p\d+$/)} ${labels}`)
      .join('\n');
  expect(Object.keys(target.shown())).toHaveLength(100_000);
  expect(lines(target) === lines(source)).toBe(true);
}, 240_000);

test('a keyword import stops, resumes, spares iCloud, reads little and says what it left out', async () => {
  const phone = memoryPhone(range(0, 40).map((i) => assetOf(`p${i}`)));
  const tooLong = 'a keyword that is far too long to be a tag';
  const jpeg = await noise()
    .withXmp(xmpWith(titled('Harbour') + subjects('Boats, sea', tooLong)))
    .jpeg()
    .toBuffer();
  for (const { assetId } of phone.assets.slice(1))
    phone.disk.set(`photos/${assetId}`, Buffer.concat([jpeg, Buffer.alloc(2e6)]));
  phone.inCloud.add('p39');
  const opens = jest.spyOn(phone.device.photos, 'originalUri');

  expect(
    await (await opened(phone)).keywords.scan({ signal: { aborted: true }, onProgress() {} }),
  ).toBeNull();
  const app = await opened(phone);
  const { preview, leftOut, apply } = await app.keywords.scan({ signal: {}, onProgress() {} });
  await apply({});

  expect(preview).toMatchObject({ matched: 38, newNames: 38, newTags: 76 });
  expect(leftOut).toEqual({ inCloud: 1, unreadable: 1, tooLong: [tooLong] });
  expect(app.shown().p1).toEqual(['Harbour', 'Boats', 'sea']);
  expect(opens.mock.calls.flat().filter((id) => ['p1', 'p39'].includes(id))).toEqual(['p1']);
  expect(phone.bytesRead).toBeLessThan(38 * 150_000);
});
