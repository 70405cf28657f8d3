import { Text as NativeText, type TextProps } from 'react-native';
import {
  FIXED_HEIGHT_TEXT_SCALE,
  typography,
  useColors,
  type ColorRole,
  type TextVariant,
} from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** For bars and rows of a fixed height: one line, and a limit to large text. */
  oneLine?: boolean;
}

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: FIXED_HEIGHT_TEXT_SCALE };

export function Text({ variant = 'body', color = 'text', oneLine, style, ...props }: Props) {
  const colors = useColors();
  return (
    <NativeText
      {...(oneLine && ONE_LINE)}
      {...props}
      style={[typography[variant], { color: colors[color] }, style]}
    />
  );
}
