import { buildApp } from '../../server/src/app';
import { readConfig } from '../../server/src/config';
import { LOOPBACK } from '../host/freePort';
import type { Clouds } from './clouds';
import { TEST_CLIENT, TEST_TOKEN_KEY } from './testLogins';

type Surroundings = Partial<Parameters<typeof buildApp>[1]>;

/** The server's dev entry: the real server, handed the stand-in clouds. */
export async function startServer(
  { hosts, publicUrl }: Pick<Clouds, 'hosts' | 'publicUrl'>,
  settings: Record<string, string>,
  surroundings: Surroundings = {},
) {
  const config = readConfig({
    PUBLIC_URL: publicUrl,
    PORT: '0',
    TOKEN_KEY: TEST_TOKEN_KEY,
    LOG_LEVEL: 'error',
    UPLOADS_PER_MINUTE: '60000',
    SIGN_INS_PER_MINUTE: '600',
    DROPBOX_CLIENT_ID: TEST_CLIENT.id,
    DROPBOX_CLIENT_SECRET: TEST_CLIENT.secret,
    GOOGLE_CLIENT_ID: TEST_CLIENT.id,
    GOOGLE_CLIENT_SECRET: TEST_CLIENT.secret,
    ...settings,
  });
  const app = await buildApp(config, { hosts, ...surroundings });
  const url = await app.listen({ host: LOOPBACK, port: config.PORT });

  return {
    url,
    /** Hangs up on every client, as a restart does. */
    close() {
      const closed = app.close();
      app.server.closeAllConnections();
      return closed;
    },
  };
}
