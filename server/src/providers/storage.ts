import type { UploadReply } from '../../../src/api/contract';
import type { Call } from './http';
import type { SignInRules } from './oauth';

export interface Checksum {
  update(chunk: Buffer): unknown;
  digest(encoding: 'hex'): string;
}

export interface Delivery {
  account: string;
  jobId: string;
  folder: string;
  name: string;
  date: Date;
  file: Blob;
  checksum: string;
}

/** What differs from one cloud to the next. */
export interface Storage {
  signIn: SignInRules;
  account(call: Call): Promise<{ id: string; label: string }>;
  revoke(call: Call, refreshToken: string): Promise<unknown>;
  /** Whether revoking one phone's token ends those of the owner's other phones too. */
  revokesWholeAccount: boolean;
  createChecksum(): Checksum;
  upload(call: Call, delivery: Delivery): Promise<UploadReply>;
  /** The file that an earlier attempt stored, given the checksums of what was sent. */
  findEarlier(call: Call, delivery: Delivery, checksums: string[]): Promise<UploadReply | null>;
}

export const pathOf = (folder: string, name: string) => `${folder.replace(/\/$/, '')}/${name}`;
