import { posix } from 'node:path';
import { expoFiles } from '../files';
import { expoImages } from '../images';
import { netInfoNetwork } from '../network';
import { expoSecrets } from '../secrets';
import { expoSharing } from '../sharing';

test('an original is opened read-only, and can be neither written, moved nor removed', async () => {
  const handle = { size: 10, readBytes: (length) => new Uint8Array(length), close: jest.fn() };
  const open = jest.fn(() => handle);
  const Paths = { cache: '/app/cache', document: '/app/files', relative: posix.relative };
  const files = expoFiles(
    {
      Paths,
      FileMode: { ReadOnly: 'r' },
      File: class {
        open = open;
      },
    },
    {},
  );

  expect(await files.read('/DCIM/a.jpg', { offset: 4, length: 100 })).toHaveLength(6);
  expect([open.mock.calls, handle.close.mock.calls]).toEqual([[['r']], [[]]]);
  for (const change of [files.write, files.move, files.remove]) {
    await expect(change('/DCIM/a.jpg', '/app/cache/b')).rejects.toThrow('outside');
  }
});

test('an image is cropped, flipped and turned in that order, and released even if saving fails', async () => {
  const calls = [];
  const step = (name) => () => calls.push(name);
  const image = {
    saveAsync: () => Promise.reject(new Error('No space')),
    release: step('release image'),
  };
  const context = {
    crop: step('crop'),
    flip: step('flip'),
    rotate: step('rotate'),
    release: step('release context'),
    renderAsync: async () => image,
  };
  const images = expoImages(
    { ImageManipulator: { manipulate: () => context }, SaveFormat: {} },
    {},
  );

  await expect(images.saveJpeg('a', { quarterTurns: 1, flip: true, crop: {} }, 1)).rejects.toThrow(
    'No space',
  );
  expect(calls).toEqual(['crop', 'flip', 'rotate', 'release image', 'release context']);
});

test('one file and several take different sheets, and only iOS has Files', async () => {
  const modules = { shareOne: { shareAsync: jest.fn() }, shareMany: { open: jest.fn() } };
  const sharing = expoSharing(modules, { OS: 'ios' });
  await sharing.share(['a'], 'image/jpeg');
  await sharing.share(['a', 'b'], 'image/jpeg');
  expect(modules.shareOne.shareAsync.mock.calls).toEqual([['a', { mimeType: 'image/jpeg' }]]);
  expect(modules.shareMany.open.mock.calls).toEqual([
    [{ urls: ['a', 'b'], type: 'image/jpeg', failOnCancel: false }],
  ]);

  modules.shareMany.open.mockRejectedValue({ code: 'CANCELLED' });
  expect(await sharing.saveToFiles(['a'])).toBe(false);
  expect(expoSharing(modules, { OS: 'android' }).saveToFiles).toBeNull();
});

test('the network probe is off, and only a known loss counts as offline', async () => {
  const netInfo = { configure: jest.fn(), fetch: jest.fn() };
  const network = netInfoNetwork(netInfo);
  expect(netInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);

  netInfo.fetch.mockResolvedValueOnce({
    isConnected: null,
    isInternetReachable: false,
    type: 'cellular',
  });
  expect(await network.getState()).toEqual({ online: true, wifi: false });
  netInfo.fetch.mockResolvedValueOnce({ isConnected: false, type: 'none', details: null });
  expect((await network.getState()).online).toBe(false);
});

test('secrets never leave the device', async () => {
  const store = { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() };
  await expoSecrets(store).set('handle.dropbox', 'h');
  expect(store.setItemAsync).toHaveBeenCalledWith('handle.dropbox', 'h', { keychainAccessible: 1 });
});
