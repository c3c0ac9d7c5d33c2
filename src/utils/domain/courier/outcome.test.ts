import type { Parcel } from '../model.ts';
import { checkOutcome } from './outcome.ts';

const cod: Parcel = { trackingNumber: '1', recipientName: 'A', codAmount: 3550, type: 'standard' };

test('only a delivery carries cash', () => {
  expect(checkOutcome({ outcome: 'returned_to_warehouse', codCollected: 1 }, cod, false)).toEqual({
    codCollected: 'onlyWhenDelivered',
  });
});

test('a platform takes a return that is not confirmed, as earlier releases sent it', () => {
  const collected = { ...cod, codAmount: 0, type: 'return' } as const;
  expect(checkOutcome({ outcome: 'delivered' }, collected, false)).toEqual({});
});
