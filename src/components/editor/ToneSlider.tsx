import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { Edit } from '../../domain/editing/edit';
import { t } from '../../i18n';
import type { EditorStore } from '../../store/editorStore';
import { size, useColors } from '../../theme';
import { Tappable, Text } from '../ui';
import { OptionRow } from './OptionRow';

/** The slider takes a value of 0 for no value at all, so its scale is kept clear of 0. */
const NEUTRAL = 200;

export function ToneSlider({
  editor,
  setting,
}: {
  editor: EditorStore;
  setting: 'brightness' | 'contrast';
}) {
  const colors = useColors();
  const live = useStore(editor, ({ edit }) => Math.round(100 * edit[setting]));
  const settled = useStore(editor, ({ steps, at }) => Math.round(100 * steps[at][setting]));
  const setTo = (percent: number) => (edit: Edit) => ({ ...edit, [setting]: percent / 100 });
  const label = t(`editor.${setting}`);

  return (
    <OptionRow>
      <Text aria-hidden variant="label" oneLine style={styles.label}>
        {label}
      </Text>
      <Slider
        aria-label={label}
        aria-valuenow={live}
        aria-valuemin={-100}
        aria-valuemax={100}
        minimumValue={NEUTRAL - 100}
        maximumValue={NEUTRAL + 100}
        step={5}
        tapToSeek
        value={NEUTRAL + settled}
        minimumTrackTintColor={colors.track}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.accent}
        onValueChange={(value) => editor.preview(setTo(value - NEUTRAL))}
        onSlidingComplete={(value) => editor.commit(setTo(value - NEUTRAL))}
        style={styles.slider}
      />
      <Tappable
        aria-label={t('editor.reset', { setting: label })}
        onPress={() => editor.commit(setTo(0))}
        style={styles.reset}
      >
        <Text variant="label" color="quiet" oneLine>
          {live > 0 ? `+${live}` : live}
        </Text>
      </Tappable>
    </OptionRow>
  );
}

const styles = StyleSheet.create({
  label: { width: 88 },
  slider: { flex: 1, height: size.touch },
  reset: {
    width: size.touch,
    height: size.touch,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
