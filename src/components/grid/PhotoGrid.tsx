import { useCallback, useDeferredValue, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, View, VirtualizedList } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { clamp } from '../../domain/geometry';
import { isLabelled } from '../../domain/labels/steps';
import type { PhotoKey } from '../../domain/photos/photo';
import type { Results } from '../../domain/search/results';
import { initialOf } from '../../domain/search/sortKey';
import { COLUMNS, GridLayout } from '../../domain/selection/gridLayout';
import { useLibrary } from '../../hooks/useLibrary';
import { useServices } from '../../hooks/useServices';
import { useSize } from '../../hooks/useSize';
import type { SelectionStore } from '../../store/selectionStore';
import { describeHeading, describePhoto } from './describe';
import { PhotoCell } from './PhotoCell';
import { Scrubber } from './Scrubber';
import { ScrubPreview } from './ScrubPreview';
import { SectionHeading } from './SectionHeading';
import { useSlideSelection } from './useSlideSelection';

const PHOTOS_WORTH_SCRUBBING = 50;

interface Props {
  /** At least one photo. */
  results: Results;
  selection: SelectionStore;
  /** The room that bars take at the bottom. */
  bottomInset?: number;
  /** The grid goes back to the top when this changes. */
  resetKey?: string;
  onOpen?(results: Results, cell: number): void;
  onScrollStart?(): void;
}

const rowIndex = (_: GridLayout, index: number) => index;
const rowCount = (layout: GridLayout) => layout.rowCount;

function rowPlace(layout: GridLayout, index: number) {
  const { top, height } = layout.row(index);
  return { index, offset: top, length: height };
}

export function PhotoGrid({
  results,
  selection,
  bottomInset = 0,
  resetKey,
  onOpen,
  onScrollStart,
}: Props) {
  const { dates } = useServices();
  const { catalog } = useLibrary();
  const list = useRef<VirtualizedList<number>>(null);
  const [{ width, height }, onLayout] = useSize(useSafeAreaFrame());
  const isSelecting = useStore(selection, ({ isActive }) => isActive);
  const progress = useSharedValue(0);

  // A new search paints its first screen before the rest of the grid is sized.
  const isFirstPaint = useDeferredValue(resetKey) !== resetKey;
  const screenful = COLUMNS * Math.ceil((COLUMNS * height) / width);
  const wantedCells = isFirstPaint ? screenful : Infinity;
  const sections = useMemo(() => results.sectionsFor(wantedCells), [results, wantedCells]);
  const layout = useMemo(
    () =>
      new GridLayout(
        sections.map(({ size }) => Math.min(size, wantedCells)),
        width,
      ),
    [sections, wantedCells, width],
  );
  const clearHeight = height - bottomInset;
  const maxOffset = Math.max(0, layout.height - clearHeight);
  const scrollTo = useCallback(
    (offset: number) => list.current?.scrollToOffset({ offset, animated: false }),
    [],
  );
  useLayoutEffect(() => scrollTo(0), [scrollTo, resetKey]);

  const surface = { layout, results, clearHeight, maxOffset, scrollTo };
  const { gesture, controller, isSliding } = useSlideSelection(selection, isSelecting, surface);

  const onPress = useCallback(
    (key: PhotoKey, cell: number) => {
      const shown = controller.results();
      if (!shown || controller.isSliding()) return;
      if (selection.getState().isActive) selection.toggle(key);
      else onOpen?.(shown, cell);
    },
    [controller, selection, onOpen],
  );

  function renderCell(cell: number) {
    const photo = catalog.photo(results.keyAt(cell));
    if (!photo) return null;
    return (
      <PhotoCell
        key={photo.key}
        photoKey={photo.key}
        cell={cell}
        assetId={photo.assetId}
        description={describePhoto(photo, dates)}
        isLabelled={isLabelled(photo)}
        selection={selection}
        onPress={onPress}
      />
    );
  }

  function renderRow({ index }: { index: number }) {
    const row = layout.row(index);
    if (row.cellCount === 0)
      return <SectionHeading section={sections[row.section]} selection={selection} />;
    return (
      <View style={[styles.row, { height: row.height }]}>
        {layout.cellsOfRow(index).map(renderCell)}
      </View>
    );
  }

  const rowAt = (share: number) =>
    layout.row(layout.rowIndexAt(share < 1 ? share * maxOffset : layout.height));

  function labelAt(share: number): string {
    const row = rowAt(share);
    const { heading } = sections[row.section];
    const name = heading.kind === 'named' && catalog.names.of(results.keyAt(row.firstCell));
    return name ? initialOf(name) : describeHeading(heading, dates);
  }

  return (
    <View onLayout={onLayout} style={styles.fill}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.fill}>
          <VirtualizedList<number>
            ref={list}
            testID="grid"
            data={layout}
            getItem={rowIndex}
            getItemCount={rowCount}
            getItemLayout={rowPlace}
            keyExtractor={String}
            renderItem={renderRow}
            windowSize={3}
            scrollEnabled={!isSliding}
            scrollEventThrottle={16}
            showsVerticalScrollIndicator={false}
            keyboardDismissMode="none"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ height: layout.height + bottomInset }}
            onScrollBeginDrag={onScrollStart}
            onScroll={({ nativeEvent: { contentOffset } }) => {
              controller.noteScroll(contentOffset.y);
              progress.set(clamp(contentOffset.y / (maxOffset || 1), 0, 1));
            }}
          />
        </View>
      </GestureDetector>
      {results.count >= PHOTOS_WORTH_SCRUBBING && (
        <Scrubber
          progress={progress}
          height={clearHeight}
          labelAt={labelAt}
          previewAt={(share) => (
            <ScrubPreview photos={results} firstCell={rowAt(share).firstCell} count={screenful} />
          )}
          onScrub={(share) => scrollTo(share * maxOffset)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
});
