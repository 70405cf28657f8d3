import { useLayoutEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { Point } from '../../domain/geometry';
import type { EditChange, EditorStore } from '../../store/editorStore';

/** Given where a finger came down, says what each later position does to the edit. */
type Follow = (touch: Point) => (finger: Point) => EditChange;

function createDrag(editor: EditorStore, firstFollow: Follow) {
  let follow = firstFollow;
  let changeAt: ReturnType<Follow>;
  let change: EditChange = (edit) => edit;
  const preview = ({ x, y }: Point) => editor.preview((change = changeAt({ x, y })));

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      changeAt = follow({ x, y });
      preview({ x, y });
    })
    .onStart(preview)
    .onUpdate(preview)
    .onFinalize(() => {
      editor.commit(change);
      change = (edit) => edit;
    });

  return { gesture, setFollow: (latest: Follow) => void (follow = latest) };
}

/** A drag that previews as it goes, and becomes one step of the history when the finger lifts. */
export function useDrag(editor: EditorStore, follow: Follow) {
  const [drag] = useState(() => createDrag(editor, follow));
  useLayoutEffect(() => drag.setFollow(follow));
  return drag.gesture;
}
