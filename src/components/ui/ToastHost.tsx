import { use, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { PILL_BAR_CLEARANCE } from '../../constants/layout';
import { LONG_TOAST_TIME, TOAST_TIME } from '../../constants/timing';
import { useServices } from '../../hooks/useServices';
import { radius, SchemeContext, schemes, shadow, size, spacing } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** `atTop` keeps toasts off an open sheet. */
export function ToastHost({ atTop }: { atTop: boolean }) {
  const { toasts, clock } = useServices();
  const { toast, floor } = useStore(toasts);
  const inverse = use(SchemeContext) === 'dark' ? 'light' : 'dark';
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + Math.max(PILL_BAR_CLEARANCE, floor + spacing.sm);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    return clock.after(toast.action || toast.isError ? LONG_TOAST_TIME : TOAST_TIME, toasts.hide);
  }, [toast, toasts, clock]);

  if (!toast) return null;
  const { message, isError, action } = toast;

  return (
    <SchemeContext value={inverse}>
      <KeyboardStickyView
        enabled={!atTop}
        offset={{ opened: atTop ? 0 : bottom - floor - spacing.sm }}
        style={[styles.anchor, atTop ? { top: insets.top + spacing.sm } : { bottom }]}
      >
        <View testID="toast" style={[styles.toast, { backgroundColor: schemes[inverse].field }]}>
          <View style={styles.words}>
            {isError && <Icon name="alert-circle" size={20} color="danger" />}
            <Text role="alert" variant="label" style={styles.message}>
              {message}
            </Text>
          </View>
          {action && (
            <Button
              compact
              look="plain"
              label={action.label}
              onPress={() => {
                toasts.hide();
                action.run();
              }}
            />
          )}
        </View>
      </KeyboardStickyView>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: size.readable,
    minHeight: size.field,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
    ...shadow.floating,
  },
  words: {
    flex: 1,
    padding: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
