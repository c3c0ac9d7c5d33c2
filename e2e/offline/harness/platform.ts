import { arrivals, office } from '../../support/wire/client';

export { parcel } from '../../support/office';
export { arrivals, office, standIn, useStandIn } from '../../support/wire/client';

export const SEND_EVENT = 'POST /delivery-events';
export const SETTLE = 'POST /settlements';
export const UPLOAD = 'POST /media';
export const ALWAYS = 1000;

/** The stand-in answers the next requests on this path with this status. */
export const refuse = (path: string, status: number, times = 1) =>
  office('faults', { path, status, times });

/** The numbers of the stops whose events have arrived, in their order of arrival. */
export const stopsReported = async () =>
  (await arrivals()).events.map(({ shipmentId }) => Number(shipmentId.replace('shipment-', '')));
