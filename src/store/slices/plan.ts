import { createSlice } from '@reduxjs/toolkit';
import { NO_PLAN } from '../../utils/domain/courier/plan/plan';
import { written } from './outbox';
import { signedOut, workspaceOpened } from './session';

/** A mirror of what is on disk, which may be of a day that has ended. Read it through `selectPlan`. */
export const plan = createSlice({
  name: 'plan',
  initialState: NO_PLAN,
  reducers: {},
  extraReducers: (on) =>
    on
      .addCase(written, (state, { payload }) => payload.plan ?? state)
      .addCase(workspaceOpened, (_, { payload }) => payload.plan)
      .addCase(signedOut, () => NO_PLAN),
});
