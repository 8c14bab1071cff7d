import { useWindowDimensions } from 'react-native';

/** True when the screen is narrower than `minWidth`. Larger text counts as a narrower screen. */
export function useIsNarrow(minWidth = 360): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}

/** True when the text is so large that less fits on a line than on the narrowest phone. */
export function useHasLargeText(): boolean {
  return useIsNarrow(300);
}
