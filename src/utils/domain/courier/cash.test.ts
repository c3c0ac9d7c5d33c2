import { balanceOf, collectedIn, sameTotals, totalsOf, unacceptedCash } from './cash.ts';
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
  { takings: 2000, unaccepted: 0, toHandOver: 500, inHand: 500, owedToCourier: 0 },
  { takings: 1500, unaccepted: 0, toHandOver: 0, inHand: 0, owedToCourier: 0 },
  { takings: 400, unaccepted: 0, toHandOver: 0, inHand: 0, owedToCourier: 1100 },
  { takings: 400, unaccepted: 1000, toHandOver: 0, inHand: 0, owedToCourier: 100 },
  { takings: 400, unaccepted: 3550, toHandOver: 0, inHand: 2450, owedToCourier: 0 },
  { takings: 2000, unaccepted: 3550, toHandOver: 500, inHand: 4050, owedToCourier: 0 },
])(
  'after paying out 1500, takings of $takings and $unaccepted unaccepted leave $inHand in hand and $owedToCourier owed',
  ({ takings, unaccepted, toHandOver, ...balance }) => {
    const day = totalsOf(amounts(takings), amounts(500), amounts(1000));
    expect(day.cashToHandOver).toBe(toHandOver);
    expect(balanceOf(day, amounts(unaccepted))).toEqual(balance);
  },
);

test.each([
  ['another shipment', 'b', 2000, [{ shipmentId: 'a', amount: 2000 }]],
  ['part of it', 'a', 1500, [{ shipmentId: 'a', amount: 500 }]],
  ['all of it', 'a', 2000, []],
  ['more than it', 'a', 2500, []],
])('refused cash is netted when the takings count %s', (_, shipmentId, amount, left) => {
  expect(unacceptedCash(new Map([['a', 2000]]), [{ shipmentId, amount }])).toEqual(left);
});
