import type { FastifyInstance } from 'fastify';
import {
  authorizeQuery,
  callbackQuery,
  connectBody,
  type ConnectReply,
} from '../../../src/api/contract';
import type { Config } from '../config';
import type { Grants } from '../db/grants';
import type { Providers } from '../providers';
import { withToken } from '../providers/http';
import type { SessionFor } from '../sessions';

interface Options {
  config: Config;
  providers: Providers;
  grants: Grants;
  sessionFor: SessionFor;
}

export async function accountRoutes(
  app: FastifyInstance,
  { config, providers, grants, sessionFor }: Options,
) {
  const tight = { config: { rateLimit: { max: config.SIGN_INS_PER_MINUTE } } };
  app.addHook('onRequest', async (_, reply) => void reply.header('Cache-Control', 'no-store'));

  app.get('/cloud/:provider/authorize', tight, async ({ params, query }, reply) =>
    reply.redirect(providers.named(params).oauth.authorizeUrl(authorizeQuery.parse(query))),
  );

  // Only the app holds the verifier, so the code goes on to it unused.
  app.get('/cloud/:provider/callback', tight, async ({ params, query }, reply) => {
    const { name } = providers.named(params);
    return reply.redirect(
      `${config.APP_URL}/${name}?${new URLSearchParams(callbackQuery.parse(query))}`,
    );
  });

  app.post('/cloud/:provider/connect', tight, async ({ params, body }): Promise<ConnectReply> => {
    const cloud = providers.named(params);
    const { accessToken, refreshToken } = await cloud.oauth.exchange(connectBody.parse(body));
    const account = await cloud.account(withToken(accessToken));
    return {
      accountLabel: account.label,
      handle: grants.issue(cloud.name, account.id, refreshToken),
    };
  });

  app.delete('/cloud/:provider', async ({ params, headers, log }, reply) => {
    const session = sessionFor(providers.named(params), headers.authorization);
    if (session) {
      const { cloud, grant, call } = session;
      grants.delete(grant);
      if (!(cloud.revokesWholeAccount && grants.isAccountInUse(grant))) {
        await cloud
          .revoke(call, grant.refreshToken)
          .catch(() => log.warn('The token was not revoked'));
      }
    }
    return reply.status(204).send();
  });
}
