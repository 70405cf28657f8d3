import { SECOND } from '../dates/durations';
import { clamp } from '../geometry';

const EDGE = 48;
/** A finger that only passes along the edge should not scroll. */
const DWELL = 350;
const START_SPEED = 700;
const TOP_SPEED = 9000;

/** Points a second, negative upwards. It grows with depth into the edge, and with time held. */
export function edgeScrollSpeed(y: number, viewportHeight: number, heldFor: number): number {
  const depth = y < EDGE ? y - EDGE : Math.max(0, y - (viewportHeight - EDGE));
  if (heldFor < DWELL) return 0;
  const speed = Math.min(TOP_SPEED, START_SPEED * 2 ** ((heldFor - DWELL) / SECOND));
  return clamp(depth / EDGE, -1, 1) * speed;
}

export const isAtEdge = (y: number, viewportHeight: number) =>
  edgeScrollSpeed(y, viewportHeight, DWELL) !== 0;
