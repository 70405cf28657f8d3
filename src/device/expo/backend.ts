import type { Backend } from '../device';

export const nativeBackend = (url: string): Backend => ({
  url,
  // React Native's FormData streams a file from such a description, which its types do not know.
  filePart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
});
