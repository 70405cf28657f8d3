import { createHash, randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { CloudAccount, CloudEntry } from './cloudAccount';
import { parseDriveQuery } from './driveQuery';
import { oauthRoutes } from './oauth';

const FOLDER_TYPE = 'application/vnd.google-apps.folder';
const PAGE_SIZE = 5;

interface Route<Body = unknown> {
  Querystring: Record<string, string | undefined>;
  Params: { id: string };
  Body: Body;
}

interface NewFile {
  name: string;
  parents: [string];
  appProperties?: Record<string, string>;
}

const refuse = (reply: FastifyReply, code: number, reason: string) =>
  reply
    .status(code)
    .send({ error: { code, message: reason, errors: [{ domain: 'global', reason }] } });

/** Drive answers with the fields that were asked for, and no others. */
function only(fields = 'id,name,mimeType', value: object) {
  const wanted = fields.split(/\W+/);
  return Object.fromEntries(Object.entries(value).filter(([name]) => wanted.includes(name)));
}

export function driveRoutes(app: FastifyInstance, account: CloudAccount) {
  const { state } = account;
  const sessions = new Map<
    string,
    { entry: Omit<CloudEntry, 'id'>; length: number; fields?: string }
  >();
  const ours = () => state.value.entries.filter(({ madeByOwner }) => !madeByOwner);
  const byId = (id: string) => ours().find((entry) => entry.id === id);

  const fileOf = (entry: CloudEntry) => ({
    id: entry.id,
    name: posix.basename(entry.path),
    mimeType: entry.checksum ? 'image/jpeg' : FOLDER_TYPE,
    parents: [entry.parent ?? 'root'],
    trashed: account.isTrashed(entry),
    appProperties: entry.appProperties,
    md5Checksum: entry.checksum,
    size: entry.size?.toString(),
  });

  function entryFor({ name, parents: [parent], appProperties }: NewFile) {
    const folder = parent === 'root' ? '' : byId(parent)?.path;
    return folder === undefined ? null : { path: `${folder}/${name}`, parent, appProperties };
  }

  const callerOf = oauthRoutes(app, account, {
    title: 'Google Drive',
    authorizePath: '/o/oauth2/v2/auth',
    tokenPath: '/token',
    tokenSeconds: 3599,
    givesRefreshToken: (query, hasGrant) =>
      query.access_type === 'offline' && (query.prompt === 'consent' || !hasGrant),
  });

  const signedIn = {
    async preHandler(request: FastifyRequest, reply: FastifyReply) {
      const { problem, scopes } = callerOf(request);
      if (problem) return refuse(reply, 401, 'authError');
      if (!scopes.includes('https://www.googleapis.com/auth/drive.file'))
        return refuse(reply, 403, 'insufficientPermissions');
      if (account.strikes('busy')) return refuse(reply, 403, 'userRateLimitExceeded');
    },
  };

  app.post<Route<{ token: string }>>('/revoke', async ({ body }, reply) => {
    const owner = state.value.grants[body.token]?.email;
    if (!owner) return reply.status(400).send({ error: 'invalid_token' });
    state.value.grants = Object.fromEntries(
      Object.entries(state.value.grants).filter(([, { email }]) => email !== owner),
    );
    state.save();
    return {};
  });

  app.get<Route>('/drive/v3/about', signedIn, async (request, reply) => {
    if (!request.query.fields) return refuse(reply, 400, 'required');
    const { email } = callerOf(request);
    return {
      user: only(request.query.fields, {
        emailAddress: email,
        displayName: 'Owner',
        permissionId: `id-${email}`,
      }),
    };
  });

  app.get<Route>(
    '/drive/v3/files',
    signedIn,
    async ({ query: { q = '', fields, pageToken } }, reply) => {
      let found;
      try {
        found = ours().map(fileOf).filter(parseDriveQuery(q));
      } catch {
        return refuse(reply, 400, 'invalid');
      }
      // The first page is always empty, as a real one may be.
      const [start, end] = pageToken ? [Number(pageToken), Number(pageToken) + PAGE_SIZE] : [0, 0];
      const files = found.slice(start, end).map((file) => only(fields, file));
      return only(fields ?? 'files,nextPageToken', {
        files,
        nextPageToken: end < found.length ? String(end) : undefined,
      });
    },
  );

  app.route<Route<{ trashed?: boolean } | undefined>>({
    method: ['GET', 'PATCH'],
    url: '/drive/v3/files/:id',
    ...signedIn,
    async handler({ params, query, body }, reply) {
      const entry = byId(params.id);
      if (!entry) return refuse(reply, 404, 'notFound');
      entry.trashed = body?.trashed ?? entry.trashed;
      return only(query.fields, fileOf(entry));
    },
  });

  app.post<Route<NewFile>>('/drive/v3/files', signedIn, async ({ body, query }, reply) => {
    const entry = entryFor(body);
    return entry ? only(query.fields, fileOf(account.add(entry))) : refuse(reply, 404, 'notFound');
  });

  app.post<Route<NewFile>>(
    '/upload/drive/v3/files',
    signedIn,
    async ({ body, query, headers }, reply) => {
      const entry = entryFor(body);
      if (query.uploadType !== 'resumable') return refuse(reply, 400, 'invalid');
      if (!entry) return refuse(reply, 404, 'notFound');
      if (state.value.fault === 'full') return refuse(reply, 403, 'storageQuotaExceeded');
      const id = randomUUID();
      sessions.set(id, {
        entry,
        length: Number(headers['x-upload-content-length']),
        fields: query.fields,
      });
      return reply
        .header('Location', `http://${headers.host}${app.prefix}/upload/sessions/${id}`)
        .send();
    },
  );

  app.put<Route<Buffer>>('/upload/sessions/:id', async ({ params, body }, reply) => {
    const session = sessions.get(params.id);
    sessions.delete(params.id);
    if (!session) return refuse(reply, 404, 'notFound');
    if (session.length !== body.length) return refuse(reply, 400, 'invalid');
    const bytes = account.receive(body);
    const stored = account.add(
      { ...session.entry, checksum: createHash('md5').update(bytes).digest('hex') },
      bytes,
    );
    return account.confirmUpload(reply, only(session.fields, fileOf(stored)));
  });
}
