import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, useColors, type ColorRole } from '../../theme';
import { Icon } from '../ui';

interface Props {
  isChecked: boolean;
  ring: ColorRole;
  style?: StyleProp<ViewStyle>;
}

export function CheckMark({ isChecked, ring, style }: Props) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.mark,
        { borderColor: colors[ring] },
        style,
        isChecked && { backgroundColor: colors.accent },
      ]}
    >
      {isChecked && <Icon name="checkmark" size={15} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 22,
    height: 22,
    borderWidth: 1.5,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
