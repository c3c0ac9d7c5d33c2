import type { Day } from './day.ts';
import { isUnresolved, type Shipment } from '../model.ts';

export interface RouteChange {
  added: Shipment[];
  removed: Shipment[];
}

/** The stops that the office added to an open day, or took from it. */
export function routeChange(before: Day, after: Day): RouteChange {
  if (before.workDay?.state !== 'open' || after.workDay?.state !== 'open') {
    return { added: [], removed: [] };
  }
  const isNew = ({ id, attemptCount }: Shipment) =>
    attemptCount > (before.shipments.get(id)?.attemptCount ?? -1);
  return {
    added: [...after.shipments.values()].filter((stop) => isUnresolved(stop) && isNew(stop)),
    removed: [...before.shipments.values()].filter(
      (stop) => isUnresolved(stop) && !after.shipments.has(stop.id),
    ),
  };
}
