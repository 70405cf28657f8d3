import { join } from 'node:path';
import formbody from '@fastify/formbody';
import fastify from 'fastify';
import type { Hosts } from '../../server/src/providers';
import type { Provider } from '../../src/domain/uploads/providers';
import { LOOPBACK } from '../host/freePort';
import { openCloudAccount } from './cloudAccount';
import { driveRoutes } from './drive';
import { dropboxRoutes } from './dropbox';

/** HTTP stand-ins for Dropbox and Google Drive, with our server registered at `publicUrl`. */
export async function startClouds(dir: string, publicUrl: string, now = Date.now) {
  const open = (provider: Provider) =>
    openCloudAccount(join(dir, provider), `${publicUrl}/cloud/${provider}/callback`, now);
  const accounts = { dropbox: open('dropbox'), gdrive: open('gdrive') };

  const app = fastify({ bodyLimit: 150 * 1024 * 1024, forceCloseConnections: true });
  await app.register(formbody);
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
  await app.register(async (scope) => dropboxRoutes(scope, accounts.dropbox), {
    prefix: '/dropbox',
  });
  await app.register(async (scope) => driveRoutes(scope, accounts.gdrive), { prefix: '/gdrive' });
  app.get<{ Params: { provider: Provider; id: string } }>(
    '/contents/:provider/:id',
    async ({ params }) => accounts[params.provider].contentsOf(params.id),
  );

  const url = await app.listen({ host: LOOPBACK, port: 0 });
  const [dropbox, gdrive] = [`${url}/dropbox`, `${url}/gdrive`];
  const hosts: Hosts = {
    dropbox: { signIn: dropbox, api: dropbox, content: dropbox },
    gdrive: { signIn: gdrive, tokens: gdrive, api: gdrive },
  };

  return {
    ...accounts,
    hosts,
    publicUrl,
    close: () => app.close(),
    listing: (provider: Provider) =>
      accounts[provider]
        .visibleFiles()
        .map(({ id, path }) => ({ path, url: `${url}/contents/${provider}/${id}` })),
  };
}

export type Clouds = Awaited<ReturnType<typeof startClouds>>;
