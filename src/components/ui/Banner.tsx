import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, spacing, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  message: string;
  children?: ReactNode;
}

export function Banner({ icon, message, children }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: colors.accentSoft }]}>
      <Icon name={icon} size={18} color="accent" />
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.touch,
    marginVertical: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
  },
  message: { flex: 1, padding: spacing.sm },
});
