import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Records } from '../../utils/domain/model';
import { signedOut, workspaceOpened } from './session';

export const records = createSlice({
  name: 'records',
  initialState: null as Records | null,
  reducers: {
    recordsStored: (_, { payload }: PayloadAction<Records>) => payload,
  },
  extraReducers: (on) =>
    on.addCase(workspaceOpened, (_, { payload }) => payload.records).addCase(signedOut, () => null),
});

export const { recordsStored } = records.actions;
