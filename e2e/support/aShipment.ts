import type { Shipment } from '../../src/utils/domain/model';

/** A plain shipment, for tests that care about a few of its fields. */
export const aShipment = (fields: Partial<Shipment>): Shipment => ({
  id: 'shipment',
  trackingNumber: 'XX0YY',
  companyId: 'demo',
  recipientName: '',
  recipientPhone: '',
  address: '',
  city: '',
  codAmount: 0,
  type: 'standard',
  status: 'out_for_delivery',
  attemptCount: 0,
  updatedAt: '2027-01-06T07:00:00.000Z',
  ...fields,
});
