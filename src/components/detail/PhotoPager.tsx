import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { Image } from 'expo-image';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { range } from '../../domain/collections';
import type { PhotoKey } from '../../domain/photos/photo';
import type { PhotoSequence } from '../../domain/search/results';
import { usePhoto } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { useSize } from '../../hooks/useSize';
import { t } from '../../i18n';
import { useColors } from '../../theme';
import { describePhoto } from '../grid/describe';
import { Notice } from '../ui';

/** The carousel loops over all its data on each render, so it gets only this many on either side. */
export const PAGER_REACH = 30;

const PAGE_TURN = { type: 'timing', duration: 220 } as const;

function ZoomablePhoto({ photoKey }: { photoKey: PhotoKey }) {
  const { device, dates } = useServices();
  const photo = usePhoto(photoKey);
  const [failedId, setFailedId] = useState<string | null>(null);
  if (!photo) return <Notice icon="image-outline" title={t('detail.gone')} />;
  if (failedId === photo.assetId)
    return <Notice icon="image-outline" title={t('detail.cannotShow')} />;

  return (
    <Zoomable isDoubleTapEnabled maxScale={8} style={styles.fill}>
      <View style={styles.picture}>
        <Image
          accessible
          accessibilityLabel={describePhoto(photo, dates)}
          source={device.photos.imageUri(photo.assetId, 'full')}
          cachePolicy="memory"
          contentFit="contain"
          onError={() => setFailedId(photo.assetId)}
          style={styles.fill}
        />
      </View>
    </Zoomable>
  );
}

interface Props {
  photos: PhotoSequence;
  /** The cell at which it opens. */
  centre: number;
  current: number;
  onSwipe(cell: number): void;
}

export function PhotoPager({ photos, centre, current, onSwipe }: Props) {
  const { stage } = useColors();
  const [{ width }, onLayout] = useSize(useSafeAreaFrame());
  const cells = useMemo(
    () =>
      range(
        Math.max(0, centre - PAGER_REACH),
        Math.min(photos.cellCount, centre + PAGER_REACH + 1),
      ),
    [photos, centre],
  );

  const firstPage = cells.indexOf(centre);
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
    <View testID="pager" onLayout={onLayout} style={[styles.fill, { backgroundColor: stage }]}>
      <Carousel
        scrollOffsetValue={offset}
        data={cells}
        defaultIndex={firstPage}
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
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, overflow: 'hidden' },
  // Phones decode a photo at its view's size, so the view is laid out larger to stay sharp zoomed in.
  picture: {
    position: 'absolute',
    inset: '-50%',
    transform: [{ scale: 0.5 }],
    pointerEvents: 'none',
  },
});
