import { flash } from '../../components/Flash';
import { useMessages } from '../../utils/i18n';

/** Waits for one of `device/links`, and tells the user if the phone has no app to take it. */
export function useOpenApp() {
  const t = useMessages();
  return async (opening: Promise<boolean>) => {
    if (!(await opening)) flash('danger', t.trouble.linkFailed);
  };
}
