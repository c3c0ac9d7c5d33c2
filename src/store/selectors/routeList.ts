import type { Day } from '../../utils/domain/courier/day';
import { isUnresolved, type Outcome, type Shipment } from '../../utils/domain/model';
import { searchShipments } from '../../utils/domain/search';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';
import { selectDay } from './day';

export type StatusFilter = 'all' | 'unresolved' | 'later' | Outcome;

// Spelled out, since looking the fields up by name takes several times as long on a long route.
const isListedAlike = (a: Shipment, b: Shipment | undefined) =>
  a === b ||
  (a.id === b?.id &&
    a.city === b.city &&
    a.neighborhood === b.neighborhood &&
    a.address === b.address &&
    a.recipientName === b.recipientName &&
    a.recipientPhone === b.recipientPhone &&
    a.trackingNumber === b.trackingNumber &&
    a.lat === b.lat &&
    a.lng === b.lng &&
    a.sequence === b.sequence &&
    a.attemptCount === b.attemptCount);

/** Each list is compared with the one just before it, whose objects are nearly all the same. */
function keptWhileAlike() {
  let [kept, before]: [Shipment[], Shipment[]] = [[], []];
  return ({ shipments, withdrawn }: Day) => {
    const list = [...shipments.values(), ...withdrawn.values()];
    const isAlike =
      list.length === before.length && list.every((one, at) => isListedAlike(one, before[at]));
    if (!isAlike) kept = list;
    before = list;
    return kept;
  };
}

/** Changes only with what ordering and search read, so an outcome regroups nothing. */
export const selectListed = createSelector([selectDay], keptWhileAlike());

/** The ids that match a search, or null while there is none. */
export const selectFound = createSelector(
  [selectListed, (_: State, query: string) => query],
  (listed, query) =>
    query.trim() ? new Set(searchShipments(listed, query).map(({ id }) => id)) : null,
);

/** A parcel that the warehouse has since received stays under what the courier recorded. */
export function filterOf(shipment: Shipment, { outcomes }: Day) {
  if (isUnresolved(shipment)) return 'unresolved';
  return (
    (shipment.status === 'in_warehouse' && outcomes.get(shipment.id)?.payload.outcome) ||
    shipment.status
  );
}

export type StatusCounts = Partial<Record<StatusFilter, number>>;

export function countByStatus(day: Day, found: ReadonlySet<string> | null): StatusCounts {
  const counts: Partial<Record<string, number>> = {};
  let all = 0;
  for (const shipment of day.shipments.values()) {
    if (found && !found.has(shipment.id)) continue;
    const filter = filterOf(shipment, day);
    counts[filter] = (counts[filter] ?? 0) + 1;
    all++;
  }
  return { ...counts, all };
}

/** Of the whole route, whatever is being searched for. */
export const selectStatusCounts = createSelector([selectDay], (day) => countByStatus(day, null));
