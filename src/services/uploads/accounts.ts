import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { ApiError, type Api } from '../../api/client';
import { callbackQuery } from '../../api/contract';
import {
  selectConnectedAccounts,
  updateAccount,
  type ConnectedAccounts,
} from '../../db/cloudAccounts';
import { failQueuedJobs } from '../../db/uploadJobs';
import { Problem } from '../../domain/problem';
import { PROVIDERS, type Provider } from '../../domain/uploads/providers';
import type { Core } from '../core';
import { createHandles } from './handles';

function signInProblem(error: unknown): never {
  if (!(error instanceof ApiError)) throw error;
  if (error.status === null) throw new Problem('serverUnreachable');
  throw new Problem(error.status === 403 ? 'scopeDenied' : 'signInFailed');
}

const base64Url = (base64: string) =>
  base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');

/** Connects and disconnects the owner's cloud accounts. */
export async function loadAccounts({ db, device, clock }: Core, api: Api | null) {
  const { secrets, signIn, system } = device;
  const handles = createHandles(secrets, api);
  const connected = await db.read(selectConnectedAccounts);
  const store = createStore<ConnectedAccounts>(() => connected);
  const lock = new Mutex();
  const isConnected = (provider: Provider) => store.getState()[provider] !== undefined;

  const record = (provider: Provider, label: string | null) =>
    db.write(async (tx) => {
      await updateAccount(tx, provider, label, clock.now());
      if (label === null) await failQueuedJobs(tx, provider, 'reconnect');
      tx.afterCommit(() => store.setState({ [provider]: label ?? undefined }));
    });

  async function forget(provider: Provider) {
    await record(provider, null);
    await handles.retire(provider);
    void handles.endRetired();
  }

  /** The providers that the server is set up for. */
  async function offered(): Promise<Provider[]> {
    const health = await api
      ?.health()
      .catch(() => Promise.reject(new Problem('serverUnreachable')));
    return PROVIDERS.filter((provider) => health?.providers.includes(provider));
  }

  /**
   * Redeems the code that the browser brought back, and resolves false if there is none to redeem.
   * On Android both the browser session and the app link report it, in either order.
   */
  const finishSignIn = (provider: Provider, params: unknown) =>
    lock.runExclusive(async () => {
      const reply = callbackQuery.safeParse(params).data;
      const [state, codeVerifier] = (await secrets.get(`signIn.${provider}`))?.split(' ') ?? [];
      if (!api || !state || reply?.state !== state) return false;
      await secrets.remove(`signIn.${provider}`);
      if (reply.error === 'access_denied') return false;
      if (!reply.code) throw new Problem('signInFailed');

      const account = await api
        .connect(provider, { code: reply.code, codeVerifier })
        .catch(signInProblem);
      await handles.replace(provider, account.handle);
      await record(provider, account.accountLabel);
      void handles.endRetired();
      return true;
    });

  return {
    store,
    offered,
    finishSignIn,
    handleOf: handles.current,
    endRetiredHandles: handles.endRetired,
    disconnect: (provider: Provider) => lock.runExclusive(() => forget(provider)),

    /** Signs in if need be, and resolves to whether the account is connected afterwards. */
    async ensureConnected(provider: Provider): Promise<boolean> {
      if (isConnected(provider)) return true;
      if (!api || !(await offered()).includes(provider)) throw new Problem('providerUnavailable');
      const [state, verifier] = [system.randomId(), system.randomId() + system.randomId()];
      await secrets.set(`signIn.${provider}`, `${state} ${verifier}`);

      const challenge = base64Url(await system.sha256Base64(verifier));
      const url = api.authorizeUrl(provider, { state, code_challenge: challenge });
      const returned = await signIn.open(url, `oauth/${provider}`);
      if (returned)
        await finishSignIn(provider, Object.fromEntries(new URL(returned).searchParams));
      return isConnected(provider);
    },

    /** A refusal of a handle that has been replaced since says nothing of the new one. */
    noteRefused: (provider: Provider, handle: string | null) =>
      lock.runExclusive(async () => {
        if ((await handles.current(provider)) === handle) await forget(provider);
      }),

    /** A restored database comes without handles, and an iPhone's handles outlive a reinstall. */
    matchHandlesToAccounts: () =>
      lock.runExclusive(async () => {
        for (const provider of PROVIDERS) {
          const hasHandle = (await handles.current(provider)) !== null;
          if (hasHandle !== isConnected(provider)) await forget(provider);
        }
      }),
  };
}

export type Accounts = Awaited<ReturnType<typeof loadAccounts>>;
