import type { Asset } from '../photos/photo';
import { daysInMonth } from './day';
import { DAY } from './durations';

const DATE_IN_NAME = /(?:^|\D)((?:19|20)\d\d)([-_.]?)(0[1-9]|1[0-2])\2(0[1-9]|[12]\d|3[01])(.*)/;
const TIME_AFTER_DATE =
  /^(?:[-_ T]| at )?([01]\d|2[0-3]|\d(?=\D))([-_.:]?)([0-5]\d)\2([0-5]\d)(?:\d{3})?(?!\d)\s?([AP]M)?/;

/** Reads names such as "IMG-20220117-WA0007.jpg" and "Screenshot 2021-06-01 at 9.05.07 PM.png". */
function timeInFilename(filename: string): number | null {
  const found = DATE_IN_NAME.exec(filename);
  if (!found) return null;
  const [year, month, date] = [found[1], found[3], found[4]].map(Number);
  if (date > daysInMonth(year, month)) return null;

  const time = TIME_AFTER_DATE.exec(found[5]);
  if (!time) {
    const isPartOfLongerNumber = /^\d/.test(found[5]);
    return isPartOfLongerNumber ? null : new Date(year, month - 1, date, 12).getTime();
  }
  const [hour, minute, second] = [time[1], time[3], time[4]].map(Number);
  const hourOfDay = time[5] ? (hour % 12) + (time[5] === 'PM' ? 12 : 0) : hour;
  return new Date(year, month - 1, date, hourOfDay, minute, second).getTime();
}

export function takenAtOf(asset: Asset, now: number): number {
  if (asset.creationTime) return asset.creationTime;
  const named = timeInFilename(asset.filename ?? '');
  return named !== null && named < now + DAY ? named : asset.modificationTime || now;
}
