import { findPlace } from '../places.ts';
import type { Block, Entry } from './blocks.ts';
import { isFirm, isPerson } from './names.ts';
import { endsWithHouseNumber, hasStreetWord } from './parts.ts';
import { looksGarbled } from './repair.ts';

export interface Contact {
  name?: string;
  address?: string;
  city?: string;
  phone?: string;
}

const TITLE = /^(?:g|gdin|g-din|gđa|gđica|gdja|gospodin|gospođa|mr|mrs|ms)\.? (?=\S+ \S)/i;

const tidyName = (name: string) => name.replace(TITLE, '').replace(/(?: \p{Ll})+$/u, '');

function nameEntries({ entries, party }: Block): Entry[] {
  const captioned = entries.filter(({ topic, kind }) => topic === 'name' && kind === 'words');
  // A first name and a surname may each have a field.
  if (captioned.length > 0)
    return captioned.length === 2 &&
      captioned.some(({ text }) => !text.includes(' ') && !isFirm(text))
      ? captioned
      : captioned.slice(0, 1);

  const firstStreet = entries.findIndex(({ kind }) => kind === 'street');
  const words = entries.filter(
    ({ kind, topic }, index) =>
      kind === 'words' && topic !== 'address' && (firstStreet <= 0 || index < firstStreet),
  );
  const [first, second] = words;
  const isWrapped =
    first &&
    second &&
    firstStreet > 0 &&
    !second.text.includes(' ') &&
    /i[cć]$|^d\.?o\.?o/i.test(second.text);
  if (isWrapped) return [first, second];
  const isLikely = ({ text }: Entry) => isPerson(text) || isFirm(text);
  // Without a heading, a title or a logo may come before the name.
  const name = party
    ? first?.text.includes(' ')
      ? first
      : (words.find(isLikely) ?? first)
    : (words.filter(isLikely).at(-1) ?? (firstStreet > 0 ? words.at(-1) : first));
  if (name && (firstStreet !== 0 || isLikely(name))) return [name];

  // "Market 24" looks like a street until the real one follows.
  const [top, next] = entries;
  const isNumbered =
    top?.kind === 'street' &&
    !top.topic &&
    !hasStreetWord(top.text) &&
    (party === 'sender'
      ? isFirm(top.text) || next?.kind === 'street'
      : next?.kind === 'street' && !/^(?:stan|sprat|ulaz|lamela|zgrada)/i.test(next.text));
  return isNumbered ? [top] : [];
}

function addressOf({ entries }: Block, name: Entry[]): string | undefined {
  const afterName = entries.slice(entries.findIndex((entry) => entry === name.at(-1)) + 1);
  const candidates = afterName.some(({ kind }) => kind === 'street')
    ? afterName
    : entries.filter((entry) => !name.includes(entry));
  const isAddress = ({ kind, topic }: Entry) =>
    kind === 'street' || (kind === 'words' && topic === 'address');
  const lines = candidates.filter((entry, index) => {
    if (entry.kind !== 'words' || isAddress(entry)) return isAddress(entry);
    if (entry.topic === 'name' || isPerson(entry.text) || isFirm(entry.text)) return false;
    // Plain words count between the name and the town, but not where they may be the town.
    const isAfterName = name.length === 0 || afterName.includes(entry);
    return isAfterName && candidates.slice(index).some(({ kind }) => kind === 'place');
  });
  return lines.reduce<string | undefined>((address, { text }) => {
    if (!address) return text;
    return (
      address +
      (endsWithHouseNumber(address) && !/^(?:stan|\d+\w?$)/i.test(text) ? ', ' : ' ') +
      text
    );
  }, undefined);
}

export function toContact(block: Block): Contact {
  const { entries, segments } = block;
  const places = entries.flatMap(({ kind, value }) => (kind === 'place' && value) || []);
  const city = findPlace(places.join(' ')) ?? undefined;
  // Only the first: if that is unreadable, a later one may be someone else's.
  const phone = entries.find(({ kind }) => kind === 'phone')?.value;
  const garbled = segments.filter(({ text }) => looksGarbled(text)).length;
  if (garbled >= (city ? 3 : block.party === 'sender' && entries.length === 1 ? 2 : 1))
    return { phone };

  const name = nameEntries(block);
  return {
    name: tidyName(name.map(({ text }) => text).join(' ')) || undefined,
    address: addressOf(block, name),
    city,
    phone,
  };
}
