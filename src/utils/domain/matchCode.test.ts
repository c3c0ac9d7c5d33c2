import fc from 'fast-check';
import { findKnownNumber, matchCode, numberMeantBy } from './tracking.ts';

const GS = '\u001d';
const RB = 'RB100000002ME';
const SSCC = '340434161094042557';
const KNOWN = [RB, 'RB100000003ME', '100000002', '12345678', '067123456', '81000', 'PG/2027/0015'];

test.each([
  ['%008182709980000020033350276', '09980000020033'],
  [']C0%008182709980000020033350276', '0998 0000 0200 33'],
  ['0081 827 0998 0000 0200 33 350 276 C', '09980000020033'],
  ['%0B661BY15501234567890812826', '15501234567890'],
  ['420221539101026837331000039521', '9101026837331000039521'],
  [`]C142022153${GS}9101026837331000039521`, '9101026837331000039521'],
  ['4201002334249200190132607600833457', '9200190132607600833457'],
  ['4201002392748931507708513018050063', '92748931507708513018050063'],
  ['9261292700768711948021', '61292700768711948021'],
  ['1001921334250001000300779017972697', '779017972697'],
  ['9622001560001234567100794808390594', '794808390594'],
  ['9611020987654312345672', '987654312345672'],
  ['JJD014600003828271234', 'JD014600003828271234'],
  [`00${SSCC}`, SSCC],
  [`]C100${SSCC}`, SSCC],
  [`${GS}00${SSCC}`, SSCC],
  [`(00) 3 4043416 109404255 7`, SSCC],
  [`(00)${SSCC}`, `00${SSCC}`],
  [`00${SSCC}`, `(00)${SSCC}`],
  [SSCC, `00${SSCC}`],
  [`00${SSCC}42081000`, SSCC],
  [`(420)81000(00)${SSCC}(3102)000150`, SSCC],
  [`]d242149981000${GS}00${SSCC}`, SSCC],
  [`]C1401${RB}${GS}42081000`, RB],
  [`(401)${RB}`, RB],
  ['0104006381333931', '4006381333931'],
  ['036000291452', '0036000291452'],
  ['0036000291452', '036000291452'],
])('the barcode %j carries %s', (code, number) => {
  expect(matchCode(code, [number, 'RB100000003ME', '81000'])).toBe(number);
});

test.each([
  `https://prati.example/p/${RB}`,
  `]Q1https://prati.example/p/${RB}/\r\n`,
  `HTTPS://PRATI.EXAMPLE/P/${RB}/STATUS`,
  `prati.example/p/rb100000002me`,
  `https://prati.example/?lang=me&broj=${RB}&zip=81000`,
  `https://prati.example/#/p/${RB}`,
  `https://prati.example/p#${RB}`,
  `https://prati.example/labels/${RB}.pdf`,
  'https://prati.example/?broj=RB%20100%20000%20002%20ME',
  'https://prati.example/?broj=RB+100000002+ME&off=100%',
  `https://go.example/?to=https%3A%2F%2Fprati.example%2Fp%2F${RB}`,
  `https://id.example/00/${RB}?tel=067123456`,
  `${RB};Marko Marković;Njegoševa 12;81000`,
  `PG|${RB}|1|35.50`,
  `${RB},1,2.5`,
  `{"broj":"${RB}","phone":"067123456","cod":35.5}`,
  `{"url":"https://prati.example/p/${RB}"}`,
  `<parcel id="${RB}"/>`,
  `broj=${RB}&grad=Bar`,
  `Marko Marković\nBroj: RB 100 000 002 ME\nTel: 067123456`,
  `Pošiljka ${RB} Podgorica`,
  `[)>\u001e01${GS}9681000${GS}499${GS}${RB}${GS}1/1\u001e\u0004`,
  `${RB};https://prati.example/p/${RB}`,
  `*${RB}*`,
])('the link or record %j carries its number', (code) => {
  expect(matchCode(code, KNOWN)).toBe(RB);
});

test('a number with slashes is found whole', () => {
  expect(matchCode('https://prati.example/p/PG%2F2027%2F0015', KNOWN)).toBe('PG/2027/0015');
  expect(matchCode('Bar;PG/2027/0015', KNOWN)).toBe('PG/2027/0015');
});

test.each([
  '',
  ' \n',
  '123456789',
  '012345678',
  '0012345678',
  '2112345678',
  '40112345678',
  'X12345678',
  '12345678 9',
  'LX 100000002 CN',
  'PG/2027/12345678',
  'PG-12345678',
  ...['-2', '/2', '_2', '.2', ' 2', ' 1/2', '#2', ':2', '002', 'A', '-R'].map((end) => RB + end),
  `https://prati.example/p/${RB}-2`,
  `https://prati.example/p/${RB}/2`,
  `https://prati.example/?broj=${RB}%2D2`,
  'https://12345678/p',
  'https://prati.example/p/81000',
  'Bar;81000',
  'tel:067123456',
  '(10)12345678',
  `${RB};RB100000003ME`,
  `${RB};RB100000003ME 2`,
  `https://prati.example/p/${RB}?and=RB100000003ME`,
])('%j means no known number', (code) => {
  expect(matchCode(code, [...KNOWN, ''])).toBeNull();
});

test('a zero in front is UPC-A for EAN-13 only if the check digit agrees', () => {
  expect(matchCode('0036000291453', ['036000291453'])).toBeNull();
  expect(matchCode('036000291453', ['0036000291453'])).toBeNull();
});

test('an equal number wins, however short, and comes back as the list spells it', () => {
  expect(matchCode(`00${SSCC}`, [SSCC, `00${SSCC}`])).toBe(`00${SSCC}`);
  expect(matchCode('pg 15', ['Pg-15'])).toBe('Pg-15');
});

test('a code costs a few questions, whatever the list holds', () => {
  const asked = new Set<string>();
  findKnownNumber(`https://prati.example/p/${RB}`, (number) => asked.add(number) && false);
  expect([...asked]).toEqual([`HTTPS://PRATI.EXAMPLE/P/${RB}`, RB]);
});

test.each([
  ['https://prati.example/p/Rb-100000009-me?lang=me', 'Rb-100000009-me'],
  ['%008182709980000020033350276', '09980000020033'],
])('the unknown parcel of %s goes by %s', (code, number) => {
  expect(numberMeantBy(code, () => false)).toBe(number);
});

test.each([
  `00${SSCC}`,
  'rb 100000009 me',
  'https://shop.example/n/123',
  'https://prati.example/p/RB100000009ME?or=RB100000010ME',
  'https://prati.example/?to=067123456',
  'https://racun.example/ic/#/verify?iic=5A2B123456C8D9E0F1A2B3C4D5E6F7A8&tin=02012345&prc=35.50',
  'https://shop.example/order/3f2b8c1e-9d4a-4c7b-8e21-123456abcdef',
  'Marko;067123456;Bar',
])('the unknown code %s stays as it was scanned', (code) => {
  expect(numberMeantBy(code, () => false)).toBe(code);
});

const RUNS = { seed: 2027, numRuns: 1000 };
const number = fc.stringMatching(/^([1-9]\d{7,10}|[1-9]\d{13}|[A-Z]{2}\d{9}ME|1Z[\dA-Z]{16})$/);
const wrapping = fc.constantFrom<(inner: string) => string>(
  (inner) => inner,
  (inner) => `https://prati.example/p/${inner}`,
  (inner) => `https://prati.example/?n=${encodeURIComponent(inner)}&l=me`,
  (inner) => `{"n":"${inner}","zip":81000}`,
  (inner) => `Bar|${inner}|35.50`,
  (inner) => `Marko\n${inner}\nBar`,
  (inner) => `(401)${inner}(420)81000`,
  (inner) => `%0081000${inner}101499`,
);

test('any number is found in any wrapping, among its neighbours', () => {
  fc.assert(
    fc.property(number, wrapping, (one, wrap) => {
      const neighbours = [`${one}1`, `1${one}`, one.slice(1), one.slice(0, -1)];
      expect(matchCode(wrap(one), [...neighbours, one])).toBe(one);
    }),
    RUNS,
  );
});

test('a longer number is never taken for the known one inside it', () => {
  const more = fc.stringMatching(/^([1-9]\d?|[A-Z])$/);
  const joint = fc.constantFrom('', '-', '_', '.', ' ');
  fc.assert(
    fc.property(number, wrapping, more, joint, (one, wrap, extra, between) => {
      expect(matchCode(wrap(one + between + extra), [one])).toBeNull();
      expect(matchCode(wrap(extra + between + one), [one])).toBeNull();
    }),
    RUNS,
  );
});

test('two known numbers in one code mean neither', () => {
  const pair = fc.uniqueArray(number, { minLength: 2, maxLength: 2 });
  fc.assert(
    fc.property(pair, wrapping, fc.constantFrom(';', '\n', '|', GS), (both, wrap, separator) => {
      expect(matchCode(both.map(wrap).join(separator), both)).toBeNull();
    }),
    RUNS,
  );
});

test('a run of eight to eleven digits is never picked out of a long barcode', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{14,34}$/), fc.nat(3), (code, extra) => {
      const runs = [...code].map((_, at) => code.slice(at, at + 8 + extra));
      expect(matchCode(code, runs)).toBeNull();
    }),
    RUNS,
  );
});
