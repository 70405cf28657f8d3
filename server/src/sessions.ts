import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '../../src/domain/dates/durations';
import type { Grant, Grants } from './db/grants';
import type { Cloud } from './providers';
import { withToken, type Call } from './providers/http';

export interface Session {
  cloud: Cloud;
  grant: Grant;
  call: Call;
}

/** Turns a phone's handle into calls to its cloud, and keeps their access tokens fresh. */
export function createSessions(grants: Grants) {
  const tokens = new Map<string, Promise<string>>();

  function drop({ handleHash }: Grant, token: Promise<string>) {
    if (tokens.get(handleHash) === token) tokens.delete(handleHash);
  }

  function tokenFor(cloud: Cloud, grant: Grant): Promise<string> {
    const cached = tokens.get(grant.handleHash);
    if (cached) return cached;
    const token = cloud.oauth.refresh(grant.refreshToken).then((reply): string => {
      void sleep(reply.expires_in * SECOND - MINUTE, null, { ref: false }).then(() =>
        drop(grant, token),
      );
      return reply.access_token;
    });
    token.catch(() => drop(grant, token));
    tokens.set(grant.handleHash, token);
    return token;
  }

  return function sessionFor(cloud: Cloud, authorization = ''): Session | null {
    const grant = grants.use(cloud.name, authorization.replace(/^Bearer /i, ''));
    if (!grant) return null;

    const callOnce: Call = async (url, request) => {
      const token = tokenFor(cloud, grant);
      const reply = await withToken(await token)(url, request);
      if (reply.status === 401) drop(grant, token);
      return reply;
    };

    // Only a refresh tells an expired token from a revoked one.
    const call: Call = async (url, request) => {
      const reply = await callOnce(url, request);
      return reply.status === 401 ? callOnce(url, request) : reply;
    };
    return { cloud, grant, call };
  };
}

export type SessionFor = ReturnType<typeof createSessions>;
