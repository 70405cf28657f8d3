import { useRef, useState } from 'react';
import { useFeedback } from './useFeedback';

/** An action that ignores further taps until it is over, even two within one frame. */
export function useBusyAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const { attempt } = useFeedback();
  const running = useRef(false);
  const [isBusy, setBusy] = useState(false);

  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await attempt(() => action(...args));
    running.current = false;
    setBusy(false);
  }

  return [run, isBusy] as const;
}
