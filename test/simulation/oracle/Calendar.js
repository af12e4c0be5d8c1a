import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

function formatUtcDate(instant) {
  return new Date(instant).toISOString().slice(0, 10);
}

/** Adds `dayCount` days to a "YYYY-MM-DD" date. */
export function addDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function getIsoWeekday(date) {
  return new Date(date).getUTCDay() || 7;
}

/**
 * Wall-time arithmetic from `Intl`, independent of the process's time zone.
 * `timeZone` must change its UTC offset only on whole UTC hours.
 */
export class Calendar {
  offsetByUtcHour = new Map();

  constructor(timeZone) {
    this.timeZone = timeZone;
    this.offsetFormat = new Intl.DateTimeFormat('en-US', {
      timeZone,
      timeZoneName: 'longOffset',
    });
  }

  getOffsetMs(instant) {
    const utcHour = Math.floor(instant / HOUR_MS);
    if (!this.offsetByUtcHour.has(utcHour)) {
      const [, sign, hours = 0, minutes = 0] = this.offsetFormat
        .format(instant)
        .match(/GMT(?:([+-])(\d\d):(\d\d))?$/);
      const offsetMs = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
      this.offsetByUtcHour.set(utcHour, sign === '-' ? -offsetMs : offsetMs);
    }
    return this.offsetByUtcHour.get(utcHour);
  }

  getLocalDate(instant) {
    return formatUtcDate(instant + this.getOffsetMs(instant));
  }

  /** A missing `time` moves forward by the gap; a repeated one uses the first. */
  resolveWallTime(date, time) {
    const wallMs = Date.parse(`${date}T${time}Z`);
    const candidates = [-DAY_MS, DAY_MS].map(
      distanceMs => wallMs - this.getOffsetMs(wallMs + distanceMs),
    );
    const matches = candidates.filter(
      instant => instant + this.getOffsetMs(instant) === wallMs,
    );
    return matches.length > 0 ? Math.min(...matches) : candidates[0];
  }

  /** Returns "forward" or "back" within 26 hours of a clock change, or null. */
  findNearbyClockChange(instant) {
    const marginMs = 26 * HOUR_MS;
    const shiftMs =
      this.getOffsetMs(instant + marginMs) -
      this.getOffsetMs(instant - marginMs);
    if (shiftMs === 0) {
      return null;
    }
    return shiftMs > 0 ? 'forward' : 'back';
  }

  /** Returns the second pass of a repeated hour if it contains `instant`. */
  findRepeatedHour(instant) {
    if (this.getOffsetMs(instant - HOUR_MS) <= this.getOffsetMs(instant)) {
      return null;
    }
    const startAt = Math.floor(instant / HOUR_MS) * HOUR_MS;
    return { startAt, endAt: startAt + HOUR_MS };
  }
}
