import { createSlice } from '@reduxjs/toolkit';
import { enterForeground, restoreState } from '../sharedActions';

interface StorageState {
  status: 'unread' | 'loading' | 'failed' | 'ready';
  /** `unreported`: damage was found, and the app has not been on screen since. */
  damageNotice: 'none' | 'unreported' | 'visible';
  writeFailureCount: number;
}

const initialState: StorageState = {
  status: 'unread',
  damageNotice: 'none',
  writeFailureCount: 0,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    requestLoad(storage) {
      if (storage.status !== 'ready') {
        storage.status = 'loading';
      }
    },
    reportReadFailure(storage) {
      storage.status = 'failed';
    },
    reportWriteFailure(storage) {
      storage.writeFailureCount += 1;
    },
    dismissDamageNotice(storage) {
      storage.damageNotice = 'none';
    },
  },
  extraReducers: builder =>
    builder
      .addCase(restoreState, (storage, { payload }) => {
        storage.status = 'ready';
        if (payload.hasUnreportedDamage) {
          storage.damageNotice = 'unreported';
        }
      })
      .addCase(enterForeground, storage => {
        if (storage.damageNotice === 'unreported') {
          storage.damageNotice = 'visible';
        }
      }),
});

export const {
  requestLoad,
  reportReadFailure,
  reportWriteFailure,
  dismissDamageNotice,
} = storageSlice.actions;
