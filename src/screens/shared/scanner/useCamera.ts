import { useState } from 'react';
import type { CameraTrouble } from '../../../components/camera/types';
import { watchFrames } from '../../../utils/domain/sightings';
import { normaliseTrackingNumber } from '../../../utils/domain/tracking';
import { useDevice } from '../device';

/**
 * Calls `onParcel` once for each parcel that is held up, with its code as it was scanned. When
 * several codes are in view, one whose normalised number `isKnown` wins.
 */
export function useCamera(isKnown: (number: string) => boolean, onParcel: (code: string) => void) {
  const { clock } = useDevice();
  const [watch] = useState(watchFrames);
  const [trouble, onTrouble] = useState<CameraTrouble | null>(null);

  function onCodes(codes: string[]) {
    const numbers = codes.map(normaliseTrackingNumber);
    const number = watch(numbers.filter(Boolean), clock.now(), isKnown);
    if (number) onParcel(codes[numbers.indexOf(number)] ?? number);
  }

  return { trouble, onTrouble, onCodes };
}

export type CameraFeed = ReturnType<typeof useCamera>;
