import { useEffect, useState } from 'react';
import { PhotoCapture } from '../../components/camera/PhotoCapture';
import { flash } from '../../components/Flash';
import { keepPhoto, locatePhoto, releasePhoto } from '../../store/commands/photos';
import { useAppDispatch } from '../../store/hooks';
import { useMessages } from '../../utils/i18n';
import { useIsInFront } from './navigation';

/** A form's photo, from the camera to the disk. One that no saved action needs is deleted again. */
export function usePhoto(initialId: string | undefined) {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const isInFront = useIsInFront();
  const [id, setId] = useState(initialId ?? null);
  const [located, setLocated] = useState<{ id: string; uri: string | null }>();
  const [isTaking, setIsTaking] = useState(false);

  useEffect(() => {
    if (!id) return;
    void dispatch(locatePhoto(id)).then((uri) => setLocated({ id, uri }));
    return () => void dispatch(releasePhoto(id));
  }, [dispatch, id]);

  async function keep(capturedUri: string) {
    const kept = await dispatch(keepPhoto(capturedUri));
    if (kept) setId(kept);
    else flash('danger', t.trouble.diskFull);
    setIsTaking(false);
  }

  return {
    id,
    /** Shown in place of, or above, the form while it is truthy. */
    camera: isTaking && (
      <PhotoCapture active={isInFront} onCaptured={keep} onCancel={() => setIsTaking(false)} />
    ),
    field: {
      attached: id !== null,
      isFresh: id !== null && id !== initialId,
      uri: located?.id === id ? located.uri : null,
      onTake: () => setIsTaking(true),
      onRemove: () => setId(null),
    },
  };
}
