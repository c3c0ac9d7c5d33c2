import { expectedAmount, isFarFromDue } from './amountDue';

const UNPAID = { paid: 0, onRecord: 0 };

test.each([
  ['an unpaid parcel', 4890, UNPAID, 4890],
  ['cash that is still in hand', 4890, { paid: 4890, onRecord: 0 }, 4890],
  ['cash that was settled', 4890, { paid: 4890, onRecord: 4890 }, 0],
  ['a price that rose after it was settled', 6000, { paid: 4890, onRecord: 4890 }, 1110],
  ['a price that fell below the cash in hand', 3000, { paid: 4890, onRecord: 0 }, 4890],
  ['a price that fell after it was settled', 3000, { paid: 4890, onRecord: 4890 }, 0],
])('the amount expected for %s', (_, codAmount, earlier, expected) => {
  expect(expectedAmount(codAmount, earlier)).toBe(expected);
});

test.each([
  ['the amount due', 4890, 4890, false],
  ['no decimal mark', 489_000, 4890, true],
  ['ten times as much', 48_900, 4890, true],
  ['a tenth', 489, 4890, true],
  ['a lost first digit', 890, 4890, true],
  ['nothing', 0, 4890, true],
  ['a rounded amount', 5000, 4890, false],
  ['half', 1000, 2000, false],
  ['twice as much', 4000, 2000, false],
  ['cash where nothing is due', 1, 0, true],
  ['nothing where nothing is due', 0, 0, false],
])('whether %s is far from what is due', (_, amount, codAmount, isFar) => {
  expect(isFarFromDue(amount, codAmount, UNPAID)).toBe(isFar);
});

test('collecting a settled parcel again is far from what is due, and collecting nothing is not', () => {
  const settled = { paid: 4890, onRecord: 4890 };
  expect([4890, 0].map((amount) => isFarFromDue(amount, 4890, settled))).toEqual([true, false]);
});

test('stating only the rest would lose the cash in hand', () => {
  expect(isFarFromDue(4000, 6000, { paid: 4500, onRecord: 0 })).toBe(true);
});
