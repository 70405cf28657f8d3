import * as Sqlite from 'expo-sqlite';
import { openDatabase } from '../../src/db/openDatabase';
import type { Device } from '../../src/device/device';
import { DATABASE_NAME } from '../../src/device/expo/sqlite';
import type { LabelledAsset } from '../protocol';
import { call, type PhoneLink } from './phoneLink';
import { storeLabelled } from './storeLabelled';

const INSTALLED = 'tagroll-install';

/** After a reset, or in a new browser profile: an empty database, then the library's own labels. */
export async function installIfNeeded(phone: PhoneLink, device: Device) {
  const { installId } = phone.status();
  const installed = localStorage.getItem(INSTALLED);
  if (installed === installId) return;

  localStorage.setItem(INSTALLED, 'unfinished');
  if (installed) await Sqlite.deleteDatabaseAsync(DATABASE_NAME);

  // With a copy of its labels at hand, the app restores them by itself.
  const hasCopy = (await device.files.sizeOf(device.files.backedUpUri('labels.json'))) !== null;
  const assets = hasCopy ? [] : await call<LabelledAsset[]>('GET', '/dev/seed');
  if (assets.length > 0)
    await storeLabelled(await openDatabase(await device.openDatabase()), device, assets);
  localStorage.setItem(INSTALLED, installId);
}
