import { type PayloadAction, createSlice } from '@reduxjs/toolkit';
import type { AlertPermission } from '../../domain/notifications/permission';
import { getLocalDay, getUtcOffsetMs } from '../../domain/wallTime';
import {
  advanceClock,
  enterBackground,
  enterForeground,
  recordScheduled,
} from '../sharedActions';
import { presentAlerts } from './alertsSlice';

/** State that lasts only as long as the process. */
interface RuntimeState {
  isForeground: boolean;
  calendar: { today: number; utcOffsetMs: number };
  /** Null until it has been read from the device. */
  permission: AlertPermission | null;
  planTruncatedAt: number | null;
  previewToneId: string | null;
  /** The timer that the list should scroll to. */
  scrollTargetId: string | null;
}

const initialState: RuntimeState = {
  isForeground: false,
  calendar: { today: 0, utcOffsetMs: 0 },
  permission: null,
  planTruncatedAt: null,
  previewToneId: null,
  scrollTargetId: null,
};

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    setPermission(runtime, { payload }: PayloadAction<AlertPermission>) {
      runtime.permission = payload;
    },
    setPreviewTone(runtime, { payload }: PayloadAction<string | null>) {
      runtime.previewToneId = payload;
    },
    setScrollTarget(runtime, { payload }: PayloadAction<string | null>) {
      runtime.scrollTargetId = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(advanceClock, ({ calendar }, { payload }) => {
        calendar.today = getLocalDay(payload.now);
        calendar.utcOffsetMs = getUtcOffsetMs(payload.now);
      })
      .addCase(enterForeground, runtime => {
        runtime.isForeground = true;
      })
      .addCase(enterBackground, runtime => {
        runtime.isForeground = false;
        runtime.previewToneId = null;
      })
      .addCase(presentAlerts, runtime => {
        runtime.previewToneId = null;
      })
      .addCase(recordScheduled, (runtime, { payload }) => {
        runtime.planTruncatedAt = payload.truncatedAt;
      }),
});

export const { setPermission, setPreviewTone, setScrollTarget } =
  runtimeSlice.actions;
