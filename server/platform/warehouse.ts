import type { NewShipment, Shipment, ShipmentStatus, User } from '../../src/utils/domain/model';
import { formatAmount } from '../../src/utils/domain/money';
import { LINE_LIMIT, readShipmentDraft } from '../../src/utils/domain/warehouse/shipmentForm';
import { readNumber, NUMBER_TOO_LONG } from './numbers';
import { invalid, Refusal } from './refusal';
import { findShipment } from './shipments';
import { shipmentNumbered, timestamp, updateShipment, type Platform } from './state';

const RECEIVABLE: ShipmentStatus[] = ['created', 'returned_to_warehouse', 'failed'];

/** Leaves `courierId` alone, so the parcel stays on the list of a courier whose day is open. */
export function receive(
  platform: Platform,
  { companyId }: User,
  scanned: string,
  ageMs = 0,
): Shipment {
  const shipment = findShipment(platform, companyId, readNumber('trackingNumber', scanned));
  const isThere = shipment.status === 'in_warehouse';
  const wentOutAt = platform.wentOutAt.get(shipment.id) ?? -Infinity;
  if (!isThere && platform.now() - ageMs < wentOutAt) {
    throw new Refusal(409, 'stale_scan', 'The shipment went out after this scan.', shipment);
  }
  if (!isThere && !RECEIVABLE.includes(shipment.status)) {
    throw new Refusal(409, 'not_receivable', `The shipment is ${shipment.status}.`, shipment);
  }
  platform.handled.add(shipment.id);
  if (shipment.status === 'failed') platform.failedBeforeReceipt.add(shipment.id);
  return isThere ? shipment : updateShipment(platform, { ...shipment, status: 'in_warehouse' });
}

export function createShipment(platform: Platform, { companyId }: User, given: NewShipment) {
  const known = platform.shipments.get(given.id);
  if (known?.companyId === companyId) return known;
  if (known) throw invalid('id', 'Expected a new id');

  const details = readDetails(given);
  const trackingNumber = details.trackingNumber ?? issueNumber(platform, companyId);
  if (shipmentNumbered(platform, companyId, trackingNumber)) {
    throw new Refusal(409, 'duplicate', 'The company already has a shipment of this number.');
  }
  platform.handled.add(given.id);
  return updateShipment(platform, {
    ...details,
    id: given.id,
    trackingNumber,
    companyId,
    courierId: null,
    type: 'standard',
    status: 'created',
    attemptCount: 0,
    updatedAt: timestamp(platform),
  });
}

const EXPLANATIONS: Record<string, string> = {
  required: 'Required',
  invalid: 'Expected a valid phone number',
  unknown: 'Expected a municipality or a town of Montenegro',
  abroad: 'Expected a town of Montenegro, not of another country',
  several: 'Expected one town',
  tooLong: `Expected at most ${LINE_LIMIT} characters`,
};

function readDetails(given: NewShipment) {
  const read = readShipmentDraft({
    ...given,
    codAmount: formatAmount(given.codAmount),
    senderName: given.senderName ?? '',
    trackingNumber: given.trackingNumber ?? '',
  });
  if ('details' in read) return read.details;

  const [field = 'body', problem = ''] = Object.entries(read.problems).find(([, why]) => why) ?? [];
  const why = field === 'trackingNumber' ? NUMBER_TOO_LONG : EXPLANATIONS[problem];
  throw invalid(field, why ?? problem);
}

/** Counts within the company, and skips numbers that came from labels. */
function issueNumber(platform: Platform, companyId: string): string {
  for (let serial = (platform.lastSerials.get(companyId) ?? 0) + 1; ; serial += 1) {
    const number = `UR${String(serial).padStart(9, '0')}ME`;
    if (shipmentNumbered(platform, companyId, number)) continue;
    platform.lastSerials.set(companyId, serial);
    return number;
  }
}
