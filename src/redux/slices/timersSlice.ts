import { type PayloadAction, createSlice, current } from '@reduxjs/toolkit';
import {
  type UnshownAlert,
  markAlertsShown,
  markAlertsUnshown,
} from '../../domain/alerts';
import { type TimerCommand, applyCommand } from '../../domain/commands';
import type { TimerFields } from '../../domain/editing/timerFields';
import type { Timer } from '../../domain/timer';
import {
  advanceTimers,
  appendTimer,
  insertDuplicate,
  mapTimers,
  removeCompletedTimers,
  updateTimerFields,
} from '../../domain/timerList';
import { recordNotificationIds } from '../../domain/notifications/record';
import {
  advanceClock,
  enterForeground,
  recordScheduled,
  restoreState,
} from '../sharedActions';

/** Defines a reducer whose action is stamped with the time of its creation. */
function defineTimedReducer<Payload extends object>(
  update: (timers: Timer[], payload: Payload, now: number) => Timer[],
) {
  return {
    prepare: (payload: Payload) => ({ payload, meta: { now: Date.now() } }),
    reducer: (
      draft: Timer[],
      { payload, meta }: PayloadAction<Payload, string, { now: number }>,
    ) => update(current(draft), payload, meta.now),
  };
}

const initialState: Timer[] = [];

export const timersSlice = createSlice({
  name: 'timers',
  initialState,
  reducers: {
    addTimer: defineTimedReducer<{ timerId: string; fields: TimerFields }>(
      (timers, { timerId, fields }, now) =>
        appendTimer(timers, timerId, fields, now),
    ),
    updateTimer: defineTimedReducer<{
      timerId: string;
      changes: Partial<TimerFields>;
    }>((timers, { timerId, changes }, now) =>
      updateTimerFields(timers, timerId, changes, now),
    ),
    duplicateTimer: defineTimedReducer<{
      timerId: string;
      duplicateId: string;
    }>((timers, { timerId, duplicateId }, now) =>
      insertDuplicate(timers, timerId, duplicateId, now),
    ),
    runCommand: defineTimedReducer<{
      timerIds: string[];
      command: TimerCommand;
    }>((timers, { timerIds, command }, now) =>
      mapTimers(timers, timer =>
        timerIds.includes(timer.id) ? applyCommand(timer, command, now) : timer,
      ),
    ),
    clearCompleted: defineTimedReducer<{ keepRoutines: boolean }>(
      (timers, { keepRoutines }, now) =>
        removeCompletedTimers(timers, keepRoutines, now),
    ),
    deleteTimer: (timers, { payload: timerId }: PayloadAction<string>) =>
      timers.filter(timer => timer.id !== timerId),
    recordUnshownAlerts: (draft, { payload }: PayloadAction<UnshownAlert[]>) =>
      markAlertsUnshown(current(draft), payload),
  },
  extraReducers: builder =>
    builder
      .addCase(restoreState, (_, { payload }) => payload.timers)
      .addCase(advanceClock, (draft, { payload }) =>
        advanceTimers(current(draft), payload.now),
      )
      .addCase(enterForeground, draft => markAlertsShown(current(draft)))
      .addCase(recordScheduled, (draft, { payload }) =>
        recordNotificationIds(current(draft), payload.scheduledIds),
      ),
});

export const {
  addTimer,
  updateTimer,
  duplicateTimer,
  runCommand,
  clearCompleted,
  deleteTimer,
  recordUnshownAlerts,
} = timersSlice.actions;
