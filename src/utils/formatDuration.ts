export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function splitDuration(totalSec: number) {
  return {
    hours: Math.floor(totalSec / 3600),
    minutes: Math.floor(totalSec / 60) % 60,
    seconds: totalSec % 60,
  };
}

/** Formats as H:MM:SS. */
export function formatDuration(totalSec: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSec);
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}

/** Formats as M:SS below one hour and as H:MM:SS from then on. */
export function formatElapsed(totalSec: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSec);
  return hours > 0
    ? formatDuration(totalSec)
    : `${minutes}:${padTwoDigits(seconds)}`;
}

export function formatMinutes(totalSec: number): string {
  return `${totalSec / 60} min`;
}

export function formatExtendLabel(extendSec: number): string {
  return `+${formatMinutes(extendSec)}`;
}

/** Rounds up to minutes: "25 min", "21 h 25 min", "2 days 3 h". */
export function formatDelay(delayMs: number): string {
  const { hours, minutes } = splitDuration(Math.ceil(delayMs / 60_000) * 60);
  const days = Math.floor(hours / 24);
  const parts = [
    days > 0 && `${days} ${days === 1 ? 'day' : 'days'}`,
    hours % 24 > 0 && `${hours % 24} h`,
    days === 0 && minutes > 0 && `${minutes} min`,
  ];
  return parts.filter(Boolean).join(' ');
}
