import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from './rect';

/**
 * Returns the size of a view, and the `onLayout` handler that measures it. Each side is at least 1,
 * also before the first layout, so that callers can divide by it.
 */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 1, height: 1 });

  function measureView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize({ width: Math.max(layout.width, 1), height: Math.max(layout.height, 1) });
  }

  return [size, measureView];
}
