import assert from 'node:assert/strict';
import { range } from '../../src/domain/collections';
import { assetOf, memoryPhone } from '../support/memoryPhone';
import { openApp } from '../support/openApp';
import { seededRandom } from '../support/random';

const STEPS = 40;
const TAGS = ['a', 'b', 'c', 'd', 'e', 'f', 'g'];

const textOf = ({ name, tags }) => [name ?? '', ...[...tags].sort()].join();

/**
 * Lives through one random history of a phone, and throws if a label is lost, sits on the wrong
 * photo, or fails to come back to a photo that can be told from all others.
 */
export async function liveThroughHistory(seed) {
  const { pick, chance, below } = seededRandom(seed * 7919);
  const phone = memoryPhone();
  /** The truth about each photo there ever was, by its asset. */
  const truth = new Map();
  const bin = [];
  let counter = 0;

  function addPhoto(twinOf) {
    const undated = chance(0.2) && { creationTime: null };
    const commonName = !undated && chance(0.2) && { filename: 'image.jpg' };
    const asset = {
      ...assetOf(++counter),
      ...undated,
      ...commonName,
      ...twinOf,
      assetId: String(counter),
    };
    const family = truth.get(twinOf)?.family ?? { size: 0, ids: new Set() };
    family.size++;
    family.ids.add(asset.assetId);
    truth.set(asset, { name: null, tags: [], family, mayWait: false });
    phone.assets.push(asset);
  }

  /** Twins that trade ids cannot be told apart by anyone, so they never do. */
  function giveId(asset, wanted) {
    const { family } = truth.get(asset);
    asset.assetId =
      wanted && (family.size === 1 || !family.ids.has(wanted)) ? wanted : String(++counter);
    family.ids.add(asset.assetId);
  }

  range(0, 8).forEach(() => addPhoto());
  let app = await openApp(phone);
  const visible = () =>
    phone.access === 'denied' ? [] : phone.assets.filter((asset) => !phone.hidden.has(asset));
  const shownOn = (asset) => {
    const { name, tags } = app.photo(asset.assetId);
    return textOf({ name, tags: tags.map(({ label }) => label) });
  };

  async function syncAndCheck() {
    await app.sync.run();
    assert.equal(app.sync.store.getState().failed, false);
    const stored = [...(await app.storedLabels()).values()].map(textOf);
    assert.deepEqual(
      stored.sort(),
      [...truth.values()].map(textOf).filter(Boolean).sort(),
      'A label was lost',
    );
    if (phone.access !== 'denied') assert.equal(app.catalog().size, visible().length);
    for (const asset of visible()) {
      const photo = truth.get(asset);
      const isExcused = (photo.mayWait || photo.family.size > 1) && shownOn(asset) === '';
      if (!isExcused) assert.equal(shownOn(asset), textOf(photo), 'A photo has the wrong labels');
    }
  }

  async function relaunch() {
    phone.beforeWrite = () => {};
    app.kill();
    app = await openApp(phone);
  }

  /** Runs work, and now and then kills the app before one of its writes. */
  async function perhapsKilled(work) {
    if (chance(0.6)) return work();
    let writesLeft = below(14);
    phone.beforeWrite = () => {
      if (writesLeft-- > 0) return;
      app.kill();
      throw new Error('The app was killed');
    };
    await work().catch((error) => assert.equal(error.message, 'The app was killed'));
    await relaunch();
  }

  async function withPhoto(work) {
    await syncAndCheck();
    const asset = pick(visible());
    if (asset && shownOn(asset) === textOf(truth.get(asset)))
      await work(asset, truth.get(asset), app.keys(asset.assetId));
  }

  const name = () =>
    withPhoto((_, photo, keys) =>
      perhapsKilled(async () => {
        const text = chance(0.9) ? `Name ${++counter}` : '';
        await app.labelling.name(keys, text);
        photo.name = text || null;
      }),
    );

  const tag = () =>
    withPhoto((_, photo, keys) =>
      perhapsKilled(async () => {
        const label = pick(TAGS);
        const { tagged } = await app.labelling.changeTags(keys, { add: [label] });
        if (tagged.length > 0) photo.tags.push(label);
      }),
    );

  function edit(asset) {
    const unique = ++counter;
    Object.assign(
      asset,
      pick([
        { width: 1000 + unique },
        { filename: `edited ${unique}.jpg` },
        { creationTime: 1e12 + unique * 1000 },
      ]),
    );
  }

  const discard = (asset) => bin.push(...phone.assets.splice(phone.assets.indexOf(asset), 1));

  const events = [
    name,
    name,
    tag,
    tag,
    tag,
    () => addPhoto(),
    () => perhapsKilled(app.sync.run),
    () => perhapsKilled(app.automaticCopy.writeIfDue),
    () => phone.assets.length > 0 && discard(pick(phone.assets)),
    function copyPhoto() {
      return withPhoto(async (asset, { family, mayWait }) => {
        // A further copy would look exactly like a missing twin coming back.
        if (family.size > 1 || mayWait) return;
        addPhoto(asset);
        await syncAndCheck();
      });
    },
    function deleteInApp() {
      return withPhoto(async (asset, _, keys) => {
        await perhapsKilled(() => app.originals.remove(keys));
        bin.push(asset);
      });
    },
    function restoreFromBin() {
      const asset = bin.pop();
      if (!asset) return;
      if (chance(0.5) || phone.assets.some(({ assetId }) => assetId === asset.assetId))
        giveId(asset);
      phone.assets.push(asset);
    },
    function changeAccessOrUnmountCard() {
      phone.access = pick(['granted', 'granted', 'limited', 'denied']);
      phone.hidden = new Set(
        phone.access === 'limited' || chance(0.3) ? phone.assets.filter(() => chance(0.5)) : [],
      );
    },
    function editUnnoticed() {
      const asset = pick(phone.assets);
      if (!asset) return;
      edit(asset);
      truth.get(asset).mayWait = true;
    },
    function cropWhileTheAppIsOpen() {
      return withPhoto(async (asset) => {
        asset.width = 1000 + ++counter;
        await syncAndCheck();
      });
    },
    function moveToNewPhone() {
      const ids = chance(0.5) ? phone.assets.map(({ assetId }) => assetId) : [];
      for (const asset of phone.assets) giveId(asset, ids.splice(below(ids.length), 1)[0]);
    },
    async function failScan() {
      const { photos } = phone.device;
      const { list } = photos;
      const { access } = phone;
      const loseAccess = async () => (phone.access = 'denied') && [];
      photos.list = chance(0.5) ? () => Promise.reject(new Error('The scan failed')) : loseAccess;
      const sizeBefore = app.catalog().size;
      await app.sync.run();
      assert.equal(app.catalog().size, sizeBefore, 'A failed scan removed photos');
      photos.list = list;
      phone.access = access;
    },
    async function restoreFromSystemBackup() {
      await app.automaticCopy.writeIfDue();
      app.kill();
      phone.sqlite.close();
      phone.sqlite = undefined;
      await relaunch();
    },
  ];

  for (let step = 0; step < STEPS; step++) await pick(events)();
  phone.access = 'granted';
  phone.hidden.clear();
  await syncAndCheck();
  app.kill();
  phone.sqlite.close();
  return [...truth.values()].filter(textOf).length;
}
