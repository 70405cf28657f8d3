import type { z } from 'zod';
import { Failure } from '../failure';

interface Request {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH';
  headers?: Record<string, string>;
  body?: string | URLSearchParams | Blob;
}

export interface Reply {
  status: number;
  headers: Headers;
  /** Undefined when it was not JSON. */
  body: unknown;
}

export type Call = (url: string, request?: Request) => Promise<Reply>;

const TIMEOUT = 30_000;
const FILE_TIMEOUT = 120_000;
const DEFAULT_RETRY_AFTER = 5;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export const send: Call = async (url, request = {}) => {
  const signal = AbortSignal.timeout(request.body instanceof Blob ? FILE_TIMEOUT : TIMEOUT);
  try {
    // With any other `redirect` and `window`, fetch keeps a copy of the whole body in memory.
    const response = await fetch(url, {
      method: 'POST',
      ...request,
      signal,
      redirect: 'error',
      window: null,
    });
    return {
      status: response.status,
      headers: response.headers,
      body: parseJson(await response.text()),
    };
  } catch (error) {
    const { cause } = error as { cause?: { code?: string } };
    throw new Failure(signal.aborted ? 'provider_timeout' : 'provider_error', {
      reason: cause?.code ?? 'no reply',
    });
  }
};

export const withToken =
  (token: string): Call =>
  (url, request) =>
    send(url, { ...request, headers: { ...request?.headers, Authorization: `Bearer ${token}` } });

export const json = (value: unknown, headers = {}): Request => ({
  headers: { 'Content-Type': 'application/json', ...headers },
  body: JSON.stringify(value),
});

/** Makes a reader of one provider's replies: the body if it is as expected, or else the failure. */
export const readerOf =
  (failureOf: (reply: Reply) => Failure) =>
  <Body>(schema: z.ZodType<Body>, reply: Reply): Body => {
    if (reply.status >= 300) throw failureOf(reply);
    const { success, data } = schema.safeParse(reply.body);
    if (!success) throw new Failure('provider_error', { reason: 'unreadable reply' });
    return data;
  };

export const retryAfterOf = ({ headers }: Reply) =>
  Number(headers.get('Retry-After')) || DEFAULT_RETRY_AFTER;
