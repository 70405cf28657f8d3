import { useStore } from 'zustand';
import { keysOf } from '../../domain/collections';
import { CENTRE, dragCrop, scaleCrop, shapeCrop } from '../../domain/editing/crop';
import { CROP_RATIOS } from '../../domain/editing/edit';
import { t } from '../../i18n';
import type { EditorStore } from '../../store/editorStore';
import { IconButton, Segments } from '../ui';
import { OptionRow } from './OptionRow';

const NUDGE = 0.1;

export function CropOptions({ editor }: { editor: EditorStore }) {
  const { photo, commit } = editor;
  const shape = useStore(editor, ({ edit }) => edit.cropShape);
  const step = NUDGE * Math.min(photo.width, photo.height);
  const scale = (factor: number) => () => commit((edit) => scaleCrop(edit, photo, factor));
  const move = (x: number, y: number) => () =>
    commit((edit) => dragCrop(edit, photo, CENTRE, { x, y }));

  return (
    <>
      <OptionRow>
        <IconButton
          small
          icon="contract-outline"
          label={t('editor.nudge.smaller')}
          onPress={scale(1 - NUDGE)}
        />
        <IconButton
          small
          icon="expand-outline"
          label={t('editor.nudge.larger')}
          onPress={scale(1 / (1 - NUDGE))}
        />
        <IconButton
          small
          icon="arrow-back"
          label={t('editor.nudge.left')}
          onPress={move(-step, 0)}
        />
        <IconButton
          small
          icon="arrow-forward"
          label={t('editor.nudge.right')}
          onPress={move(step, 0)}
        />
        <IconButton small icon="arrow-up" label={t('editor.nudge.up')} onPress={move(0, -step)} />
        <IconButton
          small
          icon="arrow-down"
          label={t('editor.nudge.down')}
          onPress={move(0, step)}
        />
      </OptionRow>
      <Segments
        options={keysOf(CROP_RATIOS)}
        value={shape}
        labelOf={(option) => t(`editor.shapes.${option}`)}
        onChange={(option) => commit((edit) => shapeCrop(edit, photo, option))}
      />
    </>
  );
}
