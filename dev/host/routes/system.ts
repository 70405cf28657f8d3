import type { FastifyInstance } from 'fastify';
import type { PhoneEvent } from '../../protocol';
import type { HostContext } from './context';
import { keepCopy } from './files';

/** The rest of the operating system: events, secure storage, the share sheet and app links. */
export function systemRoutes(dev: FastifyInstance, { phone, url }: HostContext) {
  const { state, events } = phone;

  dev.get('/events', (_, reply) => {
    const send = (event: PhoneEvent) => reply.raw.write(`data: ${JSON.stringify(event)}\n\n`);
    reply.hijack().raw.writeHead(200, { 'Content-Type': 'text/event-stream' });
    send({ kind: 'settings', status: phone.status() });
    events.on('event', send);
    reply.raw.on('close', () => events.off('event', send));
  });

  dev.get('/secrets', async () => state.value.secrets);

  dev.patch<{ Body: { key: string; value?: string } }>(
    '/secrets',
    async ({ body: { key, value } }) => {
      if (value === undefined) delete state.value.secrets[key];
      else state.value.secrets[key] = value;
      state.save();
      return {};
    },
  );

  dev.post<{ Body: { kind: string; uris: string[] } }>(
    '/outbox',
    async ({ body: { kind, uris } }) => {
      const copies = await Promise.all(uris.map((uri) => keepCopy(phone, uri, 'outbox')));
      state.value.outbox.push({ kind, paths: copies.map(({ inFiles }) => inFiles) });
      phone.announce('outbox');
      return {};
    },
  );

  dev.get('/link/*', async (request, reply) => {
    events.emit('event', { kind: 'link', status: phone.status(), url: url + request.url });
    return reply.type('text/html').send('<!doctype html><title>Tagroll</title><p>Back to Tagroll.');
  });
}
