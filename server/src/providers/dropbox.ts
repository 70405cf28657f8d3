import { z } from 'zod';
import { jpegName, stemOfJpeg } from '../../../src/domain/sending/fileNames';
import { Failure } from '../failure';
import { createDropboxChecksum } from './dropboxChecksum';
import { json, readerOf, type Call } from './http';
import { dropboxFailure, dropboxTagOf } from './refusals';
import { pathOf, type Delivery, type Storage } from './storage';

export const DROPBOX_HOSTS = {
  signIn: 'https://www.dropbox.com',
  api: 'https://api.dropboxapi.com',
  content: 'https://content.dropboxapi.com',
};

const read = readerOf(dropboxFailure);

const account = z.object({ account_id: z.string(), email: z.string() });
const entry = z.object({
  id: z.string(),
  name: z.string(),
  path_display: z.string().nullish(),
  content_hash: z.string().nullish(),
});
const listing = z.object({ entries: z.array(entry), cursor: z.string(), has_more: z.boolean() });

const replyOf = (file: z.infer<typeof entry>, folder: string) => ({
  remoteId: file.id,
  remotePath: file.path_display ?? pathOf(folder, file.name),
});

/** JSON that is safe in an HTTP header. */
const asciiJson = (value: unknown) =>
  JSON.stringify(value).replace(
    /[\x7f-\uffff]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

const withoutEmoji = ({ name, date }: Delivery) =>
  jpegName(stemOfJpeg(name).replace(/[\u{10000}-\u{10ffff}]|\ufe0f|\u200d/gu, ''), date.getTime());

export function dropbox(hosts: typeof DROPBOX_HOSTS): Storage {
  const put = (call: Call, { folder, name, date, file, checksum }: Delivery) =>
    call(`${hosts.content}/2/files/upload`, {
      body: file,
      headers: {
        'Content-Type': 'application/octet-stream',
        'Dropbox-API-Arg': asciiJson({
          path: pathOf(folder, name),
          mode: 'add',
          autorename: true,
          mute: true,
          client_modified: date.toISOString().replace(/\.\d+/, ''),
          content_hash: checksum,
        }),
      },
    });

  return {
    signIn: {
      authorizeUrl: `${hosts.signIn}/oauth2/authorize`,
      tokenUrl: `${hosts.api}/oauth2/token`,
      scopes: ['files.content.write', 'files.metadata.read', 'account_info.read'],
      offlineParams: { token_access_type: 'offline', force_reapprove: 'true' },
    },
    createChecksum: createDropboxChecksum,
    revokesWholeAccount: false,
    revoke: (call) => call(`${hosts.api}/2/auth/token/revoke`),

    async account(call) {
      const user = read(account, await call(`${hosts.api}/2/users/get_current_account`));
      return { id: user.account_id, label: user.email };
    },

    async upload(call, delivery) {
      let reply = await put(call, delivery);
      const name = withoutEmoji(delivery);
      const isNameRefused = ['malformed_path', 'disallowed_name'].includes(
        dropboxTagOf(reply) ?? '',
      );
      if (isNameRefused && name !== delivery.name) reply = await put(call, { ...delivery, name });

      const file = read(entry, reply);
      if ((file.content_hash ?? delivery.checksum) !== delivery.checksum) {
        throw new Failure('provider_error', { reason: 'checksum mismatch' });
      }
      return replyOf(file, delivery.folder);
    },

    async findEarlier(call, delivery, checksums) {
      const stems = [delivery.name, withoutEmoji(delivery)].map((name) =>
        stemOfJpeg(name).toLowerCase(),
      );
      const isOurs = ({ name, content_hash }: z.infer<typeof entry>) =>
        checksums.includes(content_hash ?? '') &&
        stems.some((stem) => name.toLowerCase().startsWith(stem));

      const path = delivery.folder.replace(/\/$/, '');
      let reply = await call(`${hosts.api}/2/files/list_folder`, json({ path, limit: 2000 }));
      if (['not_found', 'not_folder'].includes(dropboxTagOf(reply) ?? '')) return null;
      for (;;) {
        const { entries, cursor, has_more } = read(listing, reply);
        const file = entries.find(isOurs);
        if (file || !has_more) return file ? replyOf(file, delivery.folder) : null;
        reply = await call(`${hosts.api}/2/files/list_folder/continue`, json({ cursor }));
      }
    },
  };
}
