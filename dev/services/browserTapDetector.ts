import type { TapDetector } from '../../src/services/taps/TapDetector';

/** react-native-web passes the DOM click, whose `detail` is the click count. */
export const browserTapDetector: TapDetector = {
  isDoubleTap: ({ nativeEvent }) =>
    nativeEvent instanceof MouseEvent && nativeEvent.detail > 1,
};
