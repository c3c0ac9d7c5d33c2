import type { Device } from '../../utils/device/types';
import type { Records } from '../../utils/domain/model';
import { storedPage, storedRecords } from './format';
import { keys } from './keys';
import { pack, setAside, unpack } from './values';

/** Android cannot read back a value near 2 MB, so long lists are stored in pages, with one batch each. */
const PAGE_SIZE = 200;

export const recordKeys = (owner: string, allKeys: string[]) =>
  allKeys.filter((key) => key.startsWith(keys.records(owner)));

function assemble(owner: string, values: Record<string, string | null>): Records | null {
  const head = unpack(storedRecords, values[keys.records(owner)]);
  if (!head) return null;
  const { pageCount, ...rest } = head;
  const records: Records = { ...rest, shipments: [], events: [], batches: [] };
  for (let index = 0; index < pageCount; index++) {
    const page = unpack(storedPage, values[keys.page(owner, index)]);
    if (!page) return null;
    records.shipments.push(...page.shipments);
    records.events.push(...page.events);
    if (page.batch) records.batches.push(page.batch);
  }
  return records;
}

export async function loadRecords(device: Device, owner: string, allKeys: string[]) {
  const own = recordKeys(owner, allKeys);
  const values = await device.storage.getMany(own);
  const records = assemble(owner, values);
  const unreadable = !records && own.length > 0;
  if (unreadable) await setAside(device, values);
  return { records, unreadable: Number(unreadable) };
}

const pageCountOf = ({ shipments, events, batches }: Records) =>
  Math.max(Math.ceil(Math.max(shipments.length, events.length) / PAGE_SIZE), batches.length);

/** One transaction, which also blanks the pages that only the previous records filled. */
export function storeRecords(
  { storage }: Device,
  owner: string,
  records: Records,
  previous: Records | null,
) {
  const { shipments, events, batches, ...head } = records;
  const pageCount = pageCountOf(records);
  const entries = { [keys.records(owner)]: pack(storedRecords, { ...head, pageCount }) };
  for (let index = 0; index < Math.max(pageCount, pageCountOf(previous ?? records)); index++) {
    const range = [index * PAGE_SIZE, (index + 1) * PAGE_SIZE];
    entries[keys.page(owner, index)] = pack(storedPage, {
      shipments: shipments.slice(...range),
      events: events.slice(...range),
      batch: batches[index],
    });
  }
  return storage.setMany(entries);
}
