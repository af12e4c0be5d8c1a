import { AppState } from 'react-native';
import type { AppLifecycle } from './AppLifecycle';

export const deviceLifecycle: AppLifecycle = {
  isForeground() {
    // iOS is `inactive` under a system prompt or Control Center. It still hides
    // notifications then, so the overlay has to ring.
    return (
      AppState.currentState === 'active' || AppState.currentState === 'inactive'
    );
  },
  subscribe(listener) {
    AppState.addEventListener('change', listener);
  },
};
