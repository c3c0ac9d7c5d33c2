import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../utils/i18n/language';

const initialState: { language: Language } = { language: 'en' };

export const settings = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    languageChosen: (_, { payload }: PayloadAction<Language>) => ({ language: payload }),
  },
});

export const { languageChosen } = settings.actions;
