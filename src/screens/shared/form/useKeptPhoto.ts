import { useEffect, useState } from 'react';
import { clearFlash, flash } from '../../../components/Flash';
import { keepPhoto, locatePhoto, releasePhoto } from '../../../store/commands/photos';
import { useAppDispatch } from '../../../store/hooks';
import { useMessages } from '../../../utils/i18n';

/** The file of a form's photo, whose id the form holds. One that nothing needs is deleted again. */
export function useKeptPhoto(id: string | null, onKept: (id: string) => void) {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const [located, setLocated] = useState<{ id: string; uri: string | null }>();

  useEffect(() => {
    if (!id) return;
    void dispatch(locatePhoto(id)).then((uri) => setLocated({ id, uri }));
    return () => void dispatch(releasePhoto(id));
  }, [dispatch, id]);

  return {
    uri: located?.id === id ? located.uri : null,
    async keep(capturedUri: string) {
      const kept = await dispatch(keepPhoto(capturedUri));
      if (!kept) return void flash('danger', t.trouble.diskFull);
      onKept(kept);
      // A toast about an earlier try that failed is no longer true.
      clearFlash();
    },
  };
}
