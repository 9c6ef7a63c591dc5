import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

const WIDTH_BEFORE_LAYOUT = 280;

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
