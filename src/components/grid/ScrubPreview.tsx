import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { range } from '../../domain/collections';
import { clamp } from '../../domain/geometry';
import type { PhotoSequence } from '../../domain/search/results';
import { useLibrary } from '../../hooks/useLibrary';
import { useColors } from '../../theme';
import { Thumbnail } from './Thumbnail';

interface Props {
  photos: PhotoSequence;
  firstCell: number;
  count: number;
}

/** Covers the grid while the scrubber is held, since the list itself would stay blank at that speed. */
export const ScrubPreview = memo(function ScrubPreview({ photos, firstCell, count }: Props) {
  const { catalog } = useLibrary();
  const { background } = useColors();
  const first = clamp(firstCell, 0, photos.cellCount - count);

  return (
    <View
      aria-hidden
      testID="scrub-preview"
      style={[StyleSheet.absoluteFill, styles.grid, { backgroundColor: background }]}
    >
      {range(first, Math.min(first + count, photos.cellCount)).map((cell, place) => (
        <View key={place} style={styles.cell}>
          <Thumbnail
            lingers
            assetId={catalog.photo(photos.keyAt(cell))?.assetId}
            style={styles.image}
          />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', overflow: 'hidden' },
  cell: { width: '25%', aspectRatio: 1, padding: 0.5 },
  image: { flex: 1 },
});
