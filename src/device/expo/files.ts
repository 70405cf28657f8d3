import type * as DocumentPickerModule from 'expo-document-picker';
import type * as FileSystemModule from 'expo-file-system';
import type { Files } from '../files';

/** The Android backup rules name this folder. */
const BACKED_UP_FOLDER = 'backup';

export function expoFiles(
  { Directory, File, FileMode, Paths }: typeof FileSystemModule,
  picker: typeof DocumentPickerModule,
): Files {
  /** Originals come through here too, so nothing outside the app's own folders may be changed. */
  function own(uri: string): string {
    const isOwn = [Paths.cache, Paths.document].some(
      (folder) => !Paths.relative(folder, uri).startsWith('..'),
    );
    if (!isOwn) throw new Error('Refusing to change a file outside the app’s folders');
    return uri;
  }

  function target(uri: string) {
    const file = new File(own(uri));
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    temporaryUri: (...segments) => Paths.join(Paths.cache, ...segments),
    backedUpUri: (name) => Paths.join(Paths.document, BACKED_UP_FOLDER, name),

    async sizeOf(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },

    async read(uri, range) {
      if (!range) return new File(uri).bytes();
      // The default mode opens for writing as well.
      const handle = new File(uri).open(FileMode.ReadOnly);
      try {
        const length = Math.min(range.length, (handle.size ?? 0) - range.offset);
        if (length <= 0) return new Uint8Array();
        handle.offset = range.offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },

    write: async (uri, content) => target(uri).write(content),
    move: async (fromUri, toUri) => new File(own(fromUri)).move(target(toUri), { overwrite: true }),

    async remove(uri) {
      const { exists, isDirectory } = Paths.info(own(uri));
      if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
    },

    async list(folderUri) {
      const folder = new Directory(folderUri);
      return (folder.exists ? folder.list() : []).map((entry) => ({
        uri: entry.uri,
        name: entry.name,
        modifiedAt: entry.info().modificationTime ?? 0,
      }));
    },

    freeBytes: async () => Paths.availableDiskSpace,

    async pick() {
      // Any type, because mail and chat apps often hand a .json file on under another.
      const { assets } = await picker.getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      return assets?.[0].uri ?? null;
    },
  };
}
