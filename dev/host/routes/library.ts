import { randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { isLabelled } from '../../../src/domain/labels/steps';
import type { Asset } from '../../../src/domain/photos/photo';
import type { Item } from '../library/cameraRoll';
import { renderPicture } from '../library/demoPictures';
import { itemOfFile } from '../library/folderLibrary';
import { originalOf, thumbnailOf, viewableOf } from '../library/pixels';
import { refusal, type HostContext } from './context';
import { keepCopy, requestedRange } from './files';

type ById = FastifyRequest<{ Params: { id: string } }>;

const assetOf = ({ source, origin, name, tags, ...asset }: Item & { origin?: string }): Asset =>
  asset;

/** What the stand-in camera sees: two upright pictures of the demo set. */
const SCENES = { back: 37, front: 22 };

const listQuery = z.object({
  limit: z.coerce.number().optional(),
  asSystem: z.stringbool().default(false),
});

/** The photo library, as the stand-in's own adapter uses it. */
export function libraryRoutes(dev: FastifyInstance, { phone }: HostContext) {
  function visibleToApp<Photo extends Item>(items: Photo[]): Photo[] {
    const { permission, limitedTo } = phone.settings();
    if (permission === 'granted') return items;
    const allowed = new Set(permission === 'limited' ? limitedTo : []);
    return items.filter(({ assetId }) => allowed.has(assetId));
  }

  function itemOf({ params }: ById) {
    const item = phone.roll.find(params.id);
    if (!item) throw refusal(404, 'There is no such photo');
    return item;
  }

  dev.get('/assets', async ({ query }) => {
    const { limit, asSystem } = listQuery.parse(query);
    return (asSystem ? phone.roll.photos() : visibleToApp(phone.roll.photos()))
      .slice(0, limit)
      .map(assetOf);
  });

  dev.get('/assets/:id', async ({ params }: ById) => {
    const item = phone.roll.find(params.id);
    return visibleToApp(item ? [item] : []).map(assetOf);
  });

  dev.post('/assets', async ({ body }) => {
    const { path } = await keepCopy(phone, z.object({ uri: z.string() }).parse(body).uri, 'DCIM');
    const item = await itemOfFile(path, randomUUID().slice(0, 8));
    phone.roll.add(item);
    phone.settings().limitedTo.push(item.assetId);
    phone.announce('library');
    return assetOf(item);
  });

  dev.delete('/assets', async ({ body }) => {
    phone.roll.remove(z.array(z.string()).parse(body));
    phone.announce('library');
    return {};
  });

  /** Empty for a library without labels, which the app then indexes by itself. */
  dev.get('/seed', async () => {
    const photos = phone.roll.photos();
    return photos.some(isLabelled)
      ? photos.map((item) => ({ ...assetOf(item), name: item.name, tags: item.tags }))
      : [];
  });

  dev.get('/photos/:id/original', async (request: ById) =>
    requestedRange(await originalOf(itemOf(request)), request.query),
  );

  dev.get('/scene/:id', ({ params }: ById) =>
    renderPicture(params.id === 'front' ? SCENES.front : SCENES.back),
  );

  const picture = { 'Content-Type': 'image/jpeg', 'Cache-Control': 'max-age=3600' };
  dev.get('/photos/:id/full', async (request: ById, reply) => {
    const bytes = await viewableOf(itemOf(request));
    return reply.headers(picture).send(bytes);
  });
  dev.get('/photos/:id/thumbnail', async (request: ById, reply) => {
    const bytes = await thumbnailOf(itemOf(request).source);
    return reply.headers(picture).send(bytes);
  });
}
