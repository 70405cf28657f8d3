import type { UploadReply } from '../../src/api/contract';
import type { Attempts } from './db/attempts';
import type { Delivery } from './providers/storage';
import type { Session } from './sessions';

/** Puts each job's photo in its cloud exactly once. */
export function createUploader(attempts: Attempts) {
  const lastInLine = new Map<string, Promise<unknown>>();

  async function deliver({ cloud, call }: Session, delivery: Delivery): Promise<UploadReply> {
    const job = { accountHash: delivery.account, jobId: delivery.jobId };
    const earlier = attempts.of(job);
    if (earlier.reply) return earlier.reply;

    // An attempt without a reply may have stored the photo all the same.
    let reply =
      earlier.checksums.length > 0
        ? await cloud.findEarlier(call, delivery, earlier.checksums)
        : null;
    if (!reply) {
      attempts.begin(job, delivery.checksum);
      reply = await cloud.upload(call, delivery);
    }
    attempts.finish(job, reply);
    return reply;
  }

  return {
    /** One at a time for each account: a retry waits for its first try, and no folder is made twice. */
    upload(session: Session, delivery: Delivery): Promise<UploadReply> {
      const { account } = delivery;
      const result = Promise.resolve(lastInLine.get(account)).then(() =>
        deliver(session, delivery),
      );
      const over: Promise<unknown> = Promise.allSettled([result]).then(
        () => lastInLine.get(account) === over && lastInLine.delete(account),
      );
      lastInLine.set(account, over);
      return result;
    },

    /** Waits for uploads whose phones have hung up, too. */
    finish: () => Promise.all(lastInLine.values()),
  };
}

export type Uploader = ReturnType<typeof createUploader>;
