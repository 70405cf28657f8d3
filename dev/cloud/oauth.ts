import { createHash, randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { CloudAccount } from './cloudAccount';
import { TEST_CLIENT, TEST_LOGIN } from './testLogins';

type Params = Record<string, string | undefined>;

interface Dialect {
  title: string;
  authorizePath: string;
  tokenPath: string;
  tokenSeconds: number;
  givesRefreshToken(query: Params, hasGrant: boolean): boolean;
}

const signInPage = (title: string) => `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width"><title>${title} stand-in</title>
<style>body{font:16px system-ui;max-width:20rem;margin:3rem auto}label,input,button{display:block;width:100%;box-sizing:border-box;margin:.5rem 0}input,button{padding:.7rem;font:inherit}</style>
<h1>${title} stand-in</h1><p>Tagroll would like to add files.</p>
<form method="post">
<label>Email<input name="email" value="${TEST_LOGIN.email}"></label>
<label>Password<input name="password" type="password" value="${TEST_LOGIN.password}"></label>
<button name="allow" value="yes">Allow</button><button>Cancel</button></form></html>`;

/** The sign-in that both clouds share, and the outage that can hit any of their routes. */
export function oauthRoutes(app: FastifyInstance, account: CloudAccount, dialect: Dialect) {
  const { state, accessTokens, redirectUri, now } = account;
  const codes = new Map<string, { query: Params; email: string }>();

  app.addHook('preHandler', async (_, reply) => {
    if (state.value.fault === 'down')
      return reply.status(503).type('text/html').send('<h1>Unavailable</h1>');
  });

  app.route<{ Querystring: Params; Body: Params }>({
    method: ['GET', 'POST'],
    url: dialect.authorizePath,
    async handler({ method, query, body }, reply) {
      const isRegistered = query.client_id === TEST_CLIENT.id && query.redirect_uri === redirectUri;
      if (
        !isRegistered ||
        query.response_type !== 'code' ||
        query.code_challenge_method !== 'S256'
      ) {
        return reply.status(400).send('invalid_request');
      }
      if (method === 'GET' || (body.allow && body.password !== TEST_LOGIN.password)) {
        return reply.type('text/html').send(signInPage(dialect.title));
      }
      const code = randomUUID();
      codes.set(code, { query, email: body.email ?? '' });
      const outcome: Params = body.allow ? { code } : { error: 'access_denied' };
      return reply.redirect(
        `${redirectUri}?${new URLSearchParams({ ...outcome, state: query.state ?? '' })}`,
      );
    },
  });

  function accessFor(refreshToken: string) {
    const token = randomUUID();
    accessTokens.set(token, { refreshToken, expiresAt: now() + dialect.tokenSeconds * 1000 });
    return { access_token: token, token_type: 'Bearer', expires_in: dialect.tokenSeconds };
  }

  function redeem({ code = '', code_verifier = '', redirect_uri }: Params) {
    const signIn = codes.get(code);
    codes.delete(code);
    const challenge = createHash('sha256').update(code_verifier).digest('base64url');
    if (signIn?.query.code_challenge !== challenge || redirect_uri !== redirectUri) return null;

    const hasGrant = Object.values(state.value.grants).some(({ email }) => email === signIn.email);
    const [token, scope] = [randomUUID(), signIn.query.scope ?? ''];
    state.value.grants[token] = { email: signIn.email, scope };
    state.save();
    return {
      ...accessFor(token),
      scope,
      refresh_token: dialect.givesRefreshToken(signIn.query, hasGrant) ? token : undefined,
    };
  }

  app.post<{ Body: Params }>(dialect.tokenPath, async ({ body }, reply) => {
    if (body.client_id !== TEST_CLIENT.id || body.client_secret !== TEST_CLIENT.secret) {
      return reply.status(400).send({ error: 'invalid_client' });
    }
    const { grant_type, refresh_token = '' } = body;
    const tokens =
      grant_type === 'refresh_token'
        ? state.value.grants[refresh_token] && accessFor(refresh_token)
        : redeem(body);
    return tokens ?? reply.status(400).send({ error: 'invalid_grant' });
  });

  /** Who is calling, or why nobody is. */
  return function callerOf({ headers }: FastifyRequest) {
    const access = accessTokens.get(headers.authorization?.replace('Bearer ', '') ?? '');
    const grant = access && state.value.grants[access.refreshToken];
    const problem = !grant ? 'invalid' : access.expiresAt <= now() ? 'expired' : null;
    return {
      problem,
      email: grant?.email ?? '',
      scopes: grant?.scope.split(' ') ?? [],
      refreshToken: access?.refreshToken ?? '',
    };
  };
}
