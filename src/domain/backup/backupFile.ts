import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';
import { isDay } from '../dates/day';
import { distinctTags, parseName, parseTag } from '../labels/rules';
import type { Labels } from '../labels/steps';
import type { DatedIdentity } from '../photos/identity';
import { Problem } from '../problem';
import { DESTINATIONS, type Destination } from '../uploads/providers';

const FORMAT = 'tagroll-labels';
const VERSION = 1;
const LATEST_TIME = Date.UTC(9999, 0);

/** Rows, because key names would double a file that Android's 25 MB backup has to hold. */
const columns = {
  assetId: z.string(),
  filename: z.string().nullable(),
  creationTime: z.int().nullable(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  takenAt: z.int().min(-LATEST_TIME).max(LATEST_TIME),
  day: z.int().refine(isDay),
  name: z.string().nullable(),
  tags: z.array(z.string()),
  uploadedTo: z.array(z.enum(DESTINATIONS)),
};

const rowSchema = z.tuple([
  columns.assetId,
  columns.filename,
  columns.creationTime,
  columns.width,
  columns.height,
  columns.takenAt,
  columns.day,
  columns.name,
  columns.tags,
  columns.uploadedTo,
]);

const headSchema = z.object({
  format: z.literal(FORMAT),
  version: z.coerce.number().min(1),
  photos: z.unknown().optional(),
});

export interface BackupEntry extends DatedIdentity, Labels {
  uploadedTo: Destination[];
}

/** `rows` are already JSON, one photo to a line. */
export function formatBackup(rows: string[]): string {
  const head = JSON.stringify({ format: FORMAT, version: VERSION, columns: Object.keys(columns) });
  const photos = rows.join(',\n').replaceAll('\ufffd', '\\ufffd');
  return `${head.slice(0, -1)},"photos":[\n${photos}\n]}\n`;
}

function parseJson(text: string): unknown {
  if (!text.includes(FORMAT)) throw new Problem('backupForeign');
  // We never write this character bare, so it stands for letters that were lost in decoding.
  const lostLetter = text.indexOf('\ufffd');
  if (lostLetter >= 0 && lostLetter < text.length - 1) throw new Problem('backupEncoding');
  try {
    return JSON.parse(text);
  } catch {
    const isCutOff = text.trimStart().startsWith('{') && !text.trimEnd().endsWith('}');
    throw new Problem(isCutOff ? 'backupCutOff' : 'backupNotJson');
  }
}

export function parseBackup(bytes: Uint8Array): BackupEntry[] {
  const head = headSchema.safeParse(parseJson(legacyHookDecode(bytes, 'utf-8'))).data;
  if (!head) throw new Problem('backupForeign');
  if (head.version > VERSION) throw new Problem('backupNewer');
  if (!Array.isArray(head.photos)) throw new Problem('backupForeign');

  const parsedTags = new Map<string, string>();
  const parseTagOnce = (text: string) =>
    parsedTags.get(text) ?? parsedTags.set(text, parseTag(text)).get(text) ?? text;

  return head.photos.map((row, index) => {
    try {
      const [assetId, filename, creationTime, width, height, takenAt, day, name, tags, uploadedTo] =
        rowSchema.parse(row);
      const labels = {
        name: (name && parseName(name)) || null,
        tags: distinctTags(tags.map(parseTagOnce)),
      };
      return {
        assetId,
        filename,
        creationTime,
        width,
        height,
        takenAt,
        day,
        uploadedTo,
        ...labels,
      };
    } catch (error) {
      const code = error instanceof Problem ? 'backupLabel' : 'backupDamaged';
      throw new Problem(code, { number: index + 1 });
    }
  });
}
