import type { Cents, Outcome, Shipment } from '../../src/utils/domain/model';
import { currentDay, unclosedDay } from './days';
import { readNumbers } from './numbers';
import { invalid, notFound, Refusal } from './refusal';
import { inCompany, updateShipment, type Account, type Platform } from './state';

// What the company's office would do in the platform's own interface.

export function courierAccount(platform: Platform, email: string): Account {
  const account = platform.accounts.find((one) => one.email === email);
  if (account?.user.role !== 'courier') throw notFound('courier');
  return account;
}

/** Assigns, reassigns, or sends out again after a failure. */
export function assign(platform: Platform, shipment: Shipment, { user }: Account): Shipment {
  if (shipment.status === 'delivered') {
    throw new Refusal(409, 'finalised', 'The shipment is already delivered.', shipment);
  }
  const hasFailed =
    platform.failedBeforeReceipt.delete(shipment.id) || shipment.status === 'failed';
  return updateShipment(platform, {
    ...shipment,
    courierId: user.id,
    status: unclosedDay(platform, user) ? 'out_for_delivery' : 'assigned',
    attemptCount: shipment.attemptCount + Number(hasFailed),
  });
}

/** Changes the amount due, or finalises the shipment without the courier. */
export function change(
  platform: Platform,
  shipment: Shipment,
  { codAmount = shipment.codAmount, status }: { codAmount?: Cents; status?: Outcome },
): Shipment {
  const former = platform.formerAmounts.get(shipment.id) ?? [];
  platform.formerAmounts.set(shipment.id, [...former, shipment.codAmount]);
  return updateShipment(platform, { ...shipment, codAmount, status: status ?? shipment.status });
}

export function addPayout(
  platform: Platform,
  account: Account,
  amount: Cents,
  description: string,
) {
  const payout = { id: platform.newId(), amount, description };
  const day = unclosedDay(platform, account.user);
  if (day) day.payouts.push({ ...payout, workDayId: day.workDay.id });
  else account.upcomingPayouts.push(payout);
}

export function confirmSettlement(platform: Platform, { user }: Account): void {
  const { settlement } = currentDay(platform, user);
  if (!settlement) throw notFound('settlement');
  settlement.state = 'confirmed';
}

export function openBatch(platform: Platform, companyId: string, id: string, expected: string[]) {
  const key = inCompany(companyId, id);
  if (platform.batches.has(key)) throw invalid('id', 'Already names a batch');
  platform.batches.set(key, {
    companyId,
    batch: {
      id,
      expectedTrackingNumbers: readNumbers('expectedTrackingNumbers', expected),
      scannedTrackingNumbers: [],
      state: 'open',
      note: null,
    },
    notes: new Set(),
  });
}

export function expireTokens(platform: Platform): void {
  platform.tokens.clear();
}

/** All that the phones have sent, and every batch, whether they have closed it or not. */
export const arrivals = ({ days, events, photos, shipments, handled, batches }: Platform) => ({
  workDays: days.map(({ workDay }) => workDay),
  events: [...events.values()],
  expenses: days.flatMap(({ expenses }) => [...expenses.values()]),
  settlements: days.flatMap(({ settlement }) => settlement ?? []),
  photos: [...photos.values()].map(({ url }) => url),
  shipments: [...handled].flatMap((id) => shipments.get(id) ?? []),
  batches: [...batches.values()].map(({ batch }) => batch),
});
