import { z } from 'zod';
import type { AuthorizeQuery, ConnectBody, ErrorCode } from '../../../src/api/contract';
import { Failure } from '../failure';
import { readerOf, send } from './http';

export interface SignInRules {
  authorizeUrl: string;
  tokenUrl: string;
  scopes: string[];
  /** What makes this provider show its consent screen and give a refresh token. */
  offlineParams: Record<string, string>;
}

interface Client {
  id: string;
  secret: string | undefined;
  redirectUri: string;
}

const tokenReply = z.object({
  access_token: z.string(),
  expires_in: z.number(),
  refresh_token: z.string().optional(),
  scope: z.string().optional(),
});
const tokenError = z.object({ error: z.string() });

export function createOAuth(rules: SignInRules, client: Client) {
  async function requestTokens(grant: Record<string, string>, onInvalidGrant: ErrorCode) {
    const body = new URLSearchParams({ ...grant, client_id: client.id });
    if (client.secret) body.set('client_secret', client.secret);

    const read = readerOf((reply) => {
      const error = tokenError.safeParse(reply.body).data?.error.match(/^\w+/)?.[0];
      const code =
        error === 'invalid_grant'
          ? onInvalidGrant
          : reply.status === 429
            ? 'rate_limited'
            : 'provider_error';
      return new Failure(code, { reason: `token ${reply.status} ${error}` });
    });
    return read(tokenReply, await send(rules.tokenUrl, { body }));
  }

  return {
    authorizeUrl: (query: AuthorizeQuery) =>
      `${rules.authorizeUrl}?${new URLSearchParams({
        ...query,
        ...rules.offlineParams,
        client_id: client.id,
        redirect_uri: client.redirectUri,
        response_type: 'code',
        scope: rules.scopes.join(' '),
        code_challenge_method: 'S256',
      })}`,

    async exchange({ code, codeVerifier }: ConnectBody) {
      const tokens = await requestTokens(
        {
          grant_type: 'authorization_code',
          code,
          code_verifier: codeVerifier,
          redirect_uri: client.redirectUri,
        },
        'sign_in_failed',
      );
      const granted = tokens.scope?.split(' ') ?? rules.scopes;
      if (!rules.scopes.every((scope) => granted.includes(scope)))
        throw new Failure('scope_denied');
      if (!tokens.refresh_token)
        throw new Failure('sign_in_failed', { reason: 'no refresh token' });
      return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token };
    },

    refresh: (refreshToken: string) =>
      requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }, 'reconnect'),
  };
}
