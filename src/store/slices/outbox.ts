import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Action } from '../../utils/domain/queue/action';
import { signedOut, workspaceOpened } from './session';

/** A mirror of what is on disk. It never runs ahead of it. */
interface OutboxState {
  /** Integer keys are listed in ascending order, which is the replay order. */
  bySeq: Record<number, Action>;
  lastSeq: number;
  /** What the latest write stored, for watchers that should not search thousands for the news. */
  latest: Action[];
}

const initialState: OutboxState = { bySeq: {}, lastSeq: 0, latest: [] };

export const outbox = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    actionsStored(state, { payload }: PayloadAction<Action[]>) {
      state.latest = payload;
      for (const action of payload) {
        state.bySeq[action.seq] = action;
        state.lastSeq = Math.max(state.lastSeq, action.seq);
      }
    },
    actionsDeleted(state, { payload }: PayloadAction<Action[]>) {
      for (const { seq } of payload) Reflect.deleteProperty(state.bySeq, seq);
    },
  },
  extraReducers: (on) =>
    on
      .addCase(workspaceOpened, (_, { payload: { actions, lastSeq } }) => ({
        bySeq: Object.fromEntries(actions.map((action) => [action.seq, action])),
        lastSeq,
        latest: [],
      }))
      .addCase(signedOut, () => initialState),
});

export const { actionsStored, actionsDeleted } = outbox.actions;
