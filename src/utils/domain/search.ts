import { addressWords, readAddress } from './address.ts';
import type { Shipment } from './model.ts';
import { phonesIn, splitPhone } from './phone.ts';
import { fold, toLowerLatin } from './script.ts';
import { normaliseTrackingNumber } from './tracking.ts';

type Test = (shipment: Shipment) => boolean;

const HOME_CODE = '382';
const HOME_PREFIX = /^3820?/;
/** More than any shipment's own text, so a longer paste is not worth scanning for. */
const LONGEST_QUERY = 500;
/** Digit groups stay together: `067 123` is one number, not two words in any order. */
const TERM = /\d+(?: \d+)*(?!\S)|\S+/g;
/** `28`, `28a` or `28/12`. A leading zero or more digits make it part of a phone or a label. */
const HOUSE_LIKE = /^[1-9]\d{0,2}(?:\p{L}|(?: [1-9]\d{0,2})?)$/u;
/** `Slobode74` */
const GLUED_HOUSE = /(\p{L}{4})([1-9]\d{0,2})\b/gu;
/** The query ends in what is either "ulica" or "broj" half typed, or the start of a name. */
const HALF_TYPED = /(?:^|[\s,])(ul|uli|ulic|br|bro)$/;
/** One Montenegrin number and nothing else, in any spelling. */
const LONE_HOME_NUMBER = /^(?:(?:\+|00)?382)?0?([1-9]\d{7})$/;

/** Works a shipment's text out when it is first needed, and only once. */
function remembered<T>(read: (shipment: Shipment) => T) {
  const known = new WeakMap<Shipment, T>();
  return (shipment: Shipment): T => {
    const value = known.get(shipment) ?? read(shipment);
    known.set(shipment, value);
    return value;
  };
}

const nameOf = remembered(({ recipientName }) => fold(recipientName));

const wordsOf = remembered(({ recipientName, address, neighborhood, city }) =>
  fold([recipientName, address, neighborhood, city].join(' ')),
);

const trackingOf = remembered(({ trackingNumber }) => normaliseTrackingNumber(trackingNumber));

/** By normalised tracking number. */
export const byNumber = (shipments: readonly Shipment[]) =>
  new Map(shipments.map((shipment) => [trackingOf(shipment), shipment]));

const placeOf = remembered(({ address, neighborhood }) => {
  const { street, house, rest } = readAddress(address);
  return { house, phrases: ` ${street} | ${house} ${rest} | ${fold(neighborhood ?? '')}` };
});

/** Each number in the field as dialled in its own country, and from abroad without the plus. */
const phonesOf = remembered(({ recipientPhone }) => {
  const digits = recipientPhone.replace(/[^\d+]/g, '');
  // Nearly every field is like this, and the phone library is too slow to read a whole route.
  const [, national] = LONE_HOME_NUMBER.exec(digits) ?? [];
  const phones = national
    ? [{ country: HOME_CODE, national }]
    : phonesIn(recipientPhone).flatMap((phone) => splitPhone(phone) ?? []);
  // A number that cannot be called is still found as it was written.
  if (phones.length === 0)
    return [{ atHome: digits, fromAbroad: digits.replace(/^(?:\+|00)/, '') }];
  return phones.map(({ country, national }) => ({
    atHome: `0${national}`,
    fromAbroad: country + national,
  }));
});

/** The term is somewhere in the name, the address, the tracking number or a phone. */
function anywhere(term: string, hasPlus: boolean): Test {
  const compact = normaliseTrackingNumber(term);
  const isDigits = /^\d+$/.test(compact);
  // A short `382…` with no plus is more likely a number's tail than the country code.
  const mayNameCountry = hasPlus || compact.length > 4;
  const dialled = compact.replace(/^00(?=\d)/, '').replace(HOME_PREFIX, HOME_CODE);

  return (shipment) =>
    wordsOf(shipment).includes(term) ||
    trackingOf(shipment).includes(compact) ||
    (isDigits &&
      phonesOf(shipment).some(
        ({ atHome, fromAbroad }) =>
          atHome.includes(compact) || (mayNameCountry && fromAbroad.startsWith(dialled)),
      ));
}

/**
 * The number is the house: 28 finds 28, 28a and 28/12, but not 128 or 280. Or it stands beside the
 * same word as in the query, as in `13. jula`, `Blok 5` and `stan 3`.
 */
function inAddress(number: string, before?: string, after?: string): Test {
  const pairs = [before && ` ${before} ${number}`, after && ` ${number} ${after}`];
  return (shipment) => {
    const { house, phrases } = placeOf(shipment);
    const spellings = [house, house.replace(/\D$/, '')];
    // In `20/20` the second is the flat.
    const isHouse = spellings.includes(number) && before !== number;
    return isHouse || pairs.some((pair) => pair && phrases.includes(pair));
  };
}

/** The ways to read a query's words, the likeliest first. A shipment must pass each test of one. */
function readingsOf(words: string, query: string): Test[][] {
  const hasPlus = query.includes('+');
  const terms = words.match(TERM) ?? [];
  const asWritten = (term: string) => anywhere(term, hasPlus);
  const mayNameHouse =
    !hasPlus && /\p{L}/u.test(query) && terms.some((term) => HOUSE_LIKE.test(term));
  if (!mayNameHouse) return [terms.map(asWritten)];

  const pieces = terms.flatMap((term) => (HOUSE_LIKE.test(term) ? term.split(' ') : term));
  const asAddress = pieces.map((piece, index) =>
    HOUSE_LIKE.test(piece)
      ? inAddress(piece, pieces[index - 1], pieces[index + 1])
      : asWritten(piece),
  );
  // After a name alone, a short number that is nobody's house is a phone that is still being typed.
  const names = terms.filter((term) => !/^\d/.test(term));
  const isNamed: Test = (shipment) => names.every((name) => nameOf(shipment).includes(name));
  return [asAddress, [isNamed, ...terms.map(asWritten)]];
}

/** Shipments whose name, address, phone or tracking number holds every word of the query. */
export function searchShipments(shipments: readonly Shipment[], query: string): Shipment[] {
  if (query.trim().length > LONGEST_QUERY) return [];
  const asNumber = normaliseTrackingNumber(query);
  const typed = toLowerLatin(query);
  const [, halfTyped] = HALF_TYPED.exec(typed) ?? [];
  const words = addressWords(typed.replace(HALF_TYPED, '')).replace(GLUED_HOUSE, '$1 $2');
  const wordings = halfTyped ? [`${words} ${halfTyped}`, words] : [words];

  for (const tests of wordings.flatMap((wording) => readingsOf(wording, query))) {
    const found = shipments.filter(
      (shipment) =>
        tests.every((test) => test(shipment)) || trackingOf(shipment).includes(asNumber),
    );
    if (found.length > 0) return found;
  }
  return [];
}
