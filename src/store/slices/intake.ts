import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';
import type { IntakeBatch } from '../../utils/domain/model';
import type { IntakeWork } from '../../utils/domain/warehouse/intake';
import { signedOut, workspaceOpened } from './session';

interface IntakeState extends IntakeWork {
  /** The batch on screen, in memory only. It stays there although a colleague closes it. */
  shown?: IntakeBatch;
}

const initialState: IntakeState = { begun: [], scans: [] };

/** A mirror of what is on disk, like the outbox. Its scans are frozen, so that Immer skips them. */
export const intake = createSlice({
  name: 'intake',
  initialState,
  reducers: {
    batchShown(state, { payload }: PayloadAction<IntakeBatch | undefined>) {
      state.shown = payload;
    },
    intakeStored(state, { payload }: PayloadAction<IntakeWork>) {
      state.begun.push(...payload.begun);
      state.scans = freeze([...(original(state)?.scans ?? []), ...payload.scans]);
    },
    intakeDeleted(state, { payload }: PayloadAction<IntakeWork>) {
      const ids = new Set(payload.begun.map(({ id }) => id));
      const orders = new Set(payload.scans.map(({ order }) => order));
      state.begun = state.begun.filter(({ id }) => !ids.has(id));
      state.scans = state.scans.filter(({ order }) => !orders.has(order));
    },
  },
  extraReducers: (on) =>
    on
      .addCase(workspaceOpened, (_, { payload }) => ({
        begun: payload.intake.begun,
        scans: freeze(payload.intake.scans),
      }))
      .addCase(signedOut, () => initialState),
});

export const { batchShown, intakeStored, intakeDeleted } = intake.actions;
