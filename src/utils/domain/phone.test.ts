import { formatPhone, normalisePhone, phonesIn } from './phone.ts';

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
  expect(phonesIn(typed)).toEqual(['+38267123456']);
});

test.each([
  ['020/234-567', '+38220234567'],
  ['+381 64 123 4567', '+381641234567'],
  ['00381 64/123-456-7', '+381641234567'],
  ['+387 61 123 456', '+38761123456'],
  ['+49 1511/2345678', '+4915112345678'],
])('%j is kept whole as %s', (typed, number) => {
  expect(normalisePhone(typed)).toBe(number);
  expect(phonesIn(typed)).toEqual([number]);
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
    expect(phonesIn(typed)).toEqual([]);
  },
);

test.each(['1', '1 ', '+', 'a'])('a huge paste of %j is refused', (unit) => {
  expect(normalisePhone(unit.repeat(200_000))).toBeNull();
  expect(phonesIn(unit.repeat(200_000))).toEqual([]);
});

test.each([
  ['+38267123456', '067 123 456'],
  ['+381641234567', '+381 64 1234567'],
  ['067 123 45', '067 123 45'],
  ['067123456 (supruga)', '067123456 (supruga)'],
  ['+381641234567 (2)', '+381641234567 (2)'],
  ['067 123 456 / 069 654 321', '067 123 456 / 069 654 321'],
])('%s is shown as %s', (stored, shown) => {
  expect(formatPhone(stored)).toBe(shown);
});

describe('a field with more than a number', () => {
  test.each([
    '067 555 010 / 069 555 020',
    '067/555-010/069/555-020',
    '067 555 010 069 555 020',
    '067555010,069555020',
    '067 555 010 - 069 555 020',
    '67555010 69555020',
    '+38267555010+38269555020',
    '00382 67 555 010; +382 (0)69 555 020',
    '067 555 010 (Marko), 069 555 020 (supruga)',
    'do 15h 067 555 010, posle 15h 069 555 020',
    '1) 067 555 010 2) 069 555 020',
    '067 555 010 или 069 555 020',
    '067 555 010\n069 555 020\n+382 67 555 010',
  ])('%j holds two', (field) => {
    expect(phonesIn(field)).toEqual(['+38267555010', '+38269555020']);
  });

  test.each([
    'posle 16h 067 555 010',
    'posle 16 067 555 010',
    'od 08-16 067 555 010',
    '20.00-21.00 067 555 010',
    'do 20:30 067 555 010',
    '067 555 010 16h',
    '067 555 010 9-17h',
    '067 555 010 35,50 €',
    '067 555 010 eura 20',
    '067 555 010 28',
    '067.55.50.10',
    '067 55 50 10 hitno',
    '067 55 50 10 sprat 3',
    'stan 32 067 555 010',
    'Njegoševa 20/12, 067 555 010',
    'od 31.12.2027 067 555 010',
    'narudžba 45123456, tel. 067 555 010',
    '067 555 010 / 011',
    '067 555 01 / 067 555 010',
  ])('of %j no remark is dialled', (field) => {
    expect(phonesIn(field)).toEqual(['+38267555010']);
  });

  test.each(['16h', '16:30', '9-17h', '2. sprat', '20 €', '120 eura', '(2)', '- 17', ', 28'])(
    '%j is not glued to a number whose length varies',
    (remark) => {
      expect(phonesIn(`+381 64 123 45 67 ${remark}`)).toEqual(['+381641234567']);
    },
  );

  test('a foreign number ends where the next begins', () => {
    expect(phonesIn('+381 64 123 456 067 555 010')).toEqual(['+38164123456', '+38267555010']);
  });

  test.each(['067 555 01 6h', '067 555 01 5 €', '31.12.2027', '20.00-21.00', 'zvati 2 puta'])(
    '%j holds none',
    (field) => {
      expect(phonesIn(field)).toEqual([]);
    },
  );
});
