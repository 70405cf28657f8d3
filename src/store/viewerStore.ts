import { createStore } from 'zustand/vanilla';
import type { PhotoKey } from '../domain/photos/photo';
import type { PhotoSequence } from '../domain/search/results';

interface ViewerState {
  /** The results of the grid that opened Photo Detail. They are too large for a route. */
  sequence: PhotoSequence | null;
  /** Typed names, until they are stored. One that cannot be is back when its photo reopens. */
  unsavedNames: Record<PhotoKey, string | undefined>;
}

export function createViewerStore() {
  const store = createStore<ViewerState>(() => ({ sequence: null, unsavedNames: {} }));
  return {
    ...store,
    keepUnsavedName: (key: PhotoKey, text: string | undefined) =>
      store.setState(({ unsavedNames }) => ({ unsavedNames: { ...unsavedNames, [key]: text } })),
  };
}
