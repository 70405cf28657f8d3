import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import fastify from 'fastify';
import { connectBody, ERROR_STATUS, MAX_UPLOAD_BYTES, uploadFields } from '../../src/api/contract';
import { withSuffix } from '../../src/domain/sending/fileNames';

/** The backend's three routes in memory. `mode` makes uploads answer 401, time out or clash. */
export async function startMemoryBackend() {
  const codes = new Set();
  const providerByHandle = new Map();
  const files = [];
  const backend = {
    mode: null as 'unauthorized' | 'timeout' | 'clash' | null,
    requests: [],
    filesIn: (provider) => files.filter((file) => file.provider === provider),
    issueCode: (code = randomUUID()) => codes.add(code) && code,
  };

  const app = fastify({ forceCloseConnections: true });
  await app.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { fileSize: MAX_UPLOAD_BYTES },
  });
  const refuse = (reply, code) =>
    reply.status(ERROR_STATUS[code]).send({ error: { code, message: code } });
  const handleOf = ({ headers }) => headers.authorization?.replace('Bearer ', '');

  app.post('/cloud/:provider/connect', async ({ params, body }, reply) => {
    if (!codes.delete(connectBody.parse(body).code)) return refuse(reply, 'sign_in_failed');
    const handle = randomUUID();
    providerByHandle.set(handle, params.provider);
    return { accountLabel: 'owner@example.com', handle };
  });

  app.post('/cloud/:provider/upload', async (request, reply) => {
    const { provider } = request.params;
    backend.requests.push(request.body);
    if (backend.mode === 'timeout') return reply;
    if (backend.mode === 'unauthorized' || providerByHandle.get(handleOf(request)) !== provider) {
      return refuse(reply, 'reconnect');
    }

    const { jobId, fileName, uploadFolder } = uploadFields.parse(request.body);
    const stored = backend.filesIn(provider);
    let file = stored.find((each) => each.jobId === jobId);
    for (let copy = backend.mode === 'clash' ? 1 : 0; !file; copy++) {
      const path = `${uploadFolder}/${copy ? withSuffix(fileName, copy) : fileName}`;
      if (stored.some((each) => each.path.toLowerCase() === path.toLowerCase())) continue;
      file = { provider, jobId, path, id: randomUUID(), bytes: request.body.file };
      files.push(file);
    }
    return { remoteId: file.id, remotePath: file.path };
  });

  app.delete('/cloud/:provider', async (request, reply) => {
    providerByHandle.delete(handleOf(request));
    return reply.status(204).send();
  });

  return Object.assign(backend, {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    close: () => app.close(),
  });
}
