import { useEffect, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useSystemEvents';
import { t } from '../../i18n';
import { radius, size, spacing, useColors } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const RISE = 48;
const DRAG_TO_CLOSE = 80;

/** Closes its overlay on a tap outside, and on Android's back. */
export function Backdrop({ onClose, ignoreTaps }: { onClose(): void; ignoreTaps?: boolean }) {
  const { scrim } = useColors();
  useBackButton(onClose);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => ignoreTaps || onClose()}
      style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
    />
  );
}

interface Props {
  title: string;
  onClose(): void;
  /** Keeps a stray tap outside from throwing typed text away. */
  hasInput?: boolean;
  children: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
}

export function Sheet({ title, onClose, hasInput, children, footer }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(RISE);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: 160 })), [offset]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DRAG_TO_CLOSE ? onClose() : offset.set(withTiming(0)),
    );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.layer, { paddingTop: insets.top + spacing.sm }]}
    >
      <Backdrop onClose={onClose} ignoreTaps={hasInput} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => onClose()}
        style={[
          styles.sheet,
          { backgroundColor: colors.card, paddingBottom: insets.bottom + spacing.gutter },
          position,
        ]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.grip}>
            <View style={[styles.handle, { backgroundColor: colors.track }]} />
            <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
          </View>
        </GestureDetector>
        <IconButton
          icon="close"
          color="quiet"
          label={t('common.close')}
          onPress={onClose}
          style={styles.close}
        />
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', overflow: 'hidden' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.readable,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  grip: { paddingTop: spacing.sm, paddingBottom: spacing.md, gap: spacing.md },
  handle: { width: 36, height: 4, borderRadius: radius.pill, alignSelf: 'center' },
  title: { marginLeft: spacing.gutter, marginRight: size.header },
  close: { position: 'absolute', top: spacing.gutter, right: spacing.xs },
  content: { paddingHorizontal: spacing.gutter, gap: spacing.md },
  footer: { paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
});
