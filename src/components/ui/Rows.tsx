import { Children, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { radius, spacing, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface GroupProps {
  title?: string;
  note?: string;
  children: ReactNode;
}

export function Group({ title, note, children }: GroupProps) {
  const { card, border } = useColors();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="quiet" style={styles.aside}>
          {title}
        </Text>
      )}
      <View style={[styles.card, { backgroundColor: card, borderColor: border }]}>
        {Children.toArray(children).map((row, i) => (
          <View key={i} style={i > 0 && [styles.divided, { borderColor: border }]}>
            {row}
          </View>
        ))}
      </View>
      {note !== undefined && (
        <Text variant="caption" color="quiet" style={styles.aside}>
          {note}
        </Text>
      )}
    </View>
  );
}

interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  children?: ReactNode;
}

export function Row({ label, detail, icon, children }: RowProps) {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color="accent" />}
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function LinkRow({
  onPress,
  isBusy,
  ...row
}: RowProps & { onPress(): void; isBusy?: boolean }) {
  return (
    <Tappable
      aria-label={row.label}
      accessibilityHint={row.detail}
      disabled={isBusy}
      onPress={onPress}
    >
      <Row {...row}>
        <Icon name={isBusy ? 'hourglass-outline' : 'chevron-forward'} size={18} color="quiet" />
      </Row>
    </Tappable>
  );
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const colors = useColors();
  // Browsers take the colour of a switched-on thumb from a prop of their own.
  const thumb = { thumbColor: colors.onPhoto, activeThumbColor: colors.onPhoto };
  return (
    <Row {...row}>
      <Switch
        aria-label={row.label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.accent, false: colors.track }}
        {...thumb}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  aside: { paddingHorizontal: spacing.xs },
  card: { borderRadius: radius.card, borderWidth: StyleSheet.hairlineWidth },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
  row: {
    minHeight: 52,
    paddingVertical: 10,
    paddingHorizontal: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  words: { flex: 1 },
});
