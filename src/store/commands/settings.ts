import type { Language } from '../../utils/i18n/language';
import type { Thunk } from '../makeStore';
import { storeLanguage } from '../persist/preferences';
import { languageChosen } from '../slices/settings';
import { reported } from './write';

export const chooseLanguage =
  (language: Language): Thunk<Promise<boolean>> =>
  (dispatch, _getState, { device, inTurn }) => {
    dispatch(languageChosen(language));
    return inTurn(() => dispatch(reported(() => storeLanguage(device, language))));
  };
