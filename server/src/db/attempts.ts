import type { Database } from 'better-sqlite3';
import { uploadReply, type UploadReply } from '../../../src/api/contract';
import type { Sealer } from '../sealer';

interface Job {
  accountHash: string;
  jobId: string;
}

/** What has been tried for each job. A reply names the photo, so it is stored encrypted. */
export function createAttempts(db: Database, sealer: Sealer, now: () => number) {
  const ofJob = 'accountHash = @accountHash AND jobId = @jobId';
  const select = db.prepare<Job, { checksum: string; sealedReply: Buffer | null }>(
    `SELECT checksum, sealedReply FROM UploadAttempt WHERE ${ofJob}`,
  );
  const insert = db.prepare(
    'INSERT OR REPLACE INTO UploadAttempt VALUES (@accountHash, @jobId, @checksum, NULL, @startedAt)',
  );
  const update = db.prepare(`UPDATE UploadAttempt SET sealedReply = @sealedReply WHERE ${ofJob}`);
  const removeOld = db.prepare('DELETE FROM UploadAttempt WHERE startedAt < ?');

  return {
    of(job: Job): { checksums: string[]; reply: UploadReply | null } {
      const rows = select.all(job);
      const reply = rows[0]?.sealedReply && sealer.open(rows[0].sealedReply, job.jobId);
      return {
        checksums: rows.map(({ checksum }) => checksum),
        reply: reply ? uploadReply.parse(JSON.parse(reply)) : null,
      };
    },

    begin: (job: Job, checksum: string) => void insert.run({ ...job, checksum, startedAt: now() }),
    finish: (job: Job, reply: UploadReply) =>
      void update.run({ ...job, sealedReply: sealer.seal(JSON.stringify(reply), job.jobId) }),
    deleteBefore: (time: number) => void removeOld.run(time),
  };
}

export type Attempts = ReturnType<typeof createAttempts>;
