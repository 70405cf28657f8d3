import type { Services } from './createServices';

/**
 * Starts what runs by itself. It resolves as soon as the first screen can be chosen, and
 * `settled` once the index is loaded and the first sync is over.
 */
export async function launch(services: Services) {
  const { device, library, sync, automaticCopy, accounts, uploads } = services;

  await Promise.all([automaticCopy.restoreIntoEmptyDatabase(), sync.checkAccess()]);

  /** None of this is urgent, and what fails is tried again at the next return. */
  async function onReturn() {
    void accounts.endRetiredHandles();
    await sync.run();
    const { hasScanned, failed } = sync.store.getState();
    await Promise.allSettled([
      services.temporary.sweep(),
      // A photo restored from the bin must have had its chance to be seen.
      hasScanned && !failed && services.waiting.expire(),
    ]);
  }

  const subscriptions = [
    library.onLabelsChange(automaticCopy.writeWhenQuiet),
    device.network.onChange((network) => {
      uploads.adjust(network);
      if (network.online) void accounts.endRetiredHandles();
    }),
    device.system.onForegroundChange((inForeground) => {
      uploads.adjust({ inForeground });
      void (inForeground ? onReturn() : automaticCopy.writeIfDue().catch(() => {}));
    }),
    sync.stop,
    uploads.stop,
    automaticCopy.stop,
  ];

  async function resumeUploads() {
    await accounts.matchHandlesToAccounts().catch(() => {});
    uploads.adjust({ ...(await device.network.getState()), inForeground: true });
  }

  async function settle() {
    await library.load(services.preferences.getState().sortOrder);
    automaticCopy.writeWhenQuiet();
    await Promise.allSettled([onReturn(), resumeUploads()]);
  }

  return { settled: settle(), stop: () => subscriptions.forEach((stop) => stop()) };
}
