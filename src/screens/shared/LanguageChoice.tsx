import { Choice } from '../../components/form/Choice';
import { chooseLanguage } from '../../store/commands/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useMessages } from '../../utils/i18n';
import type { Language } from '../../utils/i18n/language';

// Each in its own language, so that it can be found from the other.
const LANGUAGES: { value: Language; label: string }[] = [
  { value: 'cnr', label: 'Crnogorski' },
  { value: 'en', label: 'English' },
];

export function LanguageChoice() {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const language = useAppSelector((state) => state.settings.language);
  return (
    <Choice
      label={t.settings.language}
      options={LANGUAGES}
      value={language}
      onChange={(chosen) => dispatch(chooseLanguage(chosen))}
    />
  );
}
