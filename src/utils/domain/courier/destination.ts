import type { Shipment } from '../model.ts';
import { findPlace } from '../places.ts';
import { pointOf } from '../points.ts';

export type Located = Pick<Shipment, 'address' | 'city' | 'lat' | 'lng'>;

/** A town alone would lead the courier to its centre, as if that were the door. */
export const canNavigateTo = (shipment: Located): boolean =>
  pointOf(shipment) !== undefined || shipment.address.trim() !== '';

/** What a maps app is asked for: real coordinates, or else the address with its town and country. */
export function destinationOf(shipment: Located): string {
  const point = pointOf(shipment);
  if (point) return `${point.lat},${point.lng}`;
  return [shipment.address, findPlace(shipment.city) ?? shipment.city, 'Montenegro']
    .map((part) => part.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join(', ');
}
