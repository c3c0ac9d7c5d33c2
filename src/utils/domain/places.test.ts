import { findPlace, readCity } from './places';

const MUNICIPALITIES = `Andrijevica, Bar, Berane, Bijelo Polje, Budva, Cetinje, Danilovgrad, Gusinje,
  Herceg Novi, Kolašin, Kotor, Mojkovac, Nikšić, Petnjica, Plav, Pljevlja, Plužine, Podgorica, Rožaje,
  Šavnik, Tivat, Tuzi, Ulcinj, Zeta, Žabljak`;
const TOWNS = `Grahovo, Sutomore, Stari Bar, Šušanj, Virpazar, Čanj, Petrovac, Bečići, Sveti Stefan,
  Rafailovići, Pržno, Igalo, Bijela, Zelenika, Meljine, Đenovići, Baošići, Kumbor, Kamenari, Risan,
  Dobrota, Prčanj, Perast, Radanovići, Radovići, Donja Lastva, Spuž, Rijeka Crnojevića, Golubovci`;

test.each(`${MUNICIPALITIES}, ${TOWNS}`.split(/,\s+/))('%s is a place of its own', (name) => {
  expect(findPlace(name)).toBe(name);
});

test.each([
  ['NIKSIC', 'Nikšić'],
  ['Никшић ', 'Nikšić'],
  ['djenovici', 'Đenovići'],
  ['Ðenovići', 'Đenovići'],
  ['  bijelo   polje ', 'Bijelo Polje'],
  ['Herceg-Novi', 'Herceg Novi'],
  ['Hercegnovi', 'Herceg Novi'],
  ['H. Novi', 'Herceg Novi'],
  ['Petrovac na Moru', 'Petrovac'],
  ['81000 Podgorica', 'Podgorica'],
  ['Podgorica 81 000', 'Podgorica'],
  ['Podgorica 81000', 'Podgorica'],
  ['81 000 PODGORICA', 'Podgorica'],
  ['ME-81000 Podgorica', 'Podgorica'],
  ['ME81000 Podgorica', 'Podgorica'],
  ['81000Podgorica', 'Podgorica'],
  ['81.000 Подгорица', 'Podgorica'],
  ['ME-85310 Budva', 'Budva'],
  ['Kotor, Crna Gora', 'Kotor'],
  ['Tivat, Montenegro', 'Tivat'],
  ['Opština Bar', 'Bar'],
  ['Podgorica - Zabjelo', 'Podgorica'],
  ['Podgorica - Masline', 'Podgorica'],
  ['Podgorica, Masline', 'Podgorica'],
  ['Centar, Podgorica', 'Podgorica'],
  ['Sutomore, Bar', 'Sutomore'],
  ['Herceg Novi (Igalo)', 'Igalo'],
  ['Tuzi, Podgorica', 'Tuzi'],
  ['stari bar', 'Stari Bar'],
])('%j is read as %s', (typed, place) => {
  expect(findPlace(typed)).toBe(place);
});

test.each([
  '',
  '  ',
  '81000',
  'Crna Gora',
  'Njeguši',
  'Zabjelo',
  'Beograd',
  'Bari',
  'Kotor Varoš',
  'Petrovac na Mlavi',
  'Cetinjski put',
  'Barska 5',
  'Bar 5',
  'Bulevar Svetog Petra Cetinjskog',
  'Podgorica, Budva',
  'Podgorica - Herceg Novi',
  'Bar Kod Marka',
  'Petrovac, Srbija',
  'Bar, Italija',
  'Marko Petrović, Podgorica',
  'Podgorica, Njegoševa 5',
  'Igalo, Bar',
  'Igalo Bijela',
  'Budva - Zabjelo',
  'Podgorca',
  'constructor',
])('%j is not a place', (typed) => {
  expect(findPlace(typed)).toBeNull();
});

test('a pasted page of text is not a place', () => {
  expect(findPlace('Bar '.repeat(100_000))).toBeNull();
});

test.each([
  ['Cetinje, Njeguši', 'Cetinje', 'Njeguši'],
  ['Njeguši, 81250 Cetinje', 'Cetinje', 'Njeguši'],
  ['Cetinje (Njeguši)', 'Cetinje', 'Njeguši'],
  ['Cetinje/Njeguši', 'Cetinje', 'Njeguši'],
  ['Цетиње, Његуши', 'Cetinje', 'Његуши'],
  ['Podgorica, Zabjelo', 'Podgorica', 'Zabjelo'],
  ['Zabjelo, Podgorica', 'Podgorica', 'Zabjelo'],
  ['podgorica zabjelo', 'Podgorica', 'Zabjelo'],
  ['81000 Podgorica - Zabjelo', 'Podgorica', 'Zabjelo'],
  ['Podgorica, Zabjelo 2, Crna Gora', 'Podgorica', 'Zabjelo 2'],
  ['Podgorica, Masline, Beogradska 28/12', 'Podgorica', 'Masline, Beogradska 28/12'],
  ['Centar, Podgorica', 'Podgorica', 'Centar'],
  ['Kotor Stari Grad', 'Kotor', 'Stari grad'],
  ['Tuzi, Podgorica', 'Tuzi', ''],
  ['Podgorica - Tuzi', 'Tuzi', ''],
  ['Golubovci, Podgorica', 'Golubovci', ''],
  ['Gusinje, Plav', 'Gusinje', ''],
  ['Bar, Sutomore', 'Sutomore', ''],
  ['Bar, Crna Gora', 'Bar', ''],
  ['Бар, Црна Гора', 'Bar', ''],
])('%j is the city %s, and the rest is %j', (typed, city, rest) => {
  expect(readCity(typed)).toEqual({ city, rest });
});

test.each([
  ['Bar, Italija', 'abroad'],
  ['Бар, Италија', 'abroad'],
  ['Bar (Italy)', 'abroad'],
  ['Bar, IT', 'abroad'],
  ['Ukrajina, Bar', 'abroad'],
  ['Bijela, Bosna i Hercegovina', 'abroad'],
  ['Petrovac - Novi Sad', 'abroad'],
  ['11000 Beograd', 'abroad'],
  ['Petrovac, 12300', 'unknown'],
  ['Njeguši', 'unknown'],
  ['Zabjelo', 'unknown'],
  ['', 'unknown'],
  ['Podgorica, Budva', 'several'],
  ['Budva - Zabjelo', 'several'],
  ['Tuzi, Zeta, Podgorica', 'several'],
])('the city %j is refused as %s', (typed, problem) => {
  expect(readCity(typed)).toEqual({ problem });
});
