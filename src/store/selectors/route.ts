import { shallowEqual } from 'react-redux';
import { toCollect } from '../../utils/domain/courier/day';
import { NO_PAYMENT, type Payment } from '../../utils/domain/courier/payment';
import { isUnresolved, type Cents, type Shipment } from '../../utils/domain/model';
import { shipmentSubject } from '../../utils/domain/queue/kinds';
import type { State } from '../makeStore';
import { selectJournal } from './books';
import { createSelector } from './createSelector';
import { selectDay } from './day';
import { selectUnsent } from './outbox';

/** A shipment with what this phone knows about it. Flat, so that rows can compare it shallowly. */
export interface Stop extends Shipment, Payment {
  /** What the recipient still owes. */
  toCollect: Cents;
  unsent?: 'waiting' | 'flagged';
  /** The office refused the courier's latest outcome. */
  changedByOffice: boolean;
  /** No longer this courier's. */
  withdrawn: boolean;
}

const selectConflicted = createSelector([selectJournal], (journal) => {
  const conflicted = new Set<string>();
  for (const { state, payload, adopted } of journal.outcomes) {
    if (state === 'rejected') conflicted.add(payload.shipmentId);
    else if (!adopted) conflicted.delete(payload.shipmentId);
  }
  return conflicted;
});

export function selectStop(state: State, id: string): Stop | undefined {
  const day = selectDay(state);
  const shipment = day.shipments.get(id) ?? day.withdrawn.get(id);
  return (
    shipment && {
      ...shipment,
      ...(day.payments.get(id) ?? NO_PAYMENT),
      toCollect: toCollect(day, shipment),
      unsent: selectUnsent(state, shipmentSubject(id)),
      changedByOffice: selectConflicted(state).has(id),
      withdrawn: !day.shipments.has(id),
    }
  );
}

export const selectStops = (state: State, ids: readonly string[]): Stop[] =>
  ids.flatMap((id) => selectStop(state, id) ?? []);

/** Compares two lists of stops, which are made anew on every read. */
export const areSameStops = (a: Stop[], b: Stop[]) =>
  a.length === b.length && a.every((stop, index) => shallowEqual(stop, b[index]));

/** Still this courier's to deliver. */
export const isOpenStop = (stop: Shipment & Partial<Stop>) => !stop.withdrawn && isUnresolved(stop);

export const totalToCollect = (stops: readonly Stop[]): Cents =>
  stops.reduce((sum, stop) => sum + stop.toCollect, 0);
