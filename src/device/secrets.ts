/** Secure storage. A rejection means "try later", as on a locked iPhone; null means "not there". */
export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
