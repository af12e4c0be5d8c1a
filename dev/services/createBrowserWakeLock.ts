import type { ScreenWakeLock } from '../../src/services/wakeLock/ScreenWakeLock';

export function createBrowserWakeLock(): ScreenWakeLock {
  let request: Promise<WakeLockSentinel | void> = Promise.resolve();
  return {
    acquire() {
      request = navigator.wakeLock
        .request('screen')
        .catch(error =>
          console.info('The browser refused the wake lock', error),
        );
    },
    release() {
      request.then(sentinel => sentinel?.release());
    },
  };
}
