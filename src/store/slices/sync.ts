import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Fault } from '../../utils/domain/queue/fault';
import { signedIn, signedOut, workspaceOpened } from './session';

/** Why the records on screen could not be renewed. */
export interface RefreshProblem {
  fault: Fault | 'storage' | 'unexpected';
  /** The path of the field that the app could not understand. */
  detail?: string;
}

interface SyncState {
  /** What the phone believes. It decides whether a failure costs an attempt, never whether to try. */
  online: boolean;
  refreshing: boolean;
  problem: RefreshProblem | null;
  /** The photo that is going up: its action's id, and how much of it has gone, from 0 to 1. */
  upload: { actionId: string; fraction: number } | null;
  /** The platform has asked for no requests until this time. */
  heldUntil: string | null;
  /** The session has not ended, but nothing gets through with it, so a new one may help. */
  offersSignIn: boolean;
}

const initialState: SyncState = {
  online: true,
  refreshing: false,
  problem: null,
  upload: null,
  heldUntil: null,
  offersSignIn: false,
};

export const sync = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, { payload: online }: PayloadAction<boolean>) {
      state.online = online;
      if (!online) state.problem = { fault: 'offline' };
    },
    refreshRequested(state) {
      state.refreshing = true;
    },
    refreshEnded(state, { payload }: PayloadAction<RefreshProblem | null>) {
      state.refreshing = false;
      state.problem = payload;
    },
    uploadAdvanced(state, { payload }: PayloadAction<SyncState['upload']>) {
      state.upload = payload;
    },
    holdChanged(state, { payload }: PayloadAction<string | null>) {
      state.heldUntil = payload;
    },
    signInOffered(state, { payload }: PayloadAction<boolean>) {
      state.offersSignIn = payload;
    },
  },
  extraReducers: (on) =>
    on
      .addCase(signedIn, (state) => ({
        ...state,
        upload: null,
        heldUntil: null,
        offersSignIn: false,
      }))
      .addMatcher(isAnyOf(workspaceOpened, signedOut), ({ online }) => ({
        ...initialState,
        online,
      })),
});

export const {
  connectivityChanged,
  refreshRequested,
  refreshEnded,
  uploadAdvanced,
  holdChanged,
  signInOffered,
} = sync.actions;
