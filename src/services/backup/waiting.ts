import { selectLabels } from '../../db/labels';
import { selectKnownPhotos } from '../../db/photos';
import { deleteIdleWaiting, selectExpiredKeys, selectWaitingKeys } from '../../db/waitingPhotos';
import { groupBy } from '../../domain/collections';
import { planMerge, type KeyedLabels } from '../../domain/labels/merge';
import { isLabelled, type LabelStep } from '../../domain/labels/steps';
import { waitingLabelsOf } from '../../domain/photos/candidates';
import type { PhotoKey } from '../../domain/photos/photo';
import { Problem } from '../../domain/problem';
import type { Core } from '../core';
import type { LabelWriter } from '../labels/labelWriter';
import { BIN_TIME } from '../sync/originals';

/** Labels that are waiting for their photos. */
export function createWaiting({ db, clock }: Core, writer: LabelWriter) {
  function stepsRemoving(labels: KeyedLabels[]): LabelStep[] {
    const pairs = labels.flatMap(({ key, tags }) => tags.map((label) => ({ key, label })));
    const named = labels.filter(({ name }) => name !== null);
    return [
      { kind: 'name', namings: named.map(({ key }) => ({ key, name: null })) },
      ...[...groupBy(pairs, ({ label }) => label)].map(([label, photos]): LabelStep => ({
        kind: 'detach',
        tag: writer.tagFor(label),
        keys: photos.map(({ key }) => key),
      })),
    ];
  }

  /** Spares any that have found their photo since the list was drawn. */
  const clear = (keys: PhotoKey[]) =>
    writer.commit(async (tx) => {
      const waiting = new Set(await selectWaitingKeys(tx));
      const stillWaiting = keys.filter((key) => waiting.has(key));
      return stepsRemoving([...(await selectLabels(tx, stillWaiting)).values()]);
    });

  return {
    clear,
    count: async () => (await db.read(selectWaitingKeys)).length,

    list: () =>
      db.read(async (sql) => {
        const labels = await selectLabels(sql, await selectWaitingKeys(sql));
        return labels.size > 0 ? waitingLabelsOf(await selectKnownPhotos(sql), labels) : [];
      }),

    /** Gives labels to the photo that the owner picked. What does not fit there waits on. */
    async assign(from: PhotoKey, to: PhotoKey) {
      let isPartial = false;
      const undo = await writer.commit(async (tx, catalog) => {
        const labels = await selectLabels(tx, [from, to]);
        const [waiting, target] = [labels.get(from), labels.get(to)];
        if (!waiting || !target || !isLabelled(waiting) || catalog.has(from)) {
          throw new Problem('libraryChanged');
        }
        const merge = planMerge([{ ...waiting, key: to }], labels);
        const arrived = [...target.tags, ...merge.tags.map(({ label }) => label)];
        const moved = {
          key: from,
          name: merge.conflicts.length > 0 ? null : waiting.name,
          tags: waiting.tags.filter((label) => arrived.includes(label)),
        };
        isPartial = merge.conflicts.length + merge.overLimit > 0;
        return [...writer.stepsOfMerge(merge, false), ...stepsRemoving([moved])];
      });
      return { undo, isPartial };
    },

    /** Lets go of photos deleted in the app, once the system's bin has let go of them. */
    async expire() {
      const expired = await db.read((sql) => selectExpiredKeys(sql, clock.now()));
      if (expired.length > 0) await clear(expired);
      await db.write((tx) => deleteIdleWaiting(tx, clock.now() - BIN_TIME));
    },
  };
}
