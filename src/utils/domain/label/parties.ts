import { fold } from '../script.ts';
import type { Block } from './blocks.ts';
import { toContact, type Contact } from './contact.ts';
import { someoneLacksPhone, withoutOthersDetails } from './doubts.ts';
import { has } from './entries.ts';
import { leastBy, letterWidthOf, LONGEST_INDENT, median } from './geometry.ts';
import { isCarrier, isFirm, isPerson } from './names.ts';
import type { Party } from './vocabulary.ts';

interface Candidate {
  block: Block;
  contact: Contact;
}

/** Ratios of type size. Boxes of one size differ by less than this. */
const SLIGHTLY_LARGER = 1.1;
/** Two sizes up, which is deliberate enough to outweigh a firm's name. */
const LARGER = 1.22;
/** As a sorting label sets its destination. */
const MUCH_LARGER = 1.35;
/** In fields. A block with a name outweighs one with all three others. */
const WEIGHT_OF_A_NAME = 3;
/** Of a street, a town and a phone. One alone turns up anywhere on a label. */
const FEWEST_ADDRESS_PARTS = 2;

const fullness = ({ contact }: Candidate) => Object.values(contact).filter(Boolean).length;

const merge = (first: Contact, second: Contact): Contact => ({
  name: first.name ?? second.name,
  address: first.address ?? second.address,
  city: first.city ?? second.city,
  phones: first.phones ?? second.phones,
});

/** The fullest block under the party's heading, completed by fields such as "Telefon primaoca". */
function captioned(party: Party, candidates: Candidate[]): Contact | undefined {
  const own = candidates.filter((each) => each.block.party === party && fullness(each) > 0);
  const main = leastBy(own, (each) => -fullness(each) - (each.contact.name ? WEIGHT_OF_A_NAME : 0));
  const fields = own.filter(
    ({ block, contact }) => block.segments[0].topic ?? (contact.address || contact.name),
  );
  if (!main) return undefined;
  const whole = fields.map(({ contact }) => contact).reduce(merge, main.contact);
  const captionedPhones = fields
    .filter(({ block }) => block.segments[0].topic === 'phone')
    .flatMap(({ contact }) => contact.phones ?? []);
  return { ...whole, phones: whole.phones && [...new Set([...whole.phones, ...captionedPhones])] };
}

/** The height of the block's smallest line, since the others may owe their height to accents and descenders. */
const typeSize = ({ block }: Candidate) => Math.min(...block.segments.map(({ height }) => height));

/** A measure of type size that counts the letters' width too, which accents and descenders do not change. */
const usualSize = ({ block }: Candidate) =>
  median(block.segments.map(({ line }) => Math.sqrt(line.height * letterWidthOf(line))));

const isPrivate = ({ contact }: Candidate) => !isFirm(contact.name ?? '');

/** Whether the block is set further right than the other, as the recipient is on an envelope. */
const isIndented = ({ block: { segments } }: Candidate, other: Candidate) =>
  segments.every(
    ({ left, height }) => left > other.block.segments[0].left + LONGEST_INDENT * height,
  );

/** Whether one address is likelier the recipient's. Order proves nothing: it takes larger type, an indent, or a firm writing to a person. */
function outranks(one: Candidate, other: Candidate, isLater: boolean): boolean {
  const margin = isPrivate(other) && !isPrivate(one) ? LARGER : SLIGHTLY_LARGER;
  if (typeSize(one) > typeSize(other) * margin) return usualSize(one) > usualSize(other) * margin;
  if (!isLater || typeSize(other) > typeSize(one) * SLIGHTLY_LARGER) return false;
  return (
    usualSize(one) > usualSize(other) * LARGER ||
    isIndented(one, other) ||
    (isPrivate(one) && !isPrivate(other))
  );
}

const likeliestRecipient = (candidates: Candidate[]) =>
  candidates.find((one, position) =>
    candidates.every((other, index) => other === one || outranks(one, other, position > index)),
  );

/** Sorting labels may give the town only once, in large type of its own or as the destination. */
function routedTo(candidates: Candidate[]): string | undefined {
  const usual = median(candidates.map(typeSize));
  const towns = candidates.filter((each) => {
    const {
      party,
      segments: [{ caption }],
    } = each.block;
    const standsOut = /odredi|destination/i.test(caption) || typeSize(each) > usual * MUCH_LARGER;
    return !party && each.contact.city && fullness(each) === 1 && standsOut;
  });
  return towns.length === 1 ? towns[0]?.contact.city : undefined;
}

/** The buyer supplies what the delivery details lack, unless they name someone else. */
function withBuyer(recipient?: Contact, buyer?: Contact): Contact | undefined {
  if (!recipient || !buyer) return recipient ?? buyer;
  if (recipient.name && fold(recipient.name) !== fold(buyer.name ?? '')) return recipient;
  return merge(recipient, recipient.address ? { name: buyer.name, phones: buyer.phones } : buyer);
}

const isUnheaded = ({ block, contact }: Candidate) =>
  !block.party && !isCarrier(contact.name ?? '');

/** True of an address that cannot be read too, lest the sender's win by default. */
const hasAddressShape = ({ block }: Candidate) =>
  (['street', 'place', 'phone'] as const).filter((kind) => has(block.entries, kind)).length >=
  FEWEST_ADDRESS_PARTS;

function guessRecipient(candidates: Candidate[]): Candidate | undefined {
  // An unreadable block under the recipient's heading must not be replaced by someone else's.
  if (candidates.some(({ block }) => block.party === 'recipient' && block.entries.length > 0))
    return undefined;
  const addresses = candidates.filter(isUnheaded).filter(hasAddressShape);
  const likeliest = likeliestRecipient(addresses);
  const hasSender =
    addresses.length > 1 || candidates.some(({ block }) => block.party === 'sender');
  const isLetterhead =
    !hasSender &&
    candidates.length > 1 &&
    likeliest === candidates[0] &&
    isFirm(likeliest?.contact.name ?? '');
  const { name, address, city } = likeliest?.contact ?? {};
  return name && city && (address || addresses.length === 1) && !isLetterhead
    ? likeliest
    : undefined;
}

/** At the top of a carrier's label, a firm without a heading is the carrier; on a slip, it is the shop. */
function guessSender(
  candidates: Candidate[],
  guessed: Candidate | undefined,
  isShopSlip: boolean,
): string | undefined {
  const likely = candidates.filter((each, index) => {
    const { name, city } = each.contact;
    if (!name || each === guessed || !isUnheaded(each)) return false;
    if (isShopSlip) return index === 0;
    return (
      (city ?? hasAddressShape(each)) && (guessed !== undefined || index > 0 || isPerson(name))
    );
  });
  return likely.length === 1 ? likely[0]?.contact.name : undefined;
}

export function findParties(
  blocks: Block[],
  isShopSlip: boolean,
): { recipient?: Contact; senderName?: string } {
  const isPhoneMissing = someoneLacksPhone(blocks);
  const candidates = blocks.map((block) => ({
    block,
    contact: withoutOthersDetails(toContact(block, isPhoneMissing), block, blocks),
  }));
  const sender = captioned('sender', candidates);
  const buyer = captioned('buyer', candidates);
  const headed = withBuyer(captioned('recipient', candidates), buyer);
  const guessed = headed?.name || headed?.address ? undefined : guessRecipient(candidates);
  const recipient = guessed ? merge(headed ?? {}, guessed.contact) : headed;
  if (!recipient) return { senderName: sender?.name };

  const namesTown = blocks.some(
    ({ party, entries }) => party === 'recipient' && has(entries, 'place'),
  );
  return {
    recipient: namesTown ? recipient : merge(recipient, { city: routedTo(candidates) }),
    senderName: sender
      ? sender.name
      : guessSender(candidates, guessed, isShopSlip || buyer !== undefined),
  };
}
