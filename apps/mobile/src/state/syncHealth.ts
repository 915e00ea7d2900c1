import {createSlice} from '@reduxjs/toolkit';

export const syncHealth = createSlice({
  name: 'syncHealth',
  initialState: {failuresInARow: 0},
  reducers: {
    syncSucceeded(state) {
      state.failuresInARow = 0;
    },
    syncFailed(state) {
      state.failuresInARow++;
    },
  },
});

export const {syncSucceeded, syncFailed} = syncHealth.actions;
