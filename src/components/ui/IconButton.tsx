import { StyleSheet } from 'react-native';
import { size, type ColorRole } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  color?: ColorRole;
  small?: boolean;
}

export function IconButton({ icon, label, color, small, style, ...props }: Props) {
  return (
    <Tappable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon name={icon} size={small ? 20 : 24} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
