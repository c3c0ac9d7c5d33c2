import type { Outcome } from '../../../src/utils/domain/model';

/** An expense or a payout. */
export interface Deduction {
  id: string;
  amount: number;
}

export const SAME_PHOTO = Symbol('the receipt that it already has');

/** What the courier does and means to record. Photos are named by their capture. */
export type Deed =
  | { kind: 'opening' }
  | {
      kind: 'outcome';
      shipmentId: string;
      outcome: Outcome;
      /** What goes into the pocket at this door. Below zero, some is given back. */
      takes: number;
      /** What the record says that the recipient has paid in all. */
      states: number;
      /** The part of that which is typed as collected. */
      typed: number;
      photo: string | null;
    }
  | {
      kind: 'reopening';
      shipmentId: string;
      /** The outcome that it withdraws. */
      eventId: string;
      cashHeld: boolean;
      /** Below zero if the cash goes back to the recipient. */
      takes: number;
      /** What it says that the recipient has paid in all, unless its outcome was no delivery. */
      states: number | undefined;
    }
  | { kind: 'expense'; expenseId: string; amount: number; photo: string | null | typeof SAME_PHOTO }
  | { kind: 'deletion'; expenseId: string }
  | { kind: 'settlement'; figure: number; deductions: Deduction[] };

/** A deed that the app showed as saved, and what the courier and the platform did with it. */
export type Entry = Deed & {
  /** The action's id, which is its idempotency key. */
  id: string;
  phone: string;
  /** The phone's name for the day that it showed. */
  day: string | undefined;
  savedAt: number;
  /** The place in the order. A correction takes that of the entry it replaces. */
  place: number;
  /** The photos that it may carry. There are several only if it kept an earlier receipt. */
  photos: (string | null)[];
  /** How often it, or its photo, has left the phone. */
  tries: number;
  wasSent: boolean;
  /** The statuses with which the platform turned it, or its photo, down. */
  refusals: Set<number>;
  appliedAt?: number;
  /** When it was last saved, sent or answered. */
  touchedAt: number;
  /** Whether it must still be kept from the wire, so that it can be undone. */
  awaitsUndo(): boolean;
  /** The courier has tapped Discard, and may not know yet whether that was stored. */
  isDiscarding: boolean;
  /** Why it left the pending list before the platform had it. */
  givenUp?: 'discarded' | 'corrected' | 'refused' | 'joined';
};

export type EntryOf<Kind extends Deed['kind']> = Extract<Entry, { kind: Kind }>;

export const isApplied = ({ appliedAt }: Entry) => appliedAt !== undefined;

/** What a record or a reopening says that the recipient has paid, if it says anything. */
export const statedBy = (deed: EntryOf<'outcome' | 'reopening'>) =>
  deed.kind === 'reopening' || deed.outcome === 'delivered' ? deed.states : undefined;

export function topicOf(deed: Deed): string {
  if ('shipmentId' in deed) return deed.shipmentId;
  return 'expenseId' in deed ? `expense ${deed.expenseId}` : deed.kind;
}

export const total = (amounts: Iterable<number>) => [...amounts].reduce((a, b) => a + b, 0);

export const euros = (cents: number) => (cents / 100).toFixed(2);

function cashOf({ takes, states, typed }: Extract<Deed, { kind: 'outcome' }>) {
  const isPlain = takes === typed && states === typed;
  return isPlain ? euros(typed) : `${euros(typed)} of ${euros(states)}, taking ${euros(takes)}`;
}

export function describe(deed: Deed | Entry): string {
  const details = [
    'id' in deed && deed.id,
    topicOf(deed),
    deed.kind === 'outcome' && `${deed.outcome} ${cashOf(deed)}`,
    deed.kind === 'reopening' &&
      `reopens ${deed.eventId}, ${deed.cashHeld ? 'holding its cash' : `taking ${euros(deed.takes)}`}`,
    deed.kind === 'expense' && euros(deed.amount),
    deed.kind === 'deletion' && 'deleted',
    deed.kind === 'settlement' && euros(deed.figure),
    'photo' in deed && typeof deed.photo === 'string' && deed.photo,
  ];
  return `[${details.filter(Boolean).join(' ')}]`;
}
