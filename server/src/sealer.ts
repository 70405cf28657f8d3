import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

export const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');

/** Encrypts text for one row. It opens only with the same key and the same `row`. */
export function createSealer(key: Buffer) {
  return {
    seal(text: string, row: string): Buffer {
      const nonce = randomBytes(NONCE_LENGTH);
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(row));
      return Buffer.concat([
        nonce,
        cipher.update(text, 'utf8'),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },

    open(sealed: Buffer, row: string): string | null {
      try {
        const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_LENGTH))
          .setAAD(Buffer.from(row))
          .setAuthTag(sealed.subarray(-TAG_LENGTH));
        const body = sealed.subarray(NONCE_LENGTH, -TAG_LENGTH);
        return Buffer.concat([decipher.update(body), decipher.final()]).toString();
      } catch {
        return null;
      }
    },
  };
}

export type Sealer = ReturnType<typeof createSealer>;
