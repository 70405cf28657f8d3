import { createHash } from 'node:crypto';
import type { Api } from '../../src/api/client';
import type { Provider } from '../../src/domain/uploads/providers';
import { signInThroughBrowser } from './cloudRig';

const codeVerifier = 'v'.repeat(64);

/** What the app would post to `connect` after a sign-in. */
export async function signInCode(api: Api, provider: Provider, login?: { email: string }) {
  const query = {
    state: 's'.repeat(20),
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
  };
  const link = await signInThroughBrowser(api.authorizeUrl(provider, query), login);
  return { code: new URL(link).searchParams.get('code') ?? '', codeVerifier };
}
