import { canExtend } from '../countdown';
import type { Settings } from '../settings';
import { getTone } from '../tones';
import { getOneShotId, getWeeklyId } from './notificationId';
import type { RunEvent } from './runEvents';

export interface PlannedNotification {
  id: string;
  /** For a weekly notification, its first firing. */
  fireAt: number;
  isWeekly: boolean;
  title: string;
  body: string;
  /** Null for a notice, which has no sound and no buttons. */
  toneId: string | null;
  vibrate: boolean;
  /** The amount on the extend button, or null to omit the button. */
  extendSec: number | null;
  /** Null for the reminder to open the app. */
  event: RunEvent | null;
}

const NOTICE_OPTIONS = { toneId: null, vibrate: false, extendSec: null };

function getContent({ kind, timer }: RunEvent, settings: Settings) {
  if (kind === 'start') {
    return {
      title: timer.name,
      body: `${timer.name} started`,
      ...NOTICE_OPTIONS,
    };
  }
  const { defaultExtendSec, vibrate } = settings;
  return {
    title: timer.name,
    body: timer.note === '' ? 'Time is up' : timer.note,
    toneId: getTone(timer.toneId).id,
    vibrate,
    extendSec: canExtend(timer, defaultExtendSec) ? defaultExtendSec : null,
  };
}

export function createNotification(
  event: RunEvent,
  settings: Settings,
  { isWeekly }: { isWeekly: boolean },
): PlannedNotification {
  const getId = isWeekly ? getWeeklyId : getOneShotId;
  return {
    id: getId(event.kind, event.timer.id, event.dueAt),
    fireAt: event.dueAt,
    isWeekly,
    event,
    ...getContent(event, settings),
  };
}

export function createReminder(fireAt: number): PlannedNotification {
  return {
    id: getOneShotId('reminder', '', fireAt),
    fireAt,
    isWeekly: false,
    event: null,
    title: 'Open Meanwhile to keep your alerts coming',
    body: 'The alerts set for your repeating timers run out soon.',
    ...NOTICE_OPTIONS,
  };
}
