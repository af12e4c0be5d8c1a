import type { Services } from '../services/Services';
import { startAlertPresenter } from './listeners/alertPresenter';
import { applyNotificationEvent } from './listeners/applyNotificationEvent';
import { startDeadlineWatcher } from './listeners/deadlineWatcher';
import { startNotificationSync } from './listeners/notificationSync';
import { startPermissionPrompt } from './listeners/permissionPrompt';
import { startPersistence } from './listeners/persistence';
import { startPlayback } from './listeners/playback';
import { startTrayCleanup } from './listeners/trayCleanup';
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

  scheduler.subscribe(async event => {
    store.dispatch(requestLoad());
    await persistence.waitUntilIdle();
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
