import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { intakeStored } from './intake';
import { actionsStored } from './outbox';
import { recordsStored } from './records';
import { signedOut, workspaceOpened } from './session';

interface DiskState {
  phase: 'opening' | 'open' | 'failed';
  /** The latest write failed, most likely because the phone is full. */
  writeFailed: boolean;
  /** Stored values that could not be understood. They are still on the phone. */
  unreadable: number;
}

const initialState: DiskState = { phase: 'opening', writeFailed: false, unreadable: 0 };

export const disk = createSlice({
  name: 'disk',
  initialState,
  reducers: {
    diskOpened(state, { payload }: PayloadAction<{ unreadable: number }>) {
      state.phase = 'open';
      state.unreadable += payload.unreadable;
    },
    diskFailed(state) {
      state.phase = 'failed';
    },
    writeFailed(state) {
      state.writeFailed = true;
    },
    unreadableSeen(state) {
      state.unreadable = 0;
    },
  },
  extraReducers: (on) =>
    on
      .addCase(workspaceOpened, (state, { payload }) => {
        state.unreadable = payload.unreadable;
      })
      .addCase(signedOut, ({ phase }) => ({ ...initialState, phase }))
      .addMatcher(isAnyOf(actionsStored, intakeStored, recordsStored), (state) => {
        state.writeFailed = false;
      }),
});

export const { diskOpened, diskFailed, writeFailed, unreadableSeen } = disk.actions;
