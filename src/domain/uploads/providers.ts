/** The clouds that the server uploads to. */
export const PROVIDERS = ['dropbox', 'gdrive'] as const;
export type Provider = (typeof PROVIDERS)[number];

/** iCloud is reached through Save to Files, without the server. */
export const DESTINATIONS = ['icloud', ...PROVIDERS] as const;
export type Destination = (typeof DESTINATIONS)[number];
