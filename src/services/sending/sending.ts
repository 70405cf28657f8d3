import { selectLabels } from '../../db/labels';
import { NO_LABELS } from '../../domain/labels/steps';
import type { PhotoKey } from '../../domain/photos/photo';
import { Problem } from '../../domain/problem';
import { createUniqueNamer, jpegName } from '../../domain/sending/fileNames';
import { MAX_EMAIL_BYTES, MAX_PHOTOS_PER_SEND, sideForEmail } from '../../domain/sending/limits';
import type { Task } from '../../types/task';
import type { Core } from '../core';
import type { PhotoTools } from '../photoTools';
import type { UploadHistory } from '../uploads/history';
import type { Audience } from './exporter';

export type Channel = 'share' | 'email' | 'smallerEmail' | 'files';
type SendOutcome = 'handedOver' | 'cancelled' | 'noMailAccount' | 'tooLargeForEmail';

/** Prepares photos and hands them to the share sheet, the mail composer or Files. */
export function createSending(core: Core, tools: PhotoTools, history: UploadHistory) {
  const { db, preferences } = core;
  const { sharing } = core.device;

  async function handOver(
    channel: Channel,
    uris: string[],
    keys: PhotoKey[],
  ): Promise<SendOutcome> {
    if (channel === 'share') await sharing.share(uris, 'image/jpeg');
    else if (channel !== 'files') await sharing.email(uris);
    else if (await sharing.saveToFiles?.(uris)) {
      await db.write((tx) => history.record(tx, keys, { provider: 'icloud' }));
    } else return 'cancelled';
    return 'handedOver';
  }

  return async function send(keys: PhotoKey[], channel: Channel, task: Task): Promise<SendOutcome> {
    const isEmail = channel === 'email' || channel === 'smallerEmail';
    if (keys.length > MAX_PHOTOS_PER_SEND) throw new Problem('tooManyToSend');
    if (isEmail && !(await sharing.canEmail())) return 'noMailAccount';

    const photos = await tools.originals.verify(keys);
    const labelsByKey = await db.read((sql) => selectLabels(sql, keys));
    const { shareLocation, embedLabels } = preferences.getState();
    const longestSide = channel === 'smallerEmail' ? sideForEmail(photos.length) : undefined;
    const folder = tools.temporary.newFolder();
    const uniqueName = createUniqueNamer();

    async function prepareAndHandOver(): Promise<SendOutcome> {
      const uris: string[] = [];
      let bytes = 0;
      for (const photo of photos) {
        task.onProgress(uris.length, photos.length);
        const labels = labelsByKey.get(photo.key) ?? NO_LABELS;
        const audience: Audience =
          channel === 'files'
            ? { kind: 'owner', labels: embedLabels ? labels : NO_LABELS }
            : { kind: 'others', withLocation: shareLocation, longestSide };
        // The share sheet does not show file names, so a private name could leave unseen.
        const name = jpegName(channel === 'share' ? null : labels.name, photo.takenAt);
        const uri = folder.uriOf(uniqueName(name));
        bytes += await tools.exportPhoto(photo, audience, uri);
        uris.push(uri);
        if (task.signal.aborted) return 'cancelled';
        if (isEmail && bytes > MAX_EMAIL_BYTES) return 'tooLargeForEmail';
      }
      task.onProgress(uris.length, photos.length);
      const sentKeys = photos.map(({ key }) => key);
      return handOver(channel, uris, sentKeys);
    }

    let outcome: SendOutcome | undefined;
    try {
      return (outcome = await prepareAndHandOver());
    } finally {
      const mayStillBeRead = outcome === 'handedOver' && channel !== 'files';
      if (!mayStillBeRead) await folder.discard();
    }
  };
}
