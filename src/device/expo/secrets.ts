import type * as SecureStoreModule from 'expo-secure-store';
import type { Secrets } from '../secrets';

export function expoSecrets(store: typeof SecureStoreModule): Secrets {
  // Readable while the phone is locked, and never part of a backup.
  const options = { keychainAccessible: store.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    get: (key) => store.getItemAsync(key, options),
    set: (key, value) => store.setItemAsync(key, value, options),
    remove: (key) => store.deleteItemAsync(key, options),
  };
}
