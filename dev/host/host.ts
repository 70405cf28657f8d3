import { join, relative } from 'node:path';
import proxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import fastify, { type FastifyInstance } from 'fastify';
import { z, ZodError } from 'zod';
import { startClouds } from '../cloud/clouds';
import { startServer } from '../cloud/server';
import type { AppSource } from './bundler';
import { freePort, LOOPBACK } from './freePort';
import { openPhone } from './phone';
import { controlRoutes } from './routes/control';
import { fileRoutes } from './routes/files';
import { libraryRoutes } from './routes/library';
import { systemRoutes } from './routes/system';

interface Options {
  /** 0 takes any free one. */
  port: number;
  dataDir: string;
  photosDir?: string;
  app: AppSource;
}

async function serveApp(host: FastifyInstance, source: AppSource) {
  if ('metroUrl' in source)
    return host.register(proxy, { upstream: source.metroUrl, websocket: true });
  await host.register(fastifyStatic, { root: source.dir });
  host.setNotFoundHandler((request, reply) =>
    request.url.startsWith('/dev/') ? reply.status(404).send() : reply.sendFile('index.html'),
  );
}

/** The stand-in phone, the real server on stand-in clouds, and the app, behind one address. */
export async function startHost({ dataDir, photosDir, app, ...options }: Options) {
  if (photosDir && !relative(photosDir, dataDir).startsWith('..')) {
    throw new Error('The data folder must be outside the photo folder, which is never written to.');
  }
  const port = options.port || (await freePort());
  const url = `http://${LOOPBACK}:${port}`;

  const phone = await openPhone(join(dataDir, 'phone'), photosDir);
  const clouds = await startClouds(join(dataDir, 'clouds'), `${url}/api`);
  const server = await startServer(clouds, {
    DATA_DIR: join(dataDir, 'server'),
    APP_URL: `${url}/dev/link/oauth`,
  });

  const host = fastify({ bodyLimit: 500_000_000, forceCloseConnections: true });
  const ownHosts = [`${LOOPBACK}:${port}`, `localhost:${port}`];
  host.addHook('onRequest', async ({ headers }, reply) => {
    const origin = headers.origin?.replace('http://', '') ?? headers.host;
    if (![headers.host, origin].every((name) => ownHosts.includes(name ?? '')))
      return reply.status(403).send();
  });
  host.setErrorHandler((error, _, reply) =>
    error instanceof ZodError
      ? reply.status(400).send({ message: z.prettifyError(error) })
      : reply.send(error),
  );

  for (const routes of [controlRoutes, libraryRoutes, fileRoutes, systemRoutes]) {
    await host.register(async (dev) => routes(dev, { phone, clouds, url }), { prefix: '/dev' });
  }
  await host.register(proxy, {
    prefix: '/api',
    upstream: server.url,
    preHandler: (request, _, next) =>
      phone.settings().online ? next() : void request.socket.destroy(),
  });
  await serveApp(host, app);
  await host.listen({ host: LOOPBACK, port });

  return {
    url,
    async close() {
      for (const part of [host, server, clouds]) await part.close();
    },
  };
}
