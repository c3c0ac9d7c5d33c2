import { collectedIn, totalsOf, unacceptedCash } from '../../utils/domain/courier/cash';
import { isUnresolved } from '../../utils/domain/model';
import { sumOf } from '../../utils/domain/money';
import type { Parcel } from '../../utils/domain/courier/outcome';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';
import { selectDay, selectExpenses } from './day';
import { selectActions } from './outbox';

export const selectCollected = createSelector([selectDay], (day) =>
  collectedIn(day.events.values()),
);

export const selectTakings = (state: State) => sumOf(selectCollected(state));

export const selectUnaccepted = createSelector([selectDay, selectCollected], (day, collected) =>
  unacceptedCash(day.refusedCash, collected),
);

export const selectUnresolved = createSelector([selectDay], (day) =>
  [...day.shipments.values()].filter(isUnresolved),
);

export const selectOutstanding = createSelector([selectUnresolved], (shipments) =>
  shipments.reduce((sum, { codAmount }) => sum + codAmount, 0),
);

/** Null while the day's payouts are unknown: a guess of 0.00 would be a wrong figure. */
export const selectTotals = createSelector(
  [selectCollected, selectExpenses, (state: State) => selectDay(state).payouts],
  (collected, expenses, payouts) => payouts && totalsOf(collected, expenses, payouts),
);

const selectActedOn = createSelector(
  [selectActions],
  (actions) =>
    new Map(
      actions.flatMap((action) =>
        action.kind === 'recordOutcome' ? [[action.payload.shipmentId, action.parcel]] : [],
      ),
    ),
);

/** Names a line of cash, also when its shipment has left the route. */
export const selectParcel = (state: State, shipmentId: string): Parcel | undefined =>
  selectDay(state).shipments.get(shipmentId) ?? selectActedOn(state).get(shipmentId);
