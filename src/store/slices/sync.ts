import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { RouteChange } from '../../utils/domain/courier/routeChange';
import { recordsStored } from './records';
import { signedOut, workspaceOpened } from './session';

interface SyncState {
  /** What the phone believes. It decides whether a failure costs an attempt, never whether to try. */
  online: boolean;
  refreshing: boolean;
  /** The records on screen could not be renewed. */
  stale: boolean;
  /** Changes by the office that the courier has not yet acknowledged. */
  routeChange: RouteChange;
}

const initialState: SyncState = {
  online: true,
  refreshing: false,
  stale: false,
  routeChange: { added: [], removed: [] },
};

export const sync = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, { payload: online }: PayloadAction<boolean>) {
      state.online = online;
      state.stale ||= !online;
    },
    refreshRequested(state) {
      state.refreshing = true;
    },
    refreshEnded(state, { payload }: PayloadAction<{ fresh: boolean }>) {
      state.refreshing = false;
      state.stale = !payload.fresh;
    },
    routeChanged({ routeChange }, { payload }: PayloadAction<RouteChange>) {
      const changed = new Set([...payload.added, ...payload.removed].map(({ id }) => id));
      if (changed.size === 0) return;
      for (const side of ['added', 'removed'] as const) {
        const earlier = routeChange[side].filter(({ id }) => !changed.has(id));
        routeChange[side] = [...earlier, ...payload[side]];
      }
    },
    routeChangeSeen(state) {
      state.routeChange = initialState.routeChange;
    },
  },
  extraReducers: (on) =>
    on
      .addCase(recordsStored, (state, { payload }) => {
        if (payload.workDay?.state === 'closed') state.routeChange = initialState.routeChange;
      })
      .addMatcher(isAnyOf(workspaceOpened, signedOut), ({ online }) => ({
        ...initialState,
        online,
      })),
});

export const {
  connectivityChanged,
  refreshRequested,
  refreshEnded,
  routeChanged,
  routeChangeSeen,
} = sync.actions;
