import fc from 'fast-check';
import { formatAmount, parseMoney } from './money.ts';

test.each([
  ['35,50', 3550],
  ['35.50', 3550],
  ['35,5', 3550],
  ['35,50 €', 3550],
  ['35,50\u00a0€', 3550],
  ['€35.5', 3550],
  [' 35, 50 ', 3550],
  ['35 ,50', 3550],
  ['\u200e35,50\u200b', 3550],
  ['35,50 EUR.', 3550],
  ['35e', 3500],
  ['35 eura', 3500],
  ['35 evra', 3500],
  ['35 еура', 3500],
  ['35,', 3500],
  ['35,-', 3500],
  ['35,–', 3500],
  [',5', 50],
  ['007', 700],
  ['0', 0],
  ['19.99', 1999],
  ['1.15', 115],
  ['1.234,50', 123450],
  ['1,234.50', 123450],
  ['1 234,50', 123450],
  ['1’234.50', 123450],
  ['1 234', 123400],
  ['99.999,99', 9999999],
])('%j is %i cents', (typed, cents) => {
  expect(parseMoney(typed)).toEqual({ cents });
});

describe.each([
  ['blank', ['', '   ', '€', '\u200b']],
  ['negative', ['-5', '−5', '– 5,00', '€ -5']],
  ['ambiguous', ['1.234', '1,234', '35,500', '1.234 €']],
  ['tooPrecise', ['0,234', '1234.567', '1.234,500']],
  ['tooLarge', ['100000', '100.000,00', '1.234.567']],
  ['notANumber', ['trideset', ',', '35 50', '3,5,0', '35..5', '1.23,45', '20+15', '3O', '5-']],
  ['notANumber', ['1e3', '0x10', 'Infinity', '35²', '½', '$35', '35 din']],
])('refused as %s', (problem, examples) => {
  test.each(examples)('%j', (typed) => {
    expect(parseMoney(typed)).toEqual({ problem });
  });
});

test.each([
  ['9', 'tooLarge'],
  ['1.000', 'notANumber'],
  ['1 ', 'notANumber'],
  [' ', 'blank'],
])('a huge paste of %j is refused as %s', (unit, problem) => {
  expect(parseMoney(unit.repeat(200_000))).toEqual({ problem });
});

test.each([
  [0, '0.00', '0,00'],
  [5, '0.05', '0,05'],
  [99999, '999.99', '999,99'],
  [123450, '1234.50', '1.234,50'],
  [123456789, '1234567.89', '1.234.567,89'],
])('%i cents are written %s, and %s at home', (cents, plain, local) => {
  expect(formatAmount(cents)).toBe(plain);
  expect(formatAmount(cents, { decimal: ',', thousands: '.' })).toBe(local);
});

test('every amount reads back to the cent, with either decimal mark', () => {
  const marks = fc.constantFrom(
    { decimal: ',' },
    { decimal: '.' },
    { decimal: ',', thousands: '.' },
    { decimal: '.', thousands: ',' },
    { decimal: ',', thousands: '\u00a0' },
  );
  fc.assert(
    fc.property(fc.nat(9_999_999), marks, (cents, style) => {
      expect(parseMoney(formatAmount(cents, style))).toEqual({ cents });
    }),
    { seed: 1, numRuns: 500 },
  );
});
