import { createApi } from '../api/client';
import { openDatabase } from '../db/openDatabase';
import type { Device } from '../device/device';
import { calendarFor } from '../domain/dates/calendar';
import { createDateFormats } from '../i18n/dateFormats';
import { loadPreferencesStore } from '../store/preferencesStore';
import { createToastStore } from '../store/toastStore';
import { createViewerStore } from '../store/viewerStore';
import { createAutomaticCopy } from './backup/automaticCopy';
import { createBackup } from './backup/backup';
import { createKeywordImport } from './backup/keywordImport';
import { createWaiting } from './backup/waiting';
import { systemClock } from './clock';
import type { Core } from './core';
import { createLabelling } from './labels/labelling';
import { createLabelWriter } from './labels/labelWriter';
import { createLibrary } from './library';
import { createNewPhotos } from './newPhotos';
import { createPhotoTools } from './photoTools';
import { loadSearches } from './searches';
import { createSending } from './sending/sending';
import { createSync } from './sync/sync';
import { loadAccounts } from './uploads/accounts';
import { createUploadHistory } from './uploads/history';
import { createTransfer } from './uploads/transfer';
import { createUploadQueue } from './uploads/uploadQueue';

/** Builds every service and store from what an entry point hands in. Nothing runs yet. */
export async function createServices(device: Device, clock = systemClock) {
  const db = await openDatabase(await device.openDatabase());
  const preferences = await loadPreferencesStore(db);
  const library = createLibrary(db);
  const core: Core = { device, db, clock, library, preferences };

  const sync = createSync(core);
  const tools = createPhotoTools(core, sync);
  const { temporary, originals } = tools;

  const searches = await loadSearches(core);
  const writer = createLabelWriter(core);
  const labelling = createLabelling(writer, searches);

  const api = device.backend && createApi(device.backend);
  const accounts = await loadAccounts(core, api);
  const history = createUploadHistory(core);
  const transfer = createTransfer(core, tools, accounts, api);
  const backup = createBackup(core, { writer, sync, temporary, history });

  return {
    device,
    clock,
    preferences,
    library,
    sync,
    temporary,
    originals,
    searches,
    labelling,
    accounts,
    history,
    backup,
    calendar: calendarFor(device.system.locale),
    dates: createDateFormats(device.system.locale),
    toasts: createToastStore(),
    viewer: createViewerStore(),
    newPhotos: createNewPhotos(core, tools, labelling),
    send: createSending(core, tools, history),
    uploads: createUploadQueue(core, { transfer, history, originals }),
    automaticCopy: createAutomaticCopy(core, backup),
    waiting: createWaiting(core, writer),
    keywords: createKeywordImport(core, writer, originals),
  };
}

export type Services = Awaited<ReturnType<typeof createServices>>;
