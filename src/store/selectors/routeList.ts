import type { Day } from '../../utils/domain/courier/day';
import { isUnresolved, type Outcome, type Shipment } from '../../utils/domain/model';
import { searchShipments } from '../../utils/domain/search';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';
import { selectDay } from './day';

export type StatusFilter = 'all' | 'unresolved' | 'later' | Outcome;

const LISTED_BY = [
  'id',
  'city',
  'neighborhood',
  'address',
  'recipientName',
  'recipientPhone',
  'trackingNumber',
  'lat',
  'lng',
  'sequence',
  'attemptCount',
] as const;

const listedAlike = (a: Shipment[], b: Shipment[]) =>
  a.length === b.length &&
  a.every(
    (one, index) => one === b[index] || LISTED_BY.every((key) => one[key] === b[index]?.[key]),
  );

/** Changes only with what ordering and search read, so an outcome regroups nothing. */
export const selectListed = createSelector(
  [selectDay],
  (day) => [...day.shipments.values(), ...day.withdrawn.values()],
  { memoizeOptions: { resultEqualityCheck: listedAlike } },
);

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
