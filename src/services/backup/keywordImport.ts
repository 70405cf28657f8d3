import type { Reader } from '../../db/database';
import {
  countScanned,
  deleteScanned,
  insertScanned,
  selectScanned,
  selectUnscannedKeys,
  type ScannedPhoto,
} from '../../db/keywordScan';
import { selectLabels } from '../../db/labels';
import { chunked } from '../../domain/collections';
import { planMerge, previewOf } from '../../domain/labels/merge';
import { isLabelled } from '../../domain/labels/steps';
import { labelsFromKeywords } from '../../domain/metadata/keywords';
import type { KnownPhoto } from '../../domain/photos/identity';
import type { Task } from '../../types/task';
import type { Core } from '../core';
import type { LabelWriter } from '../labels/labelWriter';
import { metadataOfFile } from '../sending/exporter';
import type { Originals } from '../sync/originals';
import type { PendingImport } from './backup';

export interface LeftOut {
  inCloud: number;
  unreadable: number;
  tooLong: string[];
}

/** Read side by side, and stored together. */
const PHOTOS_PER_BATCH = 16;

/** Reads the titles and keywords that other programs wrote into the photos' files. */
export function createKeywordImport(core: Core, writer: LabelWriter, originals: Originals) {
  const { db, library } = core;
  const { photos, files } = core.device;

  async function read({
    key,
    assetId,
  }: KnownPhoto): Promise<ScannedPhoto | 'inCloud' | 'unreadable'> {
    try {
      if (!(await photos.isOnDevice(assetId))) return 'inCloud';
      const metadata = await metadataOfFile(files, await photos.originalUri(assetId));
      return { key, ...labelsFromKeywords(metadata) };
    } catch {
      return 'unreadable';
    }
  }

  async function plan(sql: Reader) {
    const scanned = await selectScanned(sql);
    const labelled = scanned.filter(isLabelled);
    return { scanned, labelled, merge: planMerge(labelled, await selectLabels(sql)) };
  }

  const apply: PendingImport['apply'] = ({ replaceNames }) =>
    writer.commit(async (tx) => {
      const { merge } = await plan(tx);
      await deleteScanned(tx);
      return writer.stepsOfMerge(merge, replaceNames);
    });

  return {
    countScanned: () => db.read(countScanned),
    forgetScan: () => db.write(deleteScanned),

    /** Goes on from where it was stopped, and resolves to null if it is stopped again. */
    async scan(task: Task): Promise<(PendingImport & { leftOut: LeftOut }) | null> {
      const keys = await db.read(selectUnscannedKeys);
      const total = Math.max(keys.length, library.view().catalog.size);
      const skipped = { inCloud: 0, unreadable: 0 };
      let done = total - keys.length;

      for (const batch of chunked(keys, PHOTOS_PER_BATCH)) {
        task.onProgress(done, total);
        const found: ScannedPhoto[] = [];
        for (const result of await Promise.all((await originals.verify(batch)).map(read))) {
          if (typeof result === 'string') skipped[result]++;
          else found.push(result);
        }
        await db.write((tx) => insertScanned(tx, found));
        done += batch.length;
        if (task.signal.aborted) return null;
      }

      const { scanned, labelled, merge } = await db.read(plan);
      const tooLong = [...new Set(scanned.flatMap((photo) => photo.tooLong))];
      return {
        preview: previewOf(merge, labelled.length, 0),
        leftOut: { ...skipped, tooLong },
        apply,
      };
    },
  };
}
