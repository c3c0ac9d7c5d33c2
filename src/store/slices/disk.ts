import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { intakeStored } from './intake';
import { written } from './outbox';
import { signedOut, workspaceOpened } from './session';
import { vanScanStored } from './van';

interface DiskState {
  phase: 'opening' | 'open' | 'failed';
  /** The latest write failed, most likely because the phone is full. */
  writeFailed: boolean;
  /** Stored values that could not be understood. They are still on the phone. */
  unreadable: number;
  /** The keys of damaged actions, whose cash no figure counts. A settlement waits for an OK. */
  damagedKeys: string[];
}

const initialState: DiskState = {
  phase: 'opening',
  writeFailed: false,
  unreadable: 0,
  damagedKeys: [],
};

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
    damageSeen(state) {
      state.damagedKeys = [];
    },
  },
  extraReducers: (on) =>
    on
      .addCase(workspaceOpened, (state, { payload }) => {
        state.unreadable = payload.unreadable;
        state.damagedKeys = payload.damagedKeys;
      })
      .addCase(signedOut, ({ phase }) => ({ ...initialState, phase }))
      .addMatcher(isAnyOf(written, intakeStored, vanScanStored), (state) => {
        state.writeFailed = false;
      }),
});

export const { diskOpened, diskFailed, writeFailed, unreadableSeen, damageSeen } = disk.actions;
