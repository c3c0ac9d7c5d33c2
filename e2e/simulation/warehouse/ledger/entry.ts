import type { Standing } from '../../screen';

/** What an operator means to send. */
export type Order =
  | { kind: 'scan'; number: string }
  | { kind: 'creation'; shipmentId: string; number?: string; cod: number }
  | { kind: 'closing'; batchId: string; note: string };

/** A change to a batch's count, which stays on the phone. */
export interface Tally {
  kind: 'count' | 'removal';
  batchId: string;
  number: string;
}

export type Deed = Order | Tally;

/** An order that the app showed as saved, and what has become of it. */
export type Entry = Order & {
  /** The action's id, which is its idempotency key. */
  id: string;
  /** The place in the order. A corrected creation or closing keeps its own. */
  place: number;
  /** How many entries there were when a creation first took its present number. */
  since: number;
  /** What the phone's clock showed while it was being saved. */
  times: number[];
  /** The numbers that a closing has to carry. */
  carries: string[];
  /** As the screen last showed it, unless a correction has taken its place. */
  standing: Standing | 'replaced';
  /** The statuses with which the platform turned it down. */
  refusals: Set<number>;
  applied: boolean;
  /** The number that the platform gave to a creation. */
  issued?: string;
  mayBeDiscarded: boolean;
  mayBeCleared: boolean;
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

export const rowNameOf = (entry: ParcelEntry) => numberOf(entry) ?? entry.id;

export function topicOf(order: Order): string {
  if (order.kind === 'scan') return order.number;
  return order.kind === 'creation' ? order.shipmentId : order.batchId;
}

export function describe(deed: Deed | Entry): string {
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
