import type { Unsubscribe } from '../types/subscription';

export interface Clock {
  now(): number;
  after(delay: number, action: () => void): Unsubscribe;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delay, action) {
    const timer = setTimeout(action, delay);
    return () => clearTimeout(timer);
  },
};
