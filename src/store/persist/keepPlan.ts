import { shallowEqual } from 'react-redux';
import type { Thunk } from '../makeStore';
import { selectPlan } from '../selectors/plan';
import { commit } from './commit';

/** Stores the plan as it is on screen, so that no later refresh or restart can order it anew. */
export const keepPlan =
  (owner: string): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const plan = selectPlan(getState());
    if (!shallowEqual(plan, getState().plan)) await dispatch(commit(owner, { plan }));
  };
