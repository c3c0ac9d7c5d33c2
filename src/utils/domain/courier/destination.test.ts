import { canNavigateTo, destinationOf } from './destination.ts';

const door = { address: ' Slobode\n74 ', city: '81000 PODGORICA' };

test.each([
  [{ lat: 42.4437, lng: 19.2637 }, '42.4437,19.2637'],
  [{ lat: 0, lng: 0 }, 'Slobode 74, Podgorica, Montenegro'],
  [{ city: 'Njeguši' }, 'Slobode 74, Njeguši, Montenegro'],
  [{ city: '' }, 'Slobode 74, Montenegro'],
])('with %j the maps app is asked for %s', (fields, destination) => {
  expect(destinationOf({ ...door, ...fields })).toBe(destination);
});

test('a town alone is nowhere to drive to', () => {
  expect(canNavigateTo({ ...door, address: ' ' })).toBe(false);
  expect(canNavigateTo({ ...door, address: ' ', lat: 42.4, lng: 19.2 })).toBe(true);
  expect(canNavigateTo(door)).toBe(true);
});
