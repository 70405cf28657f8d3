import { Mutex } from 'async-mutex';
import type { Api } from '../../api/client';
import type { Secrets } from '../../device/secrets';
import { PROVIDERS, type Provider } from '../../domain/uploads/providers';
import { coalesce } from '../coalesce';

/** Keeps each provider's handle, and retired ones until the server has ended them. */
export function createHandles(secrets: Secrets, api: Api | null) {
  const lock = new Mutex();
  const current = (provider: Provider) => secrets.get(`handle.${provider}`);
  const retired = async (provider: Provider) =>
    (await secrets.get(`retired.${provider}`))?.split(' ') ?? [];

  const changeRetired = (provider: Provider, change: (handles: string[]) => string[]) =>
    lock.runExclusive(async () => {
      const handles = change(await retired(provider)).join(' ');
      const key = `retired.${provider}`;
      await (handles ? secrets.set(key, handles) : secrets.remove(key));
    });

  async function retire(provider: Provider) {
    const handle = await current(provider);
    if (!handle) return;
    await changeRetired(provider, (handles) => [...handles, handle]);
    await secrets.remove(`handle.${provider}`);
  }

  return {
    current,
    retire,

    async replace(provider: Provider, handle: string) {
      await retire(provider);
      await secrets.set(`handle.${provider}`, handle);
    },

    /** Never rejects: a handle that cannot be ended now is tried again when the phone is online. */
    endRetired: coalesce(async () => {
      if (!api) return;
      await Promise.allSettled(
        PROVIDERS.map(async (provider) => {
          for (const handle of await retired(provider)) {
            await api.disconnect({ provider, handle });
            await changeRetired(provider, (handles) => handles.filter((each) => each !== handle));
          }
        }),
      );
    }),
  };
}
