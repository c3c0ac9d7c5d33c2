import { useEffect, useRef, useState } from 'react';
import { findShipment, isFound } from '../../store/commands/lookup';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { selectScannedCode } from '../../store/selectors/spelling';
import type { Shipment } from '../../utils/domain/model';
import { useDevice } from '../shared/device';
import type { Verdict } from '../shared/scanner/useScanner';

/** After a lookup that got no answer, scans go without one for this long. */
const REST_MS = 10_000;

type Facts = Pick<Shipment, 'city' | 'status' | 'type' | 'takeBackNote'>;

const factsOf = ({ city, status, type, takeBackNote }: Shipment): Facts => ({
  city,
  status,
  type,
  takeBackNote,
});

/**
 * Looks up the parcel on the bar, beside the queue and with nothing stored. One lookup runs at a
 * time, and the next is for the latest scan alone, since the parcels between have been put down.
 */
export function useSortingFacts(verdict: Verdict | null, isNeeded: boolean): Facts | undefined {
  const store = useAppStore();
  const { uptime } = useDevice();
  const isOnline = useAppSelector(({ sync }) => sync.online);
  const [answer, setAnswer] = useState<{ verdict: Verdict; facts?: Facts }>();
  const busyUntil = useRef(-Infinity);

  useEffect(() => {
    const isDue = verdict && isNeeded && isOnline && answer?.verdict !== verdict;
    if (!isDue || uptime() < busyUntil.current) return;
    busyUntil.current = Infinity;
    const code = selectScannedCode(store.getState(), verdict.number);
    void store.dispatch(findShipment(code)).then((found) => {
      const isAnswered = isFound(found) || found === 'unknown';
      busyUntil.current = isAnswered ? -Infinity : uptime() + REST_MS;
      setAnswer({ verdict, facts: isFound(found) ? factsOf(found) : undefined });
    });
  }, [store, uptime, verdict, isNeeded, isOnline, answer]);

  return answer?.verdict.number === verdict?.number ? answer?.facts : undefined;
}
