import type { Database } from '../../src/db/database';
import type { Device } from '../../src/device/device';
import { planMerge } from '../../src/domain/labels/merge';
import { parseName, parseTag } from '../../src/domain/labels/rules';
import { systemClock } from '../../src/services/clock';
import { createLabelWriter } from '../../src/services/labels/labelWriter';
import { createLibrary } from '../../src/services/library';
import { insertAssets } from '../../src/services/sync/addFreshAssets';
import type { LabelledAsset } from '../protocol';

/** Fills an empty database through the app's own code, as if the owner had labelled it all. */
export async function storeLabelled(db: Database, device: Device, assets: LabelledAsset[]) {
  const writer = createLabelWriter({ db, device, clock: systemClock, library: createLibrary(db) });
  await writer.commit(async (tx) => {
    const photos = await insertAssets(tx, assets, Date.now());
    const labels = assets.map(({ name, tags }, i) => ({
      key: photos[i].key,
      name: parseName(name ?? ''),
      tags: tags.map(parseTag),
    }));
    return writer.stepsOfMerge(planMerge(labels, new Map()), false);
  });
}
