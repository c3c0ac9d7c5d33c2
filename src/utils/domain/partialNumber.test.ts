import { numbersHolding } from './partialNumber';

const NUMBERS = ['RB100000091ME', 'RB100000009ME', 'RB100000001ME', 'PG12X345', '345'];

test.each([
  ['100000001', ['RB100000001ME']],
  ['100 000-001', ['RB100000001ME']],
  ['１００００００01', ['RB100000001ME']],
  ['09me', ['RB100000009ME']],
  ['09ме', ['RB100000009ME']],
  ['rb10000009', ['RB100000091ME']],
  ['12345', ['PG12X345']],
  ['777', []],
  [' - ', []],
  ['.*', []],
])('the typed part "%s" is held by %j', (typed, numbers) => {
  expect(numbersHolding(typed, NUMBERS)).toEqual(numbers);
});

test('a whole number comes first, then those that end in the part', () => {
  expect(numbersHolding('0009', NUMBERS)).toEqual(['RB100000009ME', 'RB100000091ME']);
  expect(numbersHolding('345', NUMBERS)).toEqual(['345', 'PG12X345']);
});
