import type { Cents, Expense, Outcome, Payout, Totals } from '../model.ts';
import type { Sums } from './cash.ts';

export const HISTORY_DAYS = 35;
const HISTORY_MS = HISTORY_DAYS * 24 * 3600_000;

/**
 * A day `settledElsewhere` was settled on another phone, with figures that this one lacks. A
 * `lapsed` day was closed with no settlement. A day `inDoubt` was closed by a platform that does
 * not say how. The cash of the last two is handed over with the next day.
 */
export const PAST_DAY_STATES = [
  'submitted',
  'confirmed',
  'settledElsewhere',
  'lapsed',
  'inDoubt',
] as const;

/** What is kept of an outcome once its day is over: never a phone or an address. */
export interface PastParcel {
  shipmentId: string;
  trackingNumber: string;
  recipientName: string;
  outcome: Outcome;
  reason?: string | null;
  note?: string | null;
  occurredAt: string;
  /** The cash that the outcome states. */
  amount: Cents;
  /** The part of it that was handed over as this day's takings. */
  inTakings: Cents;
  /** Set if the cash is that of a reopened delivery: the time of that delivery. */
  keptSince?: string;
}

/** Its delivery was reopened, and no other outcome followed that day. */
export const endedReopened = ({ outcome, keptSince, occurredAt }: PastParcel) =>
  outcome === 'delivered' && keptSince === occurredAt;

/** Why something goes back to the warehouse, in the order of the list. */
export const GOING_BACK = ['failed', 'returned_to_warehouse', 'withdrawn', 'takenBack'] as const;

/** Something in the van that the warehouse gets at the end of the day. */
export interface GoodBack extends Pick<
  PastParcel,
  'shipmentId' | 'trackingNumber' | 'recipientName'
> {
  why: (typeof GOING_BACK)[number];
  /** What was taken back, if the office said. */
  item?: string;
}

export interface PastDay {
  /** The settlement's id, or else the day's. */
  id: string;
  /** The platform's id of the day. */
  workDayId: string;
  date: string;
  endedAt: string;
  /** The journal's last sequence number when the day ended. */
  lastSeq: number;
  state: (typeof PAST_DAY_STATES)[number];
  /** As the courier approved them. */
  sums: Sums;
  /** Only if the platform settled with other figures. */
  officeTotals?: Totals;
  parcels: PastParcel[];
  /** What was left in the van when the day ended. */
  goodsBack?: GoodBack[];
  expenses: Pick<Expense, 'id' | 'category' | 'amount' | 'note'>[];
  payouts: Payout[];
}

export const wasSettled = ({ state }: Pick<PastDay, 'state'>) =>
  state !== 'lapsed' && state !== 'inDoubt';

export const isExpired = ({ endedAt }: Pick<PastDay, 'endedAt'>, now: number) =>
  now - Date.parse(endedAt) > HISTORY_MS;

/** What past days say about one parcel. */
export interface ParcelPast {
  /** Handed over as takings. */
  counted: Cents;
  /** Handed over as cash that the platform had not accepted. */
  carried: Cents;
  /** The latest outcome, if this phone knew of it. */
  last?: PastParcel;
  paidAt?: string;
}

/** The past days, oldest first, with what today's sums look up in them. */
export interface History {
  days: readonly PastDay[];
  parcels: ReadonlyMap<string, ParcelPast>;
  /** The expenses and payouts that have come off a settlement, by id. */
  deductions: ReadonlyMap<string, Cents>;
}

export function indexHistory(unsorted: readonly PastDay[]): History {
  const days = [...unsorted].sort(
    (a, b) => a.lastSeq - b.lastSeq || Date.parse(a.endedAt) - Date.parse(b.endedAt),
  );
  const parcels = new Map<string, ParcelPast>();
  const deductions = new Map<string, Cents>();
  function pastOf(shipmentId: string) {
    const past = parcels.get(shipmentId) ?? { counted: 0, carried: 0 };
    parcels.set(shipmentId, past);
    return past;
  }

  for (const day of days) {
    for (const parcel of day.parcels) {
      const past = pastOf(parcel.shipmentId);
      past.counted += parcel.inTakings;
      past.last = parcel;
      if (parcel.amount > 0) past.paidAt = parcel.keptSince ?? parcel.occurredAt;
    }
    for (const { shipmentId, amount } of day.sums.unaccepted) {
      const past = pastOf(shipmentId);
      past.carried += amount;
      past.paidAt ??= day.endedAt;
    }
    for (const { id, amount } of [...day.expenses, ...day.payouts]) deductions.set(id, amount);
  }
  return { days, parcels, deductions };
}
