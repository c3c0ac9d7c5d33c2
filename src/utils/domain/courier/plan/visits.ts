import { addressKey, readAddress } from '../../address.ts';
import { runsOf } from '../../lists.ts';
import type { Shipment } from '../../model.ts';
import { distance, pointOf, type Point } from '../../points.ts';
import { doorOf } from '../doors.ts';
import { areasOf, type Area } from '../grouping.ts';

/** What the driving order needs to know of a shipment. */
export interface Visit {
  id: string;
  area: Area;
  door: string;
  street: string;
  /** Compared with `<`, it goes by street and house number. */
  address: string;
  point: Point | undefined;
  sequence: number | undefined;
  attemptCount: number;
}

// In degrees. Coordinates further than this from the others are a geocoder's mistake.
const ROUTE_RADIUS = 3;
const CITY_RADIUS = 0.4;

const median = (values: number[]) => values.sort((a, b) => a - b)[values.length >> 1] ?? 0;

/** The middle of those that have coordinates. A stray one does not move it. */
export function centreOf(visits: readonly Visit[]): Point | undefined {
  const points = visits.flatMap(({ point }) => point ?? []);
  if (points.length === 0) return undefined;
  return { lat: median(points.map(({ lat }) => lat)), lng: median(points.map(({ lng }) => lng)) };
}

function withoutStrayPoints(visits: Visit[], radius: number): Visit[] {
  const centre = centreOf(visits);
  return visits.map((visit) =>
    distance(centre, visit.point) > radius ? { ...visit, point: undefined } : visit,
  );
}

/** By city and neighbourhood, in alphabetical order. */
export function visitsOf(shipments: readonly Shipment[]): Visit[] {
  const byId = new Map(shipments.map((shipment) => [shipment.id, shipment]));
  const visits = [...areasOf(shipments)].flatMap(([id, area]): Visit | [] => {
    const shipment = byId.get(id);
    if (!shipment) return [];
    return {
      id,
      area,
      door: doorOf(shipment),
      street: readAddress(shipment.address).street,
      address: addressKey(shipment.address),
      point: pointOf(shipment),
      sequence: shipment.sequence ?? undefined,
      attemptCount: shipment.attemptCount,
    };
  });
  return runsOf(withoutStrayPoints(visits, ROUTE_RADIUS), ({ area }) => area.city).flatMap((city) =>
    withoutStrayPoints(city, CITY_RADIUS),
  );
}
