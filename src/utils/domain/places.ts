import { fold, squeeze } from './script.ts';

export interface Place {
  name: string;
  municipality: string;
  /** From an unofficial list, so only a hint. */
  postcode?: string;
}

const POSTCODES = {
  Andrijevica: '84320',
  Bar: '85000',
  Berane: '84300',
  'Bijelo Polje': '84000',
  Budva: '85310',
  Cetinje: '81250',
  Danilovgrad: '81410',
  Gusinje: '84326',
  'Herceg Novi': '85340',
  Kolašin: '81210',
  Kotor: '85330',
  Mojkovac: '84205',
  Nikšić: '81400',
  Petnjica: '84312',
  Plav: '84325',
  Pljevlja: '84210',
  Plužine: '81435',
  Podgorica: '81000',
  Rožaje: '84310',
  Šavnik: '81450',
  Tivat: '85320',
  Tuzi: '81206',
  Ulcinj: '85360',
  Zeta: '81304',
  Žabljak: '84220',
};

type ByMunicipality = Partial<Record<keyof typeof POSTCODES, string>>;

const OTHER_TOWNS: ByMunicipality = {
  Bar: 'Sutomore, Stari Bar, Šušanj, Virpazar, Čanj',
  Budva: 'Petrovac, Bečići, Sveti Stefan, Rafailovići, Pržno',
  Cetinje: 'Rijeka Crnojevića',
  Danilovgrad: 'Spuž',
  'Herceg Novi': 'Igalo, Bijela, Zelenika, Meljine, Đenovići, Baošići, Kumbor, Kamenari',
  Kotor: 'Risan, Dobrota, Prčanj, Perast, Radanovići',
  Nikšić: 'Grahovo',
  Tivat: 'Radovići, Donja Lastva',
  Zeta: 'Golubovci',
};

const NEIGHBOURHOODS: ByMunicipality = {
  Bar: 'Topolica, Bjeliši',
  Budva: 'Rozino, Podkošljun, Dubovica',
  'Herceg Novi': 'Topla, Savina',
  Nikšić: 'Kličevo, Straševina, Humci',
  Podgorica:
    'Preko Morače, City Kvart, Blok V, Blok 5, Stari Aerodrom, Zabjelo, Konik, Tološi, Zagorič',
};

const OTHER_SPELLINGS = {
  'Petrovac na Moru': 'Petrovac',
  'Sv. Stefan': 'Sveti Stefan',
  'H. Novi': 'Herceg Novi',
  'B. Polje': 'Bijelo Polje',
};

const listed = (names: ByMunicipality): Place[] =>
  Object.entries(names).flatMap(([municipality, list]) =>
    list.split(', ').map((name) => ({ name, municipality })),
  );

export const PLACES: readonly Place[] = [
  ...Object.entries(POSTCODES).map(([name, postcode]) => ({ name, municipality: name, postcode })),
  ...listed(OTHER_TOWNS),
];

const LONGEST_ENTRY = 200;
const LONGEST_NAME_IN_WORDS = 3;
/** What people write around a place's name: a postcode, the country, "municipality", "centre". */
const SURROUNDINGS =
  /(?:\bme)?8\d ?\d{3}(?!\d)|\b(?:crna gora|montenegro|mne|me|cg|opstina|glavni grad|prijestonica|(?:stari )?grad|centar)\b/g;

const TOWN_AND_NEIGHBOURHOOD = /^([^,]+)(?:, ?| [-–—] )(\p{L}+(?: \p{L}+){0,2})$/u;
/** Neighbouring countries have a Petrovac and a Bijela of their own. */
const ABROAD =
  /\b(?:srbija|serbia|rs|bih|bosna|hrvatska|kosovo|albanija|beograd|sarajevo|zagreb)\b/;

const BY_KEY = new Map(
  [...PLACES, ...listed(NEIGHBOURHOODS)].map((place) => [squeeze(place.name), place]),
);
for (const [spelling, name] of Object.entries(OTHER_SPELLINGS)) {
  const place = BY_KEY.get(squeeze(name));
  if (place) BY_KEY.set(squeeze(spelling), place);
}

/** The places and neighbourhoods that the words spell, or null if any word is something else. */
function namedBy(words: string[]): Place[] | null {
  if (words.length === 0) return [];
  for (let count = LONGEST_NAME_IN_WORDS; count > 0; count--) {
    const place = BY_KEY.get(words.slice(0, count).join(''));
    if (!place) continue;
    const others = namedBy(words.slice(count));
    return others && [place, ...others];
  }
  return null;
}

const wordsOf = (text: string): string[] =>
  fold(text).replace(SURROUNDINGS, ' ').match(/\S+/g) ?? [];

/** No list holds every neighbourhood, so a few words set off after a town pass for one. */
function namedBeforeNeighbourhood(text: string): Place[] | null {
  const [, town = '', rest = ''] = TOWN_AND_NEIGHBOURHOOD.exec(text) ?? [];
  const words = wordsOf(rest);
  const namesAnother = words.some((_, start) =>
    words.some((__, last) => BY_KEY.has(words.slice(start, last + 1).join(''))),
  );
  return namesAnother || ABROAD.test(fold(rest)) ? null : namedBy(wordsOf(town));
}

/** The place's own name, however it was typed. A town outranks the municipality named beside it. */
export function findPlace(text: string): string | null {
  const typed = text.trim().replace(/\s+/g, ' ');
  if (typed.length > LONGEST_ENTRY) return null;
  const named = namedBy(wordsOf(typed)) ?? namedBeforeNeighbourhood(typed) ?? [];
  if (new Set(named.map(({ municipality }) => municipality)).size > 1) return null;

  const places = [...new Set(named)].filter((place) => PLACES.includes(place));
  const towns = places.filter(({ name, municipality }) => name !== municipality);
  return towns.length > 1 ? null : ((towns[0] ?? places[0])?.name ?? null);
}
