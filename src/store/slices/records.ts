import { createSlice } from '@reduxjs/toolkit';
import type { Records } from '../../utils/domain/model';
import { written } from './outbox';
import { signedOut, workspaceOpened } from './session';

export const records = createSlice({
  name: 'records',
  initialState: null as Records | null,
  reducers: {},
  extraReducers: (on) =>
    on
      .addCase(written, (state, { payload }) => payload.records ?? state)
      .addCase(workspaceOpened, (_, { payload }) => payload.records)
      .addCase(signedOut, () => null),
});
