import { createStore } from 'zustand/vanilla';
import type { PhotoKey } from '../domain/photos/photo';

/** The set stays outside the state, so that a change costs the same with 100,000 selected. */
export function createSelectionStore(initial: PhotoKey[] = []) {
  let selected = new Set(initial);
  const store = createStore(() => ({ isActive: selected.size > 0, count: selected.size }));
  const publish = (isActive = true) => store.setState({ isActive, count: selected.size });

  function change(add: Iterable<PhotoKey>, remove: Iterable<PhotoKey> = []) {
    for (const key of remove) selected.delete(key);
    for (const key of add) selected.add(key);
    publish();
  }

  return {
    ...store,
    change,
    has: (key: PhotoKey) => selected.has(key),
    keys: () => [...selected],
    begin: () => publish(),
    toggle: (key: PhotoKey) => (selected.has(key) ? change([], [key]) : change([key])),

    /** With no photos, selection mode ends. */
    replace(keys: PhotoKey[]) {
      selected = new Set(keys);
      publish(keys.length > 0);
    },

    keepOnly(isShown: (key: PhotoKey) => boolean) {
      const hidden = [...selected].filter((key) => !isShown(key));
      if (hidden.length > 0) change([], hidden);
    },
  };
}

export type SelectionStore = ReturnType<typeof createSelectionStore>;
