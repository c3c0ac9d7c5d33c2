import { NO_PLAN, type Plan } from '../../utils/domain/courier/plan/plan';
import type { BundledDevice } from './bundledStorage';
import { placedEntry, storedAreaOrder, storedDayPlan } from './format';
import { keys } from './keys';
import { loadEach } from './loadEach';
import { pagedList } from './pages';
import { keysUnder, pack, setAside, unpack, type Entries } from './values';

const orderList = pagedList(placedEntry);

const dayKey = (owner: string) => `${keys.plan(owner)}day`;
const orderKey = (owner: string) => `${keys.plan(owner)}order`;

export async function loadPlan(device: BundledDevice, owner: string, allKeys: string[]) {
  const areas = await loadEach(device, storedAreaOrder, keys.areaOrder(owner), allKeys);
  const blank: Plan = { ...NO_PLAN, areaOrder: areas.values[0] ?? [] };

  const own = keysUnder(keys.plan(owner), allKeys);
  const values = await device.storage.getMany(own);
  const day = unpack(storedDayPlan, values[dayKey(owner)]);
  const order = orderList.read(orderKey(owner), values);
  if (day && order) return { plan: { ...blank, ...day, order }, unreadable: areas.unreadable };
  await setAside(device, values);
  return { plan: blank, unreadable: areas.unreadable + Number(own.length > 0) };
}

export function planEntries(owner: string, plan: Plan, before: Plan): Entries {
  // An empty order may never have been stored.
  const storedOrder = before.order.length > 0 ? before.order : undefined;
  return {
    [dayKey(owner)]: pack(storedDayPlan, plan),
    ...orderList.write(orderKey(owner), plan.order, storedOrder),
    ...(plan.areaOrder !== before.areaOrder && {
      [keys.areaOrder(owner)]: pack(storedAreaOrder, plan.areaOrder),
    }),
  };
}
