import type { Block } from './blocks.ts';
import type { Contact } from './contact.ts';
import { has } from './entries.ts';
import { isCarrier, isName } from './names.ts';
import { hasStreetWord, runsPastHouseNumber } from './parts.ts';

const TWO_TOWNS = /\b8\d{4} \p{sc=Latn}[\p{sc=Latn} ]* (?:ME-)?8\d{4}\b/u;
/** Four words or more. */
const TWO_NAMES = /^(?:\S+ ){3}/;

/** Two parties' columns, read as one line and not parted again. */
function holdsTwoParties({ party, segments, entries }: Block): boolean {
  if (segments.some(({ text }) => TWO_TOWNS.test(text))) return true;
  const names = entries.findIndex(({ text }) => TWO_NAMES.test(text) && !hasStreetWord(text));
  return (
    !party &&
    names >= 0 &&
    entries
      .slice(names + 1)
      .some(({ kind, text }) => kind === 'street' && runsPastHouseNumber(text))
  );
}

const isSomeone = ({ party, entries }: Block) =>
  party === 'sender' ||
  party === 'carrier' ||
  entries.some(({ kind, text }) => kind === 'street' || (kind === 'words' && isName(text)));

/** A name between the addressee's and the street: an employer's, or the start of another address. */
function secondName({ party, entries }: Block, { name = '' }: Contact): string | undefined {
  if (party !== 'recipient' && party !== 'buyer') return undefined;
  const end = entries.findIndex(({ kind }) => kind !== 'words');
  return entries
    .slice(1, Math.max(end, 0))
    .find(({ text, topic }) => !topic && text.includes(' ') && !name.includes(text))?.text;
}

export const someoneLacksPhone = (blocks: Block[]) =>
  blocks.some((block) => isSomeone(block) && !has(block.entries, 'phone'));

/** Leaves out of a party's details what may as well belong to someone else in the same block. */
export function withoutOthersDetails(contact: Contact, block: Block, blocks: Block[]): Contact {
  if (holdsTwoParties(block)) return {};
  const second = secondName(block, contact);
  // Where the label shows no sender, the second name may be theirs.
  const hasSender = blocks.some(({ party }) => party === 'sender');
  if (!second || (hasSender && !isCarrier(second))) return contact;
  return isName(second) ? { name: contact.name } : { ...contact, phones: undefined };
}
