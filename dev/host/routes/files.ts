import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, dirname, join, relative } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { StoredFile } from '../../../src/device/files';
import type { Phone } from '../phone';
import { refusal, type HostContext } from './context';

const FILES = '/dev/files/';

function pathOf({ filesDir }: Phone, uri: string): string {
  const path = join(filesDir, decodeURIComponent(uri.split('?')[0].slice(FILES.length)));
  if (!uri.startsWith(FILES) || relative(filesDir, path).startsWith('..'))
    throw refusal(403, 'Not the app’s file');
  return path;
}

async function makeRoom(phone: Phone, path: string): Promise<string> {
  if (phone.settings().storageFull) throw refusal(507, 'No space left on device');
  await mkdir(dirname(path), { recursive: true });
  return path;
}

/** Copies one of the app's files to a place of the system's, under the same name. */
export async function keepCopy(phone: Phone, uri: string, folder: string) {
  const source = pathOf(phone, uri);
  const inFiles = `${folder}/${randomUUID()}/${basename(source)}`;
  const path = await makeRoom(phone, join(phone.filesDir, inFiles));
  await copyFile(source, path);
  return { path, inFiles };
}

export function requestedRange(bytes: Buffer, query: unknown): Buffer {
  const range = z.object({
    offset: z.coerce.number().default(0),
    length: z.coerce.number().default(bytes.length),
  });
  const { offset, length } = range.parse(query);
  return bytes.subarray(offset, offset + length);
}

/** The app's sandbox. A file's URI is its address here, so that image views can load it. */
export function fileRoutes(dev: FastifyInstance, { phone }: HostContext) {
  dev.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );

  dev.get('/files/*', async ({ url, query }) => {
    const bytes = await readFile(pathOf(phone, url)).catch(() =>
      Promise.reject(refusal(404, 'No such file')),
    );
    return requestedRange(bytes, query);
  });

  dev.put<{ Body?: Buffer }>('/files/*', async ({ url, body }) => {
    await writeFile(await makeRoom(phone, pathOf(phone, url)), body ?? '');
    return {};
  });

  dev.patch<{ Body: { to: string } }>('/files/*', async ({ url, body }) => {
    await rename(pathOf(phone, url), await makeRoom(phone, pathOf(phone, body.to)));
    return {};
  });

  dev.delete('/files/*', async ({ url }) => {
    await rm(pathOf(phone, url), { recursive: true, force: true });
    return {};
  });

  dev.get<{ Querystring: { uri: string } }>('/file-info', async ({ query: { uri } }) => {
    const path = pathOf(phone, uri);
    const statOf = (...name: string[]) => stat(join(path, ...name)).catch(() => null);
    const entries: StoredFile[] = [];
    for (const name of await readdir(path).catch(() => [])) {
      entries.push({
        name,
        uri: `${uri}/${encodeURIComponent(name)}`,
        modifiedAt: (await statOf(name))?.mtimeMs ?? 0,
      });
    }
    return { size: (await statOf())?.size ?? null, entries };
  });
}
