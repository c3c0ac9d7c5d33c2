import type { Block } from './blocks.ts';
import type { Contact } from './contact.ts';
import { has } from './entries.ts';
import { isCarrier, isName } from './names.ts';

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

/** Leaves out of a party's details what may as well be another's. */
export function withoutOthersDetails(contact: Contact, block: Block, blocks: Block[]): Contact {
  const second = secondName(block, contact);
  // Where the label shows no sender, the second name may be theirs.
  const hasSender = blocks.some(({ party }) => party === 'sender');
  if (second && (isCarrier(second) || !hasSender))
    return isName(second) ? { name: contact.name } : { ...contact, phone: undefined };

  const isPhoneUnclaimed =
    block.entries.find(({ kind }) => kind === 'phone')?.isApart &&
    blocks.some((other) => isSomeone(other) && !has(other.entries, 'phone'));
  return isPhoneUnclaimed ? { ...contact, phone: undefined } : contact;
}
