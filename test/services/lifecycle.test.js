import { AppState } from 'react-native';
import { deviceLifecycle } from '../../src/services/lifecycle/deviceLifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
])('AppState %s is the foreground: %s', (appState, expected) => {
  AppState.currentState = appState;
  expect(deviceLifecycle.isForeground()).toBe(expected);
});
