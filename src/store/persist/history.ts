import type { Device } from '../../utils/device/types';
import type { Change } from '../../utils/domain/courier/changes';
import type { PastDay } from '../../utils/domain/courier/history';
import { changeEntry, pastParcelEntry, storedPastDay } from './format';
import { keys } from './keys';
import { pagedList } from './pages';
import { keysUnder, pack, setAside, unpack, type Entries, type Values } from './values';

const parcelList = pagedList(pastParcelEntry);
const changeList = pagedList<Change>(changeEntry);

const parcelsKey = (dayKey: string) => `${dayKey}/parcels`;

/** A day's own key comes first, so that a deletion that stops half way leaves only stray pages. */
export const pastDayKeys = (owner: string, { id }: PastDay, allKeys: string[]) => [
  keys.pastDay(owner, id),
  ...keysUnder(parcelsKey(keys.pastDay(owner, id)), allKeys),
];

export async function loadHistory(device: Device, owner: string, allKeys: string[]) {
  const prefix = keys.history(owner);
  const values = await device.storage.getMany(keysUnder(prefix, allKeys));
  const dayKeyOf = (key: string) => prefix + key.slice(prefix.length).split('/')[0];
  const days: PastDay[] = [];
  const damaged: Values = {};

  for (const key of Object.keys(values).filter((one) => one === dayKeyOf(one))) {
    const [head, parcels] = [
      unpack(storedPastDay, values[key]),
      parcelList.read(parcelsKey(key), values),
    ];
    // A day whose parcels are damaged is kept, so that its cash is not asked for again.
    if (head) days.push({ ...head, parcels: parcels ?? [] });
    if (!head || !parcels)
      damaged[head ? parcelsKey(key) : key] = values[head ? parcelsKey(key) : key] ?? null;
  }
  await setAside(device, damaged);
  const strays = Object.keys(values).filter((key) => !(dayKeyOf(key) in values));
  if (strays.length > 0) await device.storage.removeMany(strays);
  return { days, unreadable: Object.values(damaged).filter(Boolean).length };
}

export function pastDayEntries(owner: string, day: PastDay, before: PastDay | undefined): Entries {
  const key = keys.pastDay(owner, day.id);
  return {
    [key]: pack(storedPastDay, day),
    ...parcelList.write(parcelsKey(key), day.parcels, before?.parcels),
  };
}

export async function loadChanges(device: Device, owner: string, allKeys: string[]) {
  const own = keysUnder(keys.changes(owner), allKeys);
  const values = await device.storage.getMany(own);
  const changes = changeList.read(keys.changes(owner), values);
  if (!changes) await setAside(device, values);
  return { changes: changes ?? [], unreadable: Number(!changes && own.length > 0) };
}

export const changeEntries = (owner: string, changes: Change[], before: Change[]) =>
  changeList.write(keys.changes(owner), changes, before);
