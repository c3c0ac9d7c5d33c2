import { scanIntoVan } from '../../../store/commands/van';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import { selectStopsByNumber } from '../../../store/selectors/scan';
import { selectExpectedInVan, selectVanTally } from '../../../store/selectors/van';
import { useMessages } from '../../../utils/i18n';
import { joined } from '../../../utils/i18n/joined';
import { useScanner } from '../../shared/scanner/useScanner';

/** Answers each scan with whose parcel it is and where it goes. */
export function useVanScanner(today: string) {
  const t = useMessages();
  const { getState } = useAppStore();
  const stopOf = (number: string) => selectStopsByNumber(getState()).get(number);

  const scanning = useScanner({
    save: scanIntoVan,
    isKnown: (number) => stopOf(number) !== undefined,
    judge(number) {
      if (!selectExpectedInVan(getState(), today).has(number)) {
        return { kind: 'alarm', title: t.van.counts.extra, isUnknown: true };
      }
      // A parcel in the hand that is on record as delivered points to a slip at some door.
      if (stopOf(number)?.status === 'delivered') {
        return { kind: 'alarm', title: t.van.recordedAs(t.status.delivered) };
      }
      const isLast = selectVanTally(getState(), today).missing.length === 0;
      return { kind: 'accepted', title: isLast ? t.van.lastLoaded : t.van.counts.found };
    },
    // "Already scanned" would let a stranger's parcel pass for a loaded one.
    repeatsAlarms: true,
    describe(number) {
      const stop = stopOf(number);
      return stop && [stop.recipientName, joined([stop.neighborhood || stop.city, stop.address])];
    },
  });

  // The office may assign the parcel, or take it away, while its verdict is showing.
  const { verdict } = scanning;
  const isMine = useAppSelector(
    (state) => verdict && selectExpectedInVan(state, today).has(verdict.number),
  );
  const isOutdated = isMine ? verdict?.isUnknown : verdict?.kind === 'accepted';
  return isOutdated ? { ...scanning, verdict: null } : scanning;
}
