import { createSlice, current } from '@reduxjs/toolkit';
import type { AutoStartNotice } from '../../domain/notifications/record';
import { recordScheduled, restoreState } from '../sharedActions';

const initialState: AutoStartNotice[] = [];

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(restoreState, (_, { payload }) => payload.notices)
      .addCase(recordScheduled, (notices, { payload }) =>
        // An unchanged record keeps its identity, so that it causes no save.
        JSON.stringify(current(notices)) === JSON.stringify(payload.notices)
          ? notices
          : payload.notices,
      ),
});
