import type { Shipment } from '../../model.ts';
import type { Area } from '../grouping.ts';
import { inAreaOrder } from './areaOrder.ts';
import { slotIn } from './slotIn.ts';
import { inSequence, suggestOrder } from './suggest.ts';
import { visitsOf, type Visit } from './visits.ts';

/** A shipment in the driving order, with what it was placed by. */
export interface Placed {
  id: string;
  area: string;
  sequence?: number;
  /** Its count of earlier attempts, if it had any. */
  attempts?: number;
}

export interface LaterDetails {
  /** `HH:mm` */
  time?: string;
  note?: string;
}

/** Puts a stop before all others, or after them. */
export interface PlanMark extends LaterDetails {
  kind: 'next' | 'later';
  shipmentId: string;
  /**
   * How many outcomes the parcel had when it was marked. The mark ends at the next one, with no
   * write.
   */
  outcomeCount: number;
}

/** How the courier means to drive. It stays on the phone, and only `areaOrder` outlasts the day. */
export interface Plan {
  /** Null for a plan made before the shift, which that shift then takes over. */
  dayId: string | null;
  order: Placed[];
  marks: PlanMark[];
  /** The keys of the folded groups. */
  folded: string[];
  /** Whether the courier has moved a group on this day. */
  isRearranged: boolean;
  /** The keys of areas, as the courier last ordered them. */
  areaOrder: string[];
}

export const NO_PLAN: Plan = {
  dayId: null,
  order: [],
  marks: [],
  folded: [],
  isRearranged: false,
  areaOrder: [],
};

/** What is left of a stored plan on the day that is open, or while none is. */
export const planOn = (plan: Plan, dayId: string | null): Plan =>
  plan.dayId === null || plan.dayId === dayId ? plan : { ...NO_PLAN, areaOrder: plan.areaOrder };

/** By id, each shipment with what would place it today. */
export const placingsOf = (shipments: readonly Shipment[], areas: ReadonlyMap<string, Area>) =>
  new Map(
    shipments.map(({ id, sequence, attemptCount }) => [
      id,
      { area: areas.get(id)?.key, sequence: sequence ?? undefined, attemptCount },
    ]),
  );

/** Whether an order holds just these shipments, and each is still as it was when it was placed. */
export const fitsRoute = (order: readonly Placed[], placings: ReturnType<typeof placingsOf>) =>
  order.length === placings.size &&
  order.every(({ id, area, sequence, attempts = 0 }) => {
    const now = placings.get(id);
    return now?.area === area && now.sequence === sequence && now.attemptCount === attempts;
  });

/** The plan's order for the route as it is now. Only a new sequence moves what was placed before. */
export function reviseOrder(
  plan: Plan,
  shipments: readonly Shipment[],
  isAhead: (id: string) => boolean,
): Placed[] {
  const visits = visitsOf(shipments);
  const byId = new Map(visits.map((visit) => [visit.id, visit]));
  // A parcel that is sent out again slots in anew. From its old place it would be the next stop.
  const kept = plan.order.flatMap(({ id, area, attempts = 0 }) => {
    const visit = byId.get(id);
    return visit?.area.key === area && visit.attemptCount === attempts ? visit : [];
  });
  const keptIds = new Set(kept.map(({ id }) => id));
  const added = visits.filter(({ id }) => !keptIds.has(id));

  // Before the shift, a load that outnumbers yesterday's leftovers is ordered from scratch.
  const isNewRoute = kept.length === 0 || (plan.dayId === null && added.length > kept.length);
  const placed = new Map(isNewRoute ? [] : plan.order.map((entry) => [entry.id, entry]));
  const isRenumbered = ({ id, area, sequence }: Visit) =>
    sequence !== undefined &&
    (sequence !== placed.get(id)?.sequence || area.key !== placed.get(id)?.area);

  let order = isNewRoute
    ? suggestOrder(visits, plan.areaOrder)
    : slotIn(kept, suggestOrder(added, plan.areaOrder), isAhead, plan.areaOrder);
  if (visits.some(isRenumbered)) {
    order = inSequence(order);
    if (plan.isRearranged) order = inAreaOrder(order, plan.areaOrder);
  }
  return order.map(({ id, area, sequence, attemptCount }) => ({
    id,
    area: area.key,
    sequence,
    attempts: attemptCount || undefined,
  }));
}
