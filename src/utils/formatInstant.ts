import dayjs from 'dayjs';
import { getLocalDay } from '../domain/wallTime';

function formatClockTime(instant: number): string {
  return dayjs(instant).format('HH:mm');
}

function formatDay(instant: number, today: number): string {
  const dayOffset = getLocalDay(instant) - today;
  switch (dayOffset) {
    case -1:
      return 'yesterday';
    case 0:
      return 'today';
    case 1:
      return 'tomorrow';
    default:
      return dayjs(instant).format(
        Math.abs(dayOffset) < 7 ? 'dddd' : 'ddd D MMM',
      );
  }
}

/** "today at 16:00", "Friday at 16:00", "Mon 18 Jan at 16:00". */
export function formatDayAndTime(instant: number, today: number): string {
  return `${formatDay(instant, today)} at ${formatClockTime(instant)}`;
}

/** "at 18:42" on local day `today`, otherwise "yesterday at 18:42". */
export function formatMoment(instant: number, today: number): string {
  return getLocalDay(instant) === today
    ? `at ${formatClockTime(instant)}`
    : formatDayAndTime(instant, today);
}

/** "Fri 16:00", with the date once the weekday alone would be ambiguous. */
export function formatWeekdayTime(instant: number, today: number): string {
  const isWithinWeek = getLocalDay(instant) - today < 7;
  return dayjs(instant).format(isWithinWeek ? 'ddd HH:mm' : 'ddd D MMM HH:mm');
}

/** "18:42" on local day `today`, otherwise "Sat 06:42". */
export function formatShortTime(instant: number, today: number): string {
  return getLocalDay(instant) === today
    ? formatClockTime(instant)
    : formatWeekdayTime(instant, today);
}
