import * as Manipulator from 'expo-image-manipulator';
import * as Sqlite from 'expo-sqlite';
import type { Device } from '../../src/device/device';
import { expoImages } from '../../src/device/expo/images';
import { openExpoDatabase } from '../../src/device/expo/sqlite';
import type { Network } from '../../src/device/network';
import type { Secrets } from '../../src/device/secrets';
import type { Sharing } from '../../src/device/sharing';
import type { SignIn } from '../../src/device/signIn';
import { browserCamera } from './camera';
import { standInFiles } from './files';
import { call, fetchOk, type PhoneLink } from './phoneLink';
import { standInPhotoLibrary } from './photoLibrary';
import { askToSend } from './prompts';
import { browserSystem } from './system';

async function send(kind: 'share' | 'email' | 'files', uris: string[]): Promise<boolean> {
  const isSent = await askToSend(kind, uris);
  if (isSent) await call('POST', '/dev/outbox', { kind, uris });
  return isSent;
}

const standInSharing = (phone: PhoneLink): Sharing => ({
  share: async (uris) => void (await send('share', uris)),
  email: async (uris) => void (await send('email', uris)),
  saveToFiles: (uris) => send('files', uris),
  canEmail: async () => phone.settings().mailAccount,
});

const secrets: Secrets = {
  get: async (key) => (await call<Record<string, string>>('GET', '/dev/secrets'))[key] ?? null,
  set: (key, value) => call('PATCH', '/dev/secrets', { key, value }),
  remove: (key) => call('PATCH', '/dev/secrets', { key }),
};

function standInNetwork(phone: PhoneLink): Network {
  const state = () => ({ online: phone.settings().online, wifi: phone.settings().wifi });
  return {
    getState: async () => state(),
    onChange: (listener) => phone.onSettingsChange(['online', 'wifi'], () => listener(state())),
  };
}

/** The stand-in phone hears of the return as an app link, and then closes the popup. */
const popupSignIn = (phone: PhoneLink): SignIn => ({
  open: (url, returnPath) =>
    new Promise((resolve) => {
      const popup = window.open(url, 'sign-in', 'popup,width=420,height=560');
      const watch = setInterval(() => (!popup || popup.closed) && finish(null), 300);
      const stopListening = phone.listen(
        (event) => event.kind === 'link' && event.url.includes(returnPath) && finish(event.url),
      );

      function finish(returned: string | null) {
        clearInterval(watch);
        stopListening();
        setTimeout(() => popup?.close(), 200);
        resolve(returned);
      }
    }),
});

export async function standInDevice(phone: PhoneLink): Promise<Device> {
  const files = standInFiles(phone);
  return {
    openDatabase: () => openExpoDatabase(Sqlite),
    photos: standInPhotoLibrary(phone),
    files,
    images: expoImages(Manipulator, files),
    camera: await browserCamera(phone),
    sharing: standInSharing(phone),
    secrets,
    network: standInNetwork(phone),
    signIn: popupSignIn(phone),
    system: browserSystem(phone),
    backend: {
      url: `${location.origin}/api`,
      filePart: async (uri) => (await fetchOk(uri)).blob(),
    },
  };
}
