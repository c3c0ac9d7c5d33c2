import type { Shipment } from '../model.ts';
import type { ParcelAction } from '../queue/action.ts';
import { normaliseTrackingNumber } from '../tracking.ts';
import { numberOf } from './runningList.ts';

const LOOKUPS_PER_REFRESH = 10;

/** A row for a shipment that was created on this phone, and is not known to have been received. */
export const isAwaited = ({ kind, officeCopy }: ParcelAction) =>
  kind === 'createShipment' && (officeCopy?.status ?? 'created') === 'created';

/** The platform accepted it without telling its number, so nobody can ask what became of it. */
export const isUntraceable = (row: ParcelAction) => row.state === 'acknowledged' && !numberOf(row);

/**
 * The next few rows to look up. They take turns, newest first, going on after `lastSeq`, which was
 * asked about last.
 */
export function nextToAsk(awaited: readonly ParcelAction[], lastSeq: number): ParcelAction[] {
  const sent = awaited.filter((row) => row.state === 'acknowledged' && !isUntraceable(row));
  const [older, newer] = [
    sent.filter(({ seq }) => seq < lastSeq),
    sent.filter(({ seq }) => seq >= lastSeq),
  ];
  return [...older, ...newer].slice(0, LOOKUPS_PER_REFRESH);
}

export const showsReceipt = (row: ParcelAction, { trackingNumber, status }: Shipment) =>
  status !== 'created' && normaliseTrackingNumber(trackingNumber) === numberOf(row);
