import type * as MediaLibraryModule from 'expo-media-library';
import { chunked } from '../../domain/collections';
import { SECOND } from '../../domain/dates/durations';
import type { Asset } from '../../domain/photos/photo';
import type { PhotoAccess, PhotoLibrary } from '../photoLibrary';

type MediaLibrary = typeof MediaLibraryModule;

export interface Platform {
  OS: string;
  Version: string | number;
}

const ANDROID_11 = 30;
const ANDROID_DELETE_CAP = 2000;

function accessOf({
  granted,
  status,
  accessPrivileges,
}: MediaLibraryModule.PermissionResponse): PhotoAccess {
  if (granted) return accessPrivileges === 'limited' ? 'limited' : 'granted';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}

const assetOf = (metadata: MediaLibraryModule.AssetMetadata): Asset => ({
  assetId: metadata.id,
  creationTime: metadata.creationTime || null,
  modificationTime: metadata.modificationTime || null,
  filename: metadata.filename ?? null,
  width: metadata.width ?? null,
  height: metadata.height ?? null,
});

export function expoPhotoLibrary(media: MediaLibrary, platform: Platform): PhotoLibrary {
  const { Asset, AssetField, MediaType, Query } = media;
  const isIos = platform.OS === 'ios';
  const images = () => new Query().eq(AssetField.MEDIA_TYPE, MediaType.IMAGE);

  /**
   * There is no query by id, and an asset's own getters can disagree with a listing about its
   * size. So this lists the few photos that changed in the same second.
   */
  async function find(assetId: string): Promise<Asset | null> {
    const changedAt = await new Asset(assetId).getModificationTime().catch(() => null);
    const query = changedAt
      ? images()
          .gte(AssetField.MODIFICATION_TIME, changedAt - SECOND)
          .lte(AssetField.MODIFICATION_TIME, changedAt + SECOND)
      : images();
    const found = (await query.exeForMetadata()).find(({ id }) => id === assetId);
    return found ? assetOf(found) : null;
  }

  return {
    find,
    getAccess: async () => accessOf(await media.getPermissionsAsync(false, ['photo'])),
    requestAccess: async () => accessOf(await media.requestPermissionsAsync(false, ['photo'])),
    selectMore: () => media.presentPermissionsPicker(['photo']),

    async list(limit) {
      const query = images().orderBy({ key: AssetField.CREATION_TIME, ascending: false });
      return (await (limit ? query.limit(limit) : query).exeForMetadata()).map(assetOf);
    },

    onChange(listener) {
      const subscription = media.addListener(listener);
      return () => subscription.remove();
    },

    async add(fileUri) {
      const asset = await find((await Asset.create(fileUri)).id);
      if (!asset) throw new Error('The library does not list the photo that it just saved');
      return asset;
    },

    deletion: { confirms: isIos || Number(platform.Version) >= ANDROID_11, recoverable: isIos },

    async remove(assetIds) {
      try {
        for (const batch of isIos ? [assetIds] : chunked(assetIds, ANDROID_DELETE_CAP)) {
          await Asset.delete(batch.map((id) => new Asset(id)));
        }
      } catch (error) {
        // iOS rejects a refusal just as it rejects a failure.
        const wasRefused = isIos || (error as { code?: string }).code === 'ERR_PERMISSIONS';
        if (!wasRefused) throw error;
      }
    },

    imageUri: (assetId) => assetId,
    originalUri: (assetId) => new Asset(assetId).getUri(),
    isOnDevice: async (assetId) => !isIos || !(await new Asset(assetId).getIsInCloud()),
  };
}
