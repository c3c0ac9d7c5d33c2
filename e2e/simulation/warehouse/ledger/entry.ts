import type { Standing } from '../../screen';
import type { Moment } from '../../world/phone';

/** An operator had a parcel in hand and scanned it, at one of these moments. */
export interface Sighting {
  moments: readonly Moment[];
  /** The batch in which it was counted. */
  batchId?: string;
  /** The parcel has since been created under another number. */
  isRenumbered?: boolean;
}

export interface Scan {
  kind: 'scan';
  number: string;
}

/** What an operator means to send. */
export type Order =
  | (Scan & { sighting: Sighting })
  | { kind: 'creation'; shipmentId: string; number?: string; cod: number; isFromScan: boolean }
  | { kind: 'closing'; batchId: string; note: string };

/** A change to a batch's count, which stays on the phone. */
export interface Tally {
  kind: 'count' | 'removal';
  batchId: string;
  number: string;
}

/** What an operator does with one tap. A retry sends a refused scan again as it is. */
export type Deed =
  Exclude<Order, { kind: 'scan' }> | Tally | Scan | { kind: 'retry'; number: string; id: string };

/** What a row of the running list can say. */
export type Word =
  'pending' | 'received' | 'created' | 'takeBack' | 'unknown' | 'refused' | 'outdated' | 'stuck';

export const FLAGS: readonly Word[] = ['unknown', 'refused', 'outdated', 'stuck'];

/** How long an entry has been kept, by its phone's clock. A longer gap counts as one day. */
export interface Stay {
  days: number;
  /** The least that the clock has shown since the last day was counted. */
  earliest: number;
  latest: number;
}

/** An order that the app showed as saved, and what has become of it. */
export type Entry = Order & {
  /** The action's id, which is its idempotency key. */
  id: string;
  /** The place in the order. A corrected creation or closing keeps its own. */
  place: number;
  /** How many entries there were when a creation first took its present number. */
  since: number;
  /** The numbers that a closing has to carry. */
  carries: string[];
  /** As the screen last showed it, unless a correction has taken its place. */
  standing: Standing | 'replaced';
  /** The statuses with which the platform turned it down. */
  refusals: Set<number>;
  /** What those refusals said of a scan. The phone may have heard any one of them. */
  verdicts: Set<Word>;
  /** What its row last said. */
  word?: Word;
  /** Begins anew each time that it is sent. */
  stay?: Stay;
  applied: boolean;
  /** The number that the platform gave to a creation. */
  issued?: string;
  mayBeDiscarded: boolean;
  mayBeCleared: boolean;
  /** Set once it has stayed long enough to leave by itself, to the name of that move. */
  leavesAs?: string;
  /** It has left the screen, and must never come back. */
  isGone: boolean;
};

export type EntryOf<Kind extends Order['kind']> = Extract<Entry, { kind: Kind }>;

export type ParcelEntry = EntryOf<'scan' | 'creation'>;

export const isTally = (deed: Deed): deed is Tally =>
  deed.kind === 'count' || deed.kind === 'removal';

export const isPending = ({ standing }: Entry) =>
  standing === 'waiting' || standing === 'flagged' || standing === 'refused';

/** As far as the phone can know it. */
export const numberOf = (entry: ParcelEntry) =>
  entry.number ?? (entry.standing === 'acknowledged' ? entry.issued : undefined);

/** Whether its row says that it is sent, and flags nothing. */
export const isUnflagged = ({ standing, word }: Entry) =>
  standing === 'acknowledged' || (standing === 'rejected' && word === 'takeBack');

export const rowNameOf = (entry: ParcelEntry) => numberOf(entry) ?? entry.id;

export function topicOf(order: Order | Scan): string {
  if (order.kind === 'scan') return order.number;
  return order.kind === 'creation' ? order.shipmentId : order.batchId;
}

export function describe(deed: Deed | Order): string {
  const details = [
    'id' in deed && deed.id,
    deed.kind,
    'shipmentId' in deed && deed.shipmentId,
    'batchId' in deed && deed.batchId,
    'number' in deed && deed.number,
  ];
  return `[${details.filter(Boolean).join(' ')}]`;
}

export const sorted = (items: Iterable<string>) => [...items].sort();
