import type { Outcome } from '../model.ts';
import type { Intent } from '../queue/action.ts';
import { reasonsToReopen } from './reopeningDraft.ts';

const recorded = (
  outcome: Outcome,
  codAmount: number,
  codCollected?: number,
): Intent<'recordOutcome'> => ({
  kind: 'recordOutcome',
  parcel: { trackingNumber: 'RB1', recipientName: 'Ana', type: 'standard', codAmount },
  payload: {
    ...{ id: 'event', workDayId: 'day', shipmentId: 'shipment', courierId: 'courier' },
    ...{ outcome, codCollected, occurredAt: '2027-01-06T07:00:00.000Z' },
  },
});

const reasonsWith = (...fitting: string[]) => [
  'wrong_parcel',
  'wrong_outcome',
  ...fitting,
  'other',
];

test('the recipient can turn up only after an outcome that was no delivery', () => {
  expect(reasonsToReopen(recorded('failed', 2000))).toEqual(reasonsWith('recipient_came'));
  expect(reasonsToReopen(recorded('returned_to_warehouse', 0))).toEqual(
    reasonsWith('recipient_came'),
  );
  expect(reasonsToReopen(recorded('delivered', 0))).toEqual(reasonsWith());
});

test('an amount can be wrong wherever cash was due or taken', () => {
  expect(reasonsToReopen(recorded('delivered', 2000, 0))).toEqual(reasonsWith('wrong_amount'));
  expect(reasonsToReopen(recorded('delivered', 0, 500))).toEqual(reasonsWith('wrong_amount'));
});
