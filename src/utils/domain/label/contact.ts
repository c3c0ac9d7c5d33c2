import { findPlace, readCity } from '../places.ts';
import type { Block } from './blocks.ts';
import { has, isNeighbourhood, type Entry } from './entries.ts';
import { isFirm, isPerson } from './names.ts';
import { endsWithHouseNumber, hasStreetWord, isFlatDetail } from './parts.ts';
import { looksGarbled } from './repair.ts';

export interface Contact {
  name?: string;
  address?: string;
  city?: string;
  /** Never empty. */
  phones?: string[];
}

const TITLE = /^(?:g|gdin|g-din|gđa|gđica|gdja|gospodin|gospođa|mr|mrs|ms)\.? (?=\S+ \S)/i;
const STRAY_LETTERS = /(?: (?!ad$)\p{Ll}{1,2}\.?)+$/u;
/** Specks come out as short words, mostly in lower case. */
const REAL_WORD = /\p{Lu}\p{sc=Latn}{3}|\p{sc=Latn}{5}/u;

/**
 * How many entries may look like garbled Cyrillic before a block's words are given up. A legible town
 * shows the script to be Latin, and a sender's brand such as "eKupi" only looks garbled.
 */
const MOST_GARBLED = { withTown: 2, ofSender: 1 };

const isOneWord = ({ text }: Entry) => !text.includes(' ');

const isSurelyName = ({ text }: Entry) => isPerson(text) || isFirm(text);

/** A name in two fields, wrapped onto a second line, or written as "Petrović, Marko". */
function areOneName(first: Entry, second: Entry, isBeforeStreet: boolean): boolean {
  if (second.topic === 'name') return [first, second].some(isOneWord) && !isFirm(first.text);
  if (!isOneWord(second)) return false;
  if (second.continuesLine && isOneWord(first)) return isPerson(`${first.text} ${second.text}`);
  return isBeforeStreet && /i[cć]$|^d\.?o\.?o/i.test(second.text);
}

/** "Market 24" looks like a street until the real one follows. */
function numberedName([top, next]: Entry[]): Entry[] {
  if (top?.kind !== 'street' || top.topic || hasStreetWord(top.text)) return [];
  return isFirm(top.text) || (next?.kind === 'street' && !isFlatDetail(next.text)) ? [top] : [];
}

function nameOf({ entries, party }: Block): Entry[] {
  const street = entries.findIndex(({ kind }) => kind === 'street');
  const captioned = entries.filter(({ kind, topic }) => kind === 'words' && topic === 'name');
  const words = (street > 0 ? entries.slice(0, street) : entries).filter(
    ({ kind, topic }) => kind === 'words' && topic !== 'address',
  );
  const [first, second] = captioned.length > 0 ? captioned : words;
  if (!first) return numberedName(entries);
  if (second && areOneName(first, second, street > 0)) return [first, second];
  if (first.topic === 'name') return [first];
  if (street === 0) return isSurelyName(first) ? [first] : numberedName(entries);
  if (party) return [isOneWord(first) ? (words.find(isSurelyName) ?? first) : first];
  // Without a heading, a title or a logo may come before the name.
  return [words.filter(isSurelyName).at(-1) ?? (street > 0 ? words.at(-1) : undefined) ?? first];
}

function addressLines(entries: Entry[], name: Entry[]): Entry[] {
  const afterName = entries.slice(entries.findIndex((entry) => entry === name.at(-1)) + 1);
  const candidates = has(afterName, 'street')
    ? afterName
    : entries.filter((entry) => !name.includes(entry));
  return candidates.filter((entry, index) => {
    if (entry.kind !== 'words') return entry.kind === 'street';
    if (entry.topic === 'address') return true;
    // Plain words count between the name and the town, but not where they may be the town.
    return (
      !entry.topic &&
      REAL_WORD.test(entry.text) &&
      !isSurelyName(entry) &&
      afterName.includes(entry) &&
      has(candidates.slice(index), 'place')
    );
  });
}

/** The village or neighbourhood of "Cetinje, Njeguši" and "Podgorica Zabjelo". */
function besideTown(entries: Entry[], name: Entry[]): Entry[] {
  return entries.flatMap((entry, index): Entry | [] => {
    const before = entries[index - 1];
    if (entry.kind === 'words' && before?.kind === 'place' && !name.includes(entry))
      return isNeighbourhood(before, entry) ? { ...entry, continuesLine: true } : [];
    const town = entry.kind === 'place' && entry.value ? readCity(entry.text) : undefined;
    return town && 'rest' in town && town.rest
      ? { ...entry, text: town.rest, continuesLine: true }
      : [];
  });
}

function addressOf({ entries }: Block, name: Entry[]): string | undefined {
  const streetLines = addressLines(entries, name);
  const lines = [
    ...streetLines,
    ...besideTown(entries, name).filter(
      ({ text, isMixed }) => !isMixed && !streetLines.some((line) => line.text === text),
    ),
  ];
  const [first, ...others] = lines;
  if (!first || lines.some(({ isMixed }) => isMixed)) return undefined;
  // In a form without colons, "Ulica" is the field's caption.
  const isForm = !first.topic && entries.some(({ topic }) => topic === 'city');
  return others.reduce(
    (address, { text, topic, continuesLine }) => {
      const isNumbered = endsWithHouseNumber(address);
      if (isNumbered && !topic && !continuesLine && /^\d+$/.test(text)) return address;
      return address + (continuesLine || (isNumbered && !/^stan/i.test(text)) ? ', ' : ' ') + text;
    },
    isForm ? first.text.replace(/^ulica /i, '') : first.text,
  );
}

/** None if the first cannot be read, since a later one may then be someone else's. */
function phonesOf(entries: Entry[], isInDoubt: (phone: Entry) => boolean): string[] | undefined {
  const phones = entries
    .filter(({ kind }) => kind === 'phone')
    .map((phone) => (phone.isMixed || isInDoubt(phone) ? undefined : phone.value));
  return phones[0] ? [...new Set(phones.flatMap((phone) => phone ?? []))] : undefined;
}

/** While someone on the label lacks a phone, one that stands across a gap may be theirs. */
export function toContact(block: Block, someoneLacksPhone: boolean): Contact {
  const { entries, party } = block;
  const places = entries.flatMap(
    ({ kind, value, isMixed }) => (kind === 'place' && !isMixed && value) || [],
  );
  const city = findPlace(places.join(' ')) ?? undefined;
  const phones = phonesOf(entries, ({ isApart = false }) => isApart && someoneLacksPhone);
  const tolerated = city ? MOST_GARBLED.withTown : party === 'sender' ? MOST_GARBLED.ofSender : 0;
  if (entries.filter(({ text }) => looksGarbled(text)).length > tolerated) return { phones };

  const name = nameOf(block);
  const written = name.some(({ isMixed }) => isMixed) ? '' : name.map(({ text }) => text).join(' ');
  return {
    name: written.replace(TITLE, '').replace(STRAY_LETTERS, '') || undefined,
    address: addressOf(block, name),
    city,
    phones,
  };
}
