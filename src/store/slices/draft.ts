import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isSavedSince } from '../../utils/domain/queue/saveMark';
import type { Drafts } from '../persist/draft';
import type { StoredDraft } from '../persist/format/draft';
import { written } from './outbox';
import { signedOut, workspaceOpened } from './session';

/** Unlike saved work, a draft runs ahead of the disk: typing cannot wait for it. */
interface DraftState extends Drafts {
  /** For a draft that came back: the time of its last entry before that. */
  restoredFrom: string | null;
}

const initialState: DraftState = { current: null, stored: null, restoredFrom: null };

function drop(state: DraftState) {
  state.current = null;
  state.restoredFrom = null;
}

export const draft = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<StoredDraft>) {
      state.current = payload;
    },
    draftStored(state, { payload }: PayloadAction<StoredDraft | null>) {
      state.stored = payload;
    },
    draftRestored(state) {
      state.restoredFrom = state.current?.form ? state.current.keptAt : null;
    },
    draftDropped: drop,
  },
  extraReducers: (on) =>
    on
      .addCase(written, (state, { payload: { actions = [] } }) => {
        const mark = state.current?.form?.mark;
        if (mark && isSavedSince(mark, actions)) drop(state);
      })
      .addCase(workspaceOpened, (_, { payload }) => ({ ...initialState, ...payload.drafts }))
      .addCase(signedOut, () => initialState),
});

export const { draftChanged, draftStored, draftRestored, draftDropped } = draft.actions;
