import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { startStore } from '../src/redux/startStore';
import { deviceLifecycle } from '../src/services/lifecycle/deviceLifecycle';
import { browserStackOverrides } from './browserStack';
import { emulateFontScale } from './emulateFontScale';
import { emulatePhoneInput } from './emulatePhoneInput';
import { storeSampleTimers } from './sampleTimers';
import { browserStorage } from './services/browserStorage';
import { browserTapDetector } from './services/browserTapDetector';
import { createBrowserHaptics } from './services/createBrowserHaptics';
import { createBrowserScheduler } from './services/createBrowserScheduler';
import { createBrowserSoundPlayer } from './services/createBrowserSoundPlayer';
import { createBrowserWakeLock } from './services/createBrowserWakeLock';

const query = new URLSearchParams(location.search);
if (query.has('sample')) {
  storeSampleTimers();
}
if (query.has('fontScale')) {
  emulateFontScale(Number(query.get('fontScale')));
}
emulatePhoneInput();

const store = startStore({
  scheduler: createBrowserScheduler(),
  storage: browserStorage,
  soundPlayer: createBrowserSoundPlayer(),
  haptics: createBrowserHaptics(),
  tapDetector: browserTapDetector,
  wakeLock: createBrowserWakeLock(),
  // react-native-web derives AppState from the tab's visibility.
  lifecycle: deviceLifecycle,
});

const rootElement = document.getElementById('root');
if (rootElement === null) {
  throw new Error('index.html has no element with id "root"');
}
createRoot(rootElement).render(
  <App store={store} stackOverrides={browserStackOverrides} />,
);
