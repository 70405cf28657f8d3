import { range } from '../../../domain/collections';
import { expoPhotoLibrary } from '../photoLibrary';

const IOS = { OS: 'ios', Version: '18.0' };
const android = (Version) => ({ OS: 'android', Version });
const row = (id, fields) => ({
  id,
  mediaType: 'image',
  creationTime: 5,
  modificationTime: 9000,
  filename: 'a.jpg',
  width: 4,
  height: 3,
  ...fields,
});

/** expo-media-library, as far as its Swift and Kotlin source says it behaves. */
function mediaLibrary(rows, { onDelete = () => {}, permission = {} } = {}) {
  const listed = [];
  class Query {
    rows = rows;
    where = (test) => Object.assign(this, { rows: this.rows.filter(test) });
    eq = (field, value) => this.where((each) => each[field] === value);
    gte = (field, value) => this.where((each) => each[field] !== null && each[field] >= value);
    lte = (field, value) => this.where((each) => each[field] !== null && each[field] <= value);
    limit = (count) => this.where((_, i) => i < count);
    orderBy = () => this;
    exeForMetadata = async () => listed.push(this.rows.length) && this.rows;
  }
  class Asset {
    constructor(id) {
      this.id = id;
    }
    getModificationTime = async () => rows.find(({ id }) => id === this.id).modificationTime;
    getIsInCloud = () => Promise.reject(new Error('Only on iOS'));
    static delete = async (assets) => onDelete(assets.length);
    static create = async () => rows.push(row('new')) && new Asset('new');
  }
  const photosOnly = (kinds) =>
    String(kinds) === 'photo' ? permission : Promise.reject(new Error('Video is not declared'));
  return {
    listed,
    Query,
    Asset,
    AssetField: {
      MEDIA_TYPE: 'mediaType',
      CREATION_TIME: 'creationTime',
      MODIFICATION_TIME: 'modificationTime',
    },
    MediaType: { IMAGE: 'image' },
    getPermissionsAsync: async (_, kinds) => photosOnly(kinds),
    requestPermissionsAsync: async (_, kinds) => photosOnly(kinds),
    presentPermissionsPicker: async (kinds) => photosOnly(kinds),
  };
}

test('lists photos without videos, and keeps undated ones', async () => {
  const rows = [
    row('a'),
    row('video', { mediaType: 'video' }),
    row('b', { creationTime: 0, width: undefined }),
  ];
  const photos = expoPhotoLibrary(mediaLibrary(rows), android(35));
  expect(await photos.list()).toMatchObject([
    { assetId: 'a' },
    { assetId: 'b', creationTime: null, width: null },
  ]);
  expect(await photos.isOnDevice('a')).toBe(true);
});

test('finds one photo without listing them all', async () => {
  const media = mediaLibrary([
    ...range(0, 50).map((i) => row(`p${i}`, { modificationTime: 1e6 * (i + 1) })),
    row('untimed', { modificationTime: null }),
  ]);
  const photos = expoPhotoLibrary(media, IOS);
  expect([await photos.find('p7'), await photos.add('file:///a.jpg')]).toMatchObject([
    { assetId: 'p7' },
    { assetId: 'new' },
  ]);
  expect(media.listed).toEqual([1, 1]);
  expect([await photos.find('untimed'), await photos.find('gone')]).toMatchObject([
    { assetId: 'untimed' },
    null,
  ]);
});

test.each([
  [{ granted: true, accessPrivileges: 'all' }, 'granted'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, status: 'undetermined' }, 'undetermined'],
  [{ granted: false, status: 'denied' }, 'denied'],
])('asks for photos only, and reads %j as %s', async (permission, access) => {
  const photos = expoPhotoLibrary(mediaLibrary([], { permission }), android(35));
  await photos.selectMore();
  expect([await photos.getAccess(), await photos.requestAccess()]).toEqual([access, access]);
});

test('deletes within Android’s cap, and stops asking after a refusal', async () => {
  const requests = [];
  const onDelete = (count) =>
    requests.push(count) === 2 && Promise.reject({ code: 'ERR_PERMISSIONS' });
  await expoPhotoLibrary(mediaLibrary([], { onDelete }), android(35)).remove(
    range(0, 7014).map(String),
  );
  expect(requests).toEqual([2000, 2000]);
});

test('takes any iOS rejection for a refusal, but reports an Android failure', async () => {
  const media = mediaLibrary([], { onDelete: () => Promise.reject(new Error('3072')) });
  await expect(expoPhotoLibrary(media, IOS).remove(['a'])).resolves.toBeUndefined();
  await expect(expoPhotoLibrary(media, android(35)).remove(['a'])).rejects.toThrow('3072');
});

test('knows which systems confirm a delete, and which have a bin', () => {
  expect(
    [IOS, android(30), android(29)].map(
      (platform) => expoPhotoLibrary(mediaLibrary([]), platform).deletion,
    ),
  ).toEqual([
    { confirms: true, recoverable: true },
    { confirms: true, recoverable: false },
    { confirms: false, recoverable: false },
  ]);
});
