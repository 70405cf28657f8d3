import { twoDigits } from './dateTokens';
import { MINUTE } from './durations';

/** A time as EXIF writes it: "2015:03:14 09:26:53" and "+01:00". */
export interface Stamp {
  wallClock: string;
  offset: string;
}

const QUARTER_HOUR = 15;
const FURTHEST_ZONE = 14 * 60;

const isoAt = (time: number, offsetMinutes: number) =>
  new Date(time + offsetMinutes * MINUTE).toISOString().slice(0, 19);

export const isoOfWallClock = (wallClock: string) =>
  wallClock.replace(/^(\d+):(\d+):(\d+) /, '$1-$2-$3T');

const phoneOffsetAt = (time: number) => -Math.round(new Date(time).getTimezoneOffset());

/** The zone in which a file's clock showed `takenAt`; null if the photo was redated since. */
function zoneOf(wallClock: string, takenAt: number): number | null {
  const asUtc = Date.parse(`${isoOfWallClock(wallClock)}Z`);
  const minutes = (asUtc - takenAt) / MINUTE;
  const zone = Math.round(minutes / QUARTER_HOUR) * QUARTER_HOUR;
  return Math.abs(zone) <= FURTHEST_ZONE && Math.abs(zone - minutes) < 1 ? zone : null;
}

/** The instant that the library holds, on the clock of the place where the photo was taken. */
export function stampOf(takenAt: number, fileWallClock: string | null = null): Stamp {
  const zone = (fileWallClock ? zoneOf(fileWallClock, takenAt) : null) ?? phoneOffsetAt(takenAt);
  const [hours, minutes] = [Math.floor(Math.abs(zone) / 60), Math.abs(zone) % 60];
  return {
    wallClock: isoAt(takenAt, zone).replaceAll('-', ':').replace('T', ' '),
    offset: `${zone < 0 ? '-' : '+'}${twoDigits(hours)}:${twoDigits(minutes)}`,
  };
}

/** "2015-03-14 09.26.53" */
export const fileStampOf = (takenAt: number) =>
  isoAt(takenAt, phoneOffsetAt(takenAt)).replaceAll(':', '.').replace('T', ' ');
