import type * as MailModule from 'expo-mail-composer';
import type * as SharingModule from 'expo-sharing';
import type ShareModule from 'react-native-share';
import type { Sharing } from '../sharing';
import type { Platform } from './photoLibrary';

interface Modules {
  shareOne: typeof SharingModule;
  shareMany: typeof ShareModule;
  mail: typeof MailModule;
}

export function expoSharing({ shareOne, shareMany, mail }: Modules, platform: Platform): Sharing {
  async function saveToFiles(urls: string[]): Promise<boolean> {
    try {
      return (await shareMany.open({ urls, saveToFiles: true, failOnCancel: false })).success;
    } catch (error) {
      if ((error as { code?: string }).code === 'CANCELLED') return false;
      throw error;
    }
  }

  return {
    async share(urls, mimeType) {
      if (urls.length === 1) await shareOne.shareAsync(urls[0], { mimeType });
      else await shareMany.open({ urls, type: mimeType, failOnCancel: false });
    },
    saveToFiles: platform.OS === 'ios' ? saveToFiles : null,
    canEmail: () => mail.isAvailableAsync(),
    email: async (attachments) => void (await mail.composeAsync({ attachments })),
  };
}
