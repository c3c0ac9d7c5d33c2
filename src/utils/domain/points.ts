import type { Shipment } from './model.ts';

export interface Point {
  lat: number;
  lng: number;
}

const isDegrees = (value: unknown, limit: number): value is number =>
  typeof value === 'number' && Math.abs(value) <= limit && value !== 0;

/** A shipment's coordinates, if they are real. Platforms write 0 for one that they do not know. */
export const pointOf = ({ lat, lng }: Pick<Shipment, 'lat' | 'lng'>): Point | undefined =>
  isDegrees(lat, 90) && isDegrees(lng, 180) ? { lat, lng } : undefined;

/** A degree of longitude there, in degrees of latitude. Over one day's drive the earth is flat. */
export const longitudeScaleAt = (lat: number) => Math.cos((lat * Math.PI) / 180);

/** By straight line, in degrees of latitude. A leg with an end missing costs nothing. */
export function distance(a: Point | undefined, b: Point | undefined): number {
  if (!a || !b) return 0;
  return Math.hypot(a.lat - b.lat, (a.lng - b.lng) * longitudeScaleAt(a.lat));
}
