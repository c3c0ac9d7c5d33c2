import { createAction, createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Action } from '../../utils/domain/queue/action';
import type { Write } from '../persist/entries';
import { signedOut, workspaceOpened } from './session';

/** A mirror of what is on disk. It never runs ahead of it. */
interface OutboxState {
  /** In replay order, which is by sequence number. */
  actions: Action[];
  lastSeq: number;
  /** What the latest write stored, for watchers that should not search thousands for the news. */
  latest: Action[];
}

/** One transaction has reached the disk. */
export const written = createAction<Write>('written');

const initialState: OutboxState = { actions: [], lastSeq: 0, latest: [] };

/** Where this sequence number stands, or would stand. */
function placeOf(actions: readonly Action[], seq: number) {
  let [from, to] = [0, actions.length];
  while (from < to) {
    const middle = Math.floor((from + to) / 2);
    if ((actions[middle]?.seq ?? seq) < seq) from = middle + 1;
    else to = middle;
  }
  return from;
}

export function actionWith({ actions }: OutboxState, seq: number) {
  const action = actions[placeOf(actions, seq)];
  return action?.seq === seq ? action : undefined;
}

// Immer leaves what is frozen alone. Through a draft, every write would walk thousands of actions.
const copyOf = (draft: OutboxState) => [...(original(draft)?.actions ?? [])];

export const outbox = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    actionsDeleted(state, { payload }: PayloadAction<Action[]>) {
      const deleted = new Set(payload.map(({ seq }) => seq));
      state.actions = freeze(copyOf(state).filter(({ seq }) => !deleted.has(seq)));
    },
  },
  extraReducers: (on) =>
    on
      .addCase(written, (state, { payload: { actions = [] } }) => {
        if (actions.length === 0) return;
        const all = copyOf(state);
        for (const action of actions) {
          const place = placeOf(all, action.seq);
          all.splice(place, all[place]?.seq === action.seq ? 1 : 0, freeze(action, true));
          state.lastSeq = Math.max(state.lastSeq, action.seq);
        }
        state.actions = freeze(all);
        state.latest = actions;
      })
      .addCase(workspaceOpened, (_, { payload: { actions, lastSeq } }) => ({
        actions: freeze(actions),
        lastSeq,
        latest: [],
      }))
      .addCase(signedOut, () => initialState),
});

export const { actionsDeleted } = outbox.actions;
