import type * as WebBrowserModule from 'expo-web-browser';
import type { SignIn } from '../signIn';

export const expoSignIn = (browser: typeof WebBrowserModule): SignIn => ({
  async open(url, returnPath) {
    const result = await browser.openAuthSessionAsync(url, `tagroll://${returnPath}`);
    return result.type === 'success' ? result.url : null;
  },
});
