import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatCount, t } from '../../i18n';
import { radius, size, spacing, useColors, type TagColor } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface PillProps {
  label: string;
  count?: number;
  icon?: IconName;
  endIcon?: IconName;
  tint?: TagColor;
  struck?: boolean;
}

export function Pill({ label, count, icon, endIcon, tint, struck }: PillProps) {
  const colors = useColors();
  const { fill, text } = tint ?? { fill: colors.field, text: colors.text };
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={15} tint={text} />}
      <Text
        variant="label"

        style={[styles.label, { color: text }, struck && styles.struck]}
      >
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="caption" style={{ color: text }}>
          {formatCount(count)}
        </Text>
      )}
      {endIcon && <Icon name={endIcon} size={15} tint={text} />}
    </View>
  );
}

export interface ChipProps extends PillProps, Pick<TappableProps, 'onPress' | 'aria-label'> {}

/** A pill inside a touch target of full height. */
export function Chip({ onPress, 'aria-label': spoken, ...pill }: ChipProps) {
  const { label, count } = pill;
  const name = count === undefined ? label : `${label}, ${t('common.photos', { count })}`;
  return (
    <Tappable aria-label={spoken ?? name} onPress={onPress} style={styles.target}>
      <Pill {...pill} />
    </Tappable>
  );
}

export function ChipWrap({ children }: { children: ReactNode }) {
  return <View style={styles.wrap}>{children}</View>;
}

/** One line of chips that scrolls sideways, out to the edges of a parent with gutters. */
export function ChipStrip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 34,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  stripContent: { paddingHorizontal: spacing.gutter, alignItems: 'center', gap: spacing.sm },
});
