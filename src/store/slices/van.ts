import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { VanScan } from '../../utils/domain/courier/vanCheck';
import { signedOut, workspaceOpened } from './session';

const initialState: VanScan[] = [];

/** The van check's scans, oldest first. A mirror of what is on disk, like the outbox. */
export const van = createSlice({
  name: 'van',
  initialState,
  reducers: {
    vanScanStored(scans, { payload }: PayloadAction<VanScan>) {
      scans.push(payload);
    },
    vanScansDeleted(scans, { payload }: PayloadAction<VanScan[]>) {
      const gone = new Set(payload.map(({ order }) => order));
      return scans.filter(({ order }) => !gone.has(order));
    },
  },
  extraReducers: (on) =>
    on
      .addCase(workspaceOpened, (_, { payload }) => payload.vanScans)
      .addCase(signedOut, () => initialState),
});

export const { vanScanStored, vanScansDeleted } = van.actions;
