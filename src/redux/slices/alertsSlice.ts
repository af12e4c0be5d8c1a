import { type PayloadAction, createSlice } from '@reduxjs/toolkit';
import type { Alert } from '../../domain/alerts';
import { enterBackground, enterForeground } from '../sharedActions';

/** The latest alert of each timer since the app entered the foreground. */
const initialState: Alert[] = [];

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    presentAlerts: (alerts, { payload: newAlerts }: PayloadAction<Alert[]>) => [
      ...alerts.filter(
        alert => !newAlerts.some(({ timerId }) => timerId === alert.timerId),
      ),
      ...newAlerts,
    ],
    setAlertSound(
      alerts,
      { payload }: PayloadAction<{ timerIds: string[]; sound: Alert['sound'] }>,
    ) {
      for (const alert of alerts) {
        if (payload.timerIds.includes(alert.timerId)) {
          alert.sound = payload.sound;
        }
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(enterForeground, (_, { payload }) => payload.alerts)
      .addCase(enterBackground, () => initialState),
});

export const { presentAlerts, setAlertSound } = alertsSlice.actions;
