import { createHash } from 'node:crypto';
import { open, readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import sharp from 'sharp';
import { isoOfWallClock } from '../../../src/domain/dates/stamp';
import { readMetadata } from '../../../src/domain/metadata/metadata';
import type { Item } from './cameraRoll';

const IMAGE = /\.(jpe?g|png|gif|webp|avif|hei[cf]|tiff?)$/i;
const HIDDEN = /(^|[/\\])\./;

/** Describes a file as a phone's media scanner would. */
export async function itemOfFile(path: string, assetId: string): Promise<Item> {
  const file = await open(path);
  try {
    const { wallClock, offset } = await readMetadata(async (position, length) => {
      const { buffer, bytesRead } = await file.read(
        Buffer.allocUnsafe(length),
        0,
        length,
        position,
      );
      return buffer.subarray(0, bytesRead);
    });
    const iso = wallClock && isoOfWallClock(wallClock);
    const size = await sharp(path)
      .metadata()
      .catch(() => null);
    return {
      assetId,
      source: { path },
      filename: basename(path),
      creationTime: (iso && Date.parse(iso + (offset ?? ''))) || null,
      modificationTime: Math.floor((await file.stat()).mtimeMs),
      width: size?.autoOrient.width ?? null,
      height: size?.autoOrient.height ?? null,
      name: null,
      tags: [],
    };
  } finally {
    await file.close();
  }
}

export async function folderItems(dir: string): Promise<Item[]> {
  const items: Item[] = [];
  for (const path of (await readdir(dir, { recursive: true })).sort()) {
    if (!IMAGE.test(path) || HIDDEN.test(path)) continue;
    const id = createHash('sha256').update(path).digest('hex').slice(0, 16);
    items.push(await itemOfFile(join(dir, path), id));
  }
  return items;
}
