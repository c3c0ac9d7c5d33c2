import { shallowEqual } from 'react-redux';
import type { Mark } from '../../components/Chips';
import { useAppSelector } from '../../store/hooks';
import { selectLater } from '../../store/selectors/plan';
import {
  areSameStops,
  isOpenStop,
  selectStops,
  totalToCollect,
  type Stop,
} from '../../store/selectors/route';
import { selectStopChanges } from '../../store/selectors/stopStory';
import { lastDigits } from '../../utils/domain/tracking';
import { useMessages, type Messages } from '../../utils/i18n';
import { joined } from '../../utils/i18n/joined';
import { isDelivered, laterMark, stopMarks } from './stopMarks';

/** What a delivery brought in, or else what is still unpaid at the door. */
function amountOf(t: Messages, first: Stop, parcels: Stop[]): string | undefined {
  if (!isDelivered(first)) {
    const total = totalToCollect(parcels);
    return total > 0 ? t.money(total) : undefined;
  }
  const { paid, codAmount } = first;
  if (paid !== codAmount) return t.shipment.partOf(t.amount(paid), t.money(codAmount));
  return paid > 0 ? t.money(paid) : undefined;
}

/** What a row says of the parcels for one door. The first of them leads. */
export function useStopSummary(ids: readonly string[]) {
  const t = useMessages();
  const parcels = useAppSelector((state) => selectStops(state, ids), areSameStops);
  const changes = useAppSelector(
    (state) => ids.flatMap((id) => selectStopChanges(state, id)),
    shallowEqual,
  );
  const later = useAppSelector((state) => selectLater(state, ids[0] ?? ''));
  const [stop] = parcels;
  if (!stop) return undefined;

  const own = parcels.flatMap((parcel) =>
    stopMarks(
      t,
      parcel,
      changes.filter(({ id }) => id === parcel.id),
    ),
  );
  const marks = [...new Map(own.map((mark) => [mark.label, mark])).values()];
  const status = stop.withdrawn ? undefined : marks.shift();
  const several: Mark = {
    icon: 'package-variant-closed',
    tone: 'brand',
    label: t.route.parcels(parcels.length),
  };
  if (parcels.length > 1) marks.unshift(several);
  if (later) marks.unshift(laterMark(t, later));

  const amount = amountOf(t, stop, parcels);
  const hasNote = parcels.some(({ contentsNote }) => contentsNote?.trim());
  const label = joined([
    stop.recipientName,
    amount,
    stop.address,
    hasNote && t.route.hasNote,
    ...[status, ...marks].map((mark) => mark?.label),
    later?.note,
  ]);
  return {
    stop,
    label,
    amount,
    digits: lastDigits(stop.trackingNumber),
    hasNote,
    status,
    marks,
    laterNote: later?.note,
    isFinished: !isOpenStop(stop),
  };
}

export type StopSummary = NonNullable<ReturnType<typeof useStopSummary>>;
