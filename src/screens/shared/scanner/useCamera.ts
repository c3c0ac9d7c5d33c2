import { useState } from 'react';
import type { CameraTrouble } from '../../../components/camera/types';
import { watchFrames } from '../../../utils/domain/sightings';
import {
  findKnownNumber,
  normaliseTrackingNumber,
  numberMeantBy,
} from '../../../utils/domain/tracking';
import { useDevice } from '../device';

/**
 * Calls `onParcel` once for each parcel that is held up or scanned by hand, with the number that
 * its code means. When several codes are in view, one whose normalised number `isKnown` wins.
 */
export function useCamera(isKnown: (number: string) => boolean, onParcel: (code: string) => void) {
  const { clock } = useDevice();
  const [watch] = useState(watchFrames);
  const [trouble, onTrouble] = useState<CameraTrouble | null>(null);

  function onCode(code: string) {
    if (normaliseTrackingNumber(code)) onParcel(numberMeantBy(code, isKnown));
  }

  function onCodes(codes: string[]) {
    // A label's barcode and its QR code then count as one parcel.
    const numbers = codes.map(
      (code) => findKnownNumber(code, isKnown) ?? normaliseTrackingNumber(code),
    );
    const number = watch(numbers.filter(Boolean), clock.now(), isKnown);
    if (number) onCode(codes[numbers.indexOf(number)] ?? number);
  }

  return { trouble, onTrouble, onCodes, onCode };
}

export type CameraFeed = ReturnType<typeof useCamera>;
