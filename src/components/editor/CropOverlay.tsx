import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { CENTRE, dragCrop, type Handle } from '../../domain/editing/crop';
import type { Edit } from '../../domain/editing/edit';
import type { Rect, Size } from '../../domain/geometry';
import type { EditorStore } from '../../store/editorStore';
import { radius, size, useColors } from '../../theme';
import { useDrag } from './useDrag';

/** How far outside the picture a handle can be grabbed. */
export const REACH = size.touch / 2;

const EDGES: Handle[] = [-1, 1].flatMap((side) => [
  { x: side, y: 0 },
  { x: 0, y: side },
]);
const CORNERS: Handle[] = [-1, 1].flatMap((x) => [-1, 1].map((y) => ({ x, y })));

interface Props {
  editor: EditorStore;
  /** The crop and the picture around it, in points. */
  crop: Rect;
  picture: Size;
  scale: number;
}

const boxOf = ({ x, y, width, height }: Rect) => ({ left: x, top: y, width, height });

export function CropOverlay({ editor, crop, picture, scale }: Props) {
  const { onPhoto, scrim } = useColors();
  const placeOf = (handle: Handle) => ({
    x: crop.x + (crop.width * (handle.x + 1)) / 2,
    y: crop.y + (crop.height * (handle.y + 1)) / 2,
  });

  const drag = useDrag(editor, (touch) => {
    const distanceTo = (handle: Handle) =>
      Math.hypot(placeOf(handle).x + REACH - touch.x, placeOf(handle).y + REACH - touch.y);
    const [nearest] = [...CORNERS, ...EDGES].sort((a, b) => distanceTo(a) - distanceTo(b));
    const handle =
      distanceTo(nearest) < Math.min(size.touch, distanceTo(CENTRE)) ? nearest : CENTRE;
    return ({ x, y }) =>
      (edit: Edit) =>
        dragCrop(edit, editor.photo, handle, {
          x: (x - touch.x) / scale,
          y: (y - touch.y) / scale,
        });
  });

  const shade = {
    borderColor: scrim,
    borderLeftWidth: crop.x,
    borderTopWidth: crop.y,
    borderRightWidth: Math.max(0, picture.width - crop.x - crop.width),
    borderBottomWidth: Math.max(0, picture.height - crop.y - crop.height),
  };

  return (
    <>
      <View style={[StyleSheet.absoluteFill, shade]} />
      <View testID="crop-box" style={[styles.box, boxOf(crop), { borderColor: onPhoto }]}>
        <View style={[styles.thirds, styles.columns, { borderColor: onPhoto }]} />
        <View style={[styles.thirds, styles.rows, { borderColor: onPhoto }]} />
      </View>
      {[...CORNERS, ...EDGES].map(placeOf).map(({ x, y }, i) => (
        <View
          key={i}
          style={[
            styles.handle,
            i >= CORNERS.length && styles.edge,
            { left: x, top: y, backgroundColor: onPhoto },
          ]}
        />
      ))}
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.surface} />
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: -REACH },
  box: { position: 'absolute', borderWidth: 1.5 },
  thirds: { position: 'absolute', opacity: 0.4 },
  columns: {
    top: 0,
    bottom: 0,
    left: '33.3%',
    right: '33.3%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  rows: {
    left: 0,
    right: 0,
    top: '33.3%',
    bottom: '33.3%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  handle: { position: 'absolute', width: 18, height: 18, margin: -9, borderRadius: radius.pill },
  edge: { transform: [{ scale: 0.6 }] },
});
