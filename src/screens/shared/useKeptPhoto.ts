import { useEffect, useState } from 'react';
import { clearFlash, flash } from '../../components/Flash';
import { keepPhoto, locatePhoto, releasePhoto } from '../../store/commands/photos';
import { useAppDispatch } from '../../store/hooks';
import { useMessages } from '../../utils/i18n';

/** A form's photo on the disk. One that no saved action needs is deleted again. */
export function useKeptPhoto(initialId?: string) {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const [id, setId] = useState(initialId ?? null);
  const [located, setLocated] = useState<{ id: string; uri: string | null }>();

  useEffect(() => {
    if (!id) return;
    void dispatch(locatePhoto(id)).then((uri) => setLocated({ id, uri }));
    return () => void dispatch(releasePhoto(id));
  }, [dispatch, id]);

  return {
    id,
    uri: located?.id === id ? located.uri : null,
    remove: () => setId(null),
    async keep(capturedUri: string) {
      const kept = await dispatch(keepPhoto(capturedUri));
      if (!kept) return void flash('danger', t.trouble.diskFull);
      setId(kept);
      // A toast about an earlier try that failed is no longer true.
      clearFlash();
    },
  };
}
