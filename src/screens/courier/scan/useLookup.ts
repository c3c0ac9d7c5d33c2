import { useEffect, useRef, useState } from 'react';
import { lookUpShipment, type Lookup } from '../../../store/commands/lookup';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { Shipment } from '../../../utils/domain/model';
import type { Messages } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/navigation';
import { problemText } from '../../shared/useProblemText';

/** Any answer but a shipment, which opens its card. */
export type Answer = Exclude<Lookup, Shipment>;

export const answerText = (t: Messages, answer: Answer) =>
  typeof answer === 'string' ? t.scan[answer] : problemText(t, answer);

/** Asks the platform about a number that is not on the route. */
export function useLookup(number: string, onAnswer: (answer: Answer) => void) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  // A refresh that got through outweighs what the phone believes.
  const isOnline = useAppSelector(({ sync }) => sync.online || !sync.problem);
  const [isAsking, setIsAsking] = useState(false);
  const isShown = useRef(true);

  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  async function lookUp() {
    setIsAsking(true);
    const found = await dispatch(lookUpShipment(number));
    setIsAsking(false);
    // A slow answer must not pull the courier away from the next parcel.
    if (!isShown.current) return;
    if (typeof found === 'string' || 'fault' in found) onAnswer(found);
    else navigation.navigate('FoundShipment', { shipment: found });
  }

  return { isOnline, isAsking, lookUp };
}
