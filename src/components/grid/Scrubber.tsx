import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { clamp } from '../../domain/geometry';
import { t } from '../../i18n';
import { radius, shadow, size, spacing, useColors } from '../../theme';
import { Icon, Text } from '../ui';

const SPOKEN_STEP = 0.05;

interface Props {
  /** How far the grid is scrolled, from 0 to 1. */
  progress: SharedValue<number>;
  height: number;
  labelAt(progress: number): string;
  onScrub(progress: number): void;
  isDragging: boolean;
  setDragging(isDragging: boolean): void;
}

export function Scrubber({ progress, height, labelAt, onScrub, isDragging, setDragging }: Props) {
  const colors = useColors();
  const travel = height - size.touch;
  const grabbed = useSharedValue({ y: 0, progress: 0 });
  const [reached, setReached] = useState(0);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * travel }],
  }));

  function scrubTo(wanted: number) {
    const next = clamp(wanted, 0, 1);
    progress.set(next);
    setReached(next);
    onScrub(next);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ absoluteY }) => {
      grabbed.set({ y: absoluteY, progress: progress.get() });
      setReached(progress.get());
      setDragging(true);
    })
    .onUpdate(({ absoluteY }) =>
      scrubTo(grabbed.get().progress + (absoluteY - grabbed.get().y) / travel),
    )
    .onFinalize(() => setDragging(false));

  const label = labelAt(reached);
  return (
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
            scrubTo(progress.get() + (actionName === 'increment' ? SPOKEN_STEP : -SPOKEN_STEP))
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
