import type { Database } from '../db/database';
import type { Device } from '../device/device';
import type { PreferencesStore } from '../store/preferencesStore';
import type { Clock } from './clock';
import type { Library } from './library';

/** What every service may use. */
export interface Core {
  device: Device;
  db: Database;
  clock: Clock;
  library: Library;
  preferences: PreferencesStore;
}
