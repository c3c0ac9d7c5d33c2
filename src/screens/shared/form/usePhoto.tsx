import { useState } from 'react';
import { PhotoCapture } from '../../../components/camera/PhotoCapture';
import { useIsInFront } from '../navigation';
import { useKeptPhoto } from './useKeptPhoto';

/** A form's photo field, with the camera that fills it. */
export function usePhoto(id: string | null, onChange: (id: string | null) => void) {
  const isInFront = useIsInFront();
  const [initialId] = useState(id);
  const { uri, keep } = useKeptPhoto(id, onChange);
  const [isTaking, setIsTaking] = useState(false);
  const close = () => setIsTaking(false);

  return {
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
      onRemove: () => onChange(null),
    },
  };
}
