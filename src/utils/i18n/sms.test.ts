import { smsTexts } from './sms';

test('the texts name the amount as the recipient writes it', () => {
  expect(smsTexts('+38267123456', 123450).arriving).toBe(
    'Dobar dan, ovdje kurir. Uskoro sam kod Vas. Molim Vas, pripremite 1.234,50 €.',
  );
  expect(smsTexts('+4915112345678', 123450).arriving).toBe(
    'Hello, this is your courier. I will be with you soon. Please have 1,234.50 € ready.',
  );
});

test('with nothing due no amount is named', () => {
  expect(smsTexts('+38267123456', 0).arriving).toBe('Dobar dan, ovdje kurir. Uskoro sam kod Vas.');
});

test.each([
  ...['+38267123456', '+381641234567', '+38761123456', '+385911234567'].map((n) => [n, 'Dobar']),
  ...['+380501234567', '+355671234567', '+905321234567', '+79161234567'].map((n) => [n, 'Hello']),
])('%s is greeted with %s', (number = '', greeting) => {
  expect(smsTexts(number, 0).notFound.slice(0, 5)).toBe(greeting);
});

/** The ASCII characters of the GSM 7-bit alphabet, and the euro sign, which takes two places. */
const GSM = /^[\n -Z_a-z€]*$/;

describe.each(['+38267123456', '+4915112345678'])('to %s', (number) => {
  test.each([0, 1, 3550, 9_999_999, Number.MAX_SAFE_INTEGER])(
    'each text fits one SMS with %i cents due',
    (cents) => {
      for (const text of Object.values(smsTexts(number, cents))) {
        expect(text).toMatch(GSM);
        expect(text.replace(/€/g, '..').length).toBeLessThanOrEqual(160);
      }
    },
  );
});
