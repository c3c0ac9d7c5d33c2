import { isAbroad } from './abroad.ts';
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

/** Addresses still name the municipality that these belonged to until lately. */
const ONCE_PART_OF: Record<string, string | undefined> = {
  Gusinje: 'Plav',
  Petnjica: 'Berane',
  Tuzi: 'Podgorica',
  Zeta: 'Podgorica',
};

const LONGEST_ENTRY = 200;
const LONGEST_NAME_IN_WORDS = 3;
/** What people write around a place's name: a postcode, the country, "municipality", "centre". */
const SURROUNDINGS =
  /(?:\bme)?8\d ?\d{3}(?!\d)|\b(?:crna gora|montenegro|mne|me|cg|opstina|glavni grad|prijestonica|(?:stari )?grad|centar)\b/g;
/** Neighbourhoods that any town has. */
const QUARTERS = ['Centar', 'Stari grad'];
const BETWEEN_PARTS = /[,;()]| [-–—] |\/(?!\d)/;
const FOREIGN_POSTCODE = /^\d{4,6}\b/;
const FEW_WORDS = /^\p{L}+(?: \p{L}+){0,2}$/u;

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

/** The places and neighbourhoods that stand anywhere among the words. */
const namedAmong = (words: string[]): Place[] =>
  words.flatMap((_, start) =>
    words
      .slice(start, start + LONGEST_NAME_IN_WORDS)
      .flatMap((__, last, run) => BY_KEY.get(run.slice(0, last + 1).join('')) ?? []),
  );

interface Part {
  text: string;
  words: string[];
  /** Null for words that no list holds: a village, a street, another country. */
  named: Place[] | null;
}

function toPart(text: string): Part {
  const words = wordsOf(text);
  return { text: text.trim(), words, named: namedBy(words) };
}

function partsOf(text: string): Part[] {
  const typed = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (typed.length > LONGEST_ENTRY) return [];
  const whole = toPart(typed);
  return whole.named ? [whole] : typed.split(BETWEEN_PARTS).map(toPart);
}

const isTown = (place: Place) => PLACES.includes(place);
const holds = (wider: Place, { municipality }: Place) =>
  wider.municipality === municipality || wider.name === ONCE_PART_OF[municipality];

/** What a part says beyond the town, its municipality, its postcode and its country. */
const restOf = ({ text, named }: Part): string[] =>
  named
    ? [
        ...named.filter((place) => !isTown(place)).map(({ name }) => name),
        ...QUARTERS.filter((quarter) => fold(text).includes(fold(quarter))),
      ]
    : [text];

export type CityProblem = 'unknown' | 'abroad' | 'several';
/** `rest` is what else was written, such as a village or a neighbourhood. It may be empty. */
export type CityReading = { city: string; rest: string } | { problem: CityProblem };

function readParts(parts: Part[]): CityReading {
  const unlisted = parts.filter(({ named }) => !named).map(({ words }) => words);
  if (unlisted.some(isAbroad)) return { problem: 'abroad' };
  const named = parts.flatMap((part) => part.named ?? []);
  const towns = named.filter(isTown);
  if (towns.length === 0 || unlisted.some((words) => FOREIGN_POSTCODE.test(words.join(' ')))) {
    return { problem: 'unknown' };
  }

  const mentioned = [...named, ...unlisted.flatMap(namedAmong)];
  const city = towns.find(
    (town) =>
      mentioned.every((place) => holds(place, town)) &&
      towns.every((other) => other === town || other.name === other.municipality),
  );
  if (!city) return { problem: 'several' };
  return { city: city.name, rest: [...new Set(parts.flatMap(restOf))].join(', ') };
}

/** A city field, however it was typed. A town outranks the municipality named beside it. */
export const readCity = (text: string): CityReading => readParts(partsOf(text));

/**
 * The place's own name, if the text is no more than a place. No list holds every neighbourhood, so
 * a few words set off after the town pass for one. A name or a street before the town does not.
 */
export function findPlace(text: string): string | null {
  const parts = partsOf(text);
  const reading = readParts(parts);
  const isOnlyPlace = parts.every(
    ({ named, text: written }, index) =>
      named ?? (FEW_WORDS.test(written) && parts.slice(0, index).some((one) => one.named?.length)),
  );
  return 'city' in reading && isOnlyPlace ? reading.city : null;
}
