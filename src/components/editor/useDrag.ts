import { useLayoutEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { Point } from '../../domain/geometry';
import type { EditChange, EditorStore } from '../../store/editorStore';

/** Given where a finger came down, says what each later position does to the edit. */
type Follow = (touch: Point) => (finger: Point) => EditChange;

/** Apart from the gesture, whose inline callbacks are compiled to copy the variables they use. */
function createDrag(editor: EditorStore) {
  let follow: Follow;
  let changeAt: ReturnType<Follow>;
  let change: EditChange | null = null;

  function move({ x, y }: Point) {
    change = changeAt({ x, y });
    editor.preview(change);
  }

  return {
    move,
    setFollow: (latest: Follow) => void (follow = latest),
    begin(touch: Point) {
      changeAt = follow({ x: touch.x, y: touch.y });
      move(touch);
    },
    end() {
      if (change) editor.commit(change);
      change = null;
    },
  };
}

/** A drag that previews as it goes, and becomes one step of the history when the finger lifts. */
export function useDrag(editor: EditorStore, follow: Follow) {
  const [drag] = useState(() => createDrag(editor));
  useLayoutEffect(() => drag.setFollow(follow));

  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(drag.begin)
    .onStart(drag.move)
    .onUpdate(drag.move)
    .onFinalize(drag.end);
}
