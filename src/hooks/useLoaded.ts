import { useCallback, useEffect, useState } from 'react';

interface Outcome<Value> {
  value?: Value;
  error?: unknown;
}

/** Loads again whenever `load` or `revision` changes, and keeps the last value meanwhile. */
export function useLoaded<Value>(load: () => Promise<Value>, revision?: unknown) {
  const [outcome, setOutcome] = useState<Outcome<Value>>({});
  const [reloads, setReloads] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setOutcome({ value }),
      (error: unknown) => isCurrent && setOutcome({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, revision, reloads]);

  const reload = useCallback(() => setReloads((count) => count + 1), []);
  return { ...outcome, reload };
}
