import { filesIn } from '../../../../test/backend/client';
import { startMemoryBackend } from '../../../../test/backend/memoryBackend';
import { signInThroughBrowser, startCloudRig } from '../../../../test/support/cloudRig';
import { noise } from '../../../../test/support/jpegs';
import { until } from '../../../../test/support/manualClock';
import { assetOf, memoryPhone } from '../../../../test/support/memoryPhone';
import { openApp } from '../../../../test/support/openApp';
import { seededRandom } from '../../../../test/support/random';
import { createApi } from '../../../api/client';
import { range } from '../../../domain/collections';
import { MINUTE, SECOND } from '../../../domain/dates/durations';
import { PROVIDERS } from '../../../domain/uploads/providers';

let rig, phone, app;

const counts = () => app.uploads.store.getState().counts;
const jobs = () => app.uploads.page(0, 1000);
const firstJobIs = (fields) =>
  until(async () => Object.entries(fields).every(matches((await jobs())[0])));
const matches =
  (job) =>
  ([name, value]) =>
    job?.[name] === value;
const paths = (provider = 'dropbox') => filesIn(rig, provider).map(({ path }) => path);
const upload = (...ids) => app.uploads.enqueue(app.keys(...ids), 'dropbox');
const backendAt = (url) => ({ url, filePart: async (uri) => new Blob([phone.disk.get(uri)]) });

async function relaunch() {
  app.kill();
  app = await openApp(phone);
}

async function start(photoCount = 3, provider = 'dropbox') {
  rig = await startCloudRig();
  phone = memoryPhone(range(0, photoCount).map((i) => assetOf(`p${i}`)));
  for (const i of range(0, photoCount))
    phone.disk.set(
      `photos/p${i}`,
      await noise(8, 8, i + 1)
        .jpeg()
        .toBuffer(),
    );
  Object.assign(phone.device, {
    backend: backendAt(rig.url),
    signIn: { open: (url) => signInThroughBrowser(url, phone.login) },
  });
  app = await openApp(phone);
  expect(await app.accounts.ensureConnected(provider)).toBe(true);
}

afterEach(async () => {
  app.kill();
  await rig.close();
});

test('waits offline and across a kill, then sends each photo once', async () => {
  await start();
  await app.label('p0', 'Beach');
  phone.setNetwork({ online: false });
  await upload('p0', 'p1');
  await upload('p1', 'p2');
  await relaunch();
  expect(await jobs()).toMatchObject(Array(3).fill({ state: 'queued', attempts: 0 }));

  phone.setNetwork({ online: true });
  await until(() => counts().done === 3);
  expect(paths()).toEqual([
    '/Photos/Beach.jpg',
    '/Photos/2020-01-01 12.00.01.jpg',
    '/Photos/2020-01-01 12.00.02.jpg',
  ]);

  await app.uploads.clearFinished();
  expect((await app.history.partition(app.keys('p0'), 'dropbox')).missing).toEqual([]);
  expect([...phone.disk.keys()].filter((uri) => uri.startsWith('cache'))).toEqual([]);
});

test('retries after 5, 30 and 120 seconds, then fails until it is retried by hand', async () => {
  await start();
  rig.clouds.dropbox.setFault('down');
  await upload('p0');
  for (const [i, seconds] of [5, 30, 120].entries()) {
    await firstJobIs({ state: 'queued', attempts: i + 1 });
    expect((await jobs())[0].notBefore - phone.clock.now()).toBe(seconds * SECOND);
    phone.clock.advance(seconds * SECOND);
  }
  await firstJobIs({ state: 'failed', attempts: 4, error: 'server' });

  rig.clouds.dropbox.setFault(null);
  await app.uploads.retryAll();
  await firstJobIs({ state: 'done' });
});

test('pauses the whole provider for as long as Retry-After says', async () => {
  await start();
  rig.clouds.dropbox.setFault('busy');
  await upload('p0', 'p1');
  await until(() => phone.clock.waits().includes(7 * SECOND));
  expect(counts()).toMatchObject({ queued: 2, done: 0 });
  phone.clock.advance(7 * SECOND);
  await until(() => counts().done === 2);
});

test('a 401 disconnects the account and fails what was queued for it', async () => {
  await start();
  rig.clouds.dropbox.setFault('revoke');
  await upload('p0', 'p1');
  await until(() => counts().failed === 2);
  expect((await jobs()).map(({ error }) => error)).toEqual(['reconnect', 'reconnect']);
  expect(app.accounts.store.getState().dropbox).toBeUndefined();
});

test('a deleted photo and one stuck in iCloud do not hold up the rest', async () => {
  await start();
  const { originalUri } = phone.device.photos;
  let isStuck = false;
  phone.device.photos.originalUri = (id) =>
    id === 'p1' ? new Promise(() => (isStuck = true)) : originalUri(id);
  await app.preferences.save({ wifiOnly: true });
  phone.setNetwork({ wifi: false });
  await upload('p0', 'p1', 'p2');
  phone.assets.shift();

  phone.setNetwork({ wifi: true });
  await until(() => isStuck);
  phone.clock.advance(MINUTE);
  await until(() => counts().done === 1);
  expect((await jobs()).map(({ error }) => error)).toEqual(['photoGone', 'photoUnreadable', null]);
});

test('a queued job follows its photo when the ids are shuffled', async () => {
  await start(2);
  const [first, second] = ['p0', 'p1'].map((id) => phone.disk.get(`photos/${id}`));
  phone.setNetwork({ online: false });
  await upload('p0');
  [phone.assets[0].assetId, phone.assets[1].assetId] = ['p1', 'p0'];
  phone.disk.set('photos/p1', first).set('photos/p0', second);

  phone.setNetwork({ online: true });
  await firstJobIs({ state: 'done' });
  expect(filesIn(rig, 'dropbox')[0].bytes).toEqual(first);
  expect((await app.history.partition(app.keys('p0', 'p1'), 'dropbox')).uploaded).toEqual(
    app.keys('p1'),
  );
});

test('being suspended costs no retry, and every try sends the same name and bytes', async () => {
  await start();
  const backend = await startMemoryBackend();
  phone.device.backend = backendAt(backend.url);
  const { handle } = await createApi(phone.device.backend).connect('dropbox', {
    code: backend.issueCode(),
    codeVerifier: 'v'.repeat(43),
  });
  phone.secrets.set('handle.dropbox', handle);
  await relaunch();

  backend.mode = 'timeout';
  await app.label('p0', 'Before', 'Old');
  await upload('p0');
  await until(() => backend.requests.length === 1);
  await app.label('p0', 'After', 'New');
  phone.events.emit('foreground', false);
  phone.clock.advance(10 * MINUTE);
  await firstJobIs({ state: 'queued', attempts: 0 });

  backend.mode = 'clash';
  phone.events.emit('foreground', true);
  await firstJobIs({ state: 'done', remotePath: '/Photos/Before (1).jpg' });
  expect(backend.requests[1]).toEqual(backend.requests[0]);
  await backend.close();
});

test('Disconnect works offline, and ends the handle once the server can be reached', async () => {
  await start();
  phone.device.backend = backendAt(`${rig.url}/unreachable`);
  await relaunch();
  await app.accounts.disconnect('dropbox');
  expect([...phone.secrets.keys()]).toEqual(['retired.dropbox']);

  phone.device.backend = backendAt(rig.url);
  await relaunch();
  await until(() => phone.secrets.size === 0);
  expect(rig.clouds.dropbox.state.value.grants).toEqual({});
});

test('another account has none of the uploads, and a declined sign-in connects nothing', async () => {
  await start();
  await upload('p0');
  await firstJobIs({ state: 'done' });
  await app.accounts.disconnect('dropbox');

  phone.login = { allow: '' };
  expect(await app.accounts.ensureConnected('dropbox')).toBe(false);
  expect(await app.accounts.finishSignIn('dropbox', { state: 'forged', code: 'theirs' })).toBe(
    false,
  );
  phone.login = { email: 'other@example.com' };
  await app.accounts.ensureConnected('dropbox');
  expect((await app.history.partition(app.keys('p0'), 'dropbox')).uploaded).toEqual([]);
});

test('an account restored without its handle shows as disconnected', async () => {
  await start();
  phone.secrets.clear();
  await relaunch();
  expect(app.accounts.store.getState().dropbox).toBeUndefined();
});

test.each(PROVIDERS)(
  '200 uploads to %s under seeded faults end as exactly 200 intact files',
  async (provider) => {
    await start(200, provider);
    const { pick, below } = seededRandom(7);
    const cloud = rig.clouds[provider];
    const keys = app.photos().map(({ key }) => key);
    await app.preferences.save({ embedLabels: false });
    await app.labelling.name(keys.slice(0, 120), 'Same name');
    await app.uploads.enqueue(keys, provider);

    const struck = new Set();
    for (
      let nextFaultAt = 0;
      counts().done < 200;
      await new Promise((resolve) => setTimeout(resolve, 2))
    ) {
      if (counts().done >= nextFaultAt) {
        nextFaultAt += 1 + below(5);
        const fault = pick([
          'drop-reply',
          'drop-reply',
          'down',
          'busy',
          'expire',
          'corrupt',
          'server',
          'app',
        ]);
        struck.add(fault);
        if (fault === 'server') await rig.restart();
        else if (fault === 'app') await relaunch();
        else cloud.setFault(fault);
      } else if (counts().uploading === 0) {
        if (cloud.state.value.fault === 'down') cloud.setFault(null);
        phone.clock.advance(10 * SECOND);
        if (counts().failed > 0) await app.uploads.retryAll();
      }
    }

    const sorted = (buffers) => buffers.map((bytes) => bytes.toString('hex')).sort();
    expect(struck.size).toBe(7);
    expect(new Set(paths(provider)).size).toBe(200);
    expect(sorted(filesIn(rig, provider).map(({ bytes }) => bytes))).toEqual(
      sorted(range(0, 200).map((i) => phone.disk.get(`photos/p${i}`))),
    );
  },
);
