import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { LONG_PRESS } from '../../constants/timing';
import { useServices } from '../../hooks/useServices';
import type { SelectionStore } from '../../store/selectionStore';
import { createSlideController, type GridSurface } from './slideController';

export function useSlideSelection(
  selection: SelectionStore,
  isSelecting: boolean,
  surface: GridSurface,
) {
  const { system } = useServices().device;
  const [controller] = useState(() => createSlideController(selection, system.tick));
  const [isSliding, setSliding] = useState(false);
  useLayoutEffect(() => controller.setSurface(surface));
  useEffect(() => controller.end, [controller]);

  const gesture = useMemo(() => {
    // These run on the JavaScript thread, where the results and the selection live.
    const slide = () =>
      Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .onBegin(controller.touch)
        .onStart((event) => {
          setSliding(true);
          controller.start();
          controller.move(event);
        })
        .onUpdate(controller.move)
        .onEnd(() => {
          setSliding(false);
          controller.end();
        });
    return Gesture.Race(
      slide().enabled(isSelecting).activeOffsetX([-8, 8]).failOffsetY([-12, 12]),
      slide().activateAfterLongPress(LONG_PRESS),
    );
  }, [controller, isSelecting]);

  return { gesture, controller, isSliding };
}
