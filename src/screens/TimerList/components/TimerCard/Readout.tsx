import { useLayoutEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { AppText } from '../../../../components/AppText/AppText';
import { getProgress, getRemainingSec } from '../../../../domain/countdown';
import type { Timer } from '../../../../domain/timer';
import { useNow } from '../../../../hooks/useNow';
import { formatDuration } from '../../../../utils/formatDuration';

interface ReadoutProps {
  timer: Timer;
  isTicking: boolean;
  /** The ring's value, which moves in step with the digits. */
  progress: SharedValue<number>;
}

/** The only component of a card that renders on a tick. */
export function Readout({ timer, isTicking, progress }: ReadoutProps) {
  const now = useNow(isTicking ? timer.endAt : null);
  const fraction = getProgress(timer, now);

  useLayoutEffect(() => progress.set(fraction), [progress, fraction]);

  return (
    <AppText testID="readout" variant="display" isTabular>
      {formatDuration(getRemainingSec(timer, now))}
    </AppText>
  );
}
