import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { DAY } from '../../../src/domain/dates/durations';
import { clientOf } from '../../../test/backend/client';
import { startCloudRig } from '../../../test/support/cloudRig';
import { manualClock } from '../../../test/support/manualClock';
import { signInCode } from '../../../test/support/signIn';
import { readConfig } from '../config';
import { openDatabase } from '../db/database';

let rig, api, upload;

async function start(...args) {
  rig = await startCloudRig(...args);
  ({ api, upload } = clientOf(rig.url));
}

const connect = async (provider) => ({
  provider,
  ...(await api.connect(provider, await signInCode(api, provider))),
});
const refreshTokens = (provider) => Object.keys(rig.clouds[provider].state.value.grants);

afterEach(async () => {
  await rig?.close();
  rig = undefined;
});

test('keeps handles, tokens, codes, accounts and photo names out of its logs and its database', async () => {
  await start();
  const code = await signInCode(api, 'dropbox');
  const account = { provider: 'dropbox', ...(await api.connect('dropbox', code)) };
  await upload(account, undefined, { fileName: 'Passport.jpg' });
  rig.clouds.dropbox.setFault('full');
  await upload(account, undefined, { fileName: 'Passport.jpg' }).catch(() => {});
  expect((await fetch(`${rig.url}/nowhere?code=${code.code}`)).status).toBe(404);

  const databaseFiles = readdirSync(rig.dataDir).filter((name) => name.startsWith('server.db'));
  const kept = [
    ...rig.log,
    ...databaseFiles.map((name) => readFileSync(join(rig.dataDir, name), 'latin1')),
  ].join();
  expect(kept).toContain('insufficient_space');
  for (const secret of [
    account.handle,
    code.code,
    'Passport',
    'owner@',
    ...refreshTokens('dropbox'),
    ...rig.clouds.dropbox.accessTokens.keys(),
  ]) {
    expect(kept).not.toContain(secret);
  }
});

test('does not redeem a code without its verifier', async () => {
  await start();
  const { code } = await signInCode(api, 'gdrive');
  await expect(api.connect('gdrive', { code, codeVerifier: 'x'.repeat(64) })).rejects.toMatchObject(
    { status: 400 },
  );
});

test('sends the callback on to the app and nowhere else', async () => {
  await start();
  const { headers } = await fetch(
    `${rig.url}/cloud/gdrive/callback?state=a%26b&code=c&redirect_uri=elsewhere`,
    { redirect: 'manual' },
  );
  expect(headers.get('Location')).toBe('tagroll://oauth/gdrive?state=a%26b&code=c');
  expect(headers.get('Cache-Control')).toBe('no-store');
});

test.each([
  ['dropbox', 1],
  ['gdrive', 2],
])('revokes on %s without cutting off the owner’s other phone', async (provider, left) => {
  await start();
  const [first, second] = [await connect(provider), await connect(provider)];
  await api.disconnect(first);
  await upload(second);
  expect(refreshTokens(provider)).toHaveLength(left);
  await api.disconnect(second);
  expect(refreshTokens(provider)).toEqual([]);
});

test('ends a handle that has been idle for half a year', async () => {
  const clock = manualClock();
  await start({}, clock.now);
  const [idle, used] = [await connect('dropbox'), await connect('dropbox')];
  clock.advance(100 * DAY);
  await upload(used);
  clock.advance(100 * DAY);
  await rig.restart();
  await upload(used);
  await expect(upload(idle)).rejects.toMatchObject({ status: 401 });
});

test('runs with one provider, and says which', async () => {
  await start({ GOOGLE_CLIENT_ID: '', GOOGLE_CLIENT_SECRET: '' });
  expect(await api.health()).toEqual({ providers: ['dropbox'] });
  await expect(upload({ provider: 'gdrive', handle: 'any' })).rejects.toMatchObject({
    status: 503,
  });
});

test('limits sign-ins, and says when to try again', async () => {
  await start({ SIGN_INS_PER_MINUTE: '1' });
  const guess = () =>
    api.connect('dropbox', { code: 'guess', codeVerifier: 'v'.repeat(43) }).catch((error) => error);
  expect((await guess()).status).toBe(400);
  const { status, retryAfter } = await guess();
  expect([status, retryAfter > 0]).toEqual([429, true]);
});

test('refuses a database from a newer release', async () => {
  await start();
  const path = join(rig.dataDir, 'newer.db');
  new Sqlite(path).exec('PRAGMA user_version = 99').close();
  expect(() => openDatabase(path)).toThrow('newer release');
});

test('names each setting that is missing or wrong', () => {
  const valid = {
    PUBLIC_URL: 'https://example.com/',
    DATA_DIR: 'data',
    TOKEN_KEY: Buffer.alloc(32).toString('base64'),
  };
  expect(readConfig(valid).PUBLIC_URL).toBe('https://example.com');
  expect(() => readConfig({ ...valid, TOKEN_KEY: '' })).toThrow('TOKEN_KEY');
  expect(() => readConfig({ ...valid, TOKEN_KEY: 'short' })).toThrow('32 bytes');
  expect(() => readConfig({ ...valid, PUBLIC_URL: 'http://example.com' })).toThrow('https');
  expect(() => readConfig({ ...valid, GOOGLE_CLIENT_ID: 'id' })).toThrow('GOOGLE_CLIENT_SECRET');
});
