import { Choice } from '../../components/form/Choice';
import { chooseLanguage } from '../../store/commands/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useMessages } from '../../utils/i18n';
import { LANGUAGE_NAMES, LANGUAGES } from '../../utils/i18n/language';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageChoice() {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const language = useAppSelector((state) => state.settings.language);
  return (
    <Choice
      label={t.settings.language}
      options={OPTIONS}
      value={language}
      onChange={(chosen) => dispatch(chooseLanguage(chosen))}
    />
  );
}
