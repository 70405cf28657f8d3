import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { CloudAccount, CloudEntry } from './cloudAccount';
import { oauthRoutes } from './oauth';

const BLOCK = 4 * 1024 * 1024;
const PAGE_SIZE = 25;
const MALFORMED_PATH = /\/(\.{0,2})(\/|$)|[\\\0\x7f]| (\/|$)|[^/]{256}/;
const BEYOND_BMP = /[\u{10000}-\u{10ffff}]/u;

const uploadArg = z.strictObject({
  path: z.string().startsWith('/'),
  mode: z.literal('add'),
  autorename: z.boolean().optional(),
  strict_conflict: z.boolean().optional(),
  mute: z.boolean().optional(),
  client_modified: z.iso.datetime({ precision: 0 }).optional(),
  content_hash: z.string().length(64).optional(),
});

/** Worked out apart from the server's, so that each checks the other. */
function contentHash(bytes: Buffer): string {
  const hash = createHash('sha256');
  for (let at = 0; at < bytes.length; at += BLOCK)
    hash.update(
      createHash('sha256')
        .update(bytes.subarray(at, at + BLOCK))
        .digest(),
    );
  return hash.digest('hex');
}

const tagged = (tag: string, rest = {}) => ({ '.tag': tag, ...rest });
const refuse = (reply: FastifyReply, status: number, error: object) =>
  reply.status(status).send({ error_summary: '..', error });
const refusePath = (reply: FastifyReply, reason: string) =>
  refuse(reply, 409, tagged('path', { reason: tagged(reason) }));

const metadataOf = ({ id, path, checksum, size }: CloudEntry) =>
  tagged(checksum ? 'file' : 'folder', {
    id: `id:${id}`,
    name: posix.basename(path),
    path_display: path,
    size,
    content_hash: checksum,
  });

export function dropboxRoutes(app: FastifyInstance, account: CloudAccount) {
  const { state } = account;
  const at = (path: string) =>
    state.value.entries.find((entry) => entry.path.toLowerCase() === path.toLowerCase());
  let throttles = 0;

  const callerOf = oauthRoutes(app, account, {
    title: 'Dropbox',
    authorizePath: '/oauth2/authorize',
    tokenPath: '/oauth2/token',
    tokenSeconds: 14_400,
    givesRefreshToken: (query) => query.token_access_type === 'offline',
  });

  const needing = (scope?: string) => ({
    async preHandler(request: FastifyRequest, reply: FastifyReply) {
      const { problem, scopes } = callerOf(request);
      if (!request.headers.authorization) return reply.status(400).send('No Authorization header');
      if (problem) return refuse(reply, 401, tagged(`${problem}_access_token`));
      if (scope && !scopes.includes(scope)) return refuse(reply, 401, tagged('missing_scope'));
      if (!account.strikes('busy')) return;
      reply.header('Retry-After', 7);
      return throttles++ % 2
        ? reply.status(429).send('Too many requests')
        : refuse(reply, 429, { reason: tagged('too_many_requests') });
    },
  });

  app.post('/2/users/get_current_account', needing('account_info.read'), async (request, reply) => {
    if (request.headers['content-type']) return reply.status(400).send('This route takes no body');
    const { email } = callerOf(request);
    return { account_id: `dbid:${email}`, email, name: { display_name: 'Owner' } };
  });

  app.post('/2/auth/token/revoke', needing(), async (request) => {
    delete state.value.grants[callerOf(request).refreshToken];
    state.save();
    return null;
  });

  app.post<{ Body: Buffer }>(
    '/2/files/upload',
    needing('files.content.write'),
    async ({ headers, body }, reply) => {
      const header = String(headers['dropbox-api-arg']);
      const arg = /^[ -~]+$/.test(header) && uploadArg.safeParse(JSON.parse(header)).data;
      if (!arg || headers['content-type'] !== 'application/octet-stream')
        return reply.status(400).send('Bad request');

      const bytes = account.receive(body);
      const checksum = contentHash(bytes);
      if (MALFORMED_PATH.test(arg.path) || BEYOND_BMP.test(arg.path))
        return refusePath(reply, 'malformed_path');
      if (state.value.fault === 'full') return refusePath(reply, 'insufficient_space');
      if ((arg.content_hash ?? checksum) !== checksum)
        return refuse(reply, 409, tagged('content_hash_mismatch'));

      const present = at(arg.path);
      if (present?.checksum === checksum && !arg.strict_conflict)
        return account.confirmUpload(reply, metadataOf(present));
      if (present && !arg.autorename) return refusePath(reply, 'conflict');

      let path = arg.path;
      for (let copy = 1; at(path); copy++) path = arg.path.replace(/(\.\w+)?$/, ` (${copy})$1`);
      return account.confirmUpload(reply, metadataOf(account.add({ path, checksum }, bytes)));
    },
  );

  function page(reply: FastifyReply, folder: string, offset: number) {
    const inside = state.value.entries.filter(
      ({ path }) => posix.dirname(path).toLowerCase() === (folder.toLowerCase() || '/'),
    );
    if (folder === '/') return reply.status(400).send('Write the root folder as an empty string');
    if (folder && inside.length === 0 && !at(folder))
      return refuse(reply, 409, tagged('path', { path: tagged('not_found') }));
    const end = offset + PAGE_SIZE;
    return {
      entries: inside.slice(offset, end).map(metadataOf),
      cursor: JSON.stringify([folder, end]),
      has_more: end < inside.length,
    };
  }

  const reading = needing('files.metadata.read');
  app.post<{ Body: { path: string } }>('/2/files/list_folder', reading, async ({ body }, reply) =>
    page(reply, body.path, 0),
  );
  app.post<{ Body: { cursor: string } }>(
    '/2/files/list_folder/continue',
    reading,
    async ({ body }, reply) => page(reply, ...(JSON.parse(body.cursor) as [string, number])),
  );
}
