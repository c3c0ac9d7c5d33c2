import { isUnresolved, type Shipment } from '../model.ts';
import type { Day } from './day.ts';

/** Tells one loading of the van from the next, which may be on the same date. */
export interface Loading {
  date: string;
  /** The id of the latest day that had ended. */
  after?: string;
}

export interface VanScan extends Loading {
  trackingNumber: string;
  /** Rises with every scan. */
  order: number;
}

export const belongsTo = (scan: VanScan, { date, after }: Loading) =>
  scan.date === date && scan.after === after;

/**
 * The numbers that belong in the van. A stop that the courier has finished stays loaded if it was
 * scanned, and is never missing. One that the office finalised is not the courier's.
 */
export function expectedInVan(
  stops: ReadonlyMap<string, Shipment>,
  { outcomes }: Day,
  scanned: ReadonlySet<string>,
): Set<string> {
  const expected = new Set<string>();
  for (const [number, stop] of stops) {
    const wasCarried = outcomes.has(stop.id) && scanned.has(number);
    if (isUnresolved(stop) || wasCarried) expected.add(number);
  }
  return expected;
}
