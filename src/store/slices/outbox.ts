import { createAction, createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { Action } from '../../utils/domain/queue/action';
import type { Write } from '../persist/entries';
import { signedOut, workspaceOpened } from './session';

/** A mirror of what is on disk. It never runs ahead of it. */
interface OutboxState {
  bySeq: Record<number, Action>;
  lastSeq: number;
  /** What the latest write stored, for watchers that should not search thousands for the news. */
  latest: Action[];
}

/** One transaction has reached the disk. */
export const written = createAction<Write>('written');

const initialState: OutboxState = { bySeq: {}, lastSeq: 0, latest: [] };

export const outbox = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    actionsDeleted(state, { payload }: PayloadAction<Action[]>) {
      for (const { seq } of payload) Reflect.deleteProperty(state.bySeq, seq);
    },
  },
  extraReducers: (on) =>
    on
      .addCase(written, (state, { payload: { actions = [] } }) => {
        if (actions.length > 0) state.latest = actions;
        for (const action of actions) {
          state.bySeq[action.seq] = action;
          state.lastSeq = Math.max(state.lastSeq, action.seq);
        }
      })
      .addCase(workspaceOpened, (_, { payload: { actions, lastSeq } }) => ({
        // Immer leaves what is frozen alone, and would otherwise walk every field of every action.
        bySeq: freeze(Object.fromEntries(actions.map((action) => [action.seq, action]))),
        lastSeq,
        latest: [],
      }))
      .addCase(signedOut, () => initialState),
});

export const { actionsDeleted } = outbox.actions;
