import dayjs from 'dayjs';
import { getLocalDay } from '../domain/wallTime';

function formatClockTime(instant: number): string {
  return dayjs(instant).format('HH:mm');
}

function formatDay(instant: number, today: number): string {
  switch (getLocalDay(instant) - today) {
    case 0:
      return 'today';
    case 1:
      return 'tomorrow';
    default:
      return formatWeekday(instant, today);
  }
}

/** "today at 16:00", "Fri at 16:00", "Mon 18 Jan at 16:00". */
export function formatDayAndTime(instant: number, today: number): string {
  return `${formatDay(instant, today)} at ${formatClockTime(instant)}`;
}

/** "at 18:42" on local day `today`, otherwise "Thu at 18:42". */
export function formatMoment(instant: number, today: number): string {
  return getLocalDay(instant) === today
    ? `at ${formatClockTime(instant)}`
    : `${formatWeekday(instant, today)} at ${formatClockTime(instant)}`;
}

/** "Fri", or "Fri 15 Jan" once the weekday alone would be ambiguous. */
export function formatWeekday(instant: number, today: number): string {
  const isWithinWeek = Math.abs(getLocalDay(instant) - today) < 7;
  return dayjs(instant).format(isWithinWeek ? 'ddd' : 'ddd D MMM');
}

/** "Fri 16:00". */
export function formatWeekdayTime(instant: number, today: number): string {
  return `${formatWeekday(instant, today)} ${formatClockTime(instant)}`;
}

/** "18:42" on local day `today`, otherwise "Sat 06:42". */
export function formatShortTime(instant: number, today: number): string {
  return getLocalDay(instant) === today
    ? formatClockTime(instant)
    : formatWeekdayTime(instant, today);
}
