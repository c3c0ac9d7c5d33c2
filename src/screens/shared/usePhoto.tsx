import { useState } from 'react';
import { PhotoCapture } from '../../components/camera/PhotoCapture';
import { useIsInFront } from './navigation';
import { useKeptPhoto } from './useKeptPhoto';

/** A form's photo field, with the camera that fills it. */
export function usePhoto(initialId: string | undefined) {
  const isInFront = useIsInFront();
  const { id, uri, keep, remove } = useKeptPhoto(initialId);
  const [isTaking, setIsTaking] = useState(false);
  const close = () => setIsTaking(false);

  return {
    id,
    /** Shown in place of, or above, the form while it is truthy. */
    camera: isTaking && (
      <PhotoCapture
        active={isInFront}
        onCaptured={(captured) => keep(captured).then(close)}
        onCancel={close}
      />
    ),
    field: {
      attached: id !== null,
      isFresh: id !== null && id !== initialId,
      uri,
      onTake: () => setIsTaking(true),
      onRemove: remove,
    },
  };
}
