import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import type { Backend } from '../device/device';
import { SECOND } from '../domain/dates/durations';
import type { Provider } from '../domain/uploads/providers';
import type { Task } from '../types/task';
import {
  connectReply,
  healthReply,
  uploadReply,
  type AuthorizeQuery,
  type ConnectBody,
  type UploadFields,
} from './contract';

export class ApiError extends Error {
  constructor(
    /** Null when no reply came, or one that was not our server's, such as a Wi-Fi login page. */
    readonly status: number | null,
    readonly retryAfter = 0,
  ) {
    super(`The server answered ${status ?? 'nothing'}`);
  }
}

export interface Credentials {
  provider: Provider;
  handle: string;
}

const bearer = (handle: string) => ({ Authorization: `Bearer ${handle}` });

export function createApi({ url, filePart }: Backend) {
  const client = axios.create({ baseURL: url, timeout: 45 * SECOND });

  async function request<Reply>(reply: z.ZodType<Reply>, config: AxiosRequestConfig) {
    try {
      return reply.parse((await client.request(config)).data);
    } catch (error) {
      const response = isAxiosError(error) ? error.response : undefined;
      const retryAfter = Number(response?.headers['retry-after']) || 0;
      throw new ApiError(response?.status || null, retryAfter * SECOND);
    }
  }

  return {
    health: () => request(healthReply, { url: '/health', timeout: 10 * SECOND }),

    authorizeUrl: (provider: Provider, params: AuthorizeQuery) =>
      client.getUri({ url: `/cloud/${provider}/authorize`, params }),

    connect: (provider: Provider, data: ConnectBody) =>
      request(connectReply, { method: 'POST', url: `/cloud/${provider}/connect`, data }),

    disconnect: ({ provider, handle }: Credentials) =>
      request(z.unknown(), {
        method: 'DELETE',
        url: `/cloud/${provider}`,
        headers: bearer(handle),
      }),

    /** Has no time limit, since a slow line may take long. The caller aborts one that stalls. */
    async upload({ provider, handle }: Credentials, fields: UploadFields, uri: string, task: Task) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
      form.append('file', await filePart(uri));
      return request(uploadReply, {
        method: 'POST',
        url: `/cloud/${provider}/upload`,
        data: form,
        headers: { ...bearer(handle), 'Content-Type': 'multipart/form-data' },
        timeout: 0,
        signal: task.signal,
        onUploadProgress: ({ loaded, total }) => task.onProgress(loaded, total ?? loaded),
      });
    },
  };
}

export type Api = ReturnType<typeof createApi>;
