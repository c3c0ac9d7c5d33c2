import { shallowEqual } from 'react-redux';
import { receive } from '../../../store/commands/parcels';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import type { State } from '../../../store/makeStore';
import { selectIsKnownNumber, selectKnownCity } from '../../../store/selectors/knownShipment';
import { selectQueue } from '../../../store/selectors/outbox';
import { selectRow } from '../../../store/selectors/runningList';
import { batchIdOf, type Action } from '../../../utils/domain/queue/action';
import { isFlaggedRow, stateOf } from '../../../utils/domain/warehouse/runningList';
import { useMessages, type Messages } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/navigation';
import { useScanner, type Scanning, type Verdict } from '../../shared/scanner/useScanner';
import { scanRefusal } from '../../shared/scanRefusal';
import { useTrouble } from '../../shared/useTrouble';
import { takeBackVerdict } from '../takeBackVerdict';
import { useSortingFacts } from '../useSortingFacts';

const queuedScans = (state: State, number: string) =>
  selectQueue(state).filter(
    ({ kind, payload }) => kind === 'receive' && payload.trackingNumber === number,
  ).length;

/** A scan waits behind the creation of its number, for as long as that is flagged. */
function isHeld(state: State, number: string) {
  const row = selectRow(state, number);
  return (
    row?.kind === 'createShipment' && row.state === 'flagged' && queuedScans(state, number) > 0
  );
}

const refused = (title: string) => ({ kind: 'alarm', title, isRefusal: true }) as const;

function judge(t: Messages, state: State, number: string): Omit<Verdict, 'number'> {
  if (isHeld(state, number)) return refused(t.receive.held);
  // A scan long after the first is sent again, but one that is still waiting is no news.
  return queuedScans(state, number) > 1
    ? { kind: 'repeated', title: t.saveProblem.alreadyScanned }
    : { kind: 'accepted', title: t.receive.accepted };
}

/** What the platform's refusal of this action means for a parcel that was scanned here. */
function laterVerdict(t: Messages, state: State, action: Action): Verdict | undefined {
  if (action.kind === 'createShipment') {
    const number = action.payload.trackingNumber ?? '';
    return isHeld(state, number) ? { ...refused(t.receive.held), number } : undefined;
  }
  if (action.kind !== 'receive' || batchIdOf(action)) return undefined;
  if (stateOf(action) === 'takeBack' && action.officeCopy) {
    return takeBackVerdict(t, action.payload.trackingNumber, action.officeCopy);
  }
  const refusal = scanRefusal(t, state, action);
  return refusal && { ...refused(refusal.title), number: refusal.number };
}

/** The parcel's row may have moved on behind another screen, where nothing is announced. */
function upToDate(t: Messages, state: State, verdict: Verdict | null): Verdict | null {
  if (verdict?.kind !== 'accepted' && !verdict?.isRefusal) return verdict;
  const { number, isRefusal } = verdict;
  const row = selectRow(state, number);
  if (row && isFlaggedRow(row)) return laterVerdict(t, state, row) ?? verdict;
  if (row?.kind !== 'receive') return null;
  return isRefusal ? { kind: 'accepted', title: t.receive.accepted, number } : verdict;
}

/** The scan's own answer brings the city, unless it came without one or has to wait its turn. */
function needsLookup(state: State, number: string) {
  const row = selectRow(state, number);
  if (row?.state === 'waiting') return selectQueue(state)[0] !== row;
  return row?.state === 'acknowledged';
}

/** Receives each scan, and puts the platform's answers on the bar as they come. */
export function useReceiveScanner(): Scanning {
  const t = useMessages();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const scanning = useScanner({
    save: receive,
    isKnown: (number) => selectIsKnownNumber(store.getState(), number),
    judge: (number) => judge(t, store.getState(), number),
  });

  // Only the platform can tell that a code is unknown, and its answer may come parcels later.
  useTrouble((action) => {
    const news = laterVerdict(t, store.getState(), action);
    if (news && navigation.isFocused()) scanning.announce(news);
  });

  const verdict = useAppSelector((state) => upToDate(t, state, scanning.verdict), shallowEqual);
  const isTakenIn = verdict?.kind === 'accepted' || verdict?.kind === 'repeated';
  const number = isTakenIn ? verdict.number : '';
  const knownCity = useAppSelector((state) => selectKnownCity(state, number));
  const isNeeded = useAppSelector((state) => !knownCity && needsLookup(state, number));
  const facts = useSortingFacts(verdict, isNeeded);
  const takenBack = useAppSelector((state) => {
    const row = selectRow(state, number);
    return row && stateOf(row) === 'takeBack' ? row.officeCopy : undefined;
  });

  if (!isTakenIn) return { ...scanning, verdict };
  if (!takenBack) return { ...scanning, verdict: { ...verdict, city: knownCity ?? facts?.city } };
  const isRepeat = verdict.kind === 'repeated';
  return isRepeat ? scanning : { ...scanning, verdict: takeBackVerdict(t, number, takenBack) };
}
