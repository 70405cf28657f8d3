export function manualClock(start = Date.UTC(2027, 0, 1)) {
  let now = start;
  const timers = new Set<{ at: number; action: () => void }>();

  return {
    now: () => now,

    after(delay: number, action: () => void) {
      const timer = { at: now + delay, action };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    /** How long each timer has left. */
    waits: () => [...timers].map(({ at }) => at - now),

    advance(time: number) {
      now += time;
      for (const timer of [...timers]) if (timer.at <= now && timers.delete(timer)) timer.action();
    },
  };
}

export async function until(condition: () => unknown) {
  for (let tries = 0; !(await condition()); tries++) {
    if (tries > 20_000) throw new Error(`It never came true that ${condition}`);
    await new Promise((resolve) => setTimeout(resolve, 1));
  }
}
