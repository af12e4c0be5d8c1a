import { changeTimer } from './advance';
import { isInProgress } from './countdown';
import { skipNextStart, undoSkip } from './schedule';
import type { Timer } from './timer';
import {
  completeTimer,
  extendTimer,
  pauseTimer,
  resetTimer,
  restartTimer,
  startTimer,
  stopAlert,
} from './transitions';

/** The commands that an alert offers, on the overlay and on a notification. */
export type AlertCommand =
  { type: 'stopAlert' | 'complete' } | { type: 'extend'; extendSec: number };

export type TimerCommand =
  | AlertCommand
  | { type: 'start' | 'pause' | 'reset' | 'skipNextStart' | 'undoSkip' };

export function applyCommand(
  timer: Timer,
  command: TimerCommand,
  now: number,
): Timer {
  return changeTimer(timer, now, current => {
    switch (command.type) {
      case 'start':
        return isInProgress(current)
          ? startTimer(current, now)
          : restartTimer(current, now);
      case 'pause':
        return pauseTimer(current, now);
      case 'reset':
        return resetTimer(current);
      case 'extend':
        return extendTimer(current, command.extendSec, now);
      case 'complete':
        return completeTimer(current);
      case 'stopAlert':
        return stopAlert(current);
      case 'skipNextStart':
        return skipNextStart(current);
      case 'undoSkip':
        return undoSkip(current);
    }
  });
}
