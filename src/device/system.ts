import type { Appearance } from '../domain/preferences/preferences';
import type { Unsubscribe } from '../types/subscription';

export interface System {
  /** A language tag such as "en-GB". */
  locale: string;
  appVersion: string;
  /** A UUID from a secure source. */
  randomId(): string;
  sha256Base64(text: string): Promise<string>;
  openSettings(): Promise<void>;
  /** Makes the keyboard and the system's sheets match the app. */
  setAppearance(appearance: Appearance): void;
  /** Called with false when the app leaves the screen, and with true when it returns. */
  onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
  /** Takes over Android's back button. The latest handler gets the press. */
  onBack(handler: () => void): Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
  /** A light haptic. */
  tick(): void;
}
