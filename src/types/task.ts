/** How long work reports its progress, and learns that it should stop. */
export interface Task {
  signal: AbortSignal;
  onProgress(done: number, total: number): void;
}
