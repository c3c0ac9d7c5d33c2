import { fold } from '../script.ts';
import type { Block } from './blocks.ts';
import { toContact, type Contact } from './contact.ts';
import { leastBy, median } from './geometry.ts';
import { isCarrier, isFirm, isPerson } from './names.ts';
import type { Party } from './vocabulary.ts';

interface Candidate {
  block: Block;
  contact: Contact;
}

const CLEARLY_LARGER = 1.18;

const fullness = ({ contact }: Candidate) => Object.values(contact).filter(Boolean).length;

const merge = (first: Contact, second: Contact): Contact => ({
  name: first.name ?? second.name,
  address: first.address ?? second.address,
  city: first.city ?? second.city,
  phone: first.phone ?? second.phone,
});

/** The fullest block under the party's heading, completed by fields such as "Telefon primaoca". */
function captioned(party: Party, candidates: Candidate[]): Contact | undefined {
  const own = candidates.filter((each) => each.block.party === party && fullness(each) > 0);
  const main = leastBy(own, (each) => -fullness(each) - Number(Boolean(each.contact.name)) * 3);
  const fields = own.filter(
    ({ block, contact }) => block.segments[0].topic ?? (contact.address || contact.name),
  );
  return main && fields.map(({ contact }) => contact).reduce(merge, main.contact);
}

const typeSize = ({ block }: Candidate) => median(block.segments.map(({ height }) => height));

/** Without headings: larger type, else the one private person, else the later block, as on an envelope. */
function likeliestRecipient(candidates: Candidate[]): Candidate | undefined {
  const largest = Math.max(...candidates.map(typeSize));
  const prominent = candidates.filter((each) => typeSize(each) * CLEARLY_LARGER > largest);
  const people = prominent.filter(({ contact }) => !isFirm(contact.name ?? ''));
  const surely = people.filter(({ contact }) => isPerson(contact.name ?? ''));
  return (
    surely.length === 1 && people.length > 2 ? surely : people.length > 0 ? people : prominent
  ).at(-1);
}

export function findParties(
  blocks: Block[],
  isShopSlip: boolean,
): { recipient?: Contact; senderName?: string } {
  const candidates = blocks.map((block) => ({ block, contact: toContact(block) }));
  const unheaded = candidates.filter(
    ({ block, contact }) => !block.party && !isCarrier(contact.name ?? ''),
  );
  const addressed = unheaded.filter(
    (each) => fullness(each) >= 3 && (each.contact.city || each.contact.phone),
  );
  const sender = captioned('sender', candidates);
  const buyer = captioned('buyer', candidates);
  const named = captioned('recipient', candidates);

  const isBuyer = named && buyer && (!named.name || fold(named.name) === fold(buyer.name ?? ''));
  const headed = isBuyer
    ? merge(named, named.address ? { name: buyer.name, phone: buyer.phone } : buyer)
    : (named ?? buyer);
  // An unreadable block under the recipient's heading must not be replaced by someone else's.
  const hasHeading = blocks.some(
    ({ party, entries }) => party === 'recipient' && entries.length > 0,
  );
  const likeliest =
    headed?.name || headed?.address || hasHeading ? undefined : likeliestRecipient(addressed);
  const isLoneFirm =
    !sender &&
    addressed.length === 1 &&
    isFirm(likeliest?.contact.name ?? '') &&
    likeliest?.block === blocks[0] &&
    blocks.length > 1;
  const guessed = likeliest?.contact.city && !isLoneFirm ? likeliest : undefined;
  const recipient = guessed ? merge(headed ?? {}, guessed.contact) : headed;
  if (sender || !recipient) return { recipient, senderName: sender?.name };

  // At the top of a carrier's label, a firm without a heading is the carrier; on a slip, it is the shop.
  const others = unheaded.filter((each) => each !== guessed && each.contact.name);
  const likelySenders = others.filter((each) => {
    const { name = '', city } = each.contact;
    const isAtTop = each.block === blocks[0];
    if (isShopSlip || buyer) return isAtTop;
    if (!city && !addressed.includes(each)) return false;
    return guessed !== undefined || !isAtTop || isPerson(name);
  });
  return {
    recipient,
    senderName: likelySenders.length === 1 ? likelySenders[0]?.contact.name : undefined,
  };
}
