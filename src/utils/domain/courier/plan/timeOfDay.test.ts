import { parseTimeOfDay } from './timeOfDay.ts';

test.each([
  [
    '16:00',
    ['16', '16h', ' 16 H ', '16.', '16:00', '1600', 'u 16h', 'posle 16', '4 pm', '4', '１６'],
  ],
  ['16:30', ['16:30', '16.30', '16,30', '16h30', '16 30', '1630', '16:30h', '4:30 p.m.', '4.30']],
  ['09:05', ['9:05', '09.05', '905', '9:05 am']],
  ['04:00', ['04', '04:00', '4am']],
  ['12:00', ['12', '12 pm', '12 sati']],
])('%s may be typed as %j', (time, spellings) => {
  expect(spellings.map(parseTimeOfDay)).toEqual(spellings.map(() => time));
});

test.each(['', 'sjutra', '24', '16:60', '16:3', '16.30.15', '-5', '13 pm', '16-18h', 'za 2h'])(
  '"%s" is no time',
  (text) => expect(parseTimeOfDay(text)).toBeNull(),
);
