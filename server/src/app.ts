import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import rateLimit from '@fastify/rate-limit';
import fastify from 'fastify';
import { DAY } from '../../src/domain/dates/durations';
import type { Config } from './config';
import { createAttempts } from './db/attempts';
import { openDatabase } from './db/database';
import { createGrants } from './db/grants';
import { answerFailure, Failure } from './failure';
import { createProviders, type Hosts } from './providers';
import { accountRoutes } from './routes/account';
import { uploadRoutes } from './routes/upload';
import { createSealer } from './sealer';
import { createSessions } from './sessions';
import { createUploader } from './uploader';

/** How long an unused handle, and the record of a job, are kept. */
const RETENTION = 180 * DAY;

interface Surroundings {
  hosts: Hosts;
  now?: () => number;
  logStream?: { write(line: string): void };
}

export async function buildApp(config: Config, { hosts, now = Date.now, logStream }: Surroundings) {
  // Whatever is here was left by a crash.
  const spoolDir = join(config.DATA_DIR, 'spool');
  rmSync(spoolDir, { recursive: true, force: true });
  mkdirSync(spoolDir, { recursive: true, mode: 0o700 });

  const db = openDatabase(join(config.DATA_DIR, 'server.db'));
  const sealer = createSealer(config.TOKEN_KEY);
  const grants = createGrants(db, sealer, now);
  const attempts = createAttempts(db, sealer, now);
  const providers = createProviders(config, hosts);
  const sessionFor = createSessions(grants);
  const uploader = createUploader(attempts);

  const app = fastify({
    trustProxy: config.TRUST_PROXY ?? false,
    requestTimeout: 30 * 60_000,
    connectionTimeout: 3 * 60_000,
    logger: {
      level: config.LOG_LEVEL,
      stream: logStream,
      // The route and not the URL, whose query can hold a sign-in code.
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
    },
  });

  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler(() => Promise.reject(new Failure('not_found')));
  await app.register(rateLimit, { max: config.UPLOADS_PER_MINUTE, timeWindow: '1 minute' });

  app.get('/health', async () => ({ providers: providers.configured }));
  await app.register(accountRoutes, { config, providers, grants, sessionFor });
  await app.register(uploadRoutes, { providers, sessionFor, uploader, spoolDir });

  const expire = () => [grants, attempts].forEach((table) => table.deleteBefore(now() - RETENTION));
  const daily = setInterval(expire, DAY);
  expire();

  app.addHook('onClose', async () => {
    clearInterval(daily);
    await uploader.finish();
    db.close();
  });
  return app;
}
