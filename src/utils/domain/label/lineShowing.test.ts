import { lineShowing } from './lineShowing';

const lines = [
  'Tel: 068 000 100',
  'MILENA VUJOSEVIC',
  'Vasa Raičkovića 18',
  '81000 Podgorica',
  'Tel: +382 69/005-151',
  'Otkupnina: 42,90 EUR',
].map((text, row) => ({ text, x: 0, y: row * 40, width: 400, height: 30 }));

test.each([
  ['Milena Vujošević', 'MILENA VUJOSEVIC'],
  ['069 005 151', 'Tel: +382 69/005-151'],
  ['Podgorica', '81000 Podgorica'],
  ['42.90', 'Otkupnina: 42,90 EUR'],
  ['Tuzi', undefined],
  [' ', undefined],
])('the value "%s" stands on the line %s', (value, text) => {
  expect(lineShowing(lines, value)?.text).toBe(text);
});
