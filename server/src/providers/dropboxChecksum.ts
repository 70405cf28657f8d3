import { createHash } from 'node:crypto';
import type { Checksum } from './storage';

const BLOCK = 4 * 1024 * 1024;

/** Dropbox's content hash: the SHA-256 of the SHA-256 of each block. */
export function createDropboxChecksum(): Checksum {
  const whole = createHash('sha256');
  let block = createHash('sha256');
  let filled = 0;

  function closeBlock() {
    whole.update(block.digest());
    block = createHash('sha256');
    filled = 0;
  }

  return {
    update(chunk) {
      for (let rest = chunk; rest.length > 0;) {
        const part = rest.subarray(0, BLOCK - filled);
        block.update(part);
        filled += part.length;
        rest = rest.subarray(part.length);
        if (filled === BLOCK) closeBlock();
      }
    },

    digest(encoding) {
      if (filled > 0) closeBlock();
      return whole.digest(encoding);
    },
  };
}
