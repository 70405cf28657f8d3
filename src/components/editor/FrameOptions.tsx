import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { shapeCrop } from '../../domain/editing/crop';
import { FRAMES, unedited } from '../../domain/editing/edit';
import type { Tile } from '../../domain/editing/tiles';
import { t } from '../../i18n';
import type { EditorStore } from '../../store/editorStore';
import { spacing, useColors } from '../../theme';
import { Tappable, Text } from '../ui';
import { EditedPicture } from './EditedPicture';
import { OptionRow } from './OptionRow';

const SAMPLE_SIDE = 40;

export function FrameOptions({ editor, preview }: { editor: EditorStore; preview: Tile }) {
  const colors = useColors();
  const current = useStore(editor, ({ edit }) => edit.frame);
  const square = shapeCrop(unedited(editor.photo), editor.photo, 'square');

  return (
    <OptionRow>
      {[null, ...FRAMES].map((frame) => (
        <Tappable
          key={frame ?? 'none'}
          accessibilityState={{ selected: frame === current }}
          onPress={() => editor.commit((edit) => ({ ...edit, frame }))}
          style={styles.option}
        >
          <View
            aria-hidden
            style={[
              styles.sample,
              { backgroundColor: frame === current ? colors.accent : colors.border },
            ]}
          >
            <EditedPicture
              edit={{ ...square, frame }}
              tiles={[preview]}
              width={SAMPLE_SIDE}
              height={SAMPLE_SIDE}
            />
          </View>
          <Text
            variant="tiny"
            color={frame === current ? 'accent' : 'quiet'}
            oneLine
            adjustsFontSizeToFit
          >
            {t(`editor.frames.${frame ?? 'none'}`)}
          </Text>
        </Tappable>
      ))}
    </OptionRow>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', gap: spacing.xs },
  sample: { padding: 3, borderRadius: 4, pointerEvents: 'none' },
});
