import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import type { PhoneEvent, PhoneSettings, PhoneStatus, SeedPhoto } from '../protocol';
import { jsonFile } from './jsonFile';
import { createCameraRoll, type RollChanges } from './library/cameraRoll';
import { demoItems, seededItems } from './library/demoLibrary';
import { folderItems } from './library/folderLibrary';

interface PhoneState extends PhoneStatus {
  photosDir?: string;
  roll: RollChanges;
  secrets: Record<string, string>;
  outbox: { kind: string; paths: string[] }[];
}

/** Everything that the stand-in phone remembers. */
export async function openPhone(dir: string, photosDir?: string) {
  const factoryState = (permission: PhoneSettings['permission']): PhoneState => ({
    installId: randomUUID(),
    numbering: randomUUID(),
    photosDir,
    settings: {
      permission,
      limitedTo: [],
      online: true,
      wifi: true,
      storageFull: false,
      mailAccount: true,
      camera: 'granted',
    },
    roll: { added: [], deleted: [], ids: {} },
    secrets: {},
    outbox: [],
  });

  const filesDir = join(dir, 'files');
  const state = jsonFile(join(dir, 'state.json'), factoryState('undetermined'));
  const seed = jsonFile<SeedPhoto[] | null>(join(dir, 'seed.json'), null);
  const usualItems = photosDir ? await folderItems(photosDir) : demoItems();
  const loadRoll = () =>
    createCameraRoll(seed.value ? seededItems(seed.value) : usualItems, state.value.roll);
  const events = new EventEmitter<{ event: [PhoneEvent] }>();

  const phone = {
    filesDir,
    state,
    events,
    roll: loadRoll(),
    settings: () => state.value.settings,

    status(): PhoneStatus {
      const { installId, numbering, settings } = state.value;
      return { installId, numbering, settings };
    },

    /** Stores a change, and tells an open app of it. */
    announce(kind: 'settings' | 'library' | 'outbox') {
      state.save();
      events.emit('event', { kind, status: phone.status() });
    },

    reset(permission: PhoneSettings['permission'], photos: SeedPhoto[] | null) {
      rmSync(filesDir, { recursive: true, force: true, maxRetries: 3 });
      state.value = factoryState(permission);
      seed.value = photos;
      phone.roll = loadRoll();
      seed.save();
      state.save();
    },
  };

  // Another library means another phone.
  if (state.value.photosDir !== photosDir) phone.reset('undetermined', null);
  state.save();
  return phone;
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;
