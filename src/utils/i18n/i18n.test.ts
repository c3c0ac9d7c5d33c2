import { cnr } from './cnr';
import { en } from './en';
import { languageFor } from './language';

function sentences(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]): [string, string][] => {
    if (typeof value === 'object') return sentences(value, `${prefix}${key}.`);
    // The functions at the top level format values and hold no words.
    return prefix ? [[prefix + key, typeof value === 'function' ? value(2, 2) : value]] : [];
  });
}

test('nothing is left in English but the words that Montenegrin shares', () => {
  const english = new Map(sentences(en));
  const same = sentences(cnr).filter(([key, text]) => english.get(key) === text);
  expect(same.map(([, text]) => text)).toEqual(['SMS', 'Parking']);
});

test.each([
  [1, '1 pošiljka nije završena.'],
  [21, '21 pošiljka nije završena.'],
  [2, '2 pošiljke nijesu završene.'],
  [24, '24 pošiljke nijesu završene.'],
  [5, '5 pošiljaka nije završeno.'],
  [11, '11 pošiljaka nije završeno.'],
  [14, '14 pošiljaka nije završeno.'],
])('Montenegrin counts %i with the right form', (count, text) => {
  expect(cnr.settlement.stillUnresolved(count)).toBe(text);
});

test.each([
  [21, '21 primljena', '21 sporna'],
  [3, '3 primljene', '3 sporne'],
  [12, '12 primljenih', '12 spornih'],
])("Montenegrin counts %i of an operator's parcels with the right form", (count, ...texts) => {
  expect([cnr.receive.received(count), cnr.receive.flagged(count)]).toEqual(texts);
});

test('money, dates and times are written as each language does', () => {
  const afternoon = new Date(2027, 0, 6, 14, 5).toISOString();
  expect(cnr.money(123450)).toBe('1.234,50\u00a0€');
  expect(en.money(123450)).toBe('1,234.50\u00a0€');
  expect(cnr.amount(123450)).toBe('1234,50');
  expect(cnr.date('2027-01-06')).toBe('06.01.2027');
  expect(cnr.time(afternoon, '2027-01-06')).toBe('14:05');
  expect(cnr.time(afternoon, '2027-01-07')).toBe('06.01.2027 14:05');
});

test.each([
  ...['cnr', 'sr-Latn-ME', 'sr_RS', 'bs-BA', 'hr'].map((locale) => [locale, 'cnr']),
  ...['en-ME', 'sq-AL', 'shn', ''].map((locale) => [locale, 'en']),
])('a phone set to "%s" starts in %s', (locale = '', language) => {
  expect(languageFor(locale)).toBe(language);
});
