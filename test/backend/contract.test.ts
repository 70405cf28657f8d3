import { randomUUID } from 'node:crypto';
import { PROVIDERS } from '../../src/domain/uploads/providers';
import { startCloudRig } from '../support/cloudRig';
import { signInCode } from '../support/signIn';
import { clientOf, filesIn, jpegSaying } from './client';
import { startMemoryBackend } from './memoryBackend';

const backends = {
  async 'the in-memory backend'() {
    const backend = await startMemoryBackend();
    return {
      ...backend,
      signIn: async () => ({ code: backend.issueCode(), codeVerifier: 'v'.repeat(43) }),
      revoke: () => (backend.mode = 'unauthorized'),
    };
  },
  async 'the real server'() {
    const rig = await startCloudRig();
    return {
      ...rig,
      signIn: signInCode,
      revoke: (provider) => rig.clouds[provider].setFault('revoke'),
      filesIn: (provider) => filesIn(rig, provider),
    };
  },
};

describe.each(
  Object.keys(backends).flatMap((name) => PROVIDERS.map((provider) => [name, provider])),
)('%s, for %s', (name, provider) => {
  let backend, api, upload, code, account;

  beforeEach(async () => {
    backend = await backends[name]();
    ({ api, upload } = clientOf(backend.url));
    code = await backend.signIn(api, provider);
    account = { provider, ...(await api.connect(provider, code)) };
  });
  afterEach(() => backend.close());

  test('connects once per code', async () => {
    expect(account.accountLabel).toBe('owner@example.com');
    await expect(api.connect(provider, code)).rejects.toMatchObject({ status: 400 });
  });

  test('stores the bytes, and renames on a clash', async () => {
    expect(await upload(account, jpegSaying('one'))).toMatchObject({
      remotePath: '/Photos/Beach.jpg',
    });
    await upload(account, jpegSaying('two'), { fileName: 'beach.jpg' });
    expect(backend.filesIn(provider)).toMatchObject([
      { path: '/Photos/Beach.jpg', bytes: jpegSaying('one') },
      { path: '/Photos/beach (1).jpg', bytes: jpegSaying('two') },
    ]);
  });

  test('makes one file of a job, however often it is sent', async () => {
    await upload(account, jpegSaying('in the way'));
    const job = { jobId: randomUUID() };
    const replies = await Promise.all(
      [1, 2, 3].map(() => upload(account, jpegSaying('once'), job)),
    );
    expect(new Set(replies.map(({ remoteId }) => remoteId)).size).toBe(1);
    expect(backend.filesIn(provider)).toHaveLength(2);
  });

  test('answers 401 to a handle that is unknown, another provider’s, or ended', async () => {
    const other = PROVIDERS.find((each) => each !== provider);
    await expect(upload({ ...account, handle: 'made-up' })).rejects.toMatchObject({ status: 401 });
    await expect(upload({ ...account, provider: other })).rejects.toMatchObject({ status: 401 });
    await api.disconnect(account);
    await api.disconnect(account);
    await expect(upload(account)).rejects.toMatchObject({ status: 401 });
  });

  test('answers 401 to a large upload once the token is revoked', async () => {
    backend.revoke(provider);
    await expect(upload(account, jpegSaying('x'.repeat(5e6)))).rejects.toMatchObject({
      status: 401,
    });
    expect(backend.filesIn(provider)).toEqual([]);
  });
});
