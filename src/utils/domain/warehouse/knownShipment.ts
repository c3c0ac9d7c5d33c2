import type { Shipment, ShipmentDetails } from '../model.ts';
import { isParcelAction, needsCorrection, stands, type Action } from '../queue/action.ts';
import { numberOf } from './runningList.ts';

/** A shipment as the warehouse shows it. One created here has only what its form held. */
export type ShipmentView = ShipmentDetails &
  Pick<Shipment, 'type'> &
  Partial<Omit<Shipment, keyof ShipmentDetails>>;

export interface KnownShipment {
  shipment: ShipmentView;
  /** The time of the scan or the creation that the phone knows it from. */
  asOf: string;
}

/** The latest that this phone's own work says about a normalised number. */
export function knownShipment(actions: readonly Action[], number: string): KnownShipment | null {
  let isScannedSince = false;
  for (const action of [...actions].reverse()) {
    if (!isParcelAction(action) || numberOf(action) !== number) continue;
    const { state, createdAt: asOf } = action;
    // A platform may accept a scan without sending the shipment back, so the old status is unsafe.
    const status = (old: Shipment['status']) => (isScannedSince ? undefined : old);
    if (action.officeCopy) {
      return { shipment: { ...action.officeCopy, status: status(action.officeCopy.status) }, asOf };
    }
    // A refused creation may describe another parcel than the one that has its number.
    if (action.kind === 'createShipment' && stands(action) && !needsCorrection(action)) {
      return { shipment: { ...action.payload, type: 'standard', status: status('created') }, asOf };
    }
    isScannedSince ||= state === 'acknowledged';
  }
  return null;
}
