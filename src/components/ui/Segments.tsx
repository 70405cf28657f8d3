import { StyleSheet, View } from 'react-native';
import { radius, size, useColors } from '../../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  options: readonly Value[];
  value: Value;
  labelOf(option: Value): string;
  onChange(option: Value): void;
}

export function Segments<Value extends string>({
  options,
  value,
  labelOf,
  onChange,
}: Props<Value>) {
  const colors = useColors();
  return (
    <View style={[styles.track, { backgroundColor: colors.card }]}>
      {options.map((option) => (
        <Tappable
          key={option}
          accessibilityState={{ selected: option === value }}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && { backgroundColor: colors.accent }]}
        >
          <Text variant="label" oneLine color={option === value ? 'onAccent' : 'text'}>
            {labelOf(option)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.card },
  segment: {
    flex: 1,
    height: size.touch,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
