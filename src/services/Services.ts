import type { AlertScheduler } from './alerts/AlertScheduler';
import type { Haptics } from './haptics/Haptics';
import type { AppLifecycle } from './lifecycle/AppLifecycle';
import type { SoundPlayer } from './sound/SoundPlayer';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import type { TapDetector } from './taps/TapDetector';
import type { ScreenWakeLock } from './wakeLock/ScreenWakeLock';

/** The device features that an entry point injects into the app. */
export interface Services {
  scheduler: AlertScheduler;
  storage: KeyValueStorage;
  soundPlayer: SoundPlayer;
  haptics: Haptics;
  tapDetector: TapDetector;
  wakeLock: ScreenWakeLock;
  lifecycle: AppLifecycle;
}
