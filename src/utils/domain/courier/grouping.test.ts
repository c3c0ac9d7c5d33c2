import { aShipment } from '../../../../e2e/support/aShipment';
import { groupRoute } from './grouping.ts';

const citiesOf = (names: string[]) =>
  groupRoute(names.map((city) => aShipment({ city }))).map(({ name }) => name);

test.each([
  ['Nikšić', ['Nikšić', 'NIKSIC', 'Никшић ']],
  ['Nikšić', ['NIKSIC', 'Nikšic', 'Никшић ']],
  ['Nikšić', ['Niks\u030cic\u0301', 'niksic']],
  ['Đenovići', ['Djenovici', 'Ðenovići', 'ЂЕНОВИЋИ']],
  ['Herceg Novi', ['Hercegnovi', 'Herceg-Novi', 'HERCEG  NOVI', 'Herceg\u00a0Novi']],
  ['Petrovac', ['PETROVAC NA MORU', 'Petrovac na Moru', 'Petrovac']],
  ['Selo na Moru', ['SELO NA MORU', 'Selo na Moru']],
  ['Podgorica', ['81000 Podgorica', 'Podgorica', 'PODGORICA 81000', '81 000 Подгорица']],
  ['Murino', ['84323 Murino', 'Murino']],
  ['Blok VI', ['blok vi', 'BLOK VI']],
])('one section, %s, holds %j', (name, spellings) => {
  const shipments = spellings.map((city) => aShipment({ city }));
  expect(groupRoute(shipments)).toEqual([{ name, neighborhoods: [{ name: null, shipments }] }]);
});

test.each([
  [['Cetinje', 'Čanj', 'Ćemovsko', 'Dubovica', 'Džaferi', 'Đenovići', 'Igalo']],
  [['Luštica', 'Ljubotinj', 'Novi', 'Njeguši', 'Sutomore', 'Šavnik', 'Zeta', 'Žabljak']],
  [['Stari Aerodrom', 'Stari Bar', 'Starine']],
])('cities follow the Montenegrin alphabet: %j', (inOrder) => {
  expect(citiesOf([...inOrder].reverse())).toEqual(inOrder);
});

test('shipments with no neighbourhood come last, together', () => {
  const names = [null, 'Žabjelo', ' ', 'centar', undefined, '-', ' - / - ', 'Centar'];
  const [city] = groupRoute(names.map((neighborhood) => aShipment({ city: 'Bar', neighborhood })));
  expect(city?.neighborhoods.map(({ name, shipments }) => [name, shipments.length])).toEqual([
    ['Centar', 2],
    ['Žabjelo', 1],
    [null, 5],
  ]);
});

test('neighbourhoods of one name in two cities stay apart', () => {
  const route = ['Budva', 'Bar'].map((city) => aShipment({ city, neighborhood: 'Centar' }));
  expect(groupRoute(route)).toEqual([
    { name: 'Bar', neighborhoods: [{ name: 'Centar', shipments: [route[1]] }] },
    { name: 'Budva', neighborhoods: [{ name: 'Centar', shipments: [route[0]] }] },
  ]);
});

test('a shipment with no city is still listed, last', () => {
  expect(citiesOf(['', 'Žabljak'])).toEqual(['Žabljak', '']);
});
