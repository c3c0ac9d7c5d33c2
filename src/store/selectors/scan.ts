import type { Shipment } from '../../utils/domain/model';
import { numbersHolding } from '../../utils/domain/partialNumber';
import { normaliseTrackingNumber } from '../../utils/domain/tracking';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';
import { selectDay } from './day';

/** An outcome replaces one shipment, so the other numbers are not normalised again. */
const normalised = new WeakMap<Shipment, string>();

export function numbered(shipment: Shipment) {
  const number = normalised.get(shipment) ?? normaliseTrackingNumber(shipment.trackingNumber);
  normalised.set(shipment, number);
  return [number, shipment] as const;
}

/** Every stop that has a card, by its normalised number. */
export const selectStopsByNumber = createSelector(
  [selectDay],
  (day) => new Map([...day.withdrawn.values(), ...day.shipments.values()].map(numbered)),
);

/** The camera asks this for every frame that holds a code. */
export const selectStopByCode = (state: State, code: string) =>
  selectStopsByNumber(state).get(normaliseTrackingNumber(code));

const selectMatches = createSelector(
  [selectStopsByNumber, (_: State, typed: string) => typed],
  (stops, typed) => numbersHolding(typed, [...stops.keys()]).flatMap((one) => stops.get(one) ?? []),
);

const NONE: Shipment[] = [];

/** The stops whose number holds what was typed. */
export const selectStopsHolding = (state: State, typed: string) =>
  typed ? selectMatches(state, typed) : NONE;
