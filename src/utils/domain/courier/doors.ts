import { addressWords } from '../address.ts';
import type { Shipment } from '../model.ts';
import { fold, squeeze } from '../script.ts';
import { cityName } from './grouping.ts';

const nameKey = (name: string) => fold(name).split(' ').sort().join(' ');

/** Spaces and punctuation are ignored except between numbers, so that 28/12 is never 2/812. */
const houseKey = (address: string) =>
  addressWords(address)
    .replace(/\bbul\b/, 'bulevar')
    .replace(/\d+/g, '($&)')
    .replace(/ /g, '');

/**
 * Equal for the same recipient at the same address, however they are spelled. A shipment without
 * a name or an address has a door of its own.
 */
export function doorOf(
  shipment: Pick<Shipment, 'id' | 'recipientName' | 'address' | 'city'>,
): string {
  const name = nameKey(shipment.recipientName);
  const address = houseKey(shipment.address);
  const city = squeeze(cityName(shipment.city));
  return name && address ? `${name}|${address}|${city}` : `#${shipment.id}`;
}
