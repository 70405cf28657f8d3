import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { providerParams } from '../../../src/api/contract';
import { CLOUD_FAULTS, phoneSettings, resetBody, type OutboxItem } from '../../protocol';
import { refusal, type HostContext } from './context';

const DONE = { ok: true };

/** The routes by which tests, and the panel, act on the phone from outside the app. */
export function controlRoutes(dev: FastifyInstance, { phone, clouds, url }: HostContext) {
  dev.removeAllContentTypeParsers();
  dev.addContentTypeParser('*', { parseAs: 'string' }, async (_: unknown, body: string) =>
    JSON.parse(body || '{}'),
  );

  const outbox = (): OutboxItem[] =>
    phone.state.value.outbox.map(({ kind, paths }) => ({
      kind,
      files: paths.map((path) => ({
        name: basename(path),
        url: `${url}/dev/files/${path.split('/').map(encodeURIComponent).join('/')}`,
      })),
    }));

  dev.post('/reset', async ({ body }) => {
    const { permission, photos } = resetBody.parse(body ?? {});
    phone.reset(permission, photos ?? null);
    clouds.dropbox.reset();
    clouds.gdrive.reset();
    return DONE;
  });

  dev.patch('/phone', async ({ body }) => {
    Object.assign(phone.settings(), phoneSettings.partial().parse(body));
    phone.announce('settings');
    return phone.status();
  });

  dev.delete<{ Params: { id: string } }>('/photos/:id', async ({ params: { id } }) => {
    if (!phone.roll.find(id)) throw refusal(404, 'There is no such photo');
    phone.roll.remove([id]);
    phone.announce('library');
    return DONE;
  });

  dev.post('/renumber', async () => {
    const newIds = phone.roll.renumber();
    phone.settings().limitedTo = phone.settings().limitedTo.flatMap((id) => newIds.get(id) ?? []);
    phone.state.value.numbering = randomUUID();
    phone.announce('library');
    return DONE;
  });

  dev.post('/cloud/:provider', async ({ params, body }) => {
    const { fault } = z.object({ fault: z.enum(CLOUD_FAULTS).nullable() }).parse(body);
    clouds[providerParams.parse(params).provider].setFault(fault);
    return DONE;
  });

  dev.get('/outbox', async () => outbox());

  dev.get('/state', async () => ({
    photos: phone.roll.photos().map(({ assetId, filename, creationTime }) => ({
      id: assetId,
      filename,
      takenAt: creationTime,
      url: `${url}/dev/photos/${encodeURIComponent(assetId)}/original`,
    })),
    outbox: outbox(),
    cloud: { dropbox: clouds.listing('dropbox'), gdrive: clouds.listing('gdrive') },
  }));
}
