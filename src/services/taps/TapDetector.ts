import type { GestureResponderEvent } from 'react-native';

export interface TapDetector {
  /** Call once per press. Tells whether it is the second half of a double tap. */
  isDoubleTap(event: GestureResponderEvent): boolean;
}
