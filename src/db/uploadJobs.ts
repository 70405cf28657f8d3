import type { UploadReply } from '../api/contract';
import type { PhotoKey } from '../domain/photos/photo';
import type { JobState, UploadFailure, UploadJob } from '../domain/uploads/job';
import type { Provider } from '../domain/uploads/providers';
import type { Reader, Transaction } from './database';
import { LIST, selectJson } from './json';

export type JobCounts = Record<JobState, number>;

type NewJob = Pick<UploadJob, 'id' | 'photoKey' | 'provider' | 'fileName' | 'folder' | 'labels'>;

export const insertJobs = (tx: Transaction, jobs: NewJob[], now: number) =>
  tx.run(
    `INSERT INTO UploadJob (id, photoKey, assetId, provider, fileName, folder, labels, createdAt)
     SELECT value ->> 'id', photoKey, assetId, value ->> 'provider', value ->> 'fileName',
            value ->> 'folder', value ->> 'labels', ?
     FROM json_each(?) CROSS JOIN PhotoMeta ON photoKey = value ->> 'photoKey'`,
    [now, JSON.stringify(jobs)],
  );

export const selectUnfinishedJobs = (sql: Reader, keys: PhotoKey[]) =>
  sql.all<UploadJob>(`SELECT * FROM UploadJob WHERE photoKey IN ${LIST} AND state <> 'done'`, [
    JSON.stringify(keys),
  ]);

export async function countJobs(sql: Reader): Promise<JobCounts> {
  const counts = await selectJson<Partial<JobCounts>>(
    sql,
    `SELECT json_group_object(state, jobs)
     FROM (SELECT state, count(*) AS jobs FROM UploadJob GROUP BY state)`,
  );
  return { queued: 0, uploading: 0, done: 0, failed: 0, ...counts };
}

/** A stretch of the queue as its screen lists it: what needs attention comes first. */
export const selectJobPage = (sql: Reader, offset: number, limit: number) =>
  sql.all<UploadJob>(
    `SELECT * FROM UploadJob
     ORDER BY instr('uploading failed queued done', state), rowid LIMIT ? OFFSET ?`,
    [limit, offset],
  );

/**
 * The job whose turn comes first, and when. A job that waits for a retry keeps a copy of its
 * photo, so no new one starts while `mostWaiting` do.
 */
export async function selectNextJob(
  sql: Reader,
  provider: Provider,
  now: number,
  mostWaiting: number,
) {
  const queued = `FROM UploadJob WHERE state = 'queued' AND provider = ?`;
  const [job] = await sql.all<(UploadJob & { dueAt: number }) | undefined>(
    `SELECT job.*, max(notBefore, pausedUntil, ?) AS dueAt FROM (
       SELECT * FROM (SELECT * ${queued} AND notBefore > 0 ORDER BY notBefore LIMIT 1)
       UNION ALL
       SELECT * FROM (SELECT * ${queued} AND notBefore = 0 ORDER BY rowid LIMIT 1)
       WHERE (SELECT count(*) ${queued} AND notBefore > 0) < ?
     ) job JOIN CloudAccount USING (provider) ORDER BY dueAt, notBefore DESC LIMIT 1`,
    [now, provider, provider, provider, mostWaiting],
  );
  return job;
}

interface Progress extends Pick<UploadJob, 'state' | 'attempts' | 'error'> {
  notBefore?: number;
}

export const updateJob = (
  tx: Transaction,
  id: string,
  { state, attempts, error, notBefore }: Progress,
) =>
  tx.run('UPDATE UploadJob SET state = ?, attempts = ?, error = ?, notBefore = ? WHERE id = ?', [
    state,
    attempts,
    error,
    notBefore ?? 0,
    id,
  ]);

export const finishJob = (tx: Transaction, id: string, { remoteId, remotePath }: UploadReply) =>
  tx.run(
    `UPDATE UploadJob
     SET state = 'done', attempts = attempts + 1, error = NULL, remoteId = ?, remotePath = ?
     WHERE id = ?`,
    [remoteId, remotePath, id],
  );

export const failQueuedJobs = (tx: Transaction, provider: Provider, error: UploadFailure) =>
  tx.run(
    `UPDATE UploadJob SET state = 'failed', error = ? WHERE state = 'queued' AND provider = ?`,
    [error, provider],
  );

export const requeueInterruptedJobs = (tx: Transaction, provider: Provider) =>
  tx.run(`UPDATE UploadJob SET state = 'queued' WHERE state = 'uploading' AND provider = ?`, [
    provider,
  ]);

export const selectJobIds = (sql: Reader, states: JobState[]) =>
  selectJson<string[]>(sql, `SELECT json_group_array(id) FROM UploadJob WHERE state IN ${LIST}`, [
    JSON.stringify(states),
  ]);

/** A job that its folder failed takes the folder of today. Any other goes where it first went. */
export const retryJobs = (tx: Transaction, ids: string[], folder: string) =>
  tx.run(
    `UPDATE UploadJob
     SET state = 'queued', attempts = 0, notBefore = 0, error = NULL,
         folder = iif(error IN ('badDestination', 'notAllowed'), ?, folder)
     WHERE state = 'failed' AND id IN ${LIST}`,
    [folder, JSON.stringify(ids)],
  );

export const deleteJobs = (tx: Transaction, ids: string[]) =>
  tx.run(`DELETE FROM UploadJob WHERE id IN ${LIST}`, [JSON.stringify(ids)]);
