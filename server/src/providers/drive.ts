import { createHash } from 'node:crypto';
import { z } from 'zod';
import { Failure } from '../failure';
import { createDriveFiles, driveFile, FILE_FIELDS, quoted, read } from './driveFiles';
import { json, send, type Call } from './http';
import { pathOf, type Delivery, type Storage } from './storage';

export const DRIVE_HOSTS = {
  signIn: 'https://accounts.google.com',
  tokens: 'https://oauth2.googleapis.com',
  api: 'https://www.googleapis.com',
};

const about = z.object({
  user: z.object({
    permissionId: z.string(),
    displayName: z.string(),
    emailAddress: z.string().optional(),
  }),
});

export function drive(hosts: typeof DRIVE_HOSTS): Storage {
  const filesUrl = `${hosts.api}/drive/v3/files`;
  const files = createDriveFiles(filesUrl);

  /** Drive stores whatever arrived, so a damaged copy of ours has to be taken out again. */
  async function keepIfIntact(
    call: Call,
    file: z.infer<typeof driveFile>,
    folder: string,
    checksums: string[],
  ) {
    if (!file.md5Checksum || checksums.includes(file.md5Checksum)) {
      return { remoteId: file.id, remotePath: pathOf(folder, file.name) };
    }
    const trash = { ...json({ trashed: true }), method: 'PATCH' } as const;
    read(z.unknown(), await call(`${filesUrl}/${encodeURIComponent(file.id)}`, trash));
    return null;
  }

  async function openSession(call: Call, { account, jobId, folder, name, date, file }: Delivery) {
    const folderId = await files.ensureFolder(call, account, folder);
    const metadata = {
      name: await files.freeName(call, folderId, name, jobId.slice(0, 8)),
      parents: [folderId],
      modifiedTime: date.toISOString(),
      appProperties: { jobId },
    };
    const reply = await call(
      `${hosts.api}/upload/drive/v3/files?uploadType=resumable&fields=${FILE_FIELDS}`,
      json(metadata, {
        'X-Upload-Content-Type': 'image/jpeg',
        'X-Upload-Content-Length': String(file.size),
      }),
    );
    read(z.unknown(), reply);

    const url = reply.headers.get('Location');
    if (!url?.startsWith(`${hosts.api}/`))
      throw new Failure('provider_error', { reason: 'foreign session' });
    return url;
  }

  return {
    signIn: {
      authorizeUrl: `${hosts.signIn}/o/oauth2/v2/auth`,
      tokenUrl: `${hosts.tokens}/token`,
      scopes: ['https://www.googleapis.com/auth/drive.file'],
      offlineParams: { access_type: 'offline', prompt: 'consent' },
    },
    createChecksum: () => createHash('md5'),
    revokesWholeAccount: true,
    revoke: (_, token) => send(`${hosts.tokens}/revoke`, { body: new URLSearchParams({ token }) }),

    async account(call) {
      const url = `${hosts.api}/drive/v3/about?fields=user(emailAddress,displayName,permissionId)`;
      const { user } = read(about, await call(url, { method: 'GET' }));
      return { id: user.permissionId, label: user.emailAddress ?? user.displayName };
    },

    async upload(call, delivery) {
      const session = await openSession(call, delivery);
      const stored = read(driveFile, await call(session, { method: 'PUT', body: delivery.file }));
      const reply = await keepIfIntact(call, stored, delivery.folder, [delivery.checksum]);
      if (!reply) throw new Failure('provider_error', { reason: 'checksum mismatch' });
      return reply;
    },

    async findEarlier(call, { jobId, folder }, checksums) {
      const [file] = await files.search(
        call,
        `appProperties has { key='jobId' and value=${quoted(jobId)} }`,
      );
      return file ? keepIfIntact(call, file, folder, checksums) : null;
    },
  };
}
