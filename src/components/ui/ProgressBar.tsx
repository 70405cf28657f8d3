import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../../theme';

export function ProgressBar({ label, share }: { label: string; share: number }) {
  const colors = useColors();
  const percent = Math.round(100 * share) || 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radius.pill },
});
