import type { Device } from '../../utils/device/types';
import type { Records } from '../../utils/domain/model';
import {
  batchEntry,
  routeEntry,
  storedOffers,
  storedPayouts,
  storedTime,
  unreadableEntry,
} from './format';
import { keys } from './keys';
import { pagedList } from './pages';
import { keysUnder, pack, setAside, unpack, type Entries } from './values';

const route = pagedList(routeEntry);
const unreadableShipments = pagedList(unreadableEntry);
const openBatches = pagedList(batchEntry);

const keyOf = (owner: string, part: keyof Records) => keys.cache(owner) + part;

export async function loadRecords(device: Device, owner: string, allKeys: string[]) {
  const own = keysUnder(keys.cache(owner), allKeys);
  const values = await device.storage.getMany(own);
  const shipments = route.read(keyOf(owner, 'shipments'), values);
  const unreadable = unreadableShipments.read(keyOf(owner, 'unreadable'), values);
  const batches = openBatches.read(keyOf(owner, 'batches'), values);
  const payouts = unpack(storedPayouts, values[keyOf(owner, 'payouts')]);
  const offers = unpack(storedOffers, values[keyOf(owner, 'offers')]);
  const fetchedAt = unpack(storedTime, values[keyOf(owner, 'fetchedAt')]);
  if (shipments && unreadable && batches && payouts !== undefined && fetchedAt) {
    const records = { shipments, unreadable, batches, payouts, offers, fetchedAt };
    return { records, unreadable: 0 };
  }
  await setAside(device, values);
  return { records: null, unreadable: Number(own.length > 0) };
}

/** Only what differs from the stored records, so a refresh with no news writes just its time. */
export function recordEntries(owner: string, records: Records, before: Records | null): Entries {
  const { shipments, unreadable, batches, offers = [], fetchedAt } = records;
  const payouts = pack(storedPayouts, records.payouts);
  const hasSamePayouts = before && payouts === pack(storedPayouts, before.payouts);
  const hasSameOffers = offers.join() === (before?.offers ?? []).join();
  return {
    ...route.write(keyOf(owner, 'shipments'), shipments, before?.shipments),
    ...unreadableShipments.write(keyOf(owner, 'unreadable'), unreadable, before?.unreadable),
    ...openBatches.write(keyOf(owner, 'batches'), batches, before?.batches),
    ...(!hasSamePayouts && { [keyOf(owner, 'payouts')]: payouts }),
    ...(!hasSameOffers && { [keyOf(owner, 'offers')]: pack(storedOffers, offers) }),
    [keyOf(owner, 'fetchedAt')]: pack(storedTime, fetchedAt),
  };
}
