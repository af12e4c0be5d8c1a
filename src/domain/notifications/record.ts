/** The stored record of what was last scheduled. The plan never reads it. */
import { z } from 'zod/v3';
import type { Timer } from '../timer';
import { mapTimers } from '../timerList';
import { SECOND_MS, getIsoWeekday, getLocalDay } from '../wallTime';
import type { PlannedNotification } from './content';
import { listCandidateIds } from './notificationId';
import type { RunEvent } from './runEvents';

export const noticeSchema = z.object({
  version: z.literal(1),
  timerId: z.string(),
  weekday: z.number(),
  /** The next start notice, or null if the pending limit left no slot for it. */
  notificationId: z.string().nullable(),
  endNotificationIds: z.array(z.string()),
});

/** What is scheduled for one repeat day of one routine. */
export type AutoStartNotice = z.infer<typeof noticeSchema>;

function getRepeatDay({ occurrence, timer, dueAt }: RunEvent): number {
  return (
    occurrence?.weekday ??
    getIsoWeekday(getLocalDay(dueAt - timer.durationSec * SECOND_MS))
  );
}

export function listNotices(
  scheduled: PlannedNotification[],
): AutoStartNotice[] {
  const notices = new Map<string, AutoStartNotice>();
  for (const { id, event, isWeekly } of scheduled) {
    if (event === null || (event.occurrence === null && !isWeekly)) {
      continue;
    }
    const weekday = getRepeatDay(event);
    const key = `${event.timer.id}:${weekday}`;
    const notice = notices.get(key) ?? {
      version: 1,
      timerId: event.timer.id,
      weekday,
      notificationId: null,
      endNotificationIds: [],
    };
    if (event.kind === 'end') {
      notice.endNotificationIds.push(id);
    } else {
      notice.notificationId ??= id;
    }
    notices.set(key, notice);
  }
  return [...notices.values()];
}

/** Sets `notificationId` of each running timer from `scheduledIds`. */
export function recordNotificationIds(
  timers: Timer[],
  scheduledIds: string[],
): Timer[] {
  return mapTimers(timers, timer => {
    if (timer.endAt === null) {
      return timer;
    }
    const notificationId =
      listCandidateIds('end', timer.id, timer.endAt).find(id =>
        scheduledIds.includes(id),
      ) ?? null;
    return notificationId === timer.notificationId
      ? timer
      : { ...timer, notificationId };
  });
}

export function wasEndScheduled(
  timer: Timer,
  notices: AutoStartNotice[],
  endAt: number,
): boolean {
  if (timer.endAt === endAt) {
    return timer.notificationId !== null;
  }
  const recordedIds = notices.flatMap(notice => notice.endNotificationIds);
  return listCandidateIds('end', timer.id, endAt).some(id =>
    recordedIds.includes(id),
  );
}
