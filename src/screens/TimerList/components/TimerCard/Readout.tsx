import { useContext, useLayoutEffect } from 'react';
import { PixelRatio } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { AppText } from '../../../../components/AppText/AppText';
import { getProgress, getRemainingSec } from '../../../../domain/countdown';
import type { Timer } from '../../../../domain/timer';
import { useNow } from '../../../../hooks/useNow';
import { formatDuration } from '../../../../utils/formatDuration';
import { IsOnScreenContext } from './IsOnScreenContext';

interface ReadoutProps {
  timer: Timer;
  /** The ring's value, which moves in step with the digits. */
  progress: SharedValue<number>;
}

const RING_CIRCUMFERENCE = 180;

/** About one step per pixel of the ring: a smaller move is not worth a redraw. */
const RING_STEP_COUNT =
  PixelRatio.getPixelSizeForLayoutSize(RING_CIRCUMFERENCE);

/** The only component of a card that renders on a tick. */
export function Readout({ timer, progress }: ReadoutProps) {
  const isOnScreen = useContext(IsOnScreenContext);
  const now = useNow(isOnScreen ? timer.endAt : null);
  const fraction =
    Math.round(getProgress(timer, now) * RING_STEP_COUNT) / RING_STEP_COUNT;

  useLayoutEffect(() => progress.set(fraction), [progress, fraction]);

  return (
    <AppText testID="readout" variant="display" isTabular>
      {formatDuration(getRemainingSec(timer, now))}
    </AppText>
  );
}
