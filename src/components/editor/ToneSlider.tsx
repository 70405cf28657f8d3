import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { Edit } from '../../domain/editing/edit';
import { t } from '../../i18n';
import type { EditorStore } from '../../store/editorStore';
import { size, useColors } from '../../theme';
import { Tappable, Text } from '../ui';
import { OptionRow } from './OptionRow';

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
        minimumValue={-100}
        maximumValue={100}
        step={5}
        tapToSeek
        value={settled}
        minimumTrackTintColor={colors.track}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.accent}
        onValueChange={(percent) => editor.preview(setTo(percent))}
        onSlidingComplete={(percent) => editor.commit(setTo(percent))}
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
