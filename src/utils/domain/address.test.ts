import { addressKey, readAddress } from './address.ts';
import { sortBy } from './lists.ts';

test.each([
  ['Njegoševa 28', 'njegoseva', '28', ''],
  ['Ul. Njegoševa br. 28 stan 1', 'njegoseva', '28', 'stan 1'],
  ['ulica Njegoševa, broj 28/12', 'njegoseva', '28', '12'],
  ['UL.NJEGOSEVA BR28', 'njegoseva', '28', ''],
  ['Njegoševa28', 'njegoseva', '28', ''],
  ['Ул. Његошева бр. 28а', 'njegoseva', '28a', ''],
  ['Njegoševa 28 A, 3. sprat', 'njegoseva', '28a', '3 sprat'],
  ['4. jula bb', '4 jula', '', ''],
  ['4. jula b.b., lamela 2', '4 jula', '', 'lamela 2'],
  ['Ulica 13. jula 5', '13 jula', '5', ''],
  ['Bulevar 21. maja 104', 'bulevar 21 maja', '104', ''],
  ['Put 8. crnogorske 3', 'put 8 crnogorske', '3', ''],
  ['Ulcinjska 7', 'ulcinjska', '7', ''],
  ['Bratstva i jedinstva', 'bratstva i jedinstva', '', ''],
  ['', '', '', ''],
])('%j is the street %j, house %j', (text, street, house, rest) => {
  expect(readAddress(text)).toEqual({ street, house, rest });
});

test('addresses go by street in Montenegrin order, then by house as a number', () => {
  const inOrder = [
    '4. jula 9',
    '4. jula bb',
    'Ul. 13. jula 2',
    'Crnogorskih serdara 1',
    'Ulica Čelebićka 1',
    'Ćemovska 1',
    'Dalmatinska 1',
    'Džordža Vašingtona 1',
    'Djoka Miraševića 1',
    'Đoka Miraševića 2',
    'Ludviga Kube 1',
    'Ljubljanska 1',
    'Novaka Ramova 1',
    'Ul. Njegoševa 3',
    'Његошева 9',
    'Njegoševa br. 28',
    'Njegoseva 28/2',
    'Njegoševa 28/12',
    'Njegoševa 28a',
    'ulica NJEGOŠEVA 110',
    'Njegoševa bb',
    'Studentska 1',
    'Šavnička 1',
    'Ulcinjska 1',
    '',
  ];
  expect(sortBy([...inOrder].reverse(), addressKey)).toEqual(inOrder);
});

test.each(['Ul. Slobode br. 74', ' slobode,  74 ', 'Улица Слободе 74'])(
  '%j is the same address as Slobode 74',
  (text) => {
    expect(addressKey(text)).toBe(addressKey('Slobode 74'));
  },
);
