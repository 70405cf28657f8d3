/** Every URI is an already-named file in the cache. Android cannot tell sent from cancelled. */
export interface Sharing {
  share(fileUris: string[], mimeType: string): Promise<void>;
  /** The way into iCloud Drive; null on Android. Resolves false on cancel. */
  saveToFiles: ((fileUris: string[]) => Promise<boolean>) | null;
  canEmail(): Promise<boolean>;
  email(fileUris: string[]): Promise<void>;
}
