import { randomUUID } from 'node:crypto';
import { createApi } from '../../src/api/client';

export const jpegSaying = (text) => Buffer.concat([Buffer.of(0xff, 0xd8, 0xff), Buffer.from(text)]);

/** The app's own client, taking bytes where it would take a file's URI. */
export function clientOf(url) {
  const api = createApi({ url, filePart: async (bytes) => new Blob([bytes]) });
  const task = { signal: new AbortController().signal, onProgress() {} };
  const upload = (account, bytes = jpegSaying('photo'), fields = {}) =>
    api.upload(
      account,
      { jobId: randomUUID(), fileName: 'Beach.jpg', uploadFolder: '/Photos', ...fields },
      bytes,
      task,
    );
  return { api, upload };
}

export const filesIn = ({ clouds }, provider) =>
  clouds[provider]
    .visibleFiles()
    .map(({ id, path }) => ({ path, bytes: clouds[provider].contentsOf(id) }));
