import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { startStore } from './src/redux/startStore';
import { createNotifeeScheduler } from './src/services/alerts/createNotifeeScheduler';
import { deviceHaptics } from './src/services/haptics/deviceHaptics';
import { deviceLifecycle } from './src/services/lifecycle/deviceLifecycle';
import { createDeviceSoundPlayer } from './src/services/sound/createDeviceSoundPlayer';
import { deviceStorage } from './src/services/storage/deviceStorage';
import { createDeviceTapDetector } from './src/services/taps/createDeviceTapDetector';
import { deviceWakeLock } from './src/services/wakeLock/deviceWakeLock';

// Starting the store registers the background notification handler, so it must
// happen at module level: a headless process never renders `App`.
const store = startStore({
  scheduler: createNotifeeScheduler(deviceStorage),
  storage: deviceStorage,
  soundPlayer: createDeviceSoundPlayer(),
  haptics: deviceHaptics,
  tapDetector: createDeviceTapDetector(),
  wakeLock: deviceWakeLock,
  lifecycle: deviceLifecycle,
});

function DeviceApp() {
  return createElement(App, { store });
}

AppRegistry.registerComponent(appName, () => DeviceApp);
