import type { GestureResponderEvent } from 'react-native';
import type { Thunk } from './store';

export function detectDoubleTap(event: GestureResponderEvent): Thunk<boolean> {
  return (_dispatch, _getState, { tapDetector }) =>
    tapDetector.isDoubleTap(event);
}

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
