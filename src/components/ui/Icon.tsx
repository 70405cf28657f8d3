import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors, type ColorRole } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** A colour outside the roles, such as a tag's. */
  tint?: string;
}

export function Icon({ name, size = 22, color = 'text', tint }: Props) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
}
