import { createSelector } from '@reduxjs/toolkit';
import type { Alert } from '../domain/alerts';
import type { Timer } from '../domain/timer';
import { findTimer } from '../domain/timerList';
import type { StoreState } from './store';

export interface OpenAlert extends Alert {
  timer: Timer;
}

export const selectTimers = (state: StoreState) => state.timers;
export const selectSettings = (state: StoreState) => state.settings;
export const selectCalendar = (state: StoreState) => state.runtime.calendar;

export const selectIsForeground = (state: StoreState) =>
  state.runtime.isForeground;

export const selectIsLoaded = (state: StoreState) =>
  state.storage.status === 'ready';

export const selectExtendSec = (state: StoreState) =>
  state.settings.defaultExtendSec;

export const selectScrollTargetId = (state: StoreState) =>
  state.runtime.scrollTargetId;

/** The alerts on the overlay, in order of end time. */
export const selectOpenAlerts = createSelector(
  [(state: StoreState) => state.alerts, selectTimers],
  (alerts, timers): OpenAlert[] =>
    alerts
      .flatMap(alert => {
        const timer = findTimer(timers, alert.timerId);
        return timer?.openAlertAt === alert.endedAt ? { ...alert, timer } : [];
      })
      .sort((a, b) => a.endedAt - b.endedAt),
);

export const selectRingingAlert = (state: StoreState) =>
  selectOpenAlerts(state).find(alert => alert.sound === 'ringing');

export const selectHasOpenAlerts = (state: StoreState) =>
  selectOpenAlerts(state).length > 0;
