import type { Review } from '../../../src/store/commands/day';
import type { Outcome } from '../../../src/utils/domain/model';
import type { Standing } from '../screen';

/** What the courier means to record. Photos are named by their capture. */
export type Deed =
  | { kind: 'opening' }
  | { kind: 'outcome'; shipmentId: string; outcome: Outcome; cash: number; photo: string | null }
  | { kind: 'expense'; expenseId: string; amount: number; photo: string | null | typeof SAME_PHOTO }
  | { kind: 'deletion'; expenseId: string }
  | { kind: 'settlement'; review: Review };

export const SAME_PHOTO = Symbol('the receipt that it already has');

/** A deed that the app showed as saved, and what has become of it. */
export type Entry = Deed & {
  /** The action's id, which is its idempotency key. */
  id: string;
  dayId: string;
  /** Counts up as deeds are saved. */
  number: number;
  /** The place in the order. A correction takes that of the entry it replaces. */
  place: number;
  /** The photos that it may carry. There are several only if the receipt it kept was in doubt. */
  photos: (string | null)[];
  /** As the pending list last showed it, unless a correction has taken its place. */
  standing: Standing | 'replaced';
  wasFlagged: boolean;
  mayBeDiscarded: boolean;
  refusedByPlatform: boolean;
  /** Counts up as the platform applies entries. */
  applied?: number;
  /** An accepted settlement accounts for it, and the phone knows so. */
  settled: boolean;
};

export type EntryOf<Kind extends Deed['kind']> = Extract<Entry, { kind: Kind }>;

export const isPending = ({ standing }: Entry) =>
  standing === 'waiting' || standing === 'flagged' || standing === 'refused';

export const isGivenUp = ({ standing }: Entry) =>
  standing === 'rejected' || standing === 'discarded' || standing === 'replaced';

export function topicOf(deed: Deed): string {
  if (deed.kind === 'outcome') return deed.shipmentId;
  return 'expenseId' in deed ? `expense ${deed.expenseId}` : deed.kind;
}

export const total = (amounts: Iterable<number>) => [...amounts].reduce((a, b) => a + b, 0);

export const euros = (cents: number) =>
  `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;

export function describe(deed: Deed | Entry): string {
  const details = [
    'id' in deed && deed.id,
    topicOf(deed),
    deed.kind === 'outcome' && `${deed.outcome} ${euros(deed.cash)}`,
    deed.kind === 'expense' && euros(deed.amount),
    deed.kind === 'deletion' && 'deleted',
    'photo' in deed && typeof deed.photo === 'string' && deed.photo,
  ];
  return `[${details.filter(Boolean).join(' ')}]`;
}
