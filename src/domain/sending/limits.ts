import { clamp } from '../geometry';

export const MAX_PHOTOS_PER_SEND = 500;

/** Mail servers commonly stop at 25 MB, and attachments grow by a third on the way. */
export const MAX_EMAIL_BYTES = 18_000_000;

/** A detailed 4:3 photo at the quality of smaller copies, per square pixel of its longest side. */
const BYTES_PER_SQUARE_SIDE = 0.25;

/** The longest side at which this many photos should fit in one email. */
export const sideForEmail = (count: number) =>
  clamp(Math.floor(Math.sqrt(MAX_EMAIL_BYTES / count / BYTES_PER_SQUARE_SIDE)), 640, 2048);
