/** Each platform's trigger arithmetic, written without the app's date code. */
import {
  ANDROID_CAPABILITIES,
  IOS_CAPABILITIES,
} from '../../src/domain/notifications/capabilities';

export function getNextWeeklyMatch({ weekday, hour, minute, second }, after) {
  const start = new Date(after);
  for (let dayOffset = 0; ; dayOffset += 1) {
    const candidate = new Date(
      start.getFullYear(),
      start.getMonth(),
      start.getDate() + dayOffset,
      hour,
      minute,
      second,
    );
    if (candidate.getDay() === weekday % 7 && candidate.getTime() > after) {
      return candidate.getTime();
    }
  }
}

/** iOS stores whole seconds of wall time, and fires at their first match. */
function getIosFireTime(fireAt) {
  const rounded = new Date(Math.ceil(fireAt / 1000) * 1000);
  const firstMatch = new Date(rounded).setHours(rounded.getHours());
  return firstMatch > Date.now() ? firstMatch : rounded.getTime();
}

export const PLATFORMS = {
  ios: {
    capabilities: IOS_CAPABILITIES,
    pendingLimit: 64,
    runsCodeInBackground: false,
    hidesInForeground: true,
    getFireTime: getIosFireTime,
    getRepeatTime: ({ weeklyTime, fireAt }) =>
      getNextWeeklyMatch(weeklyTime, fireAt),
  },
  android: {
    capabilities: ANDROID_CAPABILITIES,
    pendingLimit: 50,
    runsCodeInBackground: true,
    hidesInForeground: false,
    getFireTime: fireAt => fireAt,
    getRepeatTime: ({ fireAt }) => fireAt + 168 * 3_600_000,
  },
};
