import { selectBackupRows, selectKeysWorthKeeping } from '../../db/backupRows';
import type { Reader } from '../../db/database';
import { selectLabels } from '../../db/labels';
import { reserveKeys, selectLibraryState } from '../../db/libraryState';
import { selectKnownPhotos } from '../../db/photos';
import { insertImported } from '../../db/waitingPhotos';
import { formatBackup, parseBackup, type BackupEntry } from '../../domain/backup/backupFile';
import { MAX_BACKUP_BYTES } from '../../domain/backup/limits';
import { matchEntries } from '../../domain/backup/matchEntries';
import { chunked } from '../../domain/collections';
import { fileStampOf } from '../../domain/dates/stamp';
import { planMerge, previewOf, type MergePreview } from '../../domain/labels/merge';
import { isLabelled } from '../../domain/labels/steps';
import { Problem } from '../../domain/problem';
import { DESTINATIONS } from '../../domain/uploads/providers';
import type { Core } from '../core';
import type { LabelWriter, Undo } from '../labels/labelWriter';
import type { Sync } from '../sync/sync';
import type { TemporaryFiles } from '../temporaryFiles';
import type { UploadHistory } from '../uploads/history';

/** An import that has changed nothing yet. */
export interface PendingImport {
  preview: MergePreview;
  apply(options: { replaceNames: boolean }): Promise<Undo>;
}

interface Collaborators {
  writer: LabelWriter;
  sync: Sync;
  temporary: TemporaryFiles;
  history: UploadHistory;
}

/** Small enough that a label saved meanwhile does not wait long for the database. */
const ROWS_PER_READ = 2000;

export function createBackup({ db, device, clock }: Core, collaborators: Collaborators) {
  const { writer, sync, temporary, history } = collaborators;
  const { files, sharing } = device;

  async function compose(): Promise<string> {
    const rows: string[] = [];
    for (const keys of chunked(await db.read(selectKeysWorthKeeping), ROWS_PER_READ)) {
      rows.push(...(await db.read((sql) => selectBackupRows(sql, keys))));
    }
    return formatBackup(rows);
  }

  async function planImport(sql: Reader, entries: BackupEntry[]) {
    const { matched, unmatched } = matchEntries(entries, await selectKnownPhotos(sql));
    const { lastKey } = await selectLibraryState(sql);
    const newlyWaiting = unmatched.map((entry, i) => ({ ...entry, key: lastKey + 1 + i }));
    const incoming = matched.map(([{ name, tags }, { key }]) => ({ key, name, tags }));
    const merge = planMerge(incoming.concat(newlyWaiting), await selectLabels(sql));

    const found = matched.filter(([entry, { state }]) => state === 'present' && isLabelled(entry));
    const labelled = incoming.filter(isLabelled).length + unmatched.filter(isLabelled).length;
    return {
      merge,
      newlyWaiting,
      preview: previewOf(merge, found.length, labelled - found.length),
    };
  }

  const apply = (entries: BackupEntry[], { replaceNames = false, withUploads = false }) =>
    writer.commit(async (tx) => {
      const { merge, newlyWaiting } = await planImport(tx, entries);
      await reserveKeys(tx, newlyWaiting.length);
      await insertImported(tx, newlyWaiting, clock.now());
      for (const provider of withUploads ? DESTINATIONS : []) {
        const uploaded = newlyWaiting.filter(({ uploadedTo }) => uploadedTo.includes(provider));
        const keys = uploaded.map(({ key }) => key);
        await history.record(tx, keys, { provider });
      }
      return writer.stepsOfMerge(merge, replaceNames);
    });

  return {
    compose,

    /** For an empty database: everything waits, and the first sync hands it out. */
    restore: (bytes: Uint8Array) => apply(parseBackup(bytes), { withUploads: true }),

    async share() {
      const date = fileStampOf(clock.now()).split(' ')[0];
      const uri = temporary.newFolder().uriOf(`Tagroll labels ${date}.json`);
      await files.write(uri, await compose()).catch(temporary.explainFailure);
      await sharing.share([uri], 'application/json');
    },

    /** Takes the picker's copy of a file, and removes it. */
    async open(uri: string): Promise<PendingImport> {
      if (((await files.sizeOf(uri)) ?? 0) > MAX_BACKUP_BYTES) {
        await temporary.discard(uri);
        throw new Problem('backupTooLarge');
      }
      const entries = parseBackup(await temporary.consume(uri));
      await sync.run();
      const { preview } = await db.read((sql) => planImport(sql, entries));
      return { preview, apply: (options) => apply(entries, options) };
    },
  };
}

export type Backup = ReturnType<typeof createBackup>;
