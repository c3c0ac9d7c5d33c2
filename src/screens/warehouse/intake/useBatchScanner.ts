import { countScan } from '../../../store/commands/intake';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import { selectExpected, selectScanned } from '../../../store/selectors/intake';
import { selectKnownCity } from '../../../store/selectors/knownShipment';
import { isTakeBack } from '../../../utils/domain/warehouse/runningList';
import { useMessages } from '../../../utils/i18n';
import { useScanner, type Scanning } from '../../shared/scanner/useScanner';
import { takeBackVerdict } from '../takeBackVerdict';
import { useSortingFacts } from '../useSortingFacts';

/** Counts each scan. Nothing is sent yet, so a lookup tells the city, or that it is a take-back. */
export function useBatchScanner(id: string): Scanning {
  const t = useMessages();
  const store = useAppStore();
  const isExpected = (number: string) => selectExpected(store.getState(), id).has(number);
  const scanning = useScanner({
    save: (code) => countScan(id, code),
    isKnown: isExpected,
    judge: (number) =>
      isExpected(number)
        ? { kind: 'accepted', title: t.intake.counted }
        : { kind: 'alarm', title: t.intake.notExpected },
  });

  const { verdict } = scanning;
  const number = verdict?.number ?? '';
  const isCounted = useAppSelector((state) => selectScanned(state, id).has(number));
  const knownCity = useAppSelector((state) => selectKnownCity(state, number));
  const facts = useSortingFacts(verdict, isCounted);

  if (!verdict || !isCounted) return scanning;
  if (facts && isTakeBack(facts)) {
    const isRepeat = verdict.kind === 'repeated';
    return isRepeat ? scanning : { ...scanning, verdict: takeBackVerdict(t, number, facts) };
  }
  return { ...scanning, verdict: { ...verdict, city: facts?.city ?? knownCity } };
}
