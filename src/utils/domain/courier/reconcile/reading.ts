import type { DayReading, DayWork, Settlement, Shipment } from '../../model.ts';
import type { History } from '../history.ts';

/** What one refresh learned. Each part loads on its own, and is absent if it did not. */
export interface Reading {
  day?: DayReading;
  /** By id. */
  route?: ReadonlyMap<string, Shipment>;
  /** Also absent if the platform does not offer them. */
  settlements?: Settlement[];
  /** Shipments off the route that were looked up because the courier holds cash for them. */
  lookups: Shipment[];
}

/** By id, those on the route and those looked up. */
export const shipmentsIn = ({ route, lookups }: Reading) =>
  new Map([...(route ?? []), ...lookups.map((shipment) => [shipment.id, shipment] as const)]);

export const showsDay = ({ day }: Reading, dayId: string | undefined) =>
  dayId !== undefined && day?.workDay?.id === dayId;

/** The work that the platform lists for this day, if it lists any. */
export const workOf = (reading: Reading, dayId: string | undefined): DayWork | undefined =>
  (showsDay(reading, dayId) && reading.day?.work) || undefined;

export function submittedSettlements({ day, settlements = [] }: Reading): Settlement[] {
  const current = day?.workDay && day.work?.settlement;
  const listed = settlements.filter(({ workDayId }) => workDayId !== day?.workDay?.id || !current);
  return [...listed, ...(current ? [current] : [])].filter(({ state }) => state !== 'draft');
}

/** A restored platform may file a settlement that was sent again under the day that was open. */
export function withOwnDays(reading: Reading, { days }: History): Reading {
  const own = (settlement: Settlement) => ({
    ...settlement,
    workDayId: days.find(({ id }) => id === settlement.id)?.workDayId ?? settlement.workDayId,
  });
  const { day, settlements } = reading;
  const work = day?.work?.settlement && { ...day.work, settlement: own(day.work.settlement) };
  return { ...reading, settlements: settlements?.map(own), day: work ? { ...day, work } : day };
}

export const settlementOf = (reading: Reading, dayId: string | undefined) =>
  submittedSettlements(reading).find(({ workDayId }) => workDayId === dayId);
