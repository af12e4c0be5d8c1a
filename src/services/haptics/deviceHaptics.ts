import { Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { ALERT_VIBRATION_PATTERN } from '../../constants/vibration';
import type { Haptics } from './Haptics';

export const deviceHaptics: Haptics = {
  playTap() {
    trigger('impactLight');
  },
  startVibration() {
    trigger('notificationWarning', { ignoreAndroidSystemSettings: true });
    Vibration.vibrate(ALERT_VIBRATION_PATTERN, true);
  },
  stopVibration() {
    Vibration.cancel();
  },
};
