/**
 * Conversions between instants (epoch ms) and wall time in the device's zone.
 * A wall time is the local clock reading encoded as if it were UTC, so calendar
 * arithmetic on it is plain addition. A local day counts days since 1970-01-01.
 */
export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;

const DAYS_FROM_MONDAY_TO_EPOCH = 3;

/** A wall time that recurs every week. `weekday` is ISO: 1 is Monday. */
export interface WeeklyTime {
  weekday: number;
  hour: number;
  minute: number;
  second: number;
}

export function ceilToSecond(instant: number): number {
  return Math.ceil(instant / SECOND_MS) * SECOND_MS;
}

export function getUtcOffsetMs(instant: number): number {
  // Negation would yield -0 in UTC, which Immer treats as different from 0.
  return 0 - new Date(instant).getTimezoneOffset() * MINUTE_MS;
}

export function toWallTime(instant: number): number {
  return instant + getUtcOffsetMs(instant);
}

/**
 * Lists the instants at which the local clock reads `wallTime`, earliest first:
 * none inside a daylight-saving gap, two inside a repeated hour, otherwise one.
 */
export function listInstants(wallTime: number): number[] {
  const byEarlierOffset = wallTime - getUtcOffsetMs(wallTime - DAY_MS);
  const byLaterOffset = wallTime - getUtcOffsetMs(wallTime + DAY_MS);
  if (byEarlierOffset === byLaterOffset) {
    return [byEarlierOffset];
  }
  return [byEarlierOffset, byLaterOffset].filter(
    instant => toWallTime(instant) === wallTime,
  );
}

/**
 * A repeated `wallTime` resolves to its first instant, and a missing one moves
 * forward by the gap. JavaScript engines disagree on both, so the local-time
 * `Date` constructor is not used.
 */
export function toInstant(wallTime: number): number {
  return (
    listInstants(wallTime)[0] ?? wallTime - getUtcOffsetMs(wallTime - DAY_MS)
  );
}

export function getLocalDay(instant: number): number {
  return Math.floor(toWallTime(instant) / DAY_MS);
}

export function getIsoWeekday(localDay: number): number {
  return ((localDay + DAYS_FROM_MONDAY_TO_EPOCH) % 7) + 1;
}

export function formatIsoDate(localDay: number): string {
  return new Date(localDay * DAY_MS).toISOString().slice(0, 10);
}

export function parseIsoDate(date: string): number {
  return Date.parse(`${date}T00:00:00Z`) / DAY_MS;
}

export function toWeeklyTime(wallTime: number): WeeklyTime {
  const reading = new Date(wallTime);
  return {
    weekday: getIsoWeekday(Math.floor(wallTime / DAY_MS)),
    hour: reading.getUTCHours(),
    minute: reading.getUTCMinutes(),
    second: reading.getUTCSeconds(),
  };
}

/** Returns the first wall time that matches `time` and lies after `now`. */
export function getNextWallTime(time: WeeklyTime, now: number): number {
  const today = getLocalDay(now);
  const dayThisWeek = today + time.weekday - getIsoWeekday(today);
  const wallTime =
    dayThisWeek * DAY_MS +
    time.hour * HOUR_MS +
    time.minute * MINUTE_MS +
    time.second * SECOND_MS;
  return toInstant(wallTime) > now ? wallTime : wallTime + WEEK_MS;
}
