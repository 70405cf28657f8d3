/**
 * Runs a job one at a time. All calls made during a run share a single next run, so each caller
 * waits for work that began after it asked.
 */
export function coalesce(job: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> = Promise.resolve();
  let next: Promise<void> | null = null;
  const begin = () => {
    next = null;
    return (running = job());
  };
  return () => (next ??= running.then(begin, begin));
}
