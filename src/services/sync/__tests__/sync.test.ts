import { noise } from '../../../../test/support/jpegs';
import { assetOf, memoryPhone } from '../../../../test/support/memoryPhone';
import { openApp } from '../../../../test/support/openApp';
import { range } from '../../../domain/collections';
import { DAY } from '../../../domain/dates/durations';

let phone, app;

beforeEach(async () => {
  phone = memoryPhone(['p1', 'p2', 'p3'].map((id) => assetOf(id)));
  app = await openApp(phone);
  await app.label('p1', 'One', 'Trip');
  await app.label('p2', 'Two', 'Trip');
});

test('new photos are stored 500 at a time, with progress, and show from the first batch', async () => {
  phone.assets.push(...range(10, 1310).map((id) => assetOf(id)));
  const seen = [];
  app.sync.store.subscribe(
    ({ progress }) => progress && seen.push([progress.done, app.catalog().size]),
  );
  await app.sync.run();
  expect(seen).toEqual([
    [503, 503],
    [1003, 503],
  ]);
  expect(app.catalog().size).toBe(1303);
});

test('a sync with nothing changed writes nothing and draws nothing', async () => {
  const view = app.library.view();
  phone.beforeWrite = jest.fn();
  await app.sync.run();
  expect(phone.beforeWrite).not.toHaveBeenCalled();
  expect(app.library.view()).toBe(view);
});

test('a burst of change events is one scan, and one new photo patches the index', async () => {
  const catalog = app.catalog();
  const list = jest.spyOn(phone.device.photos, 'list');
  phone.assets.push(assetOf('p4'));
  for (let i = 0; i < 20; i++) phone.events.emit('library');
  await app.sync.run();
  expect(list).toHaveBeenCalledTimes(1);
  expect([app.catalog() === catalog, catalog.size]).toEqual([true, 4]);
});

test('a refused delete changes nothing, and only photos that really went lose their rows', async () => {
  phone.allowsDelete = false;
  expect(await app.originals.remove(app.keys('p1', 'p2'))).toEqual([]);

  const [first, second] = app.keys('p1', 'p2');
  phone.device.photos.remove = async () => void phone.assets.shift();
  expect(await app.originals.remove([first, second])).toEqual([first]);
  expect(app.shown()).toEqual({ p2: ['Two', 'Trip'] });
});

test('nothing is deleted through an id that has passed to another photo', async () => {
  const keys = app.keys('p1');
  [phone.assets[0].assetId, phone.assets[2].assetId] = ['p3', 'p1'];
  await expect(app.originals.remove(keys)).rejects.toThrow('libraryChanged');
  expect(phone.assets).toHaveLength(3);
  expect(app.shown().p3).toEqual(['One', 'Trip']);
});

test('labels wait 30 days after a delete in the app, and for ever after one outside it', async () => {
  await app.originals.remove(app.keys('p1'));
  phone.assets.shift();
  const waitingAfter = async (days) => {
    phone.clock.advance(days * DAY);
    return (await (await openApp(phone)).waiting.list()).map(({ name }) => name);
  };
  app.kill();
  expect(await waitingAfter(29)).toEqual(['Two', 'One']);
  expect(await waitingAfter(2)).toEqual(['Two']);
  expect(await waitingAfter(900)).toEqual(['Two']);
});

test('twins under new ids wait for the owner, who can pick, undo and clear', async () => {
  const twin = phone.assets.shift();
  phone.assets.push({ ...twin, assetId: 'x' }, { ...twin, assetId: 'y' });
  await app.sync.run();
  const [waiting] = await app.waiting.list();
  expect(waiting.candidates.map(({ assetId }) => assetId)).toEqual(['x', 'y']);

  const { undo } = await app.waiting.assign(waiting.key, app.photo('y').key);
  expect([app.shown().y, await app.waiting.count()]).toEqual([['One', 'Trip'], 0]);
  await undo();

  await app.label('x', 'Its own name');
  expect(await app.waiting.assign(waiting.key, app.photo('x').key)).toMatchObject({
    isPartial: true,
  });
  expect(await app.waiting.list()).toMatchObject([{ name: 'One', tags: [] }]);
  await app.waiting.clear([waiting.key, app.photo('p2').key]);
  expect(await app.waiting.count()).toBe(0);
  expect(app.shown()).toEqual({ p2: ['Two', 'Trip'], x: ['Its own name', 'Trip'] });
});

test.each([true, false])(
  'a new shot on a reused id takes nobody’s labels (change event first: %s)',
  async (eventFirst) => {
    phone.assets.shift();
    phone.nextId = 'p1';
    phone.afterAdd = eventFirst ? app.sync.run : undefined;
    phone.disk.set('cache/Camera/shot', await noise().jpeg().toBuffer());
    const key = await app.newPhotos.saveCapture('cache/Camera/shot');
    await app.sync.run();

    expect(app.photo('p1')).toMatchObject({
      key,
      name: null,
      tags: [],
      takenAt: phone.clock.now(),
    });
    expect(await app.waiting.list()).toMatchObject([{ name: 'One' }]);
  },
);
