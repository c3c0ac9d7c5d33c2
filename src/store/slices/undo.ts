import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut, workspaceOpened } from './session';

/** The actions that one tap on Save stored. It goes by the id of the first. */
export interface Save {
  id: string;
  actionIds: string[];
}

/** The saves that the sender holds back, so that they can be undone. A restart ends every wait. */
export const undo = createSlice({
  name: 'undo',
  initialState: [] as Save[],
  reducers: {
    waitBegan: (saves, { payload }: PayloadAction<Save>) => [...saves, payload],
    /** Without an id, every wait has ended. */
    waitEnded: (saves, { payload }: PayloadAction<string | undefined>) =>
      payload ? saves.filter(({ id }) => id !== payload) : [],
  },
  extraReducers: (on) => on.addMatcher(isAnyOf(workspaceOpened, signedOut), () => []),
});

export const { waitBegan, waitEnded } = undo.actions;
