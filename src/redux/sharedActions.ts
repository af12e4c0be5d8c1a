/** Actions that more than one slice handles. */
import { createAction } from '@reduxjs/toolkit';
import type { Alert } from '../domain/alerts';
import type { AutoStartNotice } from '../domain/notifications/record';
import type { Settings } from '../domain/settings';
import type { Timer } from '../domain/timer';

export const restoreState = createAction<{
  timers: Timer[];
  settings: Settings;
  notices: AutoStartNotice[];
  hasUnreportedDamage: boolean;
}>('app/restoreState');

export const advanceClock = createAction<{ now: number }>('app/advanceClock');

export const enterForeground = createAction<{ alerts: Alert[] }>(
  'app/enterForeground',
);

export const enterBackground = createAction('app/enterBackground');

export const recordScheduled = createAction<{
  scheduledIds: string[];
  notices: AutoStartNotice[];
  truncatedAt: number | null;
}>('app/recordScheduled');
