import { createAction, createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';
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

// Immer leaves what is frozen alone. Through a draft, every write would walk thousands of actions.
const copyOf = (draft: OutboxState) => ({ ...original(draft)?.bySeq });

export const outbox = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    actionsDeleted(state, { payload }: PayloadAction<Action[]>) {
      const bySeq = copyOf(state);
      for (const { seq } of payload) Reflect.deleteProperty(bySeq, seq);
      state.bySeq = freeze(bySeq);
    },
  },
  extraReducers: (on) =>
    on
      .addCase(written, (state, { payload: { actions = [] } }) => {
        if (actions.length === 0) return;
        const bySeq = copyOf(state);
        for (const action of actions) {
          bySeq[action.seq] = freeze(action, true);
          state.lastSeq = Math.max(state.lastSeq, action.seq);
        }
        state.bySeq = freeze(bySeq);
        state.latest = actions;
      })
      .addCase(workspaceOpened, (_, { payload: { actions, lastSeq } }) => ({
        bySeq: freeze(Object.fromEntries(actions.map((action) => [action.seq, action]))),
        lastSeq,
        latest: [],
      }))
      .addCase(signedOut, () => initialState),
});

export const { actionsDeleted } = outbox.actions;
