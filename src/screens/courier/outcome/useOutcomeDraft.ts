import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../store/hooks';
import { selectDeliverable } from '../../../store/selectors/doors';
import { selectRefused } from '../../../store/selectors/outbox';
import { areSameStops, selectStop, selectStops } from '../../../store/selectors/route';
import {
  isTouched,
  type ParcelDraft,
  type SheetLine,
  type SheetParcel,
} from '../../../utils/domain/courier/outcomeDraft';
import { NO_PAYMENT } from '../../../utils/domain/courier/payment';
import type { Outcome } from '../../../utils/domain/model';
import { shipmentSubject } from '../../../utils/domain/queue/kinds';
import { useMessages } from '../../../utils/i18n';
import { useDraft } from '../../shared/form/useDraft';
import { openDraft, openParcel } from './openDraft';

type LineChanges = Partial<Pick<ParcelDraft, 'isTicked' | 'amount' | 'takenBack'>>;

/** What the courier has entered, and a line for each parcel as the office has it now. */
export function useOutcomeDraft(shipmentId: string, parcel: SheetParcel, outcome: Outcome) {
  const t = useMessages();
  const refused = useAppSelector((state) => selectRefused(state, shipmentSubject(shipmentId)));
  const payment = useAppSelector(
    (state) => selectStop(state, shipmentId) ?? NO_PAYMENT,
    shallowEqual,
  );
  const others = useAppSelector(
    (state) => (outcome === 'delivered' ? selectDeliverable(state, shipmentId) : []),
    areSameStops,
  );
  const { draft, opened, change } = useDraft(
    'outcome',
    () =>
      openDraft(
        t,
        outcome,
        [{ ...payment, ...parcel, id: shipmentId }, ...others],
        refused?.kind === 'recordOutcome' ? refused : undefined,
      ),
    ({ parcels }) => parcels.map((one) => shipmentSubject(one.shipmentId)),
  );

  const ids = draft.parcels.map((one) => one.shipmentId);
  const stops = useAppSelector((state) => selectStops(state, ids), areSameStops);
  const current = new Map<string, SheetParcel>(stops.map((stop) => [stop.id, stop]));
  current.set(shipmentId, parcel);
  // A parcel that arrives while the sheet is open was not handed over, unless the courier ticks it.
  const newcomers = others
    .filter(({ id }) => !ids.includes(id))
    .map((stop) => ({ ...openParcel(t, stop), isTicked: false }));
  const lines = [...draft.parcels, ...newcomers].map((one): SheetLine => ({
    ...one,
    parcel: current.get(one.shipmentId) ?? { ...one.opened, codAmount: one.knownCod },
  }));

  return {
    draft,
    lines,
    isTouched: isTouched(draft, opened),
    isNewcomer: (line: SheetLine) =>
      !line.isTicked && !opened.parcels.some((one) => one.shipmentId === line.shipmentId),
    change,
    changeLine(line: SheetLine, changes: LineChanges) {
      const knownCod = 'amount' in changes ? line.parcel.codAmount : line.knownCod;
      // The newcomers join the draft together, so that they keep their order on the sheet.
      const parcels = [...draft.parcels, ...newcomers].map((one) =>
        one.shipmentId === line.shipmentId ? { ...one, ...changes, knownCod } : one,
      );
      change({ parcels });
    },
  };
}
