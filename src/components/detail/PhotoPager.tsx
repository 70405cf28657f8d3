import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { range } from '../../domain/collections';
import type { PhotoSequence } from '../../domain/search/results';
import { useSize } from '../../hooks/useSize';
import { useColors } from '../../theme';
import { ZoomablePhoto } from './ZoomablePhoto';

/** The carousel loops over all its data on each render, so it gets only this many on either side. */
export const PAGER_REACH = 30;

const PAGE_TURN = { type: 'timing', duration: 220 } as const;

interface Props {
  photos: PhotoSequence;
  /** The middle of the slice. */
  centre: number;
  current: number;
  onSwipe(cell: number): void;
}

function Pages({ photos, centre, current, onSwipe, width }: Props & { width: number }) {
  const cells = useMemo(
    () =>
      range(
        Math.max(0, centre - PAGER_REACH),
        Math.min(photos.cellCount, centre + PAGER_REACH + 1),
      ),
    [photos, centre],
  );
  const [firstPage] = useState(cells.indexOf(current));
  const offset = useSharedValue(-firstPage * width);

  const configurePan = useCallback(
    (pan: CarouselPanGesture) => {
      pan.maxPointers(1).activeOffsetX([-20, 20]);
      // Left alone, the carousel springs back if the finger pauses, however far it has gone.
      pan.onEnd(({ translationX }) => {
        'worklet';
        if (Math.abs(translationX) < width / 2) return;
        const page = clamp(Math.round(-offset.get() / width), 0, cells.length - 1);
        offset.set(
          withTiming(-page * width, PAGE_TURN, (hasArrived) => {
            if (hasArrived) scheduleOnRN(onSwipe, cells[page]);
          }),
        );
      });
    },
    [offset, cells, width, onSwipe],
  );

  return (
    <Carousel
      data={cells}
      defaultIndex={firstPage}
      scrollOffsetValue={offset}
      loop={false}
      renderWindowSize={3}
      itemSize={width}
      animation={PAGE_TURN}
      style={styles.fill}
      onConfigurePanGesture={configurePan}
      onSnapToItem={(index) => onSwipe(cells[index])}
      renderItem={({ item: cell }) => (
        <View aria-hidden={cell !== current} style={styles.page}>
          <ZoomablePhoto photoKey={photos.keyAt(cell)} />
        </View>
      )}
    />
  );
}

export function PhotoPager(props: Props) {
  const { stage } = useColors();
  const [{ width }, onLayout] = useSize(useSafeAreaFrame());
  return (
    <View testID="pager" onLayout={onLayout} style={[styles.fill, { backgroundColor: stage }]}>
      <Pages key={width} {...props} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, overflow: 'hidden' },
});
