import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Narrow enough that nothing overflows or wraps in the first frame of a 320 pt screen. */
const WIDTH_BEFORE_LAYOUT = 230;

export function useLayoutWidth() {
  const [width, setWidth] = useState(WIDTH_BEFORE_LAYOUT);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (nativeEvent.layout.width > 0) {
      setWidth(nativeEvent.layout.width);
    }
  }

  return { width, handleLayout };
}
