import type { Shipment } from './model.ts';
import { fold } from './script.ts';
import { normaliseTrackingNumber } from './tracking.ts';

interface Searchable {
  words: string;
  phone: string;
  tracking: string;
}

const HOME_PREFIX = /^(?:00)?3820?/;
/** Digit groups stay together: `067 123` is one number, not two words in any order. */
const TERM = /\d+(?: \d+)*(?!\S)|\S+/g;

const folded = new WeakMap<Shipment, Searchable>();

function searchable(shipment: Shipment): Searchable {
  let entry = folded.get(shipment);
  if (!entry) {
    const { recipientName, address, neighborhood, city, recipientPhone } = shipment;
    entry = {
      words: fold([recipientName, address, neighborhood, city].join(' ')),
      phone: recipientPhone.replace(/\D/g, '').replace(HOME_PREFIX, '0'),
      tracking: normaliseTrackingNumber(shipment.trackingNumber),
    };
    folded.set(shipment, entry);
  }
  return entry;
}

function matcher(term: string, dialled: boolean) {
  const compact = normaliseTrackingNumber(term);
  const digits = compact.replace(/^00/, dialled || compact.length > 5 ? '' : '00');
  // A short `382…` with no plus is more likely a number's tail than the country code.
  const hasHomePrefix = HOME_PREFIX.test(compact) && (dialled || compact.length > 4);
  const national = hasHomePrefix ? compact.replace(HOME_PREFIX, '0') : null;

  return ({ words, phone, tracking }: Searchable) =>
    words.includes(term) ||
    tracking.includes(compact) ||
    phone.includes(compact) ||
    phone.startsWith(national ?? digits);
}

/** Shipments whose name, address, phone or tracking number holds every word of the query. */
export function searchShipments(shipments: readonly Shipment[], query: string): Shipment[] {
  const terms = fold(query).match(TERM);
  if (!terms) return [...shipments];

  const matchers = terms.map((term) => matcher(term, query.includes('+')));
  const asNumber = normaliseTrackingNumber(query);
  return shipments.filter((shipment) => {
    const entry = searchable(shipment);
    return entry.tracking.includes(asNumber) || matchers.every((matches) => matches(entry));
  });
}
