import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { MAX_UPLOAD_BYTES } from '../../../src/api/contract';
import { PROVIDERS } from '../../../src/domain/uploads/providers';
import { clientOf, filesIn, jpegSaying } from '../../../test/backend/client';
import { startCloudRig } from '../../../test/support/cloudRig';
import { until } from '../../../test/support/manualClock';
import { signInCode } from '../../../test/support/signIn';
import { createDropboxChecksum } from '../providers/dropboxChecksum';

let rig;
const spooled = () => readdirSync(join(rig.dataDir, 'spool'));

async function connect(provider) {
  const { api, upload } = clientOf(rig.url);
  const { handle } = await api.connect(provider, await signInCode(api, provider));
  return {
    handle,
    cloud: rig.clouds[provider],
    upload: (...args) => upload({ provider, handle }, ...args),
  };
}

beforeEach(async () => (rig = await startCloudRig()));
afterEach(async () => {
  const left = spooled();
  await rig.close();
  expect(left).toEqual([]);
});

describe.each(PROVIDERS)('%s', (provider) => {
  const paths = () => filesIn(rig, provider).map(({ path }) => path);

  test('finds a renamed copy whose reply was lost, after a restart and a new sign-in', async () => {
    const { cloud, upload } = await connect(provider);
    for (let i = 0; i < 27; i++) await upload(jpegSaying(`earlier ${i}`));
    const job = { jobId: randomUUID() };
    cloud.setFault('drop-reply');
    await expect(upload(jpegSaying('once'), job)).rejects.toMatchObject({ status: 502 });

    await rig.restart();
    const again = await connect(provider);
    expect(await again.upload(jpegSaying('once'), job)).toMatchObject({
      remotePath: '/Photos/Beach (27).jpg',
    });
    expect(paths()).toHaveLength(28);
  });

  test('gives awkward names and folders a sensible form', async () => {
    const { upload } = await connect(provider);
    for (const name of ['Café 1/2: 写真', "O'Brien\\", '../../up', "x' or name='y", '???']) {
      await upload(jpegSaying(name), {
        fileName: `${name}.jpg`,
        uploadFolder: "Mom's\\2024/",
        takenAt: 1426325213589,
      });
    }
    const names = ['Café 1-2 - 写真', "O'Brien", 'up', "x' or name='y", '2015-03-14 09.26.53'];
    expect(paths()).toEqual(names.map((name) => `/Mom's/2024/${name}.jpg`));
    expect(await upload(undefined, { uploadFolder: '/' })).toMatchObject({
      remotePath: '/Beach.jpg',
    });
    await expect(upload(undefined, { uploadFolder: '/a/../b' })).rejects.toMatchObject({
      status: 422,
    });
  });

  test('renews an expired token unseen', async () => {
    const { cloud, upload } = await connect(provider);
    await upload(jpegSaying('one'));
    cloud.setFault('expire');
    await upload(jpegSaying('two'));
    expect(paths()).toHaveLength(2);
  });

  test.each([
    ['full', 507],
    ['down', 502],
    ['busy', 429],
    ['corrupt', 502],
  ])('answers a cloud that is %s with %i, and keeps no file', async (fault, status) => {
    const { cloud, upload } = await connect(provider);
    cloud.setFault(fault);
    const error = await upload().catch((failure) => failure);
    expect([error.status, error.retryAfter > 0]).toEqual([status, fault === 'busy']);
    expect(paths()).toEqual([]);
  });
});

test('tries a name again without the emoji that Dropbox refuses', async () => {
  const { upload } = await connect('dropbox');
  expect(await upload(undefined, { fileName: 'Rex 🐶.jpg' })).toMatchObject({
    remotePath: '/Photos/Rex.jpg',
  });
});

test('makes one Drive folder for parallel uploads, and a new one when it is in the bin', async () => {
  const { cloud, upload } = await connect('gdrive');
  const folders = () =>
    cloud.state.value.entries.filter((entry) => !entry.checksum && !entry.madeByOwner);
  await Promise.all(['a', 'b', 'c'].map((text) => upload(jpegSaying(text))));
  expect(folders()).toHaveLength(1);

  folders()[0].trashed = true;
  await upload();
  expect(filesIn(rig, 'gdrive')).toMatchObject([{ path: '/Photos/Beach.jpg' }]);
});

test('refuses files that are empty, not JPEG or too large, and broken forms', async () => {
  const { upload, handle } = await connect('dropbox');
  const post = (body, headers = {}) =>
    fetch(`${rig.url}/cloud/dropbox/upload`, {
      method: 'POST',
      body,
      headers: { ...headers, Authorization: `Bearer ${handle}` },
    });

  await expect(upload(Buffer.alloc(0))).rejects.toMatchObject({ status: 400 });
  await expect(upload(Buffer.from('GIF89a'))).rejects.toMatchObject({ status: 415 });
  await expect(upload(undefined, { jobId: "' or '" })).rejects.toMatchObject({ status: 400 });
  await expect(upload(Buffer.alloc(MAX_UPLOAD_BYTES + 1, jpegSaying('')))).rejects.toMatchObject({
    status: 413,
  });
  expect((await post('{}', { 'Content-Type': 'application/json' })).status).toBe(400);
  expect((await post('x', { 'Content-Type': 'multipart/form-data' })).status).toBe(400);
  const unfinished = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
  expect(
    (await post(unfinished, { 'Content-Type': 'multipart/form-data; boundary=b' })).status,
  ).toBe(400);
  expect(filesIn(rig, 'dropbox')).toEqual([]);
});

test('stores nothing of an upload that is cut off', async () => {
  const { handle } = await connect('dropbox');
  const headers = {
    Authorization: `Bearer ${handle}`,
    'Content-Type': 'multipart/form-data; boundary=b',
  };
  const sending = request(`${rig.url}/cloud/dropbox/upload`, { method: 'POST', headers }).on(
    'error',
    () => {},
  );
  sending.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  sending.write(jpegSaying('x'.repeat(1e6)));
  await until(() => spooled().length === 1);
  sending.destroy();
  await until(() => spooled().length === 0);
  expect(filesIn(rig, 'dropbox')).toEqual([]);
});

test.each([
  [0, 'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855'],
  [4194304, 'd4d63bac5b866c71620185392a8a6218ac1092454a2d16f820363b69852befa3'],
  [4194305, '8f553da8d00d0bf509d8470e242888be33019c20c0544811f5b2b89e98360b92'],
])('computes Dropbox’s content hash of %i bytes', (length, expected) => {
  const checksum = createDropboxChecksum();
  for (let at = 0; at < length; at += 999_999)
    checksum.update(Buffer.alloc(Math.min(999_999, length - at), 'A'));
  expect(checksum.digest('hex')).toBe(expected);
});
