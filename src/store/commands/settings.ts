import type { Language } from '../../utils/i18n/language';
import type { Thunk } from '../makeStore';
import { storeLanguage } from '../persist/preferences';
import { languageChosen } from '../slices/settings';
import { tryWrite } from '../persist/commit';

export const chooseLanguage =
  (language: Language): Thunk<Promise<boolean>> =>
  (dispatch, _getState, { device, withWriteLock }) => {
    dispatch(languageChosen(language));
    return withWriteLock(() => dispatch(tryWrite(() => storeLanguage(device, language))));
  };
