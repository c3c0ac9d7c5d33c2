import type { Day } from '../../utils/domain/courier/day';
import { groupRoute } from '../../utils/domain/courier/grouping';
import { isUnresolved, type Outcome, type Shipment } from '../../utils/domain/model';
import { searchShipments } from '../../utils/domain/search';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';
import { selectDay } from './day';

export type StatusFilter = 'all' | 'unresolved' | Outcome;

export interface RouteSection {
  key: string;
  city: string;
  stopCount: number;
  data: ({ stopId: string } | { neighborhood: string | null; key: string })[];
}

const LISTED_BY = [
  'id',
  'city',
  'neighborhood',
  'address',
  'recipientName',
  'recipientPhone',
  'trackingNumber',
] as const;

const listedAlike = (a: Shipment[], b: Shipment[]) =>
  a.length === b.length &&
  a.every(
    (one, index) => one === b[index] || LISTED_BY.every((key) => one[key] === b[index]?.[key]),
  );

/** Changes only with what grouping and search read, so an outcome regroups nothing. */
export const selectListed = createSelector(
  [selectDay],
  (day) => [...day.shipments.values(), ...day.withdrawn.values()],
  { memoizeOptions: { resultEqualityCheck: listedAlike } },
);

const selectCities = createSelector([selectListed], groupRoute);

const idsOf = (shipments: Shipment[]) => new Set(shipments.map(({ id }) => id));

const selectFound = createSelector(
  [selectListed, (_: State, query: string) => query],
  (listed, query) => (query.trim() ? idsOf(searchShipments(listed, query)) : null),
);

/** A parcel that the warehouse has since received stays under what the courier recorded. */
function filterOf(shipment: Shipment, outcomes: Day['outcomes']) {
  if (isUnresolved(shipment)) return 'unresolved';
  return (
    (shipment.status === 'in_warehouse' && outcomes.get(shipment.id)?.payload.outcome) ||
    shipment.status
  );
}

const selectFiltered = createSelector(
  [selectDay, (_: State, _query: string, filter: StatusFilter) => filter],
  ({ shipments, outcomes }, filter) =>
    filter === 'all'
      ? null
      : idsOf([...shipments.values()].filter((one) => filterOf(one, outcomes) === filter)),
);

export const selectRouteSections = createSelector(
  [selectCities, selectFound, selectFiltered],
  (cities, found, filtered): RouteSection[] =>
    cities.flatMap(({ name: city, neighborhoods }) => {
      const section: RouteSection = { key: `city:${city}`, city, stopCount: 0, data: [] };
      for (const { name, shipments } of neighborhoods) {
        const shown = shipments.filter(
          ({ id }) => (found?.has(id) ?? true) && (filtered?.has(id) ?? true),
        );
        if (shown.length === 0) continue;
        if (name || neighborhoods.length > 1)
          section.data.push({ neighborhood: name, key: `area:${name}` });
        section.data.push(...shown.map(({ id }) => ({ stopId: id })));
        section.stopCount += shown.length;
      }
      return section.stopCount > 0 ? section : [];
    }),
);

export const selectStatusCounts = createSelector([selectDay], ({ shipments, outcomes }) => {
  const counts: Partial<Record<string, number>> = { all: shipments.size };
  for (const shipment of shipments.values()) {
    const filter = filterOf(shipment, outcomes);
    counts[filter] = (counts[filter] ?? 0) + 1;
  }
  return counts as Partial<Record<StatusFilter, number>>;
});
