import { type PayloadAction, createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import { restoreState } from '../sharedActions';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings(settings, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(restoreState, (_, { payload }) => payload.settings),
});

export const { updateSettings } = settingsSlice.actions;
