import { formatPhone, normalisePhone } from './phone.ts';

test.each([
  '067/123-456',
  '067.123.456',
  '(067) 123 456',
  '67123456',
  '38267123456',
  '00382 067 123 456',
  '+382 (0)67 123 456',
  '+ 382 67 123–456',
  '\u202a+382\u00a067\u00a0123\u00a0456\u202c',
  'tel: 067 123 456',
  '067 123 456 (poslije 17h)',
])('%j is a Montenegrin number', (typed) => {
  expect(normalisePhone(typed)).toBe('+38267123456');
});

test.each([
  ['020/234-567', '+38220234567'],
  ['+381 64 123 4567', '+381641234567'],
  ['00381 64/123-456-7', '+381641234567'],
  ['+387 61 123 456', '+38761123456'],
  ['+49 1511/2345678', '+4915112345678'],
])('%j is kept whole as %s', (typed, number) => {
  expect(normalisePhone(typed)).toBe(number);
});

test.each([
  ['067 123 456 / 069 654 321', '+38267123456'],
  ['067/123-456/069/654-321', '+38267123456'],
  ['067 123 456 069 654 321', '+38267123456'],
  ['067 123 456 ili 069 654 321', '+38267123456'],
  ['067123456\n069654321', '+38267123456'],
  ['+38267123456+38269654321', '+38267123456'],
  ['067 123 456 / 457', '+38267123456'],
  ['+381 64 123 456 / 7', '+38164123456'],
])('of %j only the first number counts', (typed, number) => {
  expect(normalisePhone(typed)).toBe(number);
});

test.each(['', '+', 'nema', '067 123 45', '067 123 4567', '067 123 45 (stan 6)', '+999 123 456'])(
  '%j is refused',
  (typed) => {
    expect(normalisePhone(typed)).toBeNull();
  },
);

test.each(['1', '1 ', '+', 'a'])('a huge paste of %j is refused', (unit) => {
  expect(normalisePhone(unit.repeat(200_000))).toBeNull();
});

test.each([
  ['+38267123456', '067 123 456'],
  ['+381641234567', '+381 64 1234567'],
  ['067 123 45', '067 123 45'],
  ['067 123 456 / 069 654 321', '067 123 456 / 069 654 321'],
])('%s is shown as %s', (stored, shown) => {
  expect(formatPhone(stored)).toBe(shown);
});
