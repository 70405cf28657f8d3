import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, shadow, size, spacing, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export function PillBar({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const { card, border } = useColors();
  return (
    <View style={[styles.margin, style]}>
      <View style={[styles.bar, { backgroundColor: card, borderColor: border }]}>{children}</View>
    </View>
  );
}

interface ActionProps extends TappableProps {
  icon: IconName;
  label: string;
  isCurrent?: boolean;
}

export function PillAction({ icon, label, isCurrent, ...props }: ActionProps) {
  const color = isCurrent ? 'accent' : 'text';
  return (
    <Tappable
      aria-label={label}
      accessibilityState={{ selected: isCurrent }}
      {...props}
      style={styles.action}
    >
      <Icon name={icon} color={color} />
      <Text variant="tiny" color={color} oneLine adjustsFontSizeToFit>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  margin: {
    padding: spacing.gutter,
    paddingTop: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: size.readable,
    height: size.pillBar,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    ...shadow.floating,
  },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
