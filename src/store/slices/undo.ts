import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut, workspaceOpened } from './session';

/** The actions that one tap on Save stored. It goes by the id of the first. */
export interface Save {
  id: string;
  actionIds: string[];
}

/** The saves that are not sent yet, so that they can be undone. A restart ends every wait. */
export const undo = createSlice({
  name: 'undo',
  initialState: [] as Save[],
  reducers: {
    waitBegan: (saves, { payload }: PayloadAction<Save>) => [...saves, payload],
    waitEnded: (saves, { payload }: PayloadAction<string | undefined>) =>
      saves.filter(({ id }) => payload !== undefined && id !== payload),
  },
  extraReducers: (on) => on.addMatcher(isAnyOf(workspaceOpened, signedOut), () => []),
});

export const { waitBegan, waitEnded } = undo.actions;
