import { useCallback, useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { SECOND } from '../../domain/dates/durations';
import type { Tile } from '../../domain/editing/tiles';
import { Problem } from '../../domain/problem';
import { useServices } from '../../hooks/useServices';
import type { Scene } from '../../services/newPhotos';
import { useColors } from '../../theme';
import { EditedPicture } from './EditedPicture';

/** A tile reports itself loaded just before it is first drawn. */
const DRAWING_TIME = 100;
const LONGEST_LOAD = 30 * SECOND;

export interface Flattening extends Scene {
  quality: number;
  resolve(base64: string): void;
  reject(error: unknown): void;
}

/**
 * Lays a scene out at one screen pixel per photo pixel, and captures it. It hides under a cover
 * and not beside the screen, because Android loads an svg image only when it draws it.
 */
export function FlatteningStage({ edit, tiles, size, quality, resolve, reject }: Flattening) {
  const { clock } = useServices();
  const { background } = useColors();
  const stage = useRef<View>(null);
  const [loading, setLoading] = useState(tiles);
  const noteLoaded = useCallback(
    (tile: Tile) => setLoading((left) => left.filter((each) => each !== tile)),
    [],
  );
  const isLoaded = loading.length === 0;

  useEffect(() => {
    if (!isLoaded) return clock.after(LONGEST_LOAD, () => reject(new Problem('renderFailed')));
    const options = { format: 'jpg', quality, result: 'base64', useRenderInContext: true } as const;
    return clock.after(DRAWING_TIME, () => captureRef(stage, options).then(resolve, reject));
  }, [isLoaded, clock, quality, resolve, reject]);

  const points = { width: size.width / PixelRatio.get(), height: size.height / PixelRatio.get() };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View ref={stage} collapsable={false} style={[styles.stage, points]}>
        <EditedPicture edit={edit} tiles={tiles} {...points} onTileLoad={noteLoaded} />
      </View>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: background }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute' },
});
