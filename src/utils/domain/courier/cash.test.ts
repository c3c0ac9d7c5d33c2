import { cashToHandOver, collectedIn, sameTotals, totalsOf, wireTotals } from './cash.ts';
import type { DeliveryEvent, Outcome } from '../model.ts';

const amounts = (...cents: number[]) => cents.map((amount) => ({ amount }));

const event = (shipmentId: string, outcome: Outcome, codCollected?: number): DeliveryEvent => ({
  id: shipmentId,
  workDayId: 'day',
  courierId: 'courier',
  occurredAt: '2027-01-06T07:00:00.000Z',
  shipmentId,
  outcome,
  codCollected,
});

test('only deliveries bring in cash', () => {
  const events = [
    event('paid', 'delivered', 2000),
    event('prepaid', 'delivered'),
    event('failed', 'failed', 500),
    event('returned', 'returned_to_warehouse', 500),
  ];
  expect(collectedIn(events)).toEqual([{ shipmentId: 'paid', amount: 2000 }]);
});

const totals = totalsOf(amounts(2000, 3550), amounts(500), amounts(1000));

test('20.00 and 35.50, less an expense of 5.00 and a payout of 10.00, leave 40.50', () => {
  expect(totals).toEqual({
    takings: 5550,
    expensesTotal: 500,
    payoutsTotal: 1000,
    cashToHandOver: 4050,
  });
});

test.each(Object.keys(totals))('totals differ when %s does', (figure) => {
  expect(sameTotals(totals, { ...totals })).toBe(true);
  expect(sameTotals(totals, { ...totals, [figure]: 1 })).toBe(false);
});

test.each([
  { takings: 2000, unaccepted: 0, onWire: 500, figure: 500 },
  { takings: 1500, unaccepted: 0, onWire: 0, figure: 0 },
  { takings: 400, unaccepted: 0, onWire: 0, figure: -1100 },
  { takings: 400, unaccepted: 1000, onWire: 0, figure: -100 },
  { takings: 400, unaccepted: 3550, onWire: 0, figure: 2450 },
  { takings: 2000, unaccepted: 3550, onWire: 500, figure: 4050 },
])(
  'after paying out 1500, takings of $takings and $unaccepted not accepted leave $figure to hand over',
  ({ takings, unaccepted, onWire, figure }) => {
    const sums = {
      takings,
      unaccepted: [{ shipmentId: 'a', amount: unaccepted }],
      settledEarlier: 0,
      expensesTotal: 500,
      payoutsTotal: 1000,
    };
    expect([wireTotals(sums).cashToHandOver, cashToHandOver(sums)]).toEqual([onWire, figure]);
  },
);
