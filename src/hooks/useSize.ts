import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../domain/geometry';

export function useSize(initial: Size = { width: 0, height: 0 }) {
  const [size, setSize] = useState(initial);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that another covers can report no size, and must keep its place.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return [size, onLayout] as const;
}
