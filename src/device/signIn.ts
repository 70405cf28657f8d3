/** The browser leg of a provider's sign-in. */
export interface SignIn {
  /** The address that the browser came back to, or null when it was dismissed. */
  open(url: string, returnPath: string): Promise<string | null>;
}
