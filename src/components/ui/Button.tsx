import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, size, spacing, useColors, type ColorRole } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const looks = {
  filled: { fill: 'accent', ink: 'onAccent' },
  danger: { fill: 'danger', ink: 'onAccent' },
  soft: { fill: 'field', ink: 'text' },
  plain: { fill: null, ink: 'accent' },
} satisfies Record<string, { fill: ColorRole | null; ink: ColorRole }>;

type ButtonLook = keyof typeof looks;

interface Props extends TappableProps {
  label: string;
  look?: ButtonLook;
  icon?: IconName;
  /** For bars and rows. */
  compact?: boolean;
  isBusy?: boolean;
}

export function Button({ label, look = 'filled', icon, compact, isBusy, style, ...props }: Props) {
  const colors = useColors();
  const { fill, ink } = looks[look];
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      {...props}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={ink} />}
      <Text variant="strong" color={ink} oneLine={compact} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.field,
    paddingHorizontal: spacing.gutter,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: size.touch, paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
