import type { Files, StoredFile } from '../../src/device/files';
import { call, fetchOk, type PhoneLink } from './phoneLink';

const isStored = (uri: string) => uri.startsWith('/dev/');
const uriOf = (...segments: string[]) => `/dev/files/${segments.map(encodeURIComponent).join('/')}`;

const infoOf = (uri: string) =>
  call<{ size: number | null; entries: StoredFile[] }>(
    'GET',
    `/dev/file-info?${new URLSearchParams({ uri })}`,
  );

const blobAt = async (uri: string) => (await fetchOk(uri)).blob();

/** Files live in the dev server. What Expo's modules make in a browser is a blob or data URI. */
export const standInFiles = (phone: PhoneLink): Files => ({
  temporaryUri: (...segments) => uriOf('cache', ...segments),
  // By install, so that a page left open across a reset cannot write into the next one's backup.
  backedUpUri: (name) => uriOf('backup', phone.status().installId, name),
  sizeOf: async (uri) => (await (isStored(uri) ? infoOf(uri) : blobAt(uri))).size,
  list: async (uri) => (await infoOf(uri)).entries,
  move: (uri, to) => call('PATCH', uri, { to }),
  remove: async (uri) => (isStored(uri) ? call('DELETE', uri) : URL.revokeObjectURL(uri)),
  freeBytes: async () => (phone.settings().storageFull ? 0 : 64e9),

  async read(uri, range) {
    if (range && !isStored(uri)) {
      return new Uint8Array(
        await (await blobAt(uri)).slice(range.offset, range.offset + range.length).arrayBuffer(),
      );
    }
    const response = await fetchOk(
      range ? `${uri}?offset=${range.offset}&length=${range.length}` : uri,
    );
    return new Uint8Array(await response.arrayBuffer());
  },

  async write(uri, content) {
    await fetchOk(uri, {
      method: 'PUT',
      body: new Blob([content as BlobPart], { type: 'application/octet-stream' }),
    });
  },

  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = () => {
        resolve(input.files?.[0] ? URL.createObjectURL(input.files[0]) : null);
        input.remove();
      };
      document.body.appendChild(input).click();
    }),
});
