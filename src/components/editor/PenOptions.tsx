import { StyleSheet, View } from 'react-native';
import { keysOf } from '../../domain/collections';
import { PEN_WIDTHS } from '../../domain/editing/edit';
import { t } from '../../i18n';
import { PEN_COLORS, radius, size, useColors } from '../../theme';
import { Segments, Tappable } from '../ui';
import type { Pen } from './DrawingSurface';
import { OptionRow } from './OptionRow';

export function PenOptions({ pen, onChange }: { pen: Pen; onChange(pen: Pen): void }) {
  const colors = useColors();
  return (
    <>
      <OptionRow>
        {keysOf(PEN_COLORS).map((color) => (
          <Tappable
            key={color}
            aria-label={t(`editor.colors.${color}`)}
            accessibilityState={{ selected: color === pen.color }}
            onPress={() => onChange({ ...pen, color })}
            style={[
              styles.ring,
              { borderColor: color === pen.color ? colors.text : colors.background },
            ]}
          >
            <View
              style={[
                styles.swatch,
                { backgroundColor: PEN_COLORS[color], borderColor: colors.track },
              ]}
            />
          </Tappable>
        ))}
      </OptionRow>
      <Segments
        options={keysOf(PEN_WIDTHS)}
        value={pen.width}
        labelOf={(width) => t(`editor.widths.${width}`)}
        onChange={(width) => onChange({ ...pen, width })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: size.touch,
    height: size.touch,
    padding: 4,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  swatch: { flex: 1, borderWidth: 1, borderRadius: radius.pill },
});
