import type { Services } from '../services/Services';
import { startAlertPresenter } from './listeners/alertPresenter';
import { applyNotificationEvent } from './listeners/applyNotificationEvent';
import { startAutoLockGuard } from './listeners/autoLockGuard';
import { startDeadlineWatcher } from './listeners/deadlineWatcher';
import { startNotificationSync } from './listeners/notificationSync';
import { startPermissionPrompt } from './listeners/permissionPrompt';
import { startPersistence } from './listeners/persistence';
import { startPlayback } from './listeners/playback';
import { startTrayCleanup } from './listeners/trayCleanup';
import { selectIsLoaded } from './selectors';
import { requestLoad } from './slices/storageSlice';
import { type Store, createStore } from './store';

/**
 * Creates the process's only store, connects it to `services` and starts loading.
 * It needs no UI, so it also serves notification events in a headless process.
 */
export function startStore(services: Services): Store {
  const { scheduler, storage, lifecycle } = services;
  const store = createStore(services);
  const persistence = startPersistence(store, storage);
  const notificationSync = startNotificationSync(store, scheduler);
  const trayCleanup = startTrayCleanup(store, scheduler);
  startPermissionPrompt(store, scheduler, notificationSync.requestRun);
  startAlertPresenter(store, lifecycle);
  startDeadlineWatcher(store);
  startPlayback(store, services);
  startAutoLockGuard(store, services.wakeLock);

  function waitUntilLoaded() {
    store.dispatch(requestLoad());
    return persistence.waitUntilIdle();
  }

  scheduler.subscribe(async event => {
    await waitUntilLoaded();
    if (!selectIsLoaded(store.getState())) {
      // The event is lost without the state, so a failed read is retried once.
      await waitUntilLoaded();
    }
    applyNotificationEvent(store, event);
    if (event.type === 'delivered') {
      notificationSync.reportDelivery(event.notificationId);
    }
    trayCleanup.requestRun();
    await trayCleanup.waitUntilIdle();
    await notificationSync.waitUntilIdle();
    await persistence.waitUntilIdle();
  });

  store.dispatch(requestLoad());
  return store;
}
