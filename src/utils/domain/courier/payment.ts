import { isUnresolved, type Cents, type Shipment } from '../model.ts';
import { isAccepted, isQueued, isUnanswered, type OutcomeAction } from '../queue/action.ts';
import { isLater } from '../time.ts';
import { cashIn, paidWith } from './cash.ts';
import type { ParcelPast } from './history.ts';
import type { Journal, Reopened } from './journal.ts';
import { asReopened } from './reopening.ts';
import {
  isDelivery,
  lastOwn,
  neverWithdrawn,
  reopenedWithCash,
  stillStated,
} from './statedCash.ts';

/** Where one parcel's cash stands. It belongs to the parcel, not to a day or a phone. */
export interface Payment {
  /** All that the recipient has paid. */
  paid: Cents;
  paidAt: string | undefined;
  /** The courier reopened the delivery and kept its cash, which the office has not refused. */
  isKept: boolean;
  /** The part that belongs to earlier days, so the courier no longer holds it. */
  settled: Cents;
  /** The part that is in the open day's takings, counting a delivery that is not sent yet. */
  inTakings: Cents;
  /** Accepted by the platform, or handed over. A new delivery states only the rest. */
  onRecord: Cents;
}

export const NO_PAYMENT: Payment = {
  paid: 0,
  paidAt: undefined,
  isKept: false,
  settled: 0,
  inTakings: 0,
  onRecord: 0,
};

/** What is in the courier's pocket for this parcel. */
export const heldOf = ({ paid, settled }: Payment) => paid - settled;

export const unacceptedOf = (payment: Payment) => Math.max(0, heldOf(payment) - payment.inTakings);

/** The cash that the platform has booked to this courier for the shipment, on whichever day. */
export const countedOn = (shipment: Shipment | undefined, courierId: string): Cents =>
  (shipment?.courierId === courierId && shipment.codCollected) || 0;

const total = (actions: OutcomeAction[]) =>
  actions.reduce((sum, { payload }) => sum + cashIn(payload), 0);

const newer = (a: Shipment | undefined, b: Shipment | undefined) =>
  !a || isLater(b?.updatedAt, a.updatedAt) ? b : a;

interface Sources {
  journal: Journal;
  /** The journal's outcomes for this parcel. */
  outcomes: readonly OutcomeAction[];
  reopened: readonly Reopened[];
  shipment: Shipment | undefined;
  past: ParcelPast | undefined;
  courierId: string;
}

/** How much of the parcel's cash belongs to earlier days. */
function settledOf(deliveries: OutcomeAction[], sources: Sources) {
  const { journal, reopened, shipment, past, courierId } = sources;
  const recorded = [...deliveries, ...reopenedWithCash(reopened).map(({ outcome }) => outcome)];
  // A finished shipment on the stored route may show the cash of one of these deliveries. That is
  // no sign of an earlier payment, so only the copies that came with a refusal are used then.
  const mayBeOwn = recorded.length > 0 && shipment && !isUnresolved(shipment);
  const copies = recorded.map((one) => one.officeCopy);
  const newest = copies.reduce(newer, mayBeOwn ? undefined : shipment);
  const officeCopy = asReopened(newest, reopened, journal);
  const onShipment = countedOn(officeCopy, courierId);

  // `codCollected` has no date. It is taken for an earlier day's only if no delivery of the open
  // day can explain it.
  const accepted = deliveries.filter(isAccepted);
  const mayHaveArrived = (one: OutcomeAction) =>
    isUnanswered(one) && accepted.length === 0 && cashIn(one.payload) === onShipment;
  const isOfToday =
    accepted.some(journal.isCurrent) ||
    deliveries.some((one) => one.missing) ||
    [...deliveries, ...neverWithdrawn(reopened)].some(mayHaveArrived);
  const countedElsewhere = isOfToday ? 0 : Math.max(total(accepted), onShipment);

  const { carried = 0, counted = 0 } = past ?? {};
  // Cash that was handed over as "not accepted" may have been accepted later. An equal amount on
  // the platform is that same cash, and must not count twice.
  const known = carried + Math.max(counted, countedElsewhere === carried ? 0 : countedElsewhere);
  // A new phone has no history, and its delivery overwrites the shipment's `codCollected`. The
  // earlier payment then survives only in `paidBefore`.
  const paidBefore = recorded.map(({ payload }) => payload.paidBefore ?? 0);
  const beforeAllRecords = recorded.length > 0 ? Math.min(...paidBefore) : 0;
  return { settled: Math.max(known, beforeAllRecords), countedElsewhere, officeCopy };
}

export function paymentOf(sources: Sources): Payment {
  const { journal, outcomes, past } = sources;
  const deliveries = outcomes.filter(isDelivery);
  const { settled, countedElsewhere, officeCopy } = settledOf(deliveries, sources);

  const stated = stillStated(deliveries, sources, officeCopy);
  const [highest] = stated.sort((a, b) => paidWith(b.payload) - paidWith(a.payload));
  const paid = Math.max(settled, highest ? paidWith(highest.payload) : 0);
  const source = highest && cashIn(highest.payload) > 0 ? highest : undefined;

  const accepted = total(deliveries.filter((one) => isAccepted(one) && journal.isCurrent(one)));
  const queued = lastOwn(deliveries)
    .filter((one) => isQueued(one) && !isAccepted(one) && journal.isCurrent(one))
    // A queued delivery that repeats cash which the platform already has will be refused.
    .filter(({ payload }) => (payload.paidBefore ?? 0) >= accepted + countedElsewhere);
  return {
    paid,
    paidAt: source?.payload.occurredAt ?? past?.paidAt,
    isKept: source !== undefined && !deliveries.includes(source),
    settled,
    inTakings: accepted + total(queued),
    // Capped, since the same cash can be both in a past settlement and in an accepted delivery.
    onRecord: Math.min(paid, settled + accepted),
  };
}
