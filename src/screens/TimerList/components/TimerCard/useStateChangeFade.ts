import { useLayoutEffect, useRef } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { Timer } from '../../../../domain/timer';

const START_OPACITY = 0.6;
const FADE_MS = 160;

/** Returns a style that fades in briefly when the timer changes state. */
export function useStateChangeFade({ id, state }: Timer) {
  const opacity = useSharedValue(1);
  const previous = useRef({ id, state });

  useLayoutEffect(() => {
    // A different `id` means that the list recycled the card.
    if (previous.current.id === id && previous.current.state !== state) {
      opacity.set(START_OPACITY);
      opacity.set(withTiming(1, { duration: FADE_MS }));
    }
    previous.current = { id, state };
  }, [id, state, opacity]);

  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
