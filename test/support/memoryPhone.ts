import { createHash, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import sharp from 'sharp';

export const assetOf = (id, fields = {}) => ({
  assetId: String(id),
  creationTime:
    Date.UTC(2020, 0, 1, 12) + 1000 * (parseInt(String(id).replace(/\D/g, ''), 10) || 0),
  modificationTime: null,
  filename: `${id}.jpg`,
  width: 400,
  height: 300,
  ...fields,
});

function memoryFiles(phone) {
  const { disk } = phone;
  const under = (uri) =>
    [...disk.keys()].filter((path) => path === uri || path.startsWith(`${uri}/`));
  const files = {
    temporaryUri: (...segments) => ['cache', ...segments].join('/'),
    backedUpUri: (name) => `backup/${name}`,
    sizeOf: async (uri) => disk.get(uri)?.length ?? null,
    async read(uri, range) {
      const bytes = range
        ? disk.get(uri).subarray(range.offset, range.offset + range.length)
        : disk.get(uri);
      phone.bytesRead += bytes.length;
      return bytes;
    },
    async write(uri, content) {
      phone.beforeWrite();
      disk.set(uri, Buffer.from(content));
    },
    async move(from, to) {
      disk.delete(to);
      await files.write(to, disk.get(from));
      disk.delete(from);
    },
    remove: async (uri) => under(uri).forEach((path) => disk.delete(path)),
    list: async (uri) =>
      under(uri)
        .map((path) => path.slice(uri.length + 1).split('/')[0])
        .map((name) => ({ name, uri: `${uri}/${name}`, modifiedAt: phone.filesMadeAt })),
    freeBytes: async () => phone.freeBytes,
  };
  return files;
}

/** A phone for Node tests. Tests change its fields directly. */
export function memoryPhone(assets = []) {
  const events = new EventEmitter();
  const listen = (name) => (listener) =>
    events.on(name, listener) && (() => events.off(name, listener));
  const phone = {
    assets,
    events,
    access: 'granted',
    hidden: new Set(),
    inCloud: new Set(),
    allowsDelete: true,
    disk: new Map(),
    secrets: new Map(),
    sent: [],
    network: { online: true, wifi: true },
    freeBytes: 1e10,
    filesMadeAt: Date.UTC(2027, 0, 1),
    bytesRead: 0,
    beforeWrite() {},
    setNetwork: (changes) => events.emit('network', Object.assign(phone.network, changes)),
  };

  const visible = () =>
    phone.access === 'denied' ? [] : phone.assets.filter((asset) => !phone.hidden.has(asset));
  const send = (kind) => async (uris) =>
    phone.sent.push({
      kind,
      files: uris.map((uri) => ({ name: uri.split('/').at(-1), bytes: phone.disk.get(uri) })),
    });

  async function saveJpeg(source, { resize }) {
    const uri = `cache/ImageManipulator/${randomUUID()}`;
    const image = sharp(phone.disk.get(source), { failOn: 'none' }).autoOrient();
    phone.disk.set(uri, await (resize ? image.resize(resize) : image).jpeg().toBuffer());
    return { uri };
  }

  phone.device = {
    backend: null,
    files: memoryFiles(phone),
    photos: {
      getAccess: async () => phone.access,
      list: async (limit) =>
        visible()
          .slice(0, limit)
          .map((asset) => ({ ...asset })),
      find: async (id) => visible().find(({ assetId }) => assetId === id) ?? null,
      onChange: listen('library'),
      async add(uri) {
        const asset = assetOf(phone.nextId ?? randomUUID(), {
          filename: uri.split('/').at(-1),
          creationTime: null,
        });
        phone.disk.set(`photos/${asset.assetId}`, phone.disk.get(uri));
        phone.assets.push(asset);
        await phone.afterAdd?.();
        return asset;
      },
      async remove(ids) {
        if (phone.allowsDelete)
          phone.assets = phone.assets.filter(({ assetId }) => !ids.includes(assetId));
      },
      imageUri: (id) => `photos/${id}`,
      originalUri: async (id) => `photos/${id}`,
      isOnDevice: async (id) => !phone.inCloud.has(id),
    },
    images: {
      saveJpeg,
      withImage: async (uri, work) =>
        work({
          ...(await sharp(phone.disk.get(uri)).metadata()).autoOrient,
          saveJpeg: (changes) => saveJpeg(uri, changes),
        }),
    },
    sharing: {
      share: send('share'),
      email: send('email'),
      saveToFiles: send('files'),
      canEmail: async () => true,
    },
    secrets: {
      get: async (key) => phone.secrets.get(key) ?? null,
      set: async (key, value) => void phone.secrets.set(key, value),
      remove: async (key) => void phone.secrets.delete(key),
    },
    network: { getState: async () => phone.network, onChange: listen('network') },
    system: {
      locale: 'en-US',
      randomId: randomUUID,
      sha256Base64: async (text) => createHash('sha256').update(text).digest('base64'),
      onForegroundChange: listen('foreground'),
    },
  };
  return phone;
}
