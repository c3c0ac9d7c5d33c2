import { normalisePhone } from '../phone.ts';
import { findPlace, PLACES, readCity } from '../places.ts';
import { fold } from '../script.ts';
import { endsAsFirm, isMostlyScraps, isPerson, isWording } from './names.ts';
import { isWithin, keyOf } from './repair.ts';

export interface Part {
  /** A region is a postcode or a country: part of the address, but of no field. */
  kind: 'words' | 'street' | 'place' | 'region' | 'phone';
  text: string;
  /** A phone as E.164 or a place's own name. Missing where the text is one but cannot be read. */
  value?: string;
}

const SEPARATOR = /[;·•]|,(?!\d\d\b(?!\.))| [-–—:*«»=/] /;
const DATE = /\b\d\d?[./]\d\d?[./] ?20\d\d\.?/g;
const QUANTITY = /\d[.,]\d\d\b|\d ?(?:€|eur\b|kg\b|kom\b)|€/i;
const COUNTRY = /(?:^| )\(?(?:crna gora|montenegro|mne|srbija|serbia)\)?$|^(?:me|cg)$/i;
const POSTCODE = /(?:^| )(?:ME-?)?(\d{5}|8\d \d{3})(?= |$)/;
const STREET_WORD =
  /^(?:ul|ulica|bul|bulevar|trg|obala|naselje|setaliste|blok|lamela|zgrada|ulaz|stan|sprat|br|kvart|selo)\b|\b(?:put|ulica|bb|b b|sprat|kvart|brigade|street)\b/;
const HOUSE_NUMBER = /(?:^|[ .])(?:\d{1,4} ?[a-z]?(?:[/-]\w{1,4})*|b\.? ?b\.?)$/i;
/** A town with its municipality, as in "Petrovac na Moru Budva", and a word to spare. */
const LONGEST_PLACE_IN_WORDS = 5;
/** From a home number without its zero to the longest international one with 00 before it. */
const PHONE_DIGITS = { fewest: 8, most: 17 };
/** A number's own last digits. They must end the text, or more than one number was taken. */
const SUBSCRIBER_DIGITS = 6;
/** In letters. One slip turns a shorter name into another word. */
const SHORTEST_MENDABLE_PLACE = 7;
/** Each try is slow, and no real line has its phone after this many other numbers. */
const MOST_PHONE_STARTS = 6;

export const endsWithHouseNumber = (text: string) => HOUSE_NUMBER.test(text);

export const runsPastHouseNumber = (text: string) =>
  /(?:\d[a-z]?|bb) (?!stan|sprat|ulaz)(?:\p{sc=Latn} ?\p{sc=Latn}|\d)/iu.test(text);

export const hasStreetWord = (text: string) => STREET_WORD.test(fold(text));

export const isFlatDetail = (text: string) => /^(?:stan|sprat|ulaz|lamela|zgrada)\b/i.test(text);

/** Without a caption, only a leading 0 or country code tells a phone from a reference. */
function findPhone(text: string, isExpected: boolean) {
  const starts = isExpected
    ? /(^|[^\p{sc=Latn}\d])(?=\(?[+\d])/gu
    : /(^|[^\p{sc=Latn}\d#/-])(?=\(?(?:\+|00?[1-9]|382))/gu;
  for (const { 0: before, index } of [...text.matchAll(starts)].slice(0, MOST_PHONE_STARTS)) {
    const start = index + before.length;
    const run = /^\(?\+?[\d ()./-]{8,24}/.exec(text.slice(start))?.[0] ?? '';
    for (const group of [...run.matchAll(/\d+/g)].reverse()) {
      const end = start + group.index + group[0].length;
      const digits = text.slice(start, end).replace(/\D/g, '');
      const isCutShort = /^(?:\d|\p{sc=Latn}|[-.]\d)/u.test(text.slice(end));
      const value =
        digits.length >= PHONE_DIGITS.fewest &&
        digits.length <= PHONE_DIGITS.most &&
        !isCutShort &&
        normalisePhone(text.slice(start, end));
      if (value && digits.endsWith(value.slice(-SUBSCRIBER_DIGITS))) return { start, end, value };
    }
  }
  return undefined;
}

/** A long name survives one slip; the place's own postcode vouches for a short one, or for two. */
function findDamagedPlace(text: string, postcode?: string): string | undefined {
  const key = keyOf(text);
  const matches = PLACES.filter((place) => {
    const slips =
      Number(key.length >= SHORTEST_MENDABLE_PLACE) +
      Number(postcode !== undefined && place.postcode === postcode);
    return isWithin(slips, key, keyOf(place.name));
  });
  // Petrović is one slip from Petrovac, and Radović from Radovići.
  const isSurname = postcode === undefined && /i[cć]$/i.test(text) && key !== keyOf('Nikšić');
  return matches.length === 1 && !isSurname ? matches[0]?.name : undefined;
}

function plainPart(text: string): Part[] {
  if (/^(?:\d{1,3}[a-z]?(?:\/\w+)?|b\.?b\.?)$/i.test(text)) return [{ kind: 'street', text }];
  if (QUANTITY.test(text) || /\d{5}/.test(text) || !(isWording(text) || /^br\b/i.test(text)))
    return [];
  const isStreet =
    hasStreetWord(text) ||
    endsWithHouseNumber(text) ||
    /^\d+\. ?\p{sc=Latn}|\p{sc=Latn} \d+\b/u.test(text);
  if (endsAsFirm(text)) return [{ kind: 'words', text }];
  if (!isStreet) return isMostlyScraps(text) ? [] : [{ kind: 'words', text }];

  const [, name = '', street = ''] = /^(\S+ \S+) (.*\p{sc=Latn}{3}.* \S+)$/u.exec(text) ?? [];
  return isPerson(name) && !hasStreetWord(name) && !/^(?:br|put|ulica)\b/.test(street)
    ? [
        { kind: 'words', text: name },
        { kind: 'street', text: street },
      ]
    : [{ kind: 'street', text }];
}

/** A place ends a longer text only after a house number or a person: "Hotel Budva" is a name. */
function withoutPostcode(text: string): Part[] {
  const words = text.split(' ');
  for (let at = Math.max(0, words.length - LONGEST_PLACE_IN_WORDS); at < words.length; at++) {
    const [before, tail] = [words.slice(0, at).join(' '), words.slice(at).join(' ')];
    if (at > 0 && !endsWithHouseNumber(before) && !endsAsFirm(before) && !isPerson(before))
      continue;
    const value = findPlace(tail) ?? findDamagedPlace(tail);
    if (value) return [...plainPart(before), { kind: 'place', text: tail, value }];
  }
  return plainPart(text);
}

function chunkParts(chunk: string): Part[] {
  const text = chunk
    .replace(/^[\s.:)/-]+|[\s:(/-]+$/g, '')
    .replace(COUNTRY, '')
    .replace(/^[gB](?=\d{4} )/, '8');
  const match = POSTCODE.exec(text);
  if (!text) return COUNTRY.test(chunk.trim()) ? [{ kind: 'region', text: chunk }] : [];
  if (!match) {
    const parts = withoutPostcode(text);
    // After plain words, the country is part of a firm's name.
    return parts.at(-1)?.kind === 'words' && COUNTRY.test(chunk) ? plainPart(chunk.trim()) : parts;
  }

  const postcode = match[1]?.replace(' ', '');
  const before = text.slice(0, match.index);
  const after = text.slice(match.index + match[0].length).replace(/^[ -]+/, '');
  const placeIn = (name: string): Part => ({
    kind: 'place',
    text: name,
    value: findPlace(name) ?? findDamagedPlace(name, postcode),
  });
  const head =
    placeIn(before).value && !placeIn(after).value ? [placeIn(before)] : withoutPostcode(before);
  if (!after || head.at(-1)?.kind === 'place')
    return [...head, { kind: 'region', text: match[0] }, ...withoutPostcode(after)];

  const words = after.split(' ');
  for (let count = Math.min(words.length, LONGEST_PLACE_IN_WORDS); count > 0; count--) {
    const place = placeIn(words.slice(0, count).join(' '));
    const rest = withoutPostcode(words.slice(count).join(' '));
    if (place.value && rest[0]?.kind !== 'words') return [...head, place, ...rest];
  }
  return [...head, placeIn(after)];
}

function liesAbroad(town?: Part, country?: Part): boolean {
  if (town?.kind !== 'place' || (country?.kind !== 'words' && country?.kind !== 'region'))
    return false;
  const reading = readCity(`${town.text}, ${country.text}`);
  return 'problem' in reading && reading.problem === 'abroad';
}

/** "Bar, Italija" is a town and a country, but no town of ours. */
function withoutTownAbroad(part: Part, index: number, parts: Part[]): Part {
  if (liesAbroad(part, parts[index + 1])) return { kind: 'place', text: part.text };
  return liesAbroad(parts[index - 1], part) ? { kind: 'region', text: part.text } : part;
}

/** Sorts a line's text into the kinds of thing that an address holds, dropping the rest. */
export function toParts(line: string, expectsPhone = false): Part[] {
  const text = line.replace(DATE, ',');
  const phone = findPhone(text, expectsPhone);
  if (phone) {
    const { start, end, value } = phone;
    return [
      ...toParts(text.slice(0, start)),
      { kind: 'phone', text: text.slice(start, end), value },
      ...toParts(text.slice(end)),
    ];
  }
  if (expectsPhone || /^(?:\+|0\d\d[ /-])[\d /-]{5,}$/.test(text)) return [{ kind: 'phone', text }];
  return text
    .replace(/, ?(?=d\.?o\.?o)/i, ' ')
    .split(SEPARATOR)
    .flatMap(chunkParts)
    .map(withoutTownAbroad);
}
