import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 480;
const MIN_LARGE_FONT_SCALE = 1.3;

/** Classifies the room available, given the window and the system text size. */
export function useLayoutClass() {
  const { width, height, fontScale } = useWindowDimensions();
  const isLargeText = fontScale >= MIN_LARGE_FONT_SCALE;
  const isNarrow =
    isLargeText || width / Math.max(1, fontScale) < MIN_REGULAR_WIDTH;
  const isShort = height / fontScale < MIN_REGULAR_HEIGHT;
  return { isNarrow, isShort, isLargeText };
}
