import type { Shipment } from './model.ts';
import { fold } from './script.ts';
import { normaliseTrackingNumber } from './tracking.ts';

interface Searchable {
  words: string;
  /** As dialled at home, and from abroad without the plus. */
  phone: string;
  international: string;
  tracking: string;
}

const HOME_CODE = '382';
const HOME_PREFIX = /^3820?/;
/** More than any shipment's own text, so a longer paste is not worth scanning for. */
const LONGEST_QUERY = 500;
/** Digit groups stay together: `067 123` is one number, not two words in any order. */
const TERM = /\d+(?: \d+)*(?!\S)|\S+/g;

const folded = new WeakMap<Shipment, Searchable>();

/** Offices store numbers as they were typed. One that names no country is Montenegrin. */
function internationalDigits(phone: string): string {
  const digits = phone.replace(/[^\d+]/g, '').replace(/^(?:00|(?=382))/, '+');
  const dialled = digits.startsWith('+') ? digits : HOME_CODE + digits;
  return digits && dialled.replace(/\+/g, '').replace(HOME_PREFIX, HOME_CODE);
}

function searchable(shipment: Shipment): Searchable {
  let entry = folded.get(shipment);
  if (!entry) {
    const { recipientName, address, neighborhood, city, recipientPhone } = shipment;
    const international = internationalDigits(recipientPhone);
    entry = {
      words: fold([recipientName, address, neighborhood, city].join(' ')),
      phone: international.replace(HOME_PREFIX, '0'),
      international,
      tracking: normaliseTrackingNumber(shipment.trackingNumber),
    };
    folded.set(shipment, entry);
  }
  return entry;
}

function matcher(term: string, dialled: boolean) {
  const compact = normaliseTrackingNumber(term);
  // A short `382…` with no plus is more likely a number's tail than the country code.
  const mayNameCountry = dialled || compact.length > 4;
  const fromAbroad = compact.replace(/^00(?=\d)/, '').replace(HOME_PREFIX, HOME_CODE);

  return ({ words, phone, international, tracking }: Searchable) =>
    words.includes(term) ||
    tracking.includes(compact) ||
    phone.includes(compact) ||
    (mayNameCountry && international.startsWith(fromAbroad));
}

/** Shipments whose name, address, phone or tracking number holds every word of the query. */
export function searchShipments(shipments: readonly Shipment[], query: string): Shipment[] {
  if (query.trim().length > LONGEST_QUERY) return [];
  const terms = fold(query).match(TERM);
  if (!terms) return [...shipments];

  const matchers = terms.map((term) => matcher(term, query.includes('+')));
  const asNumber = normaliseTrackingNumber(query);
  return shipments.filter((shipment) => {
    const entry = searchable(shipment);
    return entry.tracking.includes(asNumber) || matchers.every((matches) => matches(entry));
  });
}
