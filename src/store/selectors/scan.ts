import type { Shipment } from '../../utils/domain/model';
import { numbersHolding } from '../../utils/domain/partialNumber';
import { byNumber } from '../../utils/domain/search';
import { findKnownNumber } from '../../utils/domain/tracking';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';
import { selectDay } from './day';

/** Every stop that has a card, by its normalised number. */
export const selectStopsByNumber = createSelector([selectDay], (day) =>
  byNumber([...day.withdrawn.values(), ...day.shipments.values()]),
);

/** The camera asks this for every frame that holds a code. */
export function selectStopByCode(state: State, code: string) {
  const stops = selectStopsByNumber(state);
  const number = findKnownNumber(code, (one) => stops.has(one));
  return number === null ? undefined : stops.get(number);
}

const selectMatches = createSelector(
  [selectStopsByNumber, (_: State, typed: string) => typed],
  (stops, typed) => numbersHolding(typed, [...stops.keys()]).flatMap((one) => stops.get(one) ?? []),
);

const NONE: Shipment[] = [];

/** The stops whose number holds what was typed. */
export const selectStopsHolding = (state: State, typed: string) =>
  typed ? selectMatches(state, typed) : NONE;
