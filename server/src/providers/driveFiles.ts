import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { withSuffix } from '../../../src/domain/sending/fileNames';
import { Failure } from '../failure';
import { json, readerOf, type Call } from './http';
import { driveFailure } from './refusals';

export const read = readerOf(driveFailure);

export const FILE_FIELDS = 'id,name,md5Checksum';
export const driveFile = z.object({
  id: z.string(),
  name: z.string(),
  md5Checksum: z.string().optional(),
});

const listing = z.object({
  files: z.array(driveFile),
  nextPageToken: z.string().optional(),
  incompleteSearch: z.boolean().optional(),
});

const FOLDER_TYPE = 'application/vnd.google-apps.folder';
const NAMES_PER_SEARCH = 10;
const MOST_NUMBERED_NAMES = 100;
/** Lists lag behind creation, so a new folder is remembered until they have caught up. */
const LIST_LAG = 10 * 60_000;

export const quoted = (text: string) => `'${text.replace(/[\\']/g, '\\$&')}'`;

/** Drive has no paths and no unique names. These give it both. */
export function createDriveFiles(filesUrl: string) {
  const newFolders = new Map<string, string>();

  /** Oldest first. */
  async function search(call: Call, condition: string) {
    const query = new URLSearchParams({
      q: `${condition} and trashed=false`,
      orderBy: 'createdTime',
      fields: `nextPageToken,incompleteSearch,files(${FILE_FIELDS})`,
    });
    const found: z.infer<typeof driveFile>[] = [];
    for (;;) {
      const page = read(listing, await call(`${filesUrl}?${query}`, { method: 'GET' }));
      if (page.incompleteSearch)
        throw new Failure('provider_error', { reason: 'incomplete search' });
      found.push(...page.files);
      if (!page.nextPageToken) return found;
      query.set('pageToken', page.nextPageToken);
    }
  }

  /** Drive accepts uploads to a folder in the bin, where the owner would never see them. */
  async function isUsable(call: Call, id: string): Promise<boolean> {
    const reply = await call(`${filesUrl}/${encodeURIComponent(id)}?fields=trashed`, {
      method: 'GET',
    });
    return reply.status !== 404 && !read(z.object({ trashed: z.boolean() }), reply).trashed;
  }

  async function ensureChild(
    call: Call,
    account: string,
    parent: string,
    name: string,
  ): Promise<string> {
    const [listed] = await search(
      call,
      `name=${quoted(name)} and ${quoted(parent)} in parents and mimeType='${FOLDER_TYPE}'`,
    );
    if (listed) return listed.id;

    const key = `${account}/${parent}/${name.toLowerCase()}`;
    const recent = newFolders.get(key);
    if (recent && (await isUsable(call, recent))) return recent;

    const folder = json({ name, mimeType: FOLDER_TYPE, parents: [parent] });
    const { id } = read(driveFile, await call(`${filesUrl}?fields=${FILE_FIELDS}`, folder));
    newFolders.set(key, id);
    void sleep(LIST_LAG, null, { ref: false }).then(() => newFolders.delete(key));
    return id;
  }

  return {
    search,

    async ensureFolder(call: Call, account: string, path: string): Promise<string> {
      let id = 'root';
      for (const name of path.split('/').filter(Boolean))
        id = await ensureChild(call, account, id, name);
      return id;
    },

    async freeName(
      call: Call,
      folderId: string,
      wanted: string,
      lastResort: string,
    ): Promise<string> {
      for (let first = 0; first < MOST_NUMBERED_NAMES; first += NAMES_PER_SEARCH) {
        const names = Array.from({ length: NAMES_PER_SEARCH }, (_, i) =>
          first + i ? withSuffix(wanted, first + i) : wanted,
        );
        const anyName = names.map((name) => `name=${quoted(name)}`).join(' or ');
        const files = await search(call, `(${anyName}) and ${quoted(folderId)} in parents`);
        const taken = new Set(files.map(({ name }) => name.toLowerCase()));
        const free = names.find((name) => !taken.has(name.toLowerCase()));
        if (free) return free;
      }
      return withSuffix(wanted, lastResort);
    },
  };
}
