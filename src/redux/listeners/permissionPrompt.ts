import { isRoutine } from '../../domain/schedule';
import type { AlertScheduler } from '../../services/alerts/AlertScheduler';
import type { Store, StoreState } from '../store';
import { observeState } from './observeState';

function selectShouldPrompt({ runtime, timers }: StoreState): boolean {
  return (
    runtime.isForeground &&
    runtime.permission === 'undetermined' &&
    timers.some(timer => timer.state === 'running' || isRoutine(timer))
  );
}

/** Asks for permission at the first running timer or saved schedule. */
export function startPermissionPrompt(
  store: Store,
  scheduler: AlertScheduler,
  onAnswer: () => void,
): void {
  let hasPrompted = false;
  observeState(store, [selectShouldPrompt], state => {
    if (!hasPrompted && selectShouldPrompt(state)) {
      hasPrompted = true;
      scheduler
        .requestPermission()
        .catch(error => console.error('requestPermission failed', error))
        .then(onAnswer);
    }
  });
}
