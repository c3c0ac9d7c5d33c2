import { findPlace } from '../places.ts';
import type { Block } from './blocks.ts';
import { has, type Entry } from './entries.ts';
import { isFirm, isPerson } from './names.ts';
import { endsWithHouseNumber, hasStreetWord, isFlatDetail } from './parts.ts';
import { looksGarbled } from './repair.ts';
import { holdsTwoParties } from './twoParties.ts';

export interface Contact {
  name?: string;
  address?: string;
  city?: string;
  phone?: string;
}

const TITLE = /^(?:g|gdin|g-din|gđa|gđica|gdja|gospodin|gospođa|mr|mrs|ms)\.? (?=\S+ \S)/i;
const STRAY_LETTERS = /(?: (?!ad$)\p{Ll}{1,2}\.?)+$/u;
/** Specks come out as short words, mostly in lower case. */
const REAL_WORD = /\p{Lu}\p{sc=Latn}{3}|\p{sc=Latn}{5}/u;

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

function addressOf({ entries }: Block, name: Entry[]): string | undefined {
  const lines = addressLines(entries, name);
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

export function toContact(block: Block): Contact {
  const { entries, party } = block;
  if (holdsTwoParties(block)) return {};

  const places = entries.flatMap(
    ({ kind, value, isMixed }) => (kind === 'place' && !isMixed && value) || [],
  );
  const city = findPlace(places.join(' ')) ?? undefined;
  // Only the first: if that is unreadable, a later one may be someone else's.
  const firstPhone = entries.find(({ kind }) => kind === 'phone');
  const phone = firstPhone?.isMixed ? undefined : firstPhone?.value;
  // A legible town shows the script to be Latin, and a brand such as "eKupi" only looks garbled.
  const tolerated = city ? 2 : Number(party === 'sender');
  if (entries.filter(({ text }) => looksGarbled(text)).length > tolerated) return { phone };

  const name = nameOf(block);
  const written = name.some(({ isMixed }) => isMixed) ? '' : name.map(({ text }) => text).join(' ');
  return {
    name: written.replace(TITLE, '').replace(STRAY_LETTERS, '') || undefined,
    address: addressOf(block, name),
    city,
    phone,
  };
}
