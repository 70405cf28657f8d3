import { providerParams } from '../../../src/api/contract';
import type { Provider } from '../../../src/domain/uploads/providers';
import type { Config } from '../config';
import { Failure } from '../failure';
import { drive, type DRIVE_HOSTS } from './drive';
import { dropbox, type DROPBOX_HOSTS } from './dropbox';
import { createOAuth } from './oauth';
import type { Storage } from './storage';

export interface Hosts {
  dropbox: typeof DROPBOX_HOSTS;
  gdrive: typeof DRIVE_HOSTS;
}

export interface Cloud extends Storage {
  name: Provider;
  oauth: ReturnType<typeof createOAuth>;
}

export function createProviders(config: Config, hosts: Hosts) {
  function configure(name: Provider, storage: Storage, id?: string, secret?: string): Cloud[] {
    if (!id) return [];
    const redirectUri = `${config.PUBLIC_URL}/cloud/${name}/callback`;
    return [{ ...storage, name, oauth: createOAuth(storage.signIn, { id, secret, redirectUri }) }];
  }

  const clouds = [
    ...configure(
      'dropbox',
      dropbox(hosts.dropbox),
      config.DROPBOX_CLIENT_ID,
      config.DROPBOX_CLIENT_SECRET,
    ),
    ...configure(
      'gdrive',
      drive(hosts.gdrive),
      config.GOOGLE_CLIENT_ID,
      config.GOOGLE_CLIENT_SECRET,
    ),
  ];

  return {
    configured: clouds.map(({ name }) => name),

    named(routeParams: unknown): Cloud {
      const { data } = providerParams.safeParse(routeParams);
      const cloud = clouds.find(({ name }) => name === data?.provider);
      if (!cloud) throw new Failure(data ? 'not_configured' : 'not_found');
      return cloud;
    },
  };
}

export type Providers = ReturnType<typeof createProviders>;
