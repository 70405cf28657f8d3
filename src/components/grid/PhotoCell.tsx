import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { PhotoKey } from '../../domain/photos/photo';
import type { SelectionStore } from '../../store/selectionStore';
import { radius, useColors } from '../../theme';
import { Icon, Tappable } from '../ui';
import { CheckMark } from './CheckMark';
import { Thumbnail } from './Thumbnail';

interface Props {
  photoKey: PhotoKey;
  cell: number;
  assetId: string;
  description: string;
  isLabelled: boolean;
  selection: SelectionStore;
  onPress(key: PhotoKey, cell: number): void;
}

/** Its props are plain values, so that only the cells that changed are drawn again. */
export const PhotoCell = memo(function PhotoCell(props: Props) {
  const { photoKey, cell, assetId, description, isLabelled, selection, onPress } = props;
  const colors = useColors();
  const isChecked = useStore(selection, ({ isActive }) =>
    isActive ? selection.has(photoKey) : undefined,
  );
  const shade = { backgroundColor: colors.photoShade };

  return (
    <Tappable
      testID={`photo-${assetId}`}
      role={isChecked === undefined ? 'link' : 'checkbox'}
      aria-label={description}
      aria-checked={isChecked}
      onPress={() => onPress(photoKey, cell)}
      style={styles.cell}
    >
      <View
        style={[
          styles.content,
          isChecked && [styles.checked, { backgroundColor: colors.accentSoft }],
        ]}
      >
        <Thumbnail assetId={assetId} style={isChecked ? styles.checkedImage : styles.image} />
        {isLabelled && (
          <View style={[styles.labelMark, shade]}>
            <Icon name="pricetag" size={10} color="onPhoto" />
          </View>
        )}
        {isChecked !== undefined && (
          <CheckMark isChecked={isChecked} ring="onPhoto" style={[styles.check, shade]} />
        )}
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  cell: { width: '25%', padding: 0.5 },
  content: { flex: 1, pointerEvents: 'none' },
  checked: { padding: 6 },
  image: { flex: 1 },
  checkedImage: { flex: 1, borderRadius: radius.sm },
  labelMark: { position: 'absolute', left: 5, bottom: 5, padding: 4, borderRadius: radius.pill },
  check: { position: 'absolute', top: 4, left: 4 },
});
