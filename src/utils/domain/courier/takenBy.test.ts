import { splitTakenBy } from './takenBy.ts';

test.each([
  ['Taken by: Ana\nStan 4\nZvono ne radi', 'Ana', 'Stan 4\nZvono ne radi'],
  ['Preuzeo/la: Ana', 'Ana', ''],
  ['Stan 4\nTaken by: Ana', null, 'Stan 4\nTaken by: Ana'],
  ['', null, ''],
])('the note %j was taken by %j', (whole, takenBy, note) => {
  expect(splitTakenBy(whole, ['Taken by', 'Preuzeo/la'])).toEqual({ takenBy, note });
});
