import { looksLikeNumber, normaliseTrackingNumber } from './tracking.ts';

test.each([
  ' rb 123 456 785 me ',
  'RB-123-456-785-ME',
  'RB\u2011123456785–ME',
  'RB\u00a0123456785\u200bME',
  '\ufeffRB123456785ME\r\n',
  '\u0002RB123456785ME\u0003',
  ']C0RB123456785ME',
  ']Q1RB123456785ME',
  ']d2\u001dRB123456785ME',
  'рб123456785ме',
])('%j is RB123456785ME', (raw) => {
  expect(normaliseTrackingNumber(raw)).toBe('RB123456785ME');
});

test('a GS1 code loses its prefix and keeps its zeros', () => {
  expect(normaliseTrackingNumber(']C100009999991306917902')).toBe('00009999991306917902');
});

test.each(['0042', 'C1000', 'PG/2027/15', 'A_1.2#3', '1]C12'])('%s is left as it is', (number) => {
  expect(normaliseTrackingNumber(number)).toBe(number);
});

test('a link is only text, and is not searched for a number', () => {
  expect(normaliseTrackingNumber('https://example.com/RB1ME')).toBe('HTTPS://EXAMPLE.COM/RB1ME');
});

test('a huge paste is not cut down to a number that may exist', () => {
  expect(normaliseTrackingNumber('1 '.repeat(200_000))).toHaveLength(200_000);
});

test.each([
  ['RB100000041ME', true],
  ['123/2027', true],
  ['https://shop.example/n/123', false],
  ['shop.me/n/123', false],
  ['tel:+38267123456', false],
  ['Marko Marković;067123456;Njegoševa 12;Podgorica', false],
])('whether %s looks like a tracking number is %s', (code, expected) => {
  expect(looksLikeNumber(normaliseTrackingNumber(code))).toBe(expected);
});
