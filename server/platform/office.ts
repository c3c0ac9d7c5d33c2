import type { Cents, Outcome, Shipment } from '../../src/utils/domain/model';
import { closeDay, daysOf, ownDay, unclosedDay } from './days';
import { readNumbers } from './numbers';
import { invalid, notFound, Refusal } from './refusal';
import { inCompany, updateShipment, type Account, type Platform } from './state';

// What the company's office would do in the platform's own interface.

export function courierAccount(platform: Platform, email: string): Account {
  const account = platform.accounts.find((one) => one.email === email);
  if (account?.user.role !== 'courier') throw notFound('courier');
  return account;
}

function requireUndelivered(shipment: Shipment): void {
  if (shipment.status === 'delivered') {
    throw new Refusal(409, 'finalised', 'The shipment is already delivered.', shipment);
  }
}

/** Assigns, reassigns, or sends out again after a failure. */
export function assign(platform: Platform, shipment: Shipment, { user }: Account): Shipment {
  requireUndelivered(shipment);
  platform.finalisedByOffice.delete(shipment.id);
  const hasFailed =
    platform.failedBeforeReceipt.delete(shipment.id) || shipment.status === 'failed';
  return updateShipment(platform, {
    ...shipment,
    courierId: user.id,
    status: unclosedDay(platform, user) ? 'out_for_delivery' : 'assigned',
    attemptCount: shipment.attemptCount + Number(hasFailed),
  });
}

/** Takes the shipment off its courier and back into the warehouse. */
export function unassign(platform: Platform, shipment: Shipment): Shipment {
  requireUndelivered(shipment);
  if (shipment.status === 'failed') platform.failedBeforeReceipt.add(shipment.id);
  return updateShipment(platform, { ...shipment, courierId: null, status: 'in_warehouse' });
}

type Changeable =
  | 'codAmount'
  | 'address'
  | 'recipientPhone'
  | 'sequence'
  | `${'handOver' | 'takeBack' | 'contents'}Note`;

/** Changes what the courier is told, or finalises the shipment without the courier. */
export function change(
  platform: Platform,
  shipment: Shipment,
  changes: Partial<Pick<Shipment, Changeable>> & { status?: Outcome },
): Shipment {
  const former = platform.formerAmounts.get(shipment.id) ?? [];
  platform.formerAmounts.set(shipment.id, [...former, shipment.codAmount]);
  if (changes.status) platform.finalisedByOffice.add(shipment.id);
  const given = Object.entries(changes).filter(([, value]) => value !== undefined);
  return updateShipment(platform, { ...shipment, ...Object.fromEntries(given) });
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

/** Confirms the settlement of the day named, or else all of the courier's. */
export function confirmSettlement(platform: Platform, { user }: Account, workDayId?: string): void {
  const days = workDayId ? [ownDay(platform, user, workDayId)] : daysOf(platform, user);
  if (!days.some(({ settlement }) => settlement)) throw notFound('settlement');
  for (const day of days) day.settlement &&= { ...day.settlement, state: 'confirmed' };
}

export const MIDNIGHTS = ['hide', 'close'] as const;

/** Plays a platform whose days end by the clock, settled or not. */
export function endDayAtMidnight(platform: Platform, how: (typeof MIDNIGHTS)[number] = 'hide') {
  for (const day of platform.days) {
    day.pastMidnight = true;
    if (day.workDay.state === 'closed') continue;
    if (how === 'hide') day.hidden = true;
    else closeDay(platform, day);
  }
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
export const arrivals = ({
  days,
  events,
  reopened,
  photos,
  shipments,
  handled,
  batches,
}: Platform) => ({
  workDays: days.map(({ workDay }) => workDay),
  events: [...events.values()],
  reopenings: [...reopened.values()].map(({ reopening }) => reopening),
  expenses: days.flatMap(({ expenses }) => [...expenses.values()]),
  settlements: days.flatMap(({ settlement }) => settlement ?? []),
  photos: [...photos.values()].map(({ url }) => url),
  shipments: [...handled].flatMap((id) => shipments.get(id) ?? []),
  batches: [...batches.values()].map(({ batch }) => batch),
});
