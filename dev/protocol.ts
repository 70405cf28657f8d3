import { z } from 'zod';
import type { Labels } from '../src/domain/labels/steps';
import type { Asset } from '../src/domain/photos/photo';

const permission = z.enum(['undetermined', 'granted', 'limited', 'denied']);

export const phoneSettings = z.strictObject({
  permission,
  limitedTo: z.array(z.string()),
  online: z.boolean(),
  wifi: z.boolean(),
  storageFull: z.boolean(),
  mailAccount: z.boolean(),
  camera: z.union([
    permission.exclude(['limited']),
    z.boolean().transform((on) => (on ? 'granted' : 'denied')),
  ]),
});

const seedPhoto = z.object({
  id: z.coerce.string(),
  takenAt: z.int().nullable(),
  filename: z.string().optional(),
  name: z.string().nullish(),
  tags: z.array(z.string()).optional(),
});

export const resetBody = z.object({
  permission: permission.default('undetermined'),
  photos: z.array(seedPhoto).max(1_000_000).optional(),
});

export const CLOUD_FAULTS = [
  'revoke',
  'expire',
  'drop-reply',
  'busy',
  'corrupt',
  'full',
  'down',
] as const;

export type CloudFault = (typeof CLOUD_FAULTS)[number];
export type PhoneSettings = z.infer<typeof phoneSettings>;
export type SeedPhoto = z.infer<typeof seedPhoto>;
export type LabelledAsset = Asset & Labels;

export interface PhoneStatus {
  installId: string;
  /** Changes whenever an id may have come to mean another picture. */
  numbering: string;
  settings: PhoneSettings;
}

export type PhoneEvent =
  | { kind: 'settings' | 'library' | 'outbox'; status: PhoneStatus }
  | { kind: 'link'; status: PhoneStatus; url: string };

export interface OutboxItem {
  kind: string;
  files: { name: string; url: string }[];
}
