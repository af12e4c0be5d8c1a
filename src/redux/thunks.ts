import type { Thunk } from './store';

export function playTapHaptic(): Thunk {
  return (_dispatch, getState, { haptics }) => {
    if (getState().settings.vibrate) {
      haptics.playTap();
    }
  };
}

export function openSystemSettings(): Thunk {
  return (_dispatch, _getState, { scheduler }) => {
    scheduler
      .openSettings()
      .catch(error => console.error('openSettings failed', error));
  };
}
