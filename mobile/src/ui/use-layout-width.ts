import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Tracks the width of the view that receives onLayout. initialWidth applies until its first event. */
export function useLayoutWidth(initialWidth = 250) {
  const [width, setWidth] = useState(initialWidth);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden view reports a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  return { width, onLayout };
}
