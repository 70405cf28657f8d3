import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useServices } from '../../hooks/useServices';
import { useSize } from '../../hooks/useSize';
import { size, spacing } from '../../theme';

interface Props {
  children: ReactNode;
  form: ReactNode;
  /** Gives its room to the keyboard. */
  bar?: ReactNode;
}

/** Controls at the foot of a screen. They ride on the keyboard, and toasts stay clear of them. */
export function FormDock({ children, form, bar }: Props) {
  const { toasts } = useServices();
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const isFocused = useIsFocused();
  const [{ height }, onLayout] = useSize();
  useEffect(() => (isFocused ? toasts.keepAbove(height) : undefined), [toasts, isFocused, height]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>{children}</View>
      <View onLayout={onLayout} style={[styles.dock, !isTyping && styles.resting]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
          {form}
        </ScrollView>
        {!isTyping && (bar ?? <View style={styles.margin} />)}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  dock: { flexShrink: 1 },
  resting: { maxHeight: '62%' },
  form: {
    width: '100%',
    maxWidth: size.readable + 2 * spacing.gutter,
    alignSelf: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
    gap: spacing.sm,
  },
  margin: { height: spacing.md },
});
