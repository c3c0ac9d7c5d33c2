import { cashIn, cashToHandOver } from '../../utils/domain/courier/cash';
import { cashLines, sumsOf, toCollect } from '../../utils/domain/courier/day';
import { heldOf } from '../../utils/domain/courier/payment';
import { isUnresolved, type Parcel } from '../../utils/domain/model';
import { sumOf } from '../../utils/domain/money';
import type { State } from '../makeStore';
import { selectHistory, selectJournal } from './books';
import { createSelector } from './createSelector';
import { selectDay } from './day';

/** All that the courier took and has not handed over, whether the office accepted it or not. */
const selectCollectedLines = createSelector([selectDay], (day) => cashLines(day, heldOf));

export const selectCollected = (state: State) => sumOf(selectCollectedLines(state));

/** The payouts among them are 0 until they have loaded. */
export const selectKnownSums = createSelector([selectDay, selectHistory], sumsOf);

export const selectTakings = (state: State) => selectKnownSums(state).takings;

export const selectUnaccepted = (state: State) => selectKnownSums(state).unaccepted;

export const selectUnacceptedFor = (state: State, id: string) =>
  selectUnaccepted(state).find(({ shipmentId }) => shipmentId === id)?.amount;

/** Null while the day's payouts are unknown: a guess of 0.00 would be a wrong figure. */
export const selectSums = (state: State) => selectDay(state).payouts && selectKnownSums(state);

/** Below zero it is owed to the courier. */
export function selectCashToHandOver(state: State) {
  const sums = selectSums(state);
  return sums && cashToHandOver(sums);
}

export const selectUnresolved = createSelector([selectDay], (day) =>
  [...day.shipments.values()].filter(isUnresolved),
);

const selectOutstandingLines = createSelector([selectDay, selectUnresolved], (day, stops) =>
  stops
    .map((shipment) => ({ shipmentId: shipment.id, amount: toCollect(day, shipment) }))
    .filter(({ amount }) => amount > 0),
);

export const selectOutstanding = (state: State) => sumOf(selectOutstandingLines(state));

/** Cash that the office did not accept and does not list, so that no other phone knows of it. */
export function selectCashOnlyHere(state: State) {
  const journal = selectJournal(state);
  function isOnRecord(id: string) {
    const last = journal.actions
      .filter((action) => action.kind === 'recordOutcome' || action.kind === 'reopen')
      .filter(({ payload }) => payload.shipmentId === id)
      .filter((one) => (one.kind === 'reopen' ? one.payload.cashHeld : cashIn(one.payload) > 0))
      .pop();
    return last?.kind === 'reopen'
      ? last.syncedAt && journal.isCurrent(last)
      : last?.isCashOnRecord;
  }
  return sumOf(selectUnaccepted(state).filter(({ shipmentId }) => !isOnRecord(shipmentId)));
}

export const selectActedOn = createSelector(
  [selectJournal],
  (journal) => new Map(journal.recorded.map((one) => [one.payload.shipmentId, one.parcel])),
);

/** Names a line of cash, also when its shipment has left the route. */
export const selectParcel = (state: State, shipmentId: string): Parcel | undefined =>
  selectDay(state).shipments.get(shipmentId) ?? selectActedOn(state).get(shipmentId);
