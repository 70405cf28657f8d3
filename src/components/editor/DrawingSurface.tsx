import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { PEN_WIDTHS, type PenWidth } from '../../domain/editing/edit';
import type { Placement } from '../../domain/editing/placement';
import type { Point } from '../../domain/geometry';
import type { EditorStore } from '../../store/editorStore';
import { PEN_COLORS } from '../../theme';
import { useDrag } from './useDrag';

export interface Pen {
  color: keyof typeof PEN_COLORS;
  width: PenWidth;
}

interface Props {
  editor: EditorStore;
  pen: Pen;
  placement: Placement;
  scale: number;
}

export function DrawingSurface({ editor, pen, placement, scale }: Props) {
  const drag = useDrag(editor, () => {
    const width = PEN_WIDTHS[pen.width] * Math.max(placement.width, placement.height);
    const points: Point[] = [];
    return ({ x, y }) => {
      points.push(placement.toPhoto({ x: x / scale, y: y / scale }));
      const stroke = { color: PEN_COLORS[pen.color], width, points: [...points] };
      return (edit) => ({ ...edit, strokes: [...edit.strokes, stroke] });
    };
  });

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
