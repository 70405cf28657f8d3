import { createStore } from 'zustand/vanilla';
import { unedited, type Edit } from '../domain/editing/edit';
import type { Size } from '../domain/geometry';

interface EditorState {
  steps: Edit[];
  at: number;
  /** The current step, or what it would become if the finger lifted now. */
  edit: Edit;
}

export type EditChange = (edit: Edit) => Edit;

/** One history for every tool. Changes always start from the last finished step. */
export function createEditorStore(photo: Size) {
  const start = unedited(photo);
  const store = createStore<EditorState>(() => ({ steps: [start], at: 0, edit: start }));

  const step = (by: number) =>
    store.setState(({ steps, at }) =>
      steps[at + by] ? { at: at + by, edit: steps[at + by] } : {},
    );

  return {
    ...store,
    photo,
    preview: (change: EditChange) =>
      store.setState(({ steps, at }) => ({ edit: change(steps[at]) })),
    commit: (change: EditChange) =>
      store.setState(({ steps, at }) => {
        const edit = change(steps[at]);
        if (JSON.stringify(edit) === JSON.stringify(steps[at])) return { edit: steps[at] };
        return { steps: [...steps.slice(0, at + 1), edit], at: at + 1, edit };
      }),
    undo: () => step(-1),
    redo: () => step(1),
  };
}

export type EditorStore = ReturnType<typeof createEditorStore>;
