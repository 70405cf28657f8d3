import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useThrottledCallback } from 'use-debounce';
import { clamp } from '../../domain/geometry';
import { t } from '../../i18n';
import { radius, shadow, size, spacing, useColors } from '../../theme';
import { Icon, Text } from '../ui';

const SPOKEN_STEP = 0.05;
/** Long enough for a screenful of thumbnails to load and be seen. */
const PREVIEW_INTERVAL = 150;

interface Props {
  /** How far the grid is scrolled, from 0 to 1. */
  progress: SharedValue<number>;
  height: number;
  labelAt(progress: number): string;
  previewAt(progress: number): ReactNode;
  onScrub(progress: number): void;
}

export function Scrubber({ progress, height, labelAt, previewAt, onScrub }: Props) {
  const colors = useColors();
  const travel = height - size.touch;
  const grabbed = useSharedValue({ y: 0, progress: 0 });
  const [isDragging, setDragging] = useState(false);
  const [reached, setReached] = useState(0);
  const [previewed, setPreviewed] = useState<number | null>(null);
  const preview = useThrottledCallback(setPreviewed, PREVIEW_INTERVAL);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * travel }],
  }));

  function moveTo(wanted: number): number {
    const next = clamp(wanted, 0, 1);
    progress.set(next);
    setReached(next);
    return next;
  }

  const follow = (y: number) => moveTo(grabbed.get().progress + (y - grabbed.get().y) / travel);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ absoluteY }) => {
      grabbed.set({ y: absoluteY, progress: progress.get() });
      setReached(progress.get());
      setPreviewed(null);
      setDragging(true);
    })
    .onUpdate(({ absoluteY }) => preview(follow(absoluteY)))
    .onEnd(({ absoluteY }) => onScrub(follow(absoluteY)))
    .onFinalize(() => setDragging(false));

  const label = labelAt(reached);
  return (
    <>
      {isDragging && previewed !== null && previewAt(previewed)}
      <Animated.View style={[styles.rider, position]}>
        {isDragging && (
          <View style={[styles.bubble, { backgroundColor: colors.text }]}>
            <Text testID="scrubber-label" variant="strong" color="background" oneLine>
              {label}
            </Text>
          </View>
        )}
        <GestureDetector gesture={drag}>
          <View
            accessible
            role="slider"
            aria-label={t('library.scrubber')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(100 * reached)}
            aria-valuetext={label}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              onScrub(
                moveTo(progress.get() + (actionName === 'increment' ? SPOKEN_STEP : -SPOKEN_STEP)),
              )
            }
            style={styles.target}
          >
            <View
              style={[styles.thumb, { backgroundColor: colors.card, borderColor: colors.border }]}
            >
              <Icon name="chevron-expand" size={16} color={isDragging ? 'accent' : 'quiet'} />
            </View>
          </View>
        </GestureDetector>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  rider: {
    position: 'absolute',
    top: 0,
    right: 0,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
  },
  bubble: {
    flexShrink: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderRadius: radius.pill,
    ...shadow.floating,
  },
  target: {
    width: size.touch,
    height: size.touch,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  thumb: {
    width: 26,
    height: 36,
    borderWidth: 1,
    borderRightWidth: 0,
    borderTopLeftRadius: 18,
    borderBottomLeftRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
