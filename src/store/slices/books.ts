import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Change } from '../../utils/domain/courier/changes';
import type { PastDay } from '../../utils/domain/courier/history';
import { written } from './outbox';
import { signedOut, workspaceOpened } from './session';

/** A courier's past days and the office's changes. Like the outbox, a mirror of what is on disk. */
interface BooksState {
  days: PastDay[];
  changes: Change[];
}

const initialState: BooksState = { days: [], changes: [] };

const without = (days: PastDay[], gone: PastDay[]) =>
  days.filter((day) => !gone.some(({ id }) => id === day.id));

export const books = createSlice({
  name: 'books',
  initialState,
  reducers: {
    daysDeleted(state, { payload }: PayloadAction<PastDay[]>) {
      state.days = without(state.days, payload);
    },
  },
  extraReducers: (on) =>
    on
      .addCase(written, (state, { payload: { days = [], changes } }) => {
        if (days.length > 0) state.days = [...without(state.days, days), ...days];
        if (changes) state.changes = changes;
      })
      .addCase(workspaceOpened, (_, { payload: { days, changes } }) => ({ days, changes }))
      .addCase(signedOut, () => initialState),
});

export const { daysDeleted } = books.actions;
