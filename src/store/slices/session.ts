import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../utils/domain/model';
import type { Workspace } from '../persist/workspace';

export interface Account {
  user: User;
  companyCode: string;
  email: string;
  /** Remembered so that a restart does not turn it into an expired session. */
  isDisabled?: boolean;
}

/** `renewing` is the user's own choice to sign in again, and can be taken back. */
export type SessionEnd = 'expired' | 'disabled' | 'renewing';

interface SessionState {
  account: Account | null;
  /** An ended session keeps its account, so that the same user finds everything as it was. */
  ended: SessionEnd | null;
}

/** Whose work is on screen has changed. Each slice starts again from that user's stored data. */
export const workspaceOpened = createAction<Workspace>('workspaceOpened');
export const signedOut = createAction('signedOut');

const initialState: SessionState = { account: null, ended: null };

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<Account>) => ({ account: payload, ended: null }),
    sessionEnded(state, { payload }: PayloadAction<SessionEnd>) {
      state.ended = payload;
    },
    renewalCancelled(state) {
      if (state.ended === 'renewing') state.ended = null;
    },
  },
  extraReducers: (on) => on.addCase(signedOut, () => initialState),
});

export const { signedIn, sessionEnded, renewalCancelled } = session.actions;
