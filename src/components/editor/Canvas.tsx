import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { wholeOf } from '../../domain/editing/edit';
import { mapRect, Placement } from '../../domain/editing/placement';
import type { Tile } from '../../domain/editing/tiles';
import { scaleToFit } from '../../domain/geometry';
import { useSize } from '../../hooks/useSize';
import { t } from '../../i18n';
import type { EditorStore } from '../../store/editorStore';
import { CropOverlay, REACH } from './CropOverlay';
import { DrawingSurface, type Pen } from './DrawingSurface';
import { EditedPicture } from './EditedPicture';

export type Tool = 'crop' | 'draw' | 'frame' | 'adjust';

interface Props {
  editor: EditorStore;
  preview: Tile;
  tool: Tool;
  pen: Pen;
}

export function Canvas({ editor, preview, tool, pen }: Props) {
  const edit = useStore(editor, (state) => state.edit);
  const [room, onLayout] = useSize();

  // Cropping shows the whole photo, so that a crop can be widened again.
  const shown = tool === 'crop' ? { ...edit, crop: wholeOf(editor.photo), frame: null } : edit;
  const placement = new Placement(shown.crop, shown);
  const scale = scaleToFit(placement, room);
  const picture = { width: placement.width * scale, height: placement.height * scale };
  const crop = mapRect(mapRect(edit.crop, placement.toShown), ({ x, y }) => ({
    x: x * scale,
    y: y * scale,
  }));

  return (
    <View onLayout={onLayout} style={styles.room}>
      {scale > 0 && (
        <View style={styles.canvas}>
          <View accessible role="img" aria-label={t('editor.preview')}>
            <EditedPicture edit={shown} tiles={[preview]} {...picture} />
          </View>
          {tool === 'crop' && (
            <CropOverlay editor={editor} crop={crop} picture={picture} scale={scale} />
          )}
          {tool === 'draw' && (
            <DrawingSurface editor={editor} pen={pen} placement={placement} scale={scale} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, margin: REACH, alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute' },
});
