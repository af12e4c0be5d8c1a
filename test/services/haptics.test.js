import { NativeModules, Vibration } from 'react-native';

const trigger = jest.fn();
NativeModules.RNHapticFeedback = { trigger };
const { deviceHaptics } = require('../../src/services/haptics/deviceHaptics');

test('a tap is a light impact', () => {
  deviceHaptics.playTap();
  expect(trigger).toHaveBeenLastCalledWith('impactLight', expect.anything());
});

test("an alert's first pulse plays in silent mode", () => {
  deviceHaptics.startVibration();
  expect(trigger.mock.lastCall[1].ignoreAndroidSystemSettings).toBe(true);
});

test("an alert's vibration repeats", () => {
  deviceHaptics.startVibration();
  expect(Vibration.vibrate).toHaveBeenLastCalledWith(expect.any(Array), true);
});

test('stopVibration cancels the vibration', () => {
  deviceHaptics.stopVibration();
  expect(Vibration.cancel).toHaveBeenCalledTimes(1);
});
