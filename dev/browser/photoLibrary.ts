import type { PhotoLibrary } from '../../src/device/photoLibrary';
import type { Asset } from '../../src/domain/photos/photo';
import { call, type PhoneLink } from './phoneLink';
import { photoUrl } from './photoUrl';
import { askForAccess, askToDelete, pickPhotos } from './prompts';

export const standInPhotoLibrary = (phone: PhoneLink): PhotoLibrary => ({
  getAccess: async () => phone.settings().permission,

  async requestAccess() {
    if (phone.settings().permission === 'undetermined') {
      const permission = await askForAccess();
      await phone.change(
        permission === 'limited'
          ? { permission, limitedTo: await pickPhotos(phone) }
          : { permission },
      );
    }
    return phone.settings().permission;
  },

  selectMore: async () => phone.change({ limitedTo: await pickPhotos(phone) }),
  list: (limit) => call('GET', limit ? `/dev/assets?limit=${limit}` : '/dev/assets'),
  find: async (id) =>
    (await call<Asset[]>('GET', `/dev/assets/${encodeURIComponent(id)}`))[0] ?? null,
  onChange: (listener) => phone.listen(({ kind }) => kind === 'library' && listener()),
  add: (uri) => call('POST', '/dev/assets', { uri }),

  deletion: { confirms: true, recoverable: true },
  async remove(ids) {
    if (await askToDelete(ids.length)) await call('DELETE', '/dev/assets', ids);
  },

  imageUri: (id, use) => `${photoUrl(id, use)}?${phone.status().numbering}`,
  originalUri: async (id) => photoUrl(id, 'original'),
  isOnDevice: async () => true,
});
