import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { flipped, rotated } from '../../domain/editing/edit';
import type { Tile } from '../../domain/editing/tiles';
import type { PhotoKey } from '../../domain/photos/photo';
import { useBackButton } from '../../hooks/useSystemEvents';
import { t } from '../../i18n';
import { createEditorStore } from '../../store/editorStore';
import { size, spacing } from '../../theme';
import { Button, FormDock, goBack, HeaderBar, IconButton, PillAction, PillBar } from '../ui';
import { Canvas, type Tool } from './Canvas';
import { CropOptions } from './CropOptions';
import type { Pen } from './DrawingSurface';
import { FlatteningStage } from './FlatteningStage';
import { FrameOptions } from './FrameOptions';
import { PenOptions } from './PenOptions';
import { ToneSlider } from './ToneSlider';
import { useSaveEdit } from './useSaveEdit';

export function Editor({ photoKey, preview }: { photoKey: PhotoKey; preview: Tile }) {
  const [editor] = useState(() => createEditorStore(preview));
  const [tool, setTool] = useState<Tool>('crop');
  const [pen, setPen] = useState<Pen>({ color: 'red', width: 'medium' });
  const canUndo = useStore(editor, ({ at }) => at > 0);
  const canRedo = useStore(editor, ({ steps, at }) => at < steps.length - 1);
  const { save, isSaving, hasChanges, flattening } = useSaveEdit(photoKey, editor);

  useBackButton(goBack);

  const toolButton = (name: Tool) => ({
    label: t(`editor.tools.${name}`),
    isCurrent: tool === name,
    onPress: () => setTool(name),
  });

  return (
    <View style={[styles.editor, isSaving && styles.locked]}>
      {flattening && <FlatteningStage {...flattening} />}
      <HeaderBar
        start={<Button compact look="plain" label={t('common.cancel')} onPress={goBack} />}
      >
        <IconButton
          icon="arrow-undo-outline"
          label={t('common.undo')}
          disabled={!canUndo}
          onPress={editor.undo}
        />
        <IconButton
          icon="arrow-redo-outline"
          label={t('editor.redo')}
          disabled={!canRedo}
          onPress={editor.redo}
        />
        <Button
          compact
          label={t('common.save')}
          disabled={!hasChanges}
          isBusy={isSaving}
          onPress={save}
          style={styles.save}
        />
      </HeaderBar>
      <FormDock
        form={
          <View style={styles.options}>
            {tool === 'crop' && <CropOptions editor={editor} />}
            {tool === 'draw' && <PenOptions pen={pen} onChange={setPen} />}
            {tool === 'frame' && <FrameOptions editor={editor} preview={preview} />}
            {tool === 'adjust' && <ToneSlider editor={editor} setting="brightness" />}
            {tool === 'adjust' && <ToneSlider editor={editor} setting="contrast" />}
          </View>
        }
        bar={
          <PillBar>
            <PillAction icon="crop-outline" {...toolButton('crop')} />
            <PillAction
              icon="refresh-outline"
              label={t('editor.tools.rotate')}
              onPress={() => editor.commit(rotated)}
            />
            <PillAction
              icon="swap-horizontal-outline"
              label={t('editor.tools.flip')}
              onPress={() => editor.commit(flipped)}
            />
            <PillAction icon="brush-outline" {...toolButton('draw')} />
            <PillAction icon="image-outline" {...toolButton('frame')} />
            <PillAction icon="contrast-outline" {...toolButton('adjust')} />
          </PillBar>
        }
      >
        <Canvas editor={editor} preview={preview} tool={tool} pen={pen} />
      </FormDock>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, overflow: 'hidden' },
  locked: { pointerEvents: 'none' },
  save: { minWidth: 76, marginLeft: spacing.sm, marginRight: spacing.md },
  options: { height: 2 * size.touch + spacing.sm, justifyContent: 'center', gap: spacing.sm },
});
